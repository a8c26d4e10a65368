import type { Page } from '@playwright/test';
import { HOME_STORY_GROUP_COUNT } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestCampaign,
  createTestPeriod,
  createTestPublisher,
  createTestStories,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';
import { addHours } from 'date-fns';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

const LONGER_THAN_A_STORY_MS = 6_500;

function locateStoryButton(page: Page, businessName: string) {
  return page.getByRole('button', { name: new RegExp(`^${businessName}, (new|seen) stories`) });
}

async function dragPointer(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

/** Opens the first of Northside's two stories from Home. One by Rye & Co follows them. */
async function openViewer(page: Page, backend: RemoteBackend) {
  const { owner, business, city } = await createTestPublisher(backend);
  const bakery = await createTestBusiness(owner, { cityId: city.id, name: 'Rye & Co' });
  await createTestStory(owner, bakery, { caption: 'Fresh bread' });
  await createTestStories(owner, business, 2);
  await openApp(page, backend, { cityId: city.id, user: owner });
  await locateStoryButton(page, business.name).click();
  await expect(page.getByText('Story 1')).toBeVisible();
}

/** Stops the timer, so that only a gesture changes the story. */
async function openPausedViewer(page: Page, backend: RemoteBackend) {
  await openViewer(page, backend);
  await page.getByRole('button', { name: 'Pause' }).click();
}

test('a story posted 25 hours ago is absent from Home', async ({ page, backend }) => {
  const { owner, business, city } = await createTestPublisher(backend);
  const bakery = await createTestBusiness(owner, { cityId: city.id, name: 'Rye & Co' });
  await backend.runWithClockOffset({ hours: -25 }, () => createTestStory(owner, business));
  await backend.runWithClockOffset({ hours: -23 }, () => createTestStory(owner, bakery));

  await openApp(page, backend, { cityId: city.id });

  await expect(locateStoryButton(page, bakery.name)).toBeVisible();
  await expect(locateStoryButton(page, business.name)).toHaveCount(0);
});

test('an eleventh story is blocked with the limit', async ({ page, backend }) => {
  const { owner, business, city } = await createTestPublisher(backend);
  await createTestStories(owner, business, 10);
  await openApp(page, backend, { cityId: city.id, user: owner, path: '/dashboard' });

  await page.getByRole('button', { name: 'Stories 10 of 10 live' }).click();
  await page.getByRole('button', { name: 'Add story' }).click();

  await expect(page.getByText('A business can have 10 live stories')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post story' })).toHaveCount(0);
});

test('an expired story and campaign do not show from the cache', async ({ page, backend }) => {
  const { owner, business, city } = await createTestPublisher(backend);
  await createTestStory(owner, business);
  const campaign = await createTestCampaign(owner, business, createTestPeriod(-1, 5));
  await openApp(page, backend, { cityId: city.id });
  await page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), campaign.id);

  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime(addHours(new Date(), 25));
  await page.reload();

  await expect(page.getByText('No stories today')).toBeVisible();
  await expect(page.getByText('No campaigns yet')).toBeVisible();
});

test('the strip loads more businesses at its end', async ({ page, backend }) => {
  const { owner, business, city } = await createTestPublisher(backend);
  await createTestStory(owner, business);
  for (let index = 0; index < HOME_STORY_GROUP_COUNT; index++) {
    const shop = await createTestBusiness(owner, { cityId: city.id, name: `Shop ${index}` });
    await createTestStory(owner, shop);
  }
  await openApp(page, backend, { cityId: city.id });

  await locateStoryButton(page, 'Shop 0').scrollIntoViewIfNeeded();

  await expect(locateStoryButton(page, business.name)).toBeAttached();
});

test.describe('the story viewer', () => {
  test('advances five seconds after the image has loaded', async ({ page, backend }) => {
    let releaseImages;
    const imagesReleased = new Promise((resolve) => (releaseImages = resolve));
    await page.route('**/media/*', (route) => imagesReleased.then(() => route.continue()));
    await openViewer(page, backend);
    await page.waitForTimeout(3_000);

    const releasedAtMs = Date.now();
    releaseImages();

    await expect(page.getByText('Story 2')).toBeVisible();
    expect(Date.now() - releasedAtMs).toBeGreaterThan(4_900);
  });

  test('plays a story whose image failed after Retry', async ({ page, backend }) => {
    await page.route('**/media/*', (route) => route.abort());
    await openViewer(page, backend);
    await expect(page.getByText('This story didn’t load.')).toBeVisible();
    await page.unroute('**/media/*');

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('Story 2')).toBeVisible();
  });

  test('goes on to the next business with taps on the right', async ({ page, backend }) => {
    await openPausedViewer(page, backend);

    await page.mouse.click(320, 400);
    await expect(page.getByText('Story 2')).toBeVisible();
    await page.mouse.click(320, 400);

    await expect(page.getByText('Fresh bread')).toBeVisible();
  });

  test('goes back with a tap on the left', async ({ page, backend }) => {
    await openPausedViewer(page, backend);
    await page.mouse.click(320, 400);
    await expect(page.getByText('Story 2')).toBeVisible();

    await page.mouse.click(40, 400);

    await expect(page.getByText('Story 1')).toBeVisible();
  });

  test('pauses while held and resumes on release', async ({ page, backend }) => {
    await openViewer(page, backend);

    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.waitForTimeout(LONGER_THAN_A_STORY_MS);
    await page.mouse.up();

    await expect(page.getByText('Story 1')).toBeVisible();
    await expect(page.getByText('Story 2')).toBeVisible();
  });

  test('pauses while a sheet is open', async ({ page, backend }) => {
    await openViewer(page, backend);

    await page.getByRole('button', { name: 'Story options' }).click();
    await page.waitForTimeout(LONGER_THAN_A_STORY_MS);

    await expect(page.getByText('Story 1')).toBeVisible();
  });

  test('pauses while the business’s page covers it', async ({ page, backend }) => {
    await openViewer(page, backend);

    await page.getByRole('button', { name: 'View business' }).click();
    await page.waitForTimeout(LONGER_THAN_A_STORY_MS);
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByText('Story 1')).toBeVisible();
  });

  test('skips to the next business on a swipe left', async ({ page, backend }) => {
    await openPausedViewer(page, backend);

    await dragPointer(page, [340, 400], [60, 400]);

    await expect(page.getByText('Fresh bread')).toBeVisible();
  });

  test('closes on a swipe down', async ({ page, backend }) => {
    await openPausedViewer(page, backend);

    await dragPointer(page, [200, 250], [200, 550]);

    await expect(page.getByRole('button', { name: 'Close stories' })).toBeHidden();
  });

  test('marks a business as seen once all its stories have shown', async ({ page, backend }) => {
    await openViewer(page, backend);
    await expect(page.getByText('Story 2')).toBeVisible();
    await expect(page.getByLabel('Loading story')).toBeHidden();

    await page.getByRole('button', { name: 'Close stories' }).click();

    await expect(locateStoryButton(page, '.*').last()).toHaveAccessibleName(
      'Northside Pipe Works, seen stories',
    );
  });
});
