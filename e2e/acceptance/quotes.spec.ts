import type { Page } from '@playwright/test';
import { addDaysToDate, getLocalDate } from '@townlane/contract';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  sendTestOffer,
  type TestOwner,
} from '@townlane/dev/testing/quoteScenarios';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function fillOfferForm(page: Page, backend: RemoteBackend, owner: TestOwner, price: string) {
  await openApp(page, backend, { path: '/quotes', user: owner });
  await page.getByRole('tab', { name: 'Inbox (1)' }).click();
  await page.getByRole('button', { name: /Replace kitchen faucet/ }).click();
  await page.getByRole('button', { name: 'Send offer' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
  await page.getByRole('textbox', { name: 'Estimated duration' }).fill('2');
}

async function sendOffer(page: Page, backend: RemoteBackend, owner: TestOwner, price: string) {
  await fillOfferForm(page, backend, owner, price);
  await page.getByRole('button', { name: 'Send offer' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw offer' })).toBeVisible();
}

test('two offers are compared by price, and accepting one rejects the other', async ({
  page,
  backend,
}) => {
  const { customer, owner, rival, request } = await createQuoteScenario(backend);
  await sendOffer(page, backend, owner, '1,200');
  await sendOffer(page, backend, rival, '950');

  await openApp(page, backend, { path: `/quote-requests/${request.id}`, user: customer });
  await expect(page.getByRole('radio')).toHaveText([/Lakeview.*\$950/, /Northside.*\$1,200/]);
  await page.getByRole('radio', { name: /^Northside/ }).click();
  await page.getByRole('button', { name: 'Accept $1,200 offer' }).click();
  await page.getByRole('button', { name: 'Accept offer' }).click();
  await page.getByRole('button', { name: 'Later' }).click();

  await expect(page.getByText('Awarded')).toBeVisible();
  await expect(page.getByText('You hired Northside Pipe Works')).toBeVisible();
  await expect(page.getByText('Not chosen')).toBeVisible();
  const response = await rival.get(`/quote-requests/${request.id}/offers`);
  expect(response.body.items).toMatchObject([{ status: 'rejected' }]);
});

test('an offer on an awarded request is refused as closed', async ({ page, backend }) => {
  const { customer, owner, rival, request } = await createQuoteScenario(backend);
  await fillOfferForm(page, backend, owner, '190');
  await acceptTestOffer(customer, (await sendTestOffer(rival, request)).id);

  await page.getByRole('button', { name: 'Send offer' }).click();

  await expect(page.getByRole('alert')).toContainText('Request closed');
});

test('a request created 14 days ago is expired', async ({ page, backend }) => {
  const customer = await createTestUser(backend);
  const request = await backend.runWithClockOffset({ days: -14 }, () =>
    createTestQuoteRequest(customer),
  );

  await openApp(page, backend, { path: `/quote-requests/${request.id}`, user: customer });

  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
});

test('an offer past its validity date cannot be accepted, and says why', async ({
  page,
  backend,
}) => {
  const { customer, request } = await backend.runWithClockOffset({ days: -3 }, async () => {
    const scenario = await createQuoteScenario(backend);
    const validUntil = addDaysToDate(
      getLocalDate(scenario.request.createdAt, scenario.city.timeZone),
      1,
    );
    await sendTestOffer(scenario.owner, scenario.request, { validUntil });
    return scenario;
  });

  await openApp(page, backend, { path: `/quote-requests/${request.id}`, user: customer });

  await expect(page.getByText('This offer is no longer valid')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept $190 offer' })).toBeDisabled();
});

test('a hire invites a review once its duration has passed', async ({ page, backend }) => {
  const { customer, request } = await backend.runWithClockOffset({ days: -3 }, async () => {
    const scenario = await createQuoteScenario(backend);
    const offer = await sendTestOffer(scenario.owner, scenario.request, { durationDays: 2 });
    await acceptTestOffer(scenario.customer, offer.id);
    return scenario;
  });
  await openApp(page, backend, { path: `/quote-requests/${request.id}`, user: customer });

  await page.getByRole('button', { name: 'Write a review' }).click();

  await expect(page.getByRole('radio', { name: '5 stars' })).toBeVisible();
});
