import type { ErrorDefinition } from '../common';

export const EVENT_ERRORS = {} satisfies Record<string, ErrorDefinition>;
