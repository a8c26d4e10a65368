import { EVANSTON_ID } from '@townlane/dev/testing/cityIds';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('Home', async ({ page, backend, context }) => {
  await openApp(page, backend);
  await expect(page.getByRole('heading', { name: 'Top rated' })).toBeVisible();
  await captureScreen(page, 'home');

  await scrollToHeading(page, 'Top rated');
  await captureScreen(page, 'home-scrolled');

  await scrollToHeading(page, 'Newest listings');
  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('Home of an empty city', async ({ page, backend }) => {
  await openApp(page, backend, { cityId: EVANSTON_ID });
  await expect(page.getByText('Nearby cities')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await scrollToHeading(page, 'Newest listings');
  await captureScreen(page, 'home-empty-sections');
});

test('Home while loading', async ({ page, backend }) => {
  await page.route('**/home', () => {});
  await openApp(page, backend);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('Home after an error', async ({ page, backend }) => {
  await page.route('**/home', (route) => route.abort());
  await openApp(page, backend);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'home-error');
});
