import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { findDemoBusinessId } from '../support/findDemoBusinessId';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function openAsModerator(page, backend, path) {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.moderator.email });
  await openApp(page, backend, { path, user });
}

test('Report sheet', async ({ page, backend }) => {
  const path = `/businesses/${await findDemoBusinessId(backend, 'Spoke')}`;
  await openApp(page, backend, { path, user: await createTestUser(backend) });
  await page.getByRole('button', { name: 'Business options' }).click();
  await page.getByRole('button', { name: 'Report business' }).click();
  await page.getByRole('radio', { name: 'Wrong or misleading' }).click();
  await captureScreen(page, 'report-sheet');
});

test('Moderation queue', async ({ page, backend }) => {
  await openAsModerator(page, backend, '/profile');
  await expect(page.getByText(/to review/)).toBeVisible();
  await captureScreen(page, 'moderation-profile');

  await page.getByText('Moderation queue').click();
  await expect(page.getByText('Luxury two-bedroom')).toBeVisible();
  await captureScreen(page, 'moderation-queue');
});

test('Report detail', async ({ page, backend }) => {
  await openAsModerator(page, backend, '/moderation');
  await page.getByRole('button', { name: /Luxury two-bedroom/ }).click();
  await expect(page.getByText(/As reported/)).toBeVisible();
  await captureScreen(page, 'moderation-report');

  await page.getByRole('button', { name: 'Suspend author' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-report-author');

  await page.getByRole('button', { name: 'Hide', exact: true }).click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await captureScreen(page, 'moderation-hide');
});

for (const [tabName, expectedText] of [
  ['Deletions', 'Colleen Barry'],
  ['History', 'Review hidden'],
  ['Suspended', 'Max Sterling'],
  ['Terms', 'Western Union'],
]) {
  test(`Moderation tab ${tabName}`, async ({ page, backend }) => {
    await openAsModerator(page, backend, '/moderation');
    await page.getByRole('radio', { name: tabName }).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `moderation-${tabName.toLowerCase()}`);
  });
}
