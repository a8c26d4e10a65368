import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';

import { Notice } from '../primitives/Notice';

/** A failed submission's message. Renders nothing without an error. */
export function FormError({ error, className }: { error: unknown; className?: string }): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={getErrorMessage(error)}
      className={className}
    />
  );
}
