import type { Page } from '@playwright/test';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { openApp } from './openApp';

type Role = 'customer' | 'owner' | 'moderator';

/** The users who open screens, and the records that those screens show. */
export interface ScreenFixture {
  cityId: number;
  /** A missing role opens its screens as a guest. */
  users: Partial<Record<Role, TestUser>>;
  records: Record<string, { id: string }>;
}

// In a path, `:name` stands for the id of that record of the fixture.
const SCREENS = {
  home: ['/', 'customer'],
  market: ['/market', 'customer'],
  'market-cars': ['/market?kind=car', 'customer'],
  'market-jobs': ['/market?kind=job', 'customer'],
  quotes: ['/quotes', 'customer'],
  messages: ['/messages', 'customer'],
  'owner-messages': ['/messages', 'owner'],
  profile: ['/profile', 'owner'],
  search: ['/search?sort=rating', 'customer'],
  categories: ['/categories', 'customer'],
  'city-picker': ['/city', 'customer'],
  business: ['/businesses/:business', 'customer'],
  reviews: ['/businesses/:business/reviews', 'customer'],
  listing: ['/listings/:listing', 'customer'],
  seller: ['/sellers/business/:business', 'customer'],
  campaigns: ['/campaigns', 'customer'],
  campaign: ['/campaigns/:campaign', 'customer'],
  events: ['/events', 'customer'],
  event: ['/events/:event', 'customer'],
  'story-viewer': ['/stories/:business', 'customer'],
  'quote-request': ['/quote-requests/:request', 'customer'],
  conversation: ['/conversations/:conversation', 'customer'],
  favourites: ['/favourites', 'customer'],
  'my-listings': ['/my-listings', 'owner'],
  'my-events': ['/my-events', 'customer'],
  notifications: ['/notifications', 'customer'],
  'notification-settings': ['/settings/notifications', 'customer'],
  'saved-searches': ['/saved-searches', 'customer'],
  'saved-search': ['/saved-searches/:savedSearch', 'customer'],
  'blocked-users': ['/settings/blocked', 'customer'],
  'delete-data': ['/settings/delete', 'customer'],
  about: ['/about', 'customer'],
  terms: ['/terms', 'customer'],
  dashboard: ['/dashboard', 'owner'],
  inbox: ['/businesses/:business/quote-requests', 'owner'],
  'inbox-request': ['/businesses/:business/quote-requests/:inboxRequest', 'owner'],
  'owner-campaigns': ['/businesses/:business/campaigns', 'owner'],
  'owner-events': ['/businesses/:business/events', 'owner'],
  'owner-stories': ['/businesses/:business/stories', 'owner'],
  moderation: ['/moderation', 'moderator'],
  report: ['/moderation/reports/:report', 'moderator'],
  'business-form': ['/businesses/new', 'customer'],
  'business-editor': ['/businesses/:business/edit', 'owner'],
  'listing-form': ['/listings/new', 'customer'],
  'quote-form': ['/quote-requests/new', 'customer'],
  'offer-form': ['/businesses/:business/quote-requests/:inboxRequest/offer', 'owner'],
  'review-form': ['/businesses/:business/review', 'customer'],
  'campaign-form': ['/campaigns/new?businessId=:business', 'owner'],
  'story-form': ['/stories/new?businessId=:business', 'owner'],
  'profile-form': ['/settings/profile', 'customer'],
} satisfies Record<string, [path: string, role: Role]>;

export type ScreenName = keyof typeof SCREENS;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** A record that `fixture` lacks gets an id that the server does not know. */
export function openScreen(
  page: Page,
  backend: RemoteBackend,
  name: ScreenName,
  { cityId, users, records }: ScreenFixture,
) {
  const [pathTemplate, role] = SCREENS[name];
  const path = pathTemplate.replace(/:(\w+)/g, (_match, key) => records[key]?.id ?? UNKNOWN_ID);
  return openApp(page, backend, { path, cityId, user: users[role] });
}
