import { screen, waitFor } from '@testing-library/react-native';
import { createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests, suspendRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

describe('Home', () => {
  it('invites owners to an empty city', async () => {
    const city = await backend.allocateCity();

    await renderApp({ city });

    expect(await screen.findByText(`Be the first business in ${city.name}`)).toBeOnTheScreen();
  });

  it('loads with one request', async () => {
    const { city, business } = await createTestPublisher(backend);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await renderApp({ city });
    await screen.findByText(business.name);

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  it('loads on Retry after a server error', async () => {
    const restoreRequests = failRequests(/\/home$/);
    await renderApp();
    await screen.findByText('That didn’t load');
    restoreRequests();

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Food' })).toBeOnTheScreen();
  });

  it('shows the cached sections under a banner after an offline restart', async () => {
    const { city, business } = await createTestPublisher(backend);
    const services = await renderApp({ city });
    await waitFor(() => expect(services.storage.cache.getItem('queries')).toContain(business.id));
    await setOnline(services, false);

    restartApp(services);

    expect(await screen.findByText(business.name)).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

describe('the favourite button', () => {
  it('resumes a guest’s tap after sign-in', async () => {
    const { city, business } = await createTestPublisher(backend);
    const user = await createTestUser(backend);
    await renderApp({ city });

    await pressControl('Add to favourites');
    await signInByCode(user.email);

    await waitFor(async () =>
      expect((await user.get('/favourites/ids')).body.targetIds).toEqual([business.id]),
    );
  });

  it('changes before the server answers', async () => {
    const { city, business } = await createTestPublisher(backend);
    await renderApp({ city, user: await createTestUser(backend) });
    await screen.findByText(business.name);
    suspendRequests();

    await pressControl('Add to favourites');

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  it('changes back when the server fails', async () => {
    const { city } = await createTestPublisher(backend);
    await renderApp({ city, user: await createTestUser(backend) });
    failRequests(/PUT \/favourites/);

    await pressControl('Add to favourites');
    await screen.findByText(/Something went wrong/);

    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('gives the reason while offline', async () => {
    const { city, business } = await createTestPublisher(backend);
    const services = await renderApp({ city, user: await createTestUser(backend) });
    await screen.findByText(business.name);
    await setOnline(services, false);

    await pressControl('Add to favourites');

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });
});
