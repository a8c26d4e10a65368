import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';

import { Notice } from '../primitives/Notice';
import { useAnnouncement } from './useAnnouncement';

/** A failed submission's message. Renders nothing without an error. */
export function FormError({ error, className }: { error: unknown; className?: string }): ReactNode {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  // It is pinned above the keyboard, where larger text would leave no room for the fields.
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={message}
      maxFontScale={MAX_CONTROL_FONT_SCALE}
      className={className}
    />
  );
}
