import type { ErrorDefinition } from '../common';

export const CLAIM_ERRORS = {} satisfies Record<string, ErrorDefinition>;
