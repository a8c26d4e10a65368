import type { ErrorDefinition } from '../common';

export const EVENT_ERRORS = {
  event_cancelled: { status: 409, message: 'This event was cancelled.' },
  event_ended: { status: 409, message: 'This event has ended.' },
} satisfies Record<string, ErrorDefinition>;
