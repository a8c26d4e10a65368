import type { TextLimits } from '../common';

export const QUOTE_REQUEST_TTL_DAYS = 14;
export const MAX_OPEN_QUOTE_REQUESTS = 10;
export const MAX_QUOTE_REQUEST_PHOTOS = 5;

export const MAX_OFFER_DURATION_DAYS = 999;
export const OFFER_NOTE_LIMITS: TextLimits = { min: 0, max: 1000 };
