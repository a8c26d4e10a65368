import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { findDemoBusinessId } from '../support/findDemoBusinessId';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('claim form', async ({ page, backend }) => {
  const path = `/businesses/${await findDemoBusinessId(backend, 'Old Anchor Tavern')}`;
  await openApp(page, backend, { path, user: await createTestUser(backend) });
  const prompt = page.getByText('Own this business?');
  await prompt.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'claim-prompt');

  await prompt.click();
  await page.getByLabel('Phone').fill('773 555 0184');
  await page
    .getByLabel('How can we tell it’s yours?')
    .fill('I hold its liquor license, no. 20417.');
  await captureScreen(page, 'claim-form');

  await page.getByRole('button', { name: 'Send claim' }).click();
  await expect(page.getByText('Claim sent')).toBeVisible();
  await captureScreen(page, 'claim-sent');
});

test('claim offer in registration', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/businesses/new', user: await createTestUser(backend) });
  await page.getByLabel('Business name').fill('Marigold');
  await expect(page.getByText('Is this your business?')).toBeVisible();
  await captureScreen(page, 'claim-offer');
});

test('claim queue', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.moderator.email });
  await openApp(page, backend, { path: '/moderation', user });
  await page.getByRole('radio', { name: /^Claims/ }).click();
  await expect(page.getByText('Second Chapter Books')).toBeVisible();
  await captureScreen(page, 'claim-queue');

  await page.getByRole('button', { name: 'Reject' }).first().click();
  await captureScreen(page, 'claim-rejection');
});
