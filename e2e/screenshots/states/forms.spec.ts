import type { Page } from '@playwright/test';

import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { reportOffline } from '../../support/reportOffline';
import { openScreen } from '../../support/screens';
import { simulateFontScale } from '../../support/simulateFontScale';

test.describe.configure({ mode: 'parallel' });

async function fillOffer(page: Page) {
  await page.getByRole('textbox', { name: 'Price' }).fill('190');
  await page.getByRole('textbox', { name: 'Estimated duration' }).fill('2');
}

async function fillReport(page: Page) {
  await page.getByRole('button', { name: 'Business options' }).click();
  await page.getByRole('button', { name: 'Report business' }).click();
  await page.getByRole('radio', { name: 'Wrong or misleading' }).click();
}

// One FormScreen and one FormSheet, which all forms are built from.
const FORMS = [
  { name: 'offer', screenName: 'offer-form', fillForm: fillOffer, submitLabel: 'Send offer' },
  { name: 'report', screenName: 'business', fillForm: fillReport, submitLabel: 'Send report' },
] as const;

for (const { name, screenName, fillForm, submitLabel } of FORMS) {
  test(`${name} form while offline`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, screenName, demoFixture);
    await fillForm(page);
    await page.evaluate(reportOffline);
    await page.getByRole('button', { name: submitLabel }).scrollIntoViewIfNeeded();
    await captureScreen(page, `form-offline-${name}`);
    await expect(page.getByRole('button', { name: submitLabel })).toBeDisabled();
  });

  for (const fontScale of [1, 2]) {
    test(`${name} form after a failed save at font scale ${fontScale}`, async ({
      page,
      backend,
      demoFixture,
    }) => {
      await simulateFontScale(page, fontScale);
      await openScreen(page, backend, screenName, demoFixture);
      await fillForm(page);
      await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
      await page.getByRole('button', { name: submitLabel }).click();
      await expect(page.getByRole('alert').getByText('We couldn’t reach Townlane')).toBeVisible();
      await captureScreen(page, `form-failed-${name}-${fontScale}x`);
    });
  }
}

test('a write while offline', async ({ page, backend, demoFixture }) => {
  await openScreen(page, backend, 'business', demoFixture);
  const messageButton = page.getByRole('button', { name: 'Message', exact: true });
  await expect(messageButton).toBeVisible();
  await page.evaluate(reportOffline);
  await messageButton.click();
  await expect(page.getByText('Connect to the internet to do this')).toBeVisible();
  await captureScreen(page, 'form-offline-toast');
});
