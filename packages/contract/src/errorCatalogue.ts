import { ACCOUNT_ERRORS } from './accounts';
import { CHAT_ERRORS } from './chat';
import { CLAIM_ERRORS } from './claims';
import { COMMON_ERRORS } from './common';
import { EVENT_ERRORS } from './events';
import { FAVOURITE_ERRORS } from './favourites';
import { LISTING_ERRORS } from './listings';
import { MODERATION_ERRORS } from './moderation';
import { NOTIFICATION_ERRORS } from './notifications';
import { QUOTE_ERRORS } from './quotes';
import { REVIEW_ERRORS } from './reviews';
import { STORY_ERRORS } from './stories';
import { UPLOAD_ERRORS } from './uploads';

/** Every error code of the API, with its HTTP status and default message. */
export const ERROR_CATALOGUE = {
  ...ACCOUNT_ERRORS,
  ...CHAT_ERRORS,
  ...CLAIM_ERRORS,
  ...COMMON_ERRORS,
  ...EVENT_ERRORS,
  ...FAVOURITE_ERRORS,
  ...LISTING_ERRORS,
  ...MODERATION_ERRORS,
  ...NOTIFICATION_ERRORS,
  ...QUOTE_ERRORS,
  ...REVIEW_ERRORS,
  ...STORY_ERRORS,
  ...UPLOAD_ERRORS,
};

export type ErrorCode = keyof typeof ERROR_CATALOGUE;
