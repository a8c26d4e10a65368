import type { ErrorDefinition } from '../common';

export const CHAT_ERRORS = {} satisfies Record<string, ErrorDefinition>;
