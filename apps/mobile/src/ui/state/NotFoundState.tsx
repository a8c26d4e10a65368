import type { ReactNode } from 'react';

import { navigateBack } from '@/lib';

import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactNode {
  return (
    <EmptyState
      illustration="compass"
      title="No longer available"
      message="This may have ended, or been removed."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
