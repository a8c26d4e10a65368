import type { ErrorDefinition } from '../common';

export const LISTING_ERRORS = {
  listing_not_published: { status: 409, message: 'This listing is a draft. Publish it first.' },
  listing_closed: { status: 409, message: 'This listing is closed. Relist it first.' },
  listing_business_unavailable: {
    status: 409,
    message: 'This business is hidden or deleted, so its listings can’t be posted or edited.',
  },
} satisfies Record<string, ErrorDefinition>;
