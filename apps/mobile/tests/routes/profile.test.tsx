import { screen, waitFor } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function renderSignedIn(path) {
  const user = await createTestUser(backend);
  return { user, services: await renderApp({ path, user }) };
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
}

/** Launches with a stored draft and a session that the server has revoked. */
async function renderWithRevokedSession() {
  const user = await createTestUser(backend);
  await user.post('/auth/signout').expect(204);
  const services = await renderApp({ path: '/profile', user });
  services.storage.drafts.setItem('example', 'draft');
  return { user, services };
}

describe('Profile', () => {
  it('offers sign-in to a guest', async () => {
    await renderApp({ path: '/profile' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows a saved name', async () => {
    await renderSignedIn('/profile');

    await pressControl(/Edit profile/);
    await fillInput('Name', 'Dana Kim');
    await pressControl('Save');

    expect(await screen.findByText('Dana Kim')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await renderSignedIn('/settings/profile');

    await fillInput('Name', 'Dana Kim');
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves an avatar whose first upload failed', async () => {
    const { user } = await renderSignedIn('/settings/profile');
    const restoreRequests = failRequests(/POST \/uploads/);
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await screen.findByRole('button', { name: 'Retry photo' });
    restoreRequests();

    await pressControl('Retry photo');
    await waitFor(() => expect(screen.queryByLabelText(/(Retry|Uploading) photo/)).toBeNull());
    await pressControl('Save');
    await screen.findByText('Profile saved.');

    expect((await user.get('/me')).body.avatarUrl).toMatch(/^\/media\//);
  });

  it('keeps the chosen appearance after a restart', async () => {
    const services = await renderApp({ path: '/profile' });
    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    restartApp(services, '/profile');

    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });
});

describe('the account’s data on the device', () => {
  it('dismisses the account’s delivered pushes', async () => {
    const { services } = await renderSignedIn('/profile');
    const dismissNotifications = jest.spyOn(services.push, 'dismissNotifications');

    await confirmSignOut();

    expect(dismissNotifications).toHaveBeenCalled();
  });

  it('is cleared on sign-out', async () => {
    const { services } = await renderSignedIn('/profile');
    services.storage.drafts.setItem('example', 'draft');

    await confirmSignOut();

    expect(services.storage.drafts.getItem('example')).toBeNull();
  });

  it('survives a 401 when the same user signs in again', async () => {
    const { user, services } = await renderWithRevokedSession();

    await signInByCode(user.email);
    await screen.findByText('Edit profile');

    expect(services.storage.drafts.getItem('example')).toBe('draft');
  });

  it('is cleared when another user signs in after a 401', async () => {
    const { services } = await renderWithRevokedSession();

    await signInByCode((await createTestUser(backend)).email);
    await screen.findByText('Edit profile');

    expect(services.storage.drafts.getItem('example')).toBeNull();
  });
});

describe('the session while offline', () => {
  it('survives a restart', async () => {
    const { user, services } = await renderSignedIn('/profile');
    await setOnline(services, false);

    restartApp(services, '/profile');

    expect(await screen.findByText(user.email)).toBeOnTheScreen();
  });

  it('is revoked once online after a sign-out', async () => {
    const { user, services } = await renderSignedIn('/profile');
    await setOnline(services, false);
    await confirmSignOut();
    await user.get('/me').expect(200);

    await setOnline(services, true);

    await waitFor(async () => expect((await user.get('/me')).status).toBe(401));
  });
});

describe('Favourites', () => {
  async function createFavouriteBusiness() {
    const owner = await createTestUser(backend);
    const user = await createTestUser(backend);
    const business = await createTestBusiness(owner);
    await user.put(`/favourites/business/${business.id}`).expect(204);
    return { owner, user, business };
  }

  it('explains how to add the first one', async () => {
    await renderSignedIn('/favourites');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  it('lists a favourite business', async () => {
    const { user, business } = await createFavouriteBusiness();

    await renderApp({ path: '/favourites', user });

    expect(await screen.findByText(business.name)).toBeOnTheScreen();
  });

  it('marks a deleted business as no longer available', async () => {
    const { owner, user, business } = await createFavouriteBusiness();
    await owner.delete(`/businesses/${business.id}`).expect(204);

    await renderApp({ path: '/favourites', user });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
