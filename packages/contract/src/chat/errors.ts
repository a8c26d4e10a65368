import type { ErrorDefinition } from '../common';

export const CHAT_ERRORS = {
  blocked: { status: 403, message: 'You can’t contact this person.' },
  own_listing: { status: 409, message: 'This is your own listing.' },
  business_unclaimed: {
    status: 409,
    message: 'This business isn’t taking messages on Townlane yet.',
  },
  recipient_unavailable: { status: 409, message: 'This person is no longer on Townlane.' },
} satisfies Record<string, ErrorDefinition>;
