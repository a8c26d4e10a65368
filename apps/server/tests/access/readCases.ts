import { PLUMBING_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';

import {
  allowEveryone,
  allowModerator,
  allowOwner,
  allowOwnerPrivately,
  allowSignedIn,
} from './callers';

const buildCityQuery = ({ city }) => ({ cityId: city.id });
const buildPointQuery = ({ city }) => ({ cityId: city.id, lat: city.lat, lng: city.lng });

/** An endpoint, its status for each caller, and optionally a function that builds its query. */
export const READ_CASES = [
  ['GET /health', allowEveryone()],
  ['GET /operator', allowEveryone()],
  ['GET /legal/:name', allowEveryone()],
  ['GET /terms', allowEveryone()],
  ['GET /privacy', allowEveryone()],
  ['GET /delete-account', allowEveryone()],
  ['GET /open', allowEveryone()],
  // No session replaces the token of an emailed link.
  ['GET /unsubscribe', allowEveryone(400)],
  ['GET /assets/:fileName', allowEveryone()],
  ['GET /media/:fileName', [404, 404, 200, 404]],

  ['GET /categories', allowEveryone()],
  ['GET /cities', allowEveryone()],
  ['GET /cities/nearest', allowEveryone(), buildPointQuery],
  ['GET /cities/:id', allowEveryone()],
  ['GET /cities/:id/districts', allowEveryone()],
  ['GET /cities/:id/home', allowEveryone()],
  ['GET /geocode', allowEveryone(), ({ city }) => ({ cityId: city.id, address: '1 Main St' })],
  ['GET /geocode/suggestions', allowEveryone(), ({ city }) => ({ cityId: city.id, q: 'Main' })],

  ['GET /me', allowSignedIn()],
  ['GET /me/businesses', allowSignedIn()],
  ['GET /me/events', allowSignedIn()],
  ['GET /me/export', allowSignedIn()],
  ['GET /me/listings', allowSignedIn()],
  ['GET /me/listings/counts', allowSignedIn()],
  ['GET /me/notification-settings', allowSignedIn()],
  ['GET /me/quote-summary', allowSignedIn()],
  ['GET /blocks', allowSignedIn()],
  ['GET /favourites', allowSignedIn()],
  ['GET /favourites/ids', allowSignedIn()],
  ['GET /notifications', allowSignedIn()],
  ['GET /notifications/unread-count', allowSignedIn()],
  ['GET /saved-searches', allowSignedIn()],
  ['GET /saved-searches/:id', allowOwnerPrivately()],

  ['GET /businesses', allowEveryone(), buildCityQuery],
  ['GET /businesses/count', allowEveryone(), buildCityQuery],
  ['GET /businesses/map', allowEveryone(), buildCityQuery],
  [
    'GET /businesses/similar',
    allowEveryone(),
    (scenario) => ({ ...buildPointQuery(scenario), name: 'Pipes' }),
  ],
  ['GET /businesses/:id', allowEveryone()],
  ['GET /businesses/:id/campaigns', allowEveryone()],
  ['GET /businesses/:id/events', allowEveryone()],
  ['GET /businesses/:id/listings', allowEveryone()],
  ['GET /businesses/:id/reviews', allowEveryone()],
  ['GET /businesses/:id/review-summary', allowEveryone()],
  ['GET /businesses/:id/story-group', allowEveryone()],
  ['GET /businesses/:id/own-claim', allowSignedIn()],
  ['GET /businesses/:id/dashboard', allowOwner()],
  ['GET /businesses/:id/statistics', allowOwner()],
  ['GET /businesses/:id/quote-requests', allowOwner()],
  ['GET /businesses/:id/quote-requests/:requestId', allowOwner()],
  ['GET /reviews/:id', allowEveryone()],

  ['GET /listings', allowEveryone(), buildCityQuery],
  ['GET /listings/count', allowEveryone(), buildCityQuery],
  ['GET /listings/:id', allowEveryone()],
  ['GET /listings/:id/similar', allowEveryone()],
  ['GET /users/:id/listings', allowEveryone()],

  ['GET /campaigns', allowEveryone(), buildCityQuery],
  ['GET /campaigns/:id', allowEveryone()],
  ['GET /stories', allowEveryone(), buildCityQuery],
  ['GET /story-groups', allowEveryone(), buildCityQuery],
  ['GET /events', allowEveryone(), buildCityQuery],
  ['GET /events/:id', allowEveryone()],

  [
    'GET /quote-market',
    allowSignedIn(),
    ({ city }) => ({ cityId: city.id, categoryId: PLUMBING_CATEGORY_ID }),
  ],
  ['GET /quote-requests', allowSignedIn()],
  ['GET /quote-requests/:id', allowOwnerPrivately()],
  ['GET /quote-requests/:id/offers', allowOwnerPrivately()],

  ['GET /conversations', allowSignedIn()],
  ['GET /conversations/unread-count', allowSignedIn()],
  ['GET /conversations/:id', allowOwnerPrivately()],
  ['GET /conversations/:id/messages', allowOwnerPrivately()],

  ['GET /reports', allowModerator()],
  ['GET /reports/:id', allowModerator()],
  ['GET /moderation/actions', allowModerator()],
  ['GET /moderation/claims', allowModerator()],
  ['GET /moderation/deletion-requests', allowModerator()],
  ['GET /moderation/summary', allowModerator()],
  ['GET /moderation/suspensions', allowModerator()],
  ['GET /moderation/terms', allowModerator()],
];
