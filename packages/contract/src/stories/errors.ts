import type { ErrorDefinition } from '../common';

export const STORY_ERRORS = {} satisfies Record<string, ErrorDefinition>;
