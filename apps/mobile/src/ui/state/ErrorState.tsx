import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      illustration="cloud"
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
