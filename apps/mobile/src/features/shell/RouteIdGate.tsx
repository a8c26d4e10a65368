import { uuidSchema } from '@townlane/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { NotFoundScreen } from '@/ui';

const routeIdsSchema = z
  .object({ id: uuidSchema, businessId: uuidSchema, requestId: uuidSchema, campaignId: uuidSchema })
  .partial();

interface RouteIdGateProps {
  route: { name: string; params?: object };
  children: ReactNode;
}

/** Screens put these parameters into API paths, where a link's "../me" would reach another route. */
export function RouteIdGate({ route, children }: RouteIdGateProps): ReactNode {
  // The tabs under a deep link receive a copy of its parameters.
  if (route.name === '(tabs)') return children;
  return routeIdsSchema.safeParse(route.params ?? {}).success ? children : <NotFoundScreen />;
}
