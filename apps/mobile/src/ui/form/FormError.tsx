import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';

import { Notice } from '../primitives/Notice';
import { useAnnouncement } from './useAnnouncement';

/** A failed submission's message. Renders nothing without an error. */
export function FormError({ error, className }: { error: unknown; className?: string }): ReactNode {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return <Notice tone="error" icon="alert-circle" message={message} className={className} />;
}
