import type { Page } from '@playwright/test';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createClaimScenario } from '@townlane/dev/testing/factories/claims';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function openQueuedClaim(page: Page, backend) {
  const { business, claimant, moderator } = await createClaimScenario(backend);
  await openApp(page, backend, { path: '/moderation', user: moderator });
  await page.getByRole('radio', { name: 'Claims (1)' }).click();
  return { path: `/businesses/${business.id}`, user: claimant };
}

test('an approved claimant manages a verified business', async ({ page, backend }) => {
  const claimantOptions = await openQueuedClaim(page, backend);

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('button', { name: 'Approve claim' }).click();

  await expect(page.getByText('No claims waiting')).toBeVisible();
  await openApp(page, backend, claimantOptions);
  await expect(page.getByRole('button', { name: /Edit/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Verified business' })).toBeVisible();
});

test('a rejected claimant reads the reason', async ({ page, backend }) => {
  const claimantOptions = await openQueuedClaim(page, backend);

  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('radio', { name: 'No answer' }).click();
  await page.getByRole('button', { name: 'Reject claim' }).click();

  await expect(page.getByText('No claims waiting')).toBeVisible();
  await openApp(page, backend, claimantOptions);
  await page.getByText('We couldn’t confirm your claim').click();
  await expect(page.getByText('We couldn’t reach you at the number you gave.')).toBeVisible();
});

test('on a fresh install, a shared link opens after the city picker', async ({ page, backend }) => {
  const business = await createTestBusiness(await createTestUser(backend));
  await openApp(page, backend, { path: `/businesses/${business.id}`, cityId: null });

  await page.getByRole('button', { name: /^Chicago Illinois/ }).click();

  await expect(page.getByRole('heading', { name: business.name })).toBeVisible();
});
