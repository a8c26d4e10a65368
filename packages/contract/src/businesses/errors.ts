import type { ErrorDefinition } from '../common';

export const BUSINESS_ERRORS = {} satisfies Record<string, ErrorDefinition>;
