import type { ErrorDefinition } from '../common';

export const REVIEW_ERRORS = {} satisfies Record<string, ErrorDefinition>;
