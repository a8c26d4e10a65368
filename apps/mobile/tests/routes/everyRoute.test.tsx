import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createRouteFixture } from '../support/createRouteFixture';
import { renderApp } from '../support/renderApp';

const GATE = 'Sign in to continue';
const BUSINESS = 'Northside Pipe Works';
const REVIEW = 'On time, tidy and fairly priced.';
const LISTING = 'Tan leather sofa';
const REQUEST = 'Replace kitchen faucet';
const CAMPAIGN = 'Free leak check with any repair';
const EVENT = 'Fix a faucet workshop';
const STORY = 'Our new van';

/** An id (outside a test email), an ISO date, an enum value or a missing value. */
const RAW_VALUE_PATTERN = /-[\da-f]{12}(?!@)|\d{4}-\d\d-\d\d|[a-z]_[a-z]|\b(undefined|null|NaN)\b/;

// In a path, `:name` stands for the id of that record of the fixture.
const ROUTES: [path: string, role: string, signedInText: string, guestText: string][] = [
  ['/', 'customer', 'Newest listings', 'Newest listings'],
  ['/market', 'customer', LISTING, LISTING],
  ['/quotes', 'customer', REQUEST, 'Ask once, compare offers'],
  ['/messages', 'owner', 'No messages yet', 'Chat with businesses and sellers'],
  ['/profile', 'owner', 'Owner dashboard', 'Make Townlane yours'],
  ['/missing', 'customer', 'No longer available', 'No longer available'],
  ['/about', 'customer', 'Operated by', 'Operated by'],
  ['/privacy', 'customer', 'In short', 'In short'],
  ['/terms', 'customer', 'In short', 'In short'],
  ['/categories', 'customer', 'Plumbing', 'Plumbing'],
  ['/search?sort=rating', 'customer', BUSINESS, BUSINESS],
  ['/city', 'customer', 'Suggested cities', 'Suggested cities'],
  ['/sign-in', 'customer', 'Newest listings', 'Sign in to Townlane'],
  ['/businesses/:business', 'customer', REVIEW, REVIEW],
  ['/businesses/:business/reviews', 'customer', REVIEW, REVIEW],
  ['/businesses/:business/campaigns', 'owner', CAMPAIGN, GATE],
  ['/businesses/:business/events', 'owner', EVENT, GATE],
  ['/businesses/:business/stories', 'owner', STORY, GATE],
  ['/businesses/:business/quote-requests', 'owner', REQUEST, GATE],
  ['/businesses/:business/quote-requests/:request', 'owner', REQUEST, GATE],
  ['/businesses/:business/quote-requests/:request/offer', 'owner', REQUEST, GATE],
  ['/businesses/new', 'customer', 'Tell us about your business', GATE],
  ['/businesses/:business/edit', 'owner', 'Delete business', GATE],
  ['/businesses/:unclaimed/claim', 'customer', 'Send claim', GATE],
  ['/businesses/:business/review', 'customer', 'Edit your review', GATE],
  ['/reviews/:review/reply', 'owner', REVIEW, GATE],
  ['/dashboard', 'owner', 'Offers sent', GATE],
  ['/listings/:listing', 'customer', LISTING, LISTING],
  ['/sellers/business/:business', 'customer', LISTING, LISTING],
  ['/my-listings', 'owner', LISTING, GATE],
  ['/listings/new', 'customer', 'What are you posting?', GATE],
  ['/listings/:listing/edit', 'owner', 'Edit listing', GATE],
  ['/saved-searches', 'customer', '“sofa”', GATE],
  ['/saved-searches/:savedSearch', 'customer', LISTING, GATE],
  ['/quote-requests/:request', 'customer', 'Waiting for offers', GATE],
  ['/quote-requests/new', 'customer', 'What do you need?', GATE],
  ['/quote-requests/:request/repost', 'customer', 'What do you need?', GATE],
  ['/conversations/:conversation', 'customer', 'Say hello', GATE],
  ['/campaigns', 'customer', CAMPAIGN, CAMPAIGN],
  ['/campaigns/:campaign', 'customer', CAMPAIGN, CAMPAIGN],
  ['/campaigns/new?businessId=:business', 'owner', 'New campaign', GATE],
  ['/campaigns/:campaign/edit', 'owner', 'Edit campaign', GATE],
  ['/events', 'customer', EVENT, EVENT],
  ['/events/:event', 'customer', EVENT, EVENT],
  ['/my-events', 'customer', 'No plans yet', GATE],
  ['/events/new', 'moderator', 'New event', GATE],
  ['/events/:event/edit', 'owner', 'Edit event', GATE],
  ['/stories/:business', 'customer', STORY, STORY],
  ['/stories/new?businessId=:business', 'owner', 'Post story', GATE],
  ['/favourites', 'customer', 'No favourites yet', GATE],
  ['/notifications', 'moderator', 'You’re all caught up', GATE],
  ['/settings/profile', 'customer', 'Save', GATE],
  ['/settings/notifications', 'customer', 'Email', GATE],
  ['/settings/blocked', 'customer', 'You haven’t blocked anyone', GATE],
  ['/settings/delete', 'customer', 'Delete my account', GATE],
  ['/moderation', 'moderator', 'History', GATE],
  ['/moderation/reports/:report', 'moderator', '1 open report', GATE],
];

let fixture;

beforeAll(async () => {
  fixture = await createRouteFixture();
});

function listRouteFiles() {
  const fileNames = readdirSync(join(__dirname, '../../app'), {
    recursive: true,
    encoding: 'utf8',
  });
  return fileNames.filter((name) => name.endsWith('.tsx') && !/_layout|\+not-found/.test(name));
}

/** "(modals)/events/[id]/edit.tsx" matches "/events/:event/edit". */
function createPathPattern(routeFile: string) {
  const source = `/${routeFile}`
    .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[\w*id\]/gi, ':\\w+')
    .replace(/\[\w+\]/g, '\\w+');
  return new RegExp(`^${source}/?(\\?|$)`);
}

function renderRoute(pathTemplate: string, role?: string) {
  const path = pathTemplate.replace(/:(\w+)/g, (_match, name) => fixture.records[name].id);
  return renderApp({ path, city: fixture.city, user: fixture.users[role] });
}

async function expectReadableScreen(expectedText: string) {
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryAllByText(RAW_VALUE_PATTERN).map((text) => text.props.children)).toEqual([]);
}

it('has a row for every route file', () => {
  const missingFiles = listRouteFiles().filter(
    (routeFile) => !ROUTES.some(([path]) => createPathPattern(routeFile).test(path)),
  );

  expect(missingFiles).toEqual([]);
});

describe.each(ROUTES)('%s', (path, role, signedInText, guestText) => {
  it('renders for a guest', async () => {
    await renderRoute(path);

    await expectReadableScreen(guestText);
  });

  it(`renders for a signed-in ${role}`, async () => {
    await renderRoute(path, role);

    await expectReadableScreen(signedInText);
  });
});
