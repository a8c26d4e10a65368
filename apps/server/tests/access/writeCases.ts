import { buildBusinessInput } from '@townlane/dev/testing/factories/businesses';
import { CLAIM_INPUT } from '@townlane/dev/testing/factories/claims';
import { buildListingInput } from '@townlane/dev/testing/factories/listings';
import { createTestPeriod } from '@townlane/dev/testing/factories/promotions';
import { buildOfferInput, buildQuoteRequestInput } from '@townlane/dev/testing/factories/quotes';

import { OPT_OUT_INPUT } from '../support/fullAccount';
import {
  allowEveryone,
  allowModerator,
  allowOwner,
  allowOwnerPrivately,
  allowSignedIn,
} from './callers';

const buildTitle = () => ({ title: 'A new title' });
const buildReason = () => ({ reason: 'Against the rules.' });
const buildReview = () => ({ stars: 4, text: 'Quick and friendly.' });
const buildEmail = ({ author }) => ({ email: author.email });
const buildWrongCode = ({ author }) => ({ email: author.email, code: '000000' });

function buildPromotion({ ids, images }) {
  const imageFields = { imageUrl: images.campaign, mediaUrl: images.story };
  const texts = { title: 'Open day', body: 'Come by.', description: 'Come by.' };
  return { businessId: ids.business, ...imageFields, ...texts, ...createTestPeriod(1, 2) };
}

/**
 * An endpoint, its status for each caller, optionally a function that builds its body, and
 * optionally the name of the scenario's id that replaces the default for `:id`.
 */
export const WRITE_CASES = [
  ['POST /auth/request-code', allowEveryone(204), buildEmail],
  ['POST /delete-account', allowEveryone(), buildEmail],
  // No session replaces an emailed code or token.
  ['POST /auth/verify', allowEveryone(400), buildWrongCode],
  ['POST /delete-account/confirm', allowEveryone(400), buildWrongCode],
  ['POST /unsubscribe', allowEveryone(400)],
  ['POST /auth/signout', allowSignedIn(204)],
  ['POST /auth/socket-token', allowSignedIn()],

  ['PATCH /me', allowSignedIn(), () => ({ displayName: 'Dana' })],
  ['POST /me/delete-request', allowSignedIn()],
  ['DELETE /me/delete-request', allowSignedIn()],
  ['PATCH /me/notification-settings', allowSignedIn(204), () => OPT_OUT_INPUT],
  ['PUT /me/push-token', allowSignedIn(204), ({ marker }) => ({ platform: 'ios', token: marker })],
  ['POST /uploads', allowSignedIn(201)],
  ['PUT /blocks/:userId', allowSignedIn(204)],
  ['DELETE /blocks/:userId', allowSignedIn(204)],
  ['PUT /favourites/:targetType/:targetId', allowSignedIn(204)],
  ['DELETE /favourites/:targetType/:targetId', allowSignedIn(204)],
  ['POST /notifications/read', allowSignedIn(204)],
  ['POST /notifications/:id/read', allowSignedIn(204)],
  ['POST /saved-searches', allowSignedIn(201), ({ city }) => ({ cityId: city.id, q: 'desk' })],
  ['PATCH /saved-searches/:id', allowOwnerPrivately(), () => ({ hasAlerts: false })],
  ['POST /saved-searches/:id/seen', allowOwnerPrivately(204)],
  ['DELETE /saved-searches/:id', allowOwnerPrivately(204)],

  ['POST /businesses', allowSignedIn(201), () => buildBusinessInput()],
  ['PATCH /businesses/:id', allowOwner(), () => ({ name: 'A new name' })],
  ['DELETE /businesses/:id', allowOwner(204)],
  ['POST /businesses/:id/views', allowEveryone(204)],
  ['POST /businesses/:id/claims', [401, 201, 409, 201], () => CLAIM_INPUT, 'unclaimedBusiness'],
  ['DELETE /claims/:id', allowOwnerPrivately(204)],

  ['POST /businesses/:id/reviews', [401, 201, 409, 201], buildReview],
  ['PATCH /reviews/:id', allowOwner(), buildReview],
  ['DELETE /reviews/:id', allowOwner(204)],
  ['PUT /reviews/:id/reply', allowOwner(), buildReview, 'receivedReview'],
  ['DELETE /reviews/:id/reply', allowOwner(204), undefined, 'receivedReview'],

  ['POST /listings', allowSignedIn(201), () => buildListingInput()],
  ['PATCH /listings/:id', allowOwner(), buildTitle],
  ['DELETE /listings/:id', allowOwner(204)],
  ['POST /listings/:id/publish', allowOwner()],
  ['POST /listings/:id/close', allowOwner()],
  ['POST /listings/:id/renew', allowOwner()],

  ['POST /campaigns', allowOwner(201), buildPromotion],
  ['PATCH /campaigns/:id', allowOwner(), buildTitle],
  ['DELETE /campaigns/:id', allowOwner(204)],
  ['POST /stories', allowOwner(201), buildPromotion],
  ['DELETE /stories/:id', allowOwner(204)],
  ['POST /events', allowOwner(201), buildPromotion],
  ['PATCH /events/:id', allowOwner(), buildTitle],
  ['POST /events/:id/cancel', allowOwner()],
  ['DELETE /events/:id', allowOwner(204)],
  ['PUT /events/:id/interest', allowSignedIn()],
  ['DELETE /events/:id/interest', allowSignedIn()],

  ['POST /quote-requests', allowSignedIn(201), () => buildQuoteRequestInput()],
  ['POST /quote-requests/:id/cancel', allowOwnerPrivately()],
  [
    'POST /quote-requests/:id/offers',
    allowOwner(201),
    ({ ids }) => buildOfferInput({ businessId: ids.business }),
    'receivedRequest',
  ],
  ['POST /businesses/:id/quote-requests/:requestId/dismiss', allowOwner(204)],
  ['POST /offers/:id/accept', allowOwnerPrivately(), undefined, 'receivedOffer'],
  ['POST /offers/:id/withdraw', allowOwnerPrivately()],
  [
    'POST /conversations',
    allowOwnerPrivately(201),
    ({ ids }) => ({ requestId: ids.receivedRequest, businessId: ids.business }),
  ],

  [
    'POST /reports',
    [401, 201, 409, 201],
    ({ ids }) => ({ targetType: 'event', targetId: ids.event, reason: 'Spam' }),
  ],
  ['POST /reports/:id/hide', allowModerator(), buildReason],
  ['POST /reports/:id/dismiss', allowModerator()],
  ['POST /moderation/actions/:id/restore', allowModerator(204)],
  ['POST /moderation/claims/:id/approve', allowModerator(204)],
  ['POST /moderation/claims/:id/reject', allowModerator(204), buildReason],
  ['POST /moderation/terms', allowModerator(201), () => ({ text: 'replica' })],
  ['DELETE /moderation/terms/:id', allowModerator(204)],
  ['POST /users/:id/suspend', allowModerator(204), buildReason, 'leavingUser'],
  ['POST /users/:id/reinstate', allowModerator(204), undefined, 'leavingUser'],
  ['POST /users/:id/purge', allowModerator(204), undefined, 'leavingUser'],
];
