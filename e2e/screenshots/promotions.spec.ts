import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import {
  createTestEvent,
  createTestPublisher,
  createTestStories,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

const LONG_TITLE =
  'An evening of very long titles, with refreshments, live demonstrations and questions from the floor';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openDashboard(page: Page, backend: RemoteBackend) {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  await openApp(page, backend, { user, path: '/dashboard' });
  await expect(page.getByText('in the 30 days before')).toBeVisible();
}

test('story viewer', async ({ page, backend }) => {
  await openApp(page, backend);
  await clickButton(page, 'Rye & Co, new stories');
  await clickButton(page, 'Pause');
  await page.mouse.click(320, 400);
  await expect(page.getByText('See the campaign')).toBeVisible();
  await captureScreen(page, 'story-viewer');
});

test('promotions on Home and a business’s page', async ({ page, backend }) => {
  await openApp(page, backend);
  await page
    .getByRole('button', { name: /thin-crust/ })
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-campaigns');

  await clickButton(page, 'Rye & Co, new stories');
  await clickButton(page, 'View business');
  await page.getByText('Watch 3 stories').scrollIntoViewIfNeeded();
  await captureScreen(page, 'business-stories');
});

test('campaigns', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/campaigns' });
  await expect(page.getByRole('button', { name: /thin-crust/ })).toBeVisible();
  await captureScreen(page, 'campaigns');

  await clickButton(page, /Free leak check/);
  await captureScreen(page, 'campaign');
});

test('events', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/events' });
  await expect(page.getByRole('button', { name: /Sourdough/ })).toBeVisible();
  await captureScreen(page, 'events');

  await clickButton(page, /Sourdough/);
  await captureScreen(page, 'event');

  await page.getByRole('button', { name: /Bakeries/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-venue');
});

test('dashboard', async ({ page, backend }) => {
  await openDashboard(page, backend);
  await captureScreen(page, 'dashboard');

  await page.getByRole('tab', { name: '90 d' }).click();
  await clickButton(page, /^Northside Pipe Works/);
  await captureScreen(page, 'dashboard-switcher');
});

test('invitation to register', async ({ page, backend }) => {
  await openApp(page, backend, { user: await createTestUser(backend), path: '/dashboard' });
  await expect(page.getByText('Put your business on Townlane')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
});

test('owner’s stories', async ({ page, backend }) => {
  await openDashboard(page, backend);
  await clickButton(page, /^Stories/);
  await captureScreen(page, 'owner-stories');

  await clickButton(page, 'Add story');
  await captureScreen(page, 'story-composer');
});

test('owner’s campaigns', async ({ page, backend }) => {
  await openDashboard(page, backend);
  await clickButton(page, /^Campaigns/);
  await captureScreen(page, 'owner-campaigns');

  await clickButton(page, /water heater/);
  await clickButton(page, 'Edit campaign');
  await captureScreen(page, 'campaign-form');
});

test('event form', async ({ page, backend }) => {
  await openDashboard(page, backend);
  await clickButton(page, /^Events/);
  await clickButton(page, 'New event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Winter pipe clinic');
  await captureScreen(page, 'event-form-details');

  await clickButton(page, 'Next');
  await captureScreen(page, 'event-form-venue');
});

test('a new business', async ({ page, backend }) => {
  const { owner, business, city } = await createTestPublisher(backend);
  await createTestStories(owner, business, 10);
  const event = await createTestEvent(owner, business, { title: LONG_TITLE });
  await owner.post(`/events/${event.id}/cancel`);
  await openApp(page, backend, { user: owner, cityId: city.id, path: '/dashboard' });
  await page.getByText('Add a logo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-checklist');

  await clickButton(page, /^Stories/);
  await clickButton(page, 'Add story');
  await captureScreen(page, 'story-limit');

  await page.goto(`${backend.previewUrl}/events/${event.id}`);
  await expect(page.getByText('The organiser cancelled')).toBeVisible();
  await captureScreen(page, 'event-cancelled');
});
