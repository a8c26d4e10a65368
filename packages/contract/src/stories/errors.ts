import type { ErrorDefinition } from '../common';
import { MAX_ACTIVE_STORIES } from './schemas';

export const STORY_ERRORS = {
  story_limit: {
    status: 409,
    message: `A business can have ${MAX_ACTIVE_STORIES} live stories at a time. Delete one, or wait for one to expire.`,
  },
} satisfies Record<string, ErrorDefinition>;
