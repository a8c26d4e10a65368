import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test.describe.configure({ mode: 'parallel' });

const { customer, owner } = DEMO_ACCOUNTS;

// The pickers and menus that no feature's flow opens. `buttons` are pressed in order.
const SHEETS = [
  { name: 'search-sort', path: '/search?sort=rating', buttons: [/^Top rated$/] },
  { name: 'search-category', path: '/search?sort=rating', buttons: [/^Category$/] },
  { name: 'search-rating', path: '/search?sort=rating', buttons: [/^Rating$/] },
  { name: 'market-sort', path: '/market', buttons: [/^Sort:/] },
  { name: 'currency', path: '/market', buttons: [/^Price$/, /^Currency:/] },
  { name: 'form-category', path: '/quote-requests/new', buttons: [/^Category:/] },
  { name: 'photo-source', path: '/quote-requests/new', buttons: [/^Add photos/] },
  { name: 'listing-options', path: '/my-listings', buttons: [/^Listing options/] },
  { name: 'request-options', path: '/quotes', buttons: [/^Move a sofa/, /^Request options/] },
  { name: 'saved-search-options', path: '/saved-searches', buttons: [/^Options for/] },
  {
    name: 'event-options',
    path: '/events',
    buttons: [/Sourdough/, /^Event options/],
    account: owner,
  },
  { name: 'sign-out', path: '/profile', buttons: [/^Sign out/] },
];

for (const { name, path, buttons, account = customer } of SHEETS) {
  test(`${name} sheet`, async ({ page, backend }) => {
    const user = await createTestUser(backend, { email: account.email });
    await openApp(page, backend, { path, user });
    for (const buttonName of buttons) {
      await page.getByRole('button', { name: buttonName }).first().click();
    }
    await expect(page.getByRole('dialog').last()).toBeVisible();
    await captureScreen(page, `sheet-${name}`);
  });
}
