import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useIsBusinessOwner } from '@/features/businesses';
import { useReportActionFactory } from '@/features/reports';
import { OverflowMenu, type IconButtonVariant } from '@/ui';

interface BusinessMenuProps {
  business: Business;
  variant: IconButtonVariant;
}

export function BusinessMenu({ business, variant }: BusinessMenuProps): ReactNode {
  const isOwner = useIsBusinessOwner(business);
  const createReportAction = useReportActionFactory();
  const actions = isOwner ? [] : [createReportAction('business', business.id)];
  return <OverflowMenu title="Business options" variant={variant} actions={actions} />;
}
