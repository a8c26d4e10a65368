import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { City } from '@townlane/contract';
import { CAFE_CATEGORY_ID, REPAIRS_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { Dimensions } from 'react-native';

import { pressBackButton } from '../support/backButton';
import { backend } from '../support/backend';
import { createTestServices } from '../support/createTestServices';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

const ALL_RESULTS_PATH = '/search?sort=distance';
const BUSINESS_NAME_PATTERN = /^(Northside|Lakeview|Beans|Brew)$/;

// The size of the stand-in map, which fills the window.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });

let city: City;

// The plumbers are 200 m apart, north of the centre. The cafés share one point to its south.
beforeAll(async () => {
  city = await backend.allocateCity();
  const owner = await createTestUser(backend);
  for (const { latOffset, ...input } of [
    { name: 'Northside', latOffset: 0.03 },
    { name: 'Lakeview', latOffset: 0.032 },
    { name: 'Beans', latOffset: -0.05, categoryId: CAFE_CATEGORY_ID },
    { name: 'Brew', latOffset: -0.05, categoryId: CAFE_CATEGORY_ID },
  ]) {
    const pin = { lat: city.lat + latOffset, lng: city.lng };
    await createTestBusiness(owner, { cityId: city.id, ...pin, ...input });
  }
});

function waitForNames(expectedNames: unknown) {
  return waitFor(() => {
    const names = screen.queryAllByText(BUSINESS_NAME_PATTERN).map((text) => text.props.children);
    expect(names.sort()).toEqual(expectedNames);
  });
}

async function submitSearch(text: string) {
  await fillInput('Search businesses', text);
  fireEvent(screen.getByLabelText('Search businesses'), 'submitEditing');
}

describe('the list', () => {
  it('shows the results of a corrected typo as the user types', async () => {
    await renderApp({ city, path: '/search' });

    await fillInput('Search businesses', 'plumbr');

    await waitForNames(['Lakeview', 'Northside']);
    expect(screen.getByText('Showing results for plumber')).toBeOnTheScreen();
  });

  it('repeats the search in another city', async () => {
    const cafe = { name: 'Cortado', cityId: MONTEVIDEO_ID, categoryId: CAFE_CATEGORY_ID };
    await createTestBusiness(await createTestUser(backend), cafe);
    await renderApp({ city, path: `/search?categoryId=${CAFE_CATEGORY_ID}` });

    await pressControl(city.name);
    await fillInput('Search cities', 'Montevideo');
    await pressControl(/Uruguay/);

    expect(await screen.findAllByText('Cortado')).not.toHaveLength(0);
  });

  it('opens a suggested category', async () => {
    await renderApp({ city, path: '/search' });

    await pressControl('Food');

    await waitForNames(['Beans', 'Brew']);
  });

  it('starts with the category of the link', async () => {
    await renderApp({ city, path: `/search?categoryId=${REPAIRS_CATEGORY_ID}` });

    await waitForNames(['Lakeview', 'Northside']);
  });

  it('ignores malformed link parameters', async () => {
    await renderApp({ city, path: '/search?categoryId=x&sort=y&tab=z' });

    expect(await screen.findByRole('button', { name: 'Everything' })).toBeOnTheScreen();
  });

  it('counts and applies the filters of the sheet', async () => {
    await renderApp({ city, path: ALL_RESULTS_PATH });

    await pressControl('Filters');
    await pressControl('Food', 'radio');
    await pressControl('Show 2 results');

    await waitForNames(['Beans', 'Brew']);
  });

  it('offers to clear filters that leave no result', async () => {
    await renderApp({ city, path: ALL_RESULTS_PATH });
    await pressControl('Open now', 'checkbox');

    await pressControl('Clear filters');

    await waitForNames(['Beans', 'Brew', 'Lakeview', 'Northside']);
  });

  it('measures from the device once the user allows it', async () => {
    const services = await renderApp({ city, path: ALL_RESULTS_PATH });
    services.location.result = { status: 'granted', position: { ...city, lat: city.lat + 0.2 } };
    await screen.findByText('Distances from the city centre');

    await pressControl('Use my location');

    expect(await screen.findAllByText(/Cafés · 17 mi/)).toHaveLength(2);
    expect(screen.queryByText('Distances from the city centre')).toBeNull();
  });

  it('repeats a recent search after a restart', async () => {
    const services = await renderApp({ city, path: '/search' });
    await submitSearch('coffee');
    restartApp(services, '/search');

    await pressControl(/coffee/);

    await waitForNames(['Beans', 'Brew']);
  });

  it('clears the recent searches', async () => {
    await renderApp({ city, path: '/search' });
    await submitSearch('coffee');
    await pressControl('Clear search');

    await pressControl('Clear: Recent searches');

    expect(screen.queryByText('coffee')).toBeNull();
  });

  it('invites owners in a city without businesses', async () => {
    await renderApp({ path: ALL_RESULTS_PATH });

    expect(await screen.findByRole('button', { name: 'Register business' })).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const restoreRequests = failRequests(/GET \/businesses$/);
    await renderApp({ city, path: ALL_RESULTS_PATH });
    await screen.findByText('That didn’t load');
    restoreRequests();

    await pressControl('Retry');

    expect(await screen.findByText('Northside')).toBeOnTheScreen();
  });
});

describe('the Listings tab', () => {
  it('keeps its filters through a visit to the Businesses tab', async () => {
    await renderApp({ city, path: '/search?tab=listings' });
    await pressControl('Filters');
    await pressControl('Rent', 'radio');
    await pressControl(/^Show .*results$/);

    await pressControl('Businesses', 'tab');
    await pressControl('Listings', 'tab');

    expect(screen.getByRole('button', { name: 'Filters, 1 in use' })).toBeOnTheScreen();
  });
});

describe('the map', () => {
  async function openMap(text: string, services = createTestServices()) {
    await renderApp({ city, services, path: '/search' });
    await fillInput('Search businesses', text);
    await pressControl('Map');
    return services;
  }

  it('centres on the city centre without location permission', async () => {
    const services = createTestServices();
    const MapView = jest.fn(services.maps.MapView);
    await openMap('plumber', { ...services, maps: { ...services.maps, MapView } });
    const initialCamera = MapView.mock.calls[0][0].camera;

    await waitFor(() => expect(MapView.mock.lastCall[0].camera).not.toBe(initialCamera));

    expect(MapView.mock.lastCall[0].camera.center).toEqual({
      lat: expect.closeTo(city.lat, 5),
      lng: expect.closeTo(city.lng, 5),
    });
  });

  it('zooms into a cluster, and previews one of its businesses', async () => {
    await openMap('plumber');

    await pressControl('2 businesses');
    await pressControl('Lakeview');

    await waitForNames(['Lakeview']);
  });

  it('previews every business at a shared point', async () => {
    await openMap('coffee');

    await pressControl('2 businesses');

    await waitForNames(['Beans', 'Brew']);
  });

  it('closes the preview, and keeps the map, on Android’s Back', async () => {
    await openMap('coffee');
    await pressControl('2 businesses');
    await screen.findByTestId('map-preview');

    await pressBackButton();

    expect(screen.queryByTestId('map-preview')).toBeNull();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('limits the list to a searched area', async () => {
    await openMap('family');
    await screen.findAllByRole('button', { name: '2 businesses' });
    const camera = { center: { lat: city.lat + 0.03, lng: city.lng }, zoom: 14 };
    await act(async () => fireEvent(screen.getByTestId('map'), 'pan', camera));

    await pressControl('Search this area');
    await pressControl('List');

    await waitForNames(['Lakeview', 'Northside']);
  });

  it('moves to the device’s location', async () => {
    const services = await openMap('plumber');
    await screen.findByRole('button', { name: '2 businesses' });
    services.location.result = { status: 'granted', position: { ...city, lat: city.lat - 0.3 } };

    await pressControl('Show my location');

    expect(await screen.findByText('No matches here')).toBeOnTheScreen();
  });

  it('shows a placeholder without a map token', async () => {
    await openMap('plumber', { ...createTestServices(), maps: null });

    expect(await screen.findByText('The map isn’t available')).toBeOnTheScreen();
  });

  it('leaves the saved list usable offline', async () => {
    const services = await openMap('plumber');
    await setOnline(services, false);
    await screen.findByText('The map needs a connection');

    await pressControl('List');

    await waitForNames(['Lakeview', 'Northside']);
  });
});
