import type { ReactNode } from 'react';

import { Notice } from '../primitives/Notice';

/** Tells an author that a moderator hid their content, and why. Renders nothing for null. */
export function HiddenNotice({
  reason,
  className,
}: {
  reason: string | null;
  className?: string;
}): ReactNode {
  if (reason === null) return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title="Hidden by a moderator"
      message={reason}
      className={className}
    />
  );
}
