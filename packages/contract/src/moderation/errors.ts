import type { ErrorDefinition } from '../common';

export const MODERATION_ERRORS = {} satisfies Record<string, ErrorDefinition>;
