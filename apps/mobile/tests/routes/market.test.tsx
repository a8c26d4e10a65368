import { screen, waitFor } from '@testing-library/react-native';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

let city;
let oldCar;
beforeAll(async () => {
  city = await backend.allocateCity();
  const seller = await createTestUser(backend, { displayName: 'Rosa Vega' });
  const cityId = city.id;
  oldCar = await createTestListing(seller, {
    cityId,
    kind: 'car',
    title: 'Old sedan',
    price: 450_000,
    attrs: { year: 2008, mileageKm: 160_934, transmission: 'manual' },
  });
  await createTestListing(seller, { cityId, kind: 'car', title: 'New coupe', price: 2_100_000 });
  await createTestListing(seller, { cityId, title: 'Spare chair', price: 0 });
  await createTestListing(seller, { cityId, kind: 'job', title: 'Barista', price: 0 });
});

function waitUntilAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe('market', () => {
  it.each([
    ['product', 'Free'],
    ['job', 'Ask'],
  ])('labels a %s with a price of 0 as %s', async (kind, expectedLabel) => {
    await renderApp({ path: `/market?kind=${kind}`, city });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('drops the deal filter on the Jobs tab', async () => {
    await renderApp({ path: '/market?kind=car&dealType=rent', city });

    await pressControl('Jobs', 'tab');

    expect(await screen.findByText('Barista')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Rent' })).toBeNull();
  });

  it('filters by a typed price', async () => {
    await renderApp({ path: '/market?kind=car', city });
    await screen.findByText('New coupe');

    await pressControl('Price');
    await fillInput('Max price', '5,000');
    await pressControl('Show 1 result');

    await waitUntilAbsent('New coupe');
    expect(screen.getByText('Up to $5,000')).toBeOnTheScreen();
  });

  it('reads the mileage filter in the locale’s unit', async () => {
    await renderApp({ path: '/market?kind=car', city });

    await pressControl('Mileage');
    await fillInput('Max mileage', '40000');

    expect(await screen.findByText('Show 1 result')).toBeOnTheScreen();
  });

  it('explains a reversed price range', async () => {
    await renderApp({ path: '/market', city });

    await pressControl('Filters');
    await fillInput('Min price', '50');
    await fillInput('Max price', '10');
    await pressControl(/^Show/);

    expect(await screen.findByText('This is below the minimum.')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderApp({ path: '/market?kind=car&minYear=2024', city });

    await pressControl('Clear filters');

    expect(await screen.findByText('Old sedan')).toBeOnTheScreen();
  });

  it('says when distances are measured from the city centre', async () => {
    await renderApp({ path: '/market', city });

    await pressControl('Sort: Newest');
    await pressControl('Nearest', 'radio');

    expect(await screen.findByText('Distances from the city centre')).toBeOnTheScreen();
  });

  it('ignores the malformed filters of a link', async () => {
    await renderApp({ path: '/market?kind=boat&currency=ZZZ', city });

    expect(await screen.findByText('Spare chair')).toBeOnTheScreen();
  });

  it('asks a guest to sign in before the first listing of an empty city', async () => {
    await renderApp({ path: '/market' });

    await pressControl('Post a listing');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const restoreNetwork = failRequests(/GET \/listings/);
    await renderApp({ path: '/market', city });
    await screen.findByText('Retry');

    restoreNetwork();
    await pressControl('Retry');

    expect(await screen.findByText('Spare chair')).toBeOnTheScreen();
  });

  it('opens a loaded listing while offline', async () => {
    const services = await renderApp({ path: '/market', city });
    await screen.findByText('Spare chair');
    await setOnline(services, false);

    await pressControl(/Spare chair/);

    expect(await screen.findByText('In good shape. Pickup only.')).toBeOnTheScreen();
  });
});

describe('listing screen', () => {
  it.each(['100,000 mi', 'Manual', /Never pay a deposit/, 'More from Rosa Vega'])(
    'shows %s for a car',
    async (text) => {
      await renderApp({ path: `/listings/${oldCar.id}`, city });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('opens a conversation with the seller', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: `/listings/${oldCar.id}`, city, user });

    await pressControl('Message seller');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('prefills a request for an inspection', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: `/listings/${oldCar.id}`, city, user });

    await pressControl(/Get an inspection quote/);

    expect(await screen.findByDisplayValue('Used car inspection')).toBeOnTheScreen();
  });

  it('shows another user’s draft as not available', async () => {
    const draft = await createTestListing(await createTestUser(backend), { status: 'draft' });

    await renderApp({ path: `/listings/${draft.id}` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('lets the owner mark it as sold', async () => {
    const user = await createTestUser(backend);
    const listing = await createTestListing(user);
    await renderApp({ path: `/listings/${listing.id}`, user });

    await pressControl('Mark as sold');
    await screen.findByText('Mark as sold?');
    await pressControl('Mark as sold');

    expect(await screen.findByText('Only you can see this')).toBeOnTheScreen();
  });
});

describe('my listings', () => {
  it('moves a relisted listing to Active', async () => {
    const user = await createTestUser(backend);
    await user.post(`/listings/${(await createTestListing(user)).id}/close`);
    await renderApp({ path: '/my-listings', user });

    await pressControl('Closed (1)', 'radio');
    await pressControl('Relist');
    await pressControl('Active (1)', 'radio');

    expect(await screen.findByText('Active · 60 days left')).toBeOnTheScreen();
  });

  it('deletes a listing after a confirmation', async () => {
    const user = await createTestUser(backend);
    await createTestListing(user);
    await renderApp({ path: '/my-listings', user });

    await pressControl('Listing options');
    await pressControl('Delete');
    await pressControl('Delete listing');

    expect(await screen.findByText('Nothing listed right now')).toBeOnTheScreen();
  });
});
