import { randomInt } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { createTestModerator } from '@townlane/dev/testing/factories/moderation';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { pressButtonNear, pressControl, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
}

async function signInWithPendingDeletion() {
  const user = await createTestUser(backend);
  await user.post('/me/delete-request').expect(200);
  const services = await renderApp({ path: '/profile' });
  await pressControl('Sign in');
  await signInByCode(user.email);
  await screen.findByText('Keep your account?');
  return { services, otherDevice: await createTestUser(backend, { email: user.email }) };
}

describe('Delete my data', () => {
  it('clears the account’s data from the device', async () => {
    const services = await renderApp({
      path: '/settings/delete',
      user: await createTestUser(backend),
    });
    services.storage.drafts.setItem('example', 'draft');

    await confirmDeletion();

    await screen.findByText('Your account is being deleted');
    expect(services.storage.drafts.getItem('example')).toBeNull();
  });

  it('keeps the user signed in when the request fails', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: '/settings/delete', user });
    failRequests(/POST \/me\/delete-request/);

    await confirmDeletion();

    expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByText(user.email)).toBeOnTheScreen();
  });

  it('is completed early by a moderator', async () => {
    const displayName = `Colleen ${randomInt(1e9)}`;
    const user = await createTestUser(backend, { displayName });
    await user.post('/me/delete-request').expect(200);
    await renderApp({ path: '/moderation', user: await createTestModerator(backend) });

    await pressControl(/Deletions/, 'radio');
    await pressButtonNear(displayName, 'Delete now');
    await pressControl('Delete for good');

    await screen.findByText('Account deleted');
    expect((await createTestUser(backend, { email: user.email })).id).not.toBe(user.id);
  });
});

describe('a sign-in while deletion is pending', () => {
  it('cancels the deletion on request', async () => {
    const { otherDevice } = await signInWithPendingDeletion();

    await pressControl('Keep my account');

    await screen.findByText('Edit profile');
    const { body } = await otherDevice.get('/me/export');
    expect(body).toMatchObject({
      user: { deletionRequestedAt: null },
      records: { sessions: [{}, {}] },
    });
  });

  it('leaves the device signed out when declined', async () => {
    await signInWithPendingDeletion();

    await pressControl('Continue with deletion');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('revokes its session when declined', async () => {
    const { services, otherDevice } = await signInWithPendingDeletion();

    await pressControl('Continue with deletion');

    await waitFor(() =>
      expect(services.storage.secure.getItem('session')).toContain('"unrevokedTokens":[]'),
    );
    expect((await otherDevice.get('/me/export')).body.records.sessions).toHaveLength(1);
  });

  it('leaves the device signed out when the app ends first', async () => {
    const { services } = await signInWithPendingDeletion();

    restartApp(services, '/profile');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shares the data export as a JSON file', async () => {
    const user = await createTestUser(backend);
    const { sharing } = await renderApp({ path: '/profile', user });

    await pressControl('Download my data');

    await waitFor(() =>
      expect(sharing.shareJsonFile).toHaveBeenCalledWith(
        'townlane-data.json',
        expect.stringContaining(user.email),
      ),
    );
  });

  it('opens a mail to support', async () => {
    const { links } = await renderApp({ path: '/profile' });

    await pressControl('Contact support');

    expect(links.openUrl).toHaveBeenCalledWith('mailto:support@townlane.example');
  });

  it.each([
    ['Terms of use', 'What isn’t allowed'],
    ['Privacy notice', 'What we collect'],
    ['About Townlane', 'Version 1.2.3'],
  ])('shows %s to a guest', async (label, expectedText) => {
    await renderApp({ path: '/profile' });

    await pressControl(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
