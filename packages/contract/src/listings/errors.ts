import type { ErrorDefinition } from '../common';

export const LISTING_ERRORS = {} satisfies Record<string, ErrorDefinition>;
