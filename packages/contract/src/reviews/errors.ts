import type { ErrorDefinition } from '../common';

export const REVIEW_ERRORS = {
  own_business: { status: 409, message: 'You can’t review your own business.' },
  review_exists: {
    status: 409,
    message: 'You’ve already reviewed this business. You can edit that review.',
  },
} satisfies Record<string, ErrorDefinition>;
