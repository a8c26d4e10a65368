import type { Page } from '@playwright/test';
import { getLocalDate } from '@townlane/contract';
import { DEMO_ACCOUNTS, type DemoAccount } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
} from '@townlane/dev/testing/quoteScenarios';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';
import { addDays } from 'date-fns';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function openQuotesTab(page: Page, backend: RemoteBackend, { email }: DemoAccount) {
  await openApp(page, backend, { path: '/quotes', user: await createTestUser(backend, { email }) });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('quotes tab without requests', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/quotes' });
  await expect(page.getByText('Ask once, compare offers')).toBeVisible();
  await captureScreen(page, 'quotes-guest');

  await openApp(page, backend, { path: '/quotes', user: await createTestUser(backend) });
  await expect(page.getByText('No requests yet')).toBeVisible();
  await captureScreen(page, 'quotes-empty');
});

test('offer comparison', async ({ page, backend }) => {
  await openQuotesTab(page, backend, DEMO_ACCOUNTS.customer);
  await expect(page.getByText('3 offers from $165')).toBeVisible();
  await captureScreen(page, 'quotes-my-requests');

  await pressButton(page, /^Replace kitchen faucet/);
  await page.getByRole('radio', { name: /^Northside/ }).click();
  await captureScreen(page, 'quotes-compare');

  await pressButton(page, 'Accept $190 offer');
  await captureScreen(page, 'quotes-accept-confirmation');

  await pressButton(page, 'Keep comparing');
  await pressButton(page, /^Replace kitchen faucet/);
  await captureScreen(page, 'quotes-request-details');
});

for (const [name, title, expectedText] of [
  ['waiting', /^Move a sofa/, 'Request sent'],
  ['awarded', /^Fix leaking bathroom sink/, 'Arrange the job'],
  ['review-invitation', /^Install two ceiling fans/, 'How did it go?'],
  ['expired', /^Paint the living room/, 'Repost request'],
] as const) {
  test(`request: ${name}`, async ({ page, backend }) => {
    await openQuotesTab(page, backend, DEMO_ACCOUNTS.customer);
    await pressButton(page, title);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `quotes-request-${name}`);
  });
}

test('long text, a lapsed offer and the prompt after accepting', async ({ page, backend }) => {
  const { city, customer, owner, request } = await createQuoteScenario(backend, {
    title:
      'Replace all of the galvanized supply pipes in a three-story apartment building, basement to the roof',
    budget: 125_000_000,
  });
  const contractor = await createTestOwner(backend, {
    cityId: city.id,
    name: 'Featherstonehaugh Brothers Plumbing, Heating and Mechanical Contractors',
  });
  await sendTestOffer(owner, request, { validUntil: getLocalDate(new Date(), city.timeZone) });
  await sendTestOffer(contractor, request, { price: 118_450_050, durationDays: 120 });
  await page.clock.install({ time: addDays(new Date(), 2) });
  await openApp(page, backend, { path: `/quote-requests/${request.id}`, user: customer });

  await page.getByRole('radio', { name: /^Northside/ }).click();
  await captureScreen(page, 'quotes-compare-lapsed');

  await page.getByRole('radio', { name: /^Featherstonehaugh/ }).click();
  await pressButton(page, 'Accept offer');
  await page.getByRole('dialog').getByRole('button', { name: 'Accept offer' }).click();
  await expect(page.getByText('Offer accepted')).toBeVisible();
  await captureScreen(page, 'quotes-hired');
});

test('request form', async ({ page, backend }) => {
  await openQuotesTab(page, backend, DEMO_ACCOUNTS.customer);
  await pressButton(page, 'Request');
  await pressButton(page, 'Next');
  await captureScreen(page, 'quotes-form-errors');

  await pressButton(page, /^Category/);
  await page.getByRole('searchbox').fill('plumber');
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Replace the shower valve');
  await page.getByRole('textbox', { name: 'Description' }).fill('It only runs lukewarm.');
  await captureScreen(page, 'quotes-form-job');

  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Budget' }).fill('300');
  await captureScreen(page, 'quotes-form-logistics');

  await pressButton(page, 'Next');
  await captureScreen(page, 'quotes-form-review');
});

test('inbox and offer form', async ({ page, backend }) => {
  await openQuotesTab(page, backend, DEMO_ACCOUNTS.owner);
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await pressButton(page, /^Northside/);
  await captureScreen(page, 'quotes-inbox-businesses');

  await page.getByRole('radio', { name: /^Northside/ }).click();
  await captureScreen(page, 'quotes-inbox-new');

  await pressButton(page, /Bathtub drains/);
  await captureScreen(page, 'quotes-inbox-request');

  await pressButton(page, 'Send offer');
  await page.getByRole('textbox', { name: 'Price' }).fill('175');
  await captureScreen(page, 'quotes-offer-form');
});

for (const [state, title] of [
  ['Offered', /Run a water line/],
  ['Won', /Fix leaking bathroom sink/],
  ['Lost', /Main drain backs up/],
] as const) {
  test(`inbox: ${state}`, async ({ page, backend }) => {
    await openQuotesTab(page, backend, DEMO_ACCOUNTS.owner);
    await page.getByRole('tab', { name: /^Inbox/ }).click();
    await page.getByRole('radio', { name: state }).click();
    await captureScreen(page, `quotes-inbox-${state.toLowerCase()}`);

    await pressButton(page, title);
    await captureScreen(page, `quotes-inbox-request-${state.toLowerCase()}`);
  });
}

test('empty inbox', async ({ page, backend }) => {
  const owner = await createTestOwner(backend, { cityId: (await backend.allocateCity()).id });
  const path = `/businesses/${owner.businessId}/quote-requests`;
  await openApp(page, backend, { path, user: owner });
  await expect(page.getByText('No new requests')).toBeVisible();
  await captureScreen(page, 'quotes-inbox-empty');
});
