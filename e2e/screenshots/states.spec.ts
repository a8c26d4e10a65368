import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { simulateFontScale } from '../support/simulateFontScale';

const LARGEST_ANDROID_FONT_SCALE = 2;
const { customer, owner, moderator } = DEMO_ACCOUNTS;
const CITY_QUERY = `cityId=${CHICAGO_ID}`;
const PLUMBER_SEARCH = `/businesses?${CITY_QUERY}&q=Northside Pipe Works`;

// The first item of the API list at `idSource` supplies the `:id` in `path`.
const SCREENS = [
  { name: 'home', path: '/' },
  { name: 'market', path: '/market' },
  { name: 'quotes', path: '/quotes' },
  { name: 'messages', path: '/messages' },
  { name: 'search', path: '/search?sort=rating' },
  { name: 'categories', path: '/categories' },
  { name: 'campaigns', path: '/campaigns' },
  { name: 'events', path: '/events' },
  { name: 'favourites', path: '/favourites' },
  { name: 'my-listings', path: '/my-listings' },
  { name: 'my-events', path: '/my-events' },
  { name: 'notifications', path: '/notifications' },
  { name: 'saved-searches', path: '/saved-searches' },
  { name: 'dashboard', path: '/dashboard', account: owner },
  { name: 'moderation', path: '/moderation', account: moderator },
  {
    name: 'inbox',
    path: '/businesses/:id/quote-requests',
    idSource: PLUMBER_SEARCH,
    account: owner,
  },
  {
    name: 'hosted-events',
    path: '/businesses/:id/events',
    idSource: PLUMBER_SEARCH,
    account: owner,
  },
  { name: 'business', path: '/businesses/:id', idSource: PLUMBER_SEARCH },
  { name: 'reviews', path: '/businesses/:id/reviews', idSource: PLUMBER_SEARCH },
  { name: 'listing', path: '/listings/:id', idSource: `/listings?${CITY_QUERY}&kind=car` },
  { name: 'campaign', path: '/campaigns/:id', idSource: `/campaigns?${CITY_QUERY}` },
  { name: 'event', path: '/events/:id', idSource: `/events?${CITY_QUERY}` },
  { name: 'quote-request', path: '/quote-requests/:id', idSource: '/quote-requests' },
  { name: 'conversation', path: '/conversations/:id', idSource: '/conversations' },
];

const STATIC_SCREENS = [
  { name: 'profile', path: '/profile', account: owner },
  { name: 'city-picker', path: '/city' },
  { name: 'notification-settings', path: '/settings/notifications' },
  { name: 'listing-form', path: '/listings/new' },
  { name: 'quote-form', path: '/quote-requests/new' },
];

async function openScreen(
  page: Page,
  backend: RemoteBackend,
  { path, idSource, account = customer }: (typeof SCREENS)[number],
) {
  const user = await createTestUser(backend, { email: account.email });
  const id = idSource ? (await user.get(idSource)).body.items[0].id : randomUUID();
  await openApp(page, backend, { path: path.replace(':id', id), user });
}

function interceptApi(page: Page, backend: RemoteBackend, handleRoute: (route: Route) => unknown) {
  return page.route(`${backend.apiUrl}/**`, handleRoute);
}

// Runs in the page. The network stays up, because a phone has the bundle and its images on disk.
function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { value: false });
  window.dispatchEvent(new Event('offline'));
}

async function waitForContent(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForLoadState('networkidle');
}

for (const screen of SCREENS) {
  test(`${screen.name} while loading`, async ({ page, backend }) => {
    await interceptApi(page, backend, () => {});
    await openScreen(page, backend, screen);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `loading-${screen.name}`);
  });

  test(`${screen.name} after an error`, async ({ page, backend }) => {
    await interceptApi(page, backend, (route) => route.abort());
    await openScreen(page, backend, screen);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `error-${screen.name}`);
  });

  test(`${screen.name} offline with a cache`, async ({ page, backend }) => {
    await openScreen(page, backend, screen);
    await waitForContent(page);
    await page.evaluate(reportOffline);
    await expect(page.getByRole('alert').getByText('You’re offline')).toBeVisible();
    await captureScreen(page, `offline-cached-${screen.name}`);
  });

  test(`${screen.name} offline without a cache`, async ({ page, backend }) => {
    await page.addInitScript(reportOffline);
    await openScreen(page, backend, screen);
    await expect(page.getByRole('heading', { name: 'Not saved for offline' })).toBeVisible();
    await captureScreen(page, `offline-uncached-${screen.name}`);
  });
}

for (const screen of [...SCREENS, ...STATIC_SCREENS]) {
  test(`${screen.name} with large text`, async ({ page, backend }) => {
    await simulateFontScale(page, LARGEST_ANDROID_FONT_SCALE);
    await openScreen(page, backend, screen);
    await waitForContent(page);
    await captureScreen(page, `large-text-${screen.name}`);
  });
}

for (const screen of SCREENS.filter(({ idSource }) => idSource)) {
  test(`${screen.name} with an unknown id`, async ({ page, backend }) => {
    await openScreen(page, backend, { ...screen, idSource: undefined });
    await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
    await captureScreen(page, `not-found-${screen.name}`);
  });
}

test('a link to an unknown screen', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/unknown' });
  await waitForContent(page);
  await captureScreen(page, 'not-found-route');
});

for (const name of ['favourites', 'notifications', 'dashboard']) {
  test(`${name} as a guest`, async ({ page, backend }) => {
    await openApp(page, backend, { path: `/${name}` });
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await captureScreen(page, `guest-${name}`);
  });
}
