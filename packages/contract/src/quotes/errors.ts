import type { ErrorDefinition } from '../common';
import { MAX_OPEN_QUOTE_REQUESTS } from './limits';

export const QUOTE_ERRORS = {
  open_request_limit: {
    status: 409,
    message: `You already have ${MAX_OPEN_QUOTE_REQUESTS} open requests. Accept an offer or cancel a request to send another.`,
  },
  request_closed: { status: 409, message: 'Request closed. It no longer takes offers or changes.' },
  request_hidden: {
    status: 409,
    message: 'A moderator hid this request, so its offers can’t be accepted.',
  },
  own_request: { status: 403, message: 'You can’t send an offer on your own request.' },
  offer_exists: {
    status: 409,
    message: 'You already have a live offer on this request. Withdraw it to send a new one.',
  },
  offer_expired: {
    status: 409,
    message: 'This offer is no longer valid: its date has passed. Ask the business for a new one.',
  },
  offer_withdrawn: { status: 409, message: 'The business withdrew this offer.' },
  offer_unavailable: { status: 409, message: 'This business is no longer available.' },
  offer_accepted: {
    status: 409,
    message: 'The customer already accepted this offer. Message them if something changed.',
  },
} satisfies Record<string, ErrorDefinition>;

export type QuoteErrorCode = keyof typeof QUOTE_ERRORS;
