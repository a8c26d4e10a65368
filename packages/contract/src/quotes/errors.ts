import type { ErrorDefinition } from '../common';

export const QUOTE_ERRORS = {} satisfies Record<string, ErrorDefinition>;
