import type { ErrorDefinition } from '../common';
import { MAX_SAVED_SEARCHES } from './savedSearches';

export const NOTIFICATION_ERRORS = {
  saved_search_limit: {
    status: 409,
    message: `You can save up to ${MAX_SAVED_SEARCHES} searches. Delete one to add another.`,
  },
} satisfies Record<string, ErrorDefinition>;
