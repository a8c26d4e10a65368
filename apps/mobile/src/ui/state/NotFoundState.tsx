import type { ReactNode } from 'react';

import { navigateBack } from '@/lib';

import { EmptyState } from './EmptyState';

export function NotFoundState({
  message = 'This may have ended, or been removed.',
}: {
  message?: string;
}): ReactNode {
  return (
    <EmptyState
      illustration="compass"
      title="No longer available"
      message={message}
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
