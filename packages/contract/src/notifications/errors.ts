import type { ErrorDefinition } from '../common';

export const NOTIFICATION_ERRORS = {} satisfies Record<string, ErrorDefinition>;
