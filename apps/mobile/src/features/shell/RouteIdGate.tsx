import { uuidSchema } from '@townlane/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { NotFoundScreen } from '@/ui';

const routeIdsSchema = z
  .object({ id: uuidSchema, businessId: uuidSchema, requestId: uuidSchema, campaignId: uuidSchema })
  .partial();

interface RouteIdGateProps {
  params: object | undefined;
  children: ReactNode;
}

/** Screens put these parameters into API paths, where a link's "../me" would reach another route. */
export function RouteIdGate({ params = {}, children }: RouteIdGateProps): ReactNode {
  return routeIdsSchema.safeParse(params).success ? children : <NotFoundScreen />;
}
