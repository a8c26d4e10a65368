import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { failResponses, suspendRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

/** Both taps arrive before the next render, as they do while the JavaScript thread is busy. */
async function doubleTapControl(name: string | RegExp) {
  const control = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

it('opens a screen once for a double tap', async () => {
  const { business, city } = await createTestPublisher(backend);
  await renderApp({ city, path: '/search?sort=distance' });
  await doubleTapControl(new RegExp(business.name));
  await screen.findByText('Request quote');

  await pressControl('Back');

  expect(screen.getByLabelText('Search businesses')).toBeOnTheScreen();
});

it('scrolls to the top when the current tab is pressed', async () => {
  await renderApp({ path: '/profile' });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressControl('Profile', 'tab');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});

it('returns from a related listing to the first one', async () => {
  const city = await backend.allocateCity();
  const seller = await createTestUser(backend);
  const sofa = await createTestListing(seller, { cityId: city.id });
  await createTestListing(seller, { cityId: city.id, title: 'Oak dining table' });
  await renderApp({ city, path: `/listings/${sofa.id}` });
  await pressControl(/Oak dining table/);
  await screen.findByRole('heading', { name: 'Oak dining table' });

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: sofa.title })).toBeOnTheScreen();
});

it.each(['/campaigns/..%2Fme', '/quote-requests/%3F', '/stories/new?businessId=x'])(
  'shows the not-found state for the malformed id in %s',
  async (path) => {
    await renderApp({ path, user: await createTestUser(backend) });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  },
);

it('returns to Home from a link with a malformed id', async () => {
  await renderApp({ path: '/businesses/x' });

  await pressControl('Go back');

  expect(await screen.findByText('Newest listings')).toBeOnTheScreen();
});

it('keeps a form open while its submission is in flight', async () => {
  await renderApp({ path: '/settings/profile', user: await createTestUser(backend) });
  await fillInput('Name', 'Dana Kim');
  suspendRequests();
  await pressControl('Save');

  await pressControl('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Kim');
});

it('lists a record whose response was lost, once its form closes', async () => {
  const { owner, business } = await createTestPublisher(backend);
  await renderApp({ path: `/businesses/${business.id}/events`, user: owner });
  await pressControl('Create an event');
  await fillInput('Title', 'Open house');
  await pressControl('Next');
  failResponses(/POST \/events/);
  await pressControl('Publish event');
  await screen.findByText('Retry');

  await pressControl('Close');
  await pressControl('Discard');

  expect(await screen.findByText('Open house')).toBeOnTheScreen();
});

describe('an open sheet', () => {
  it('closes while a link opens another screen', async () => {
    await renderApp({ path: '/profile' });
    await pressControl(/Appearance/);
    await screen.findByRole('radio', { name: 'Dark' });

    await act(async () => router.navigate('/categories'));

    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
  });

  it('hides the screen beneath it from a screen reader', async () => {
    await renderApp({ path: '/profile' });

    await pressControl(/Appearance/);

    expect(screen.queryByRole('heading', { name: 'Profile' })).toBeNull();
  });

  it('runs an action once for a double tap', async () => {
    const user = await createTestUser(backend);
    const services = await renderApp({ path: '/settings/profile', user });
    services.imagePicker.pickImages.mockResolvedValue({ status: 'granted', uris: [] });
    await pressControl('Add photo');
    const row = await screen.findByRole('button', { name: /Take a photo/ });

    await act(async () => void fireEvent.press(row));
    await act(async () => void fireEvent.press(row));

    expect(services.imagePicker.pickImages).toHaveBeenCalledTimes(1);
  });
});
