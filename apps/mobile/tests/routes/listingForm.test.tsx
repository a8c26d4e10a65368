import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests, failResponses } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

const NEW_LISTING_PATH = '/listings/new';

let user;
beforeEach(async () => {
  user = await createTestUser(backend);
});

async function advanceSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressControl('Next');
}

async function fillTitle() {
  await advanceSteps(1);
  await fillInput('Title', 'Walnut dresser');
}

async function completeSteps(priceText = '1.234,50') {
  await fillTitle();
  await advanceSteps(2);
  await fillInput('Price', priceText);
  await advanceSteps(1);
}

async function renderEditForm(overrides = {}) {
  const listing = await createTestListing(user, overrides);
  return renderApp({ path: `/listings/${listing.id}/edit`, user });
}

async function listStoredListings() {
  return (await user.get('/me/listings')).body.items;
}

describe('new listing', () => {
  it('publishes one listing on a double tap', async () => {
    await renderApp({ path: NEW_LISTING_PATH, user });
    await completeSteps();

    const button = await screen.findByRole('button', { name: 'Publish' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Active · 60 days left');
    expect(await listStoredListings()).toMatchObject([{ price: 123_450 }]);
  });

  it('publishes one listing when a lost response is retried after a restart', async () => {
    const services = await renderApp({ path: NEW_LISTING_PATH, user });
    await completeSteps();
    const restoreNetwork = failResponses(/POST \/listings/);
    await pressControl('Publish');
    await screen.findByText('Retry');

    restoreNetwork();
    restartApp(services, NEW_LISTING_PATH);
    await advanceSteps(4);
    await pressControl('Publish');

    await screen.findByText('Active · 60 days left');
    expect(await listStoredListings()).toHaveLength(1);
  });

  it('starts blank after a listing was published', async () => {
    const services = await renderApp({ path: NEW_LISTING_PATH, user });
    await completeSteps();
    await pressControl('Publish');
    await screen.findByText('Active · 60 days left');

    restartApp(services, NEW_LISTING_PATH);
    await advanceSteps(1);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('discards restored input on Start over', async () => {
    const services = await renderApp({ path: NEW_LISTING_PATH, user });
    await fillTitle();
    restartApp(services, NEW_LISTING_PATH);

    await pressControl('Start over');
    await pressControl('Discard and start over');
    await advanceSteps(1);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('resumes a failed upload after a restart', async () => {
    const services = await renderApp({ path: NEW_LISTING_PATH, user });
    const restoreNetwork = failRequests(/POST \/uploads/);
    await advanceSteps(1);
    await pressControl('Add photos');
    await pressControl('Choose from library');
    await screen.findByLabelText('Retry photo 1');

    restoreNetwork();
    restartApp(services, NEW_LISTING_PATH);
    await advanceSteps(1);

    expect(await screen.findByText('Cover')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter an amount.'],
    ['-5', 'The amount can’t be negative.'],
    ['19.9999', 'Use at most 2 decimal places.'],
  ])('explains the price "%s"', async (priceText, expectedMessage) => {
    await renderApp({ path: NEW_LISTING_PATH, user });

    await completeSteps(priceText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows a typed price back as a formatted amount', async () => {
    await renderApp({ path: NEW_LISTING_PATH, user });
    await fillTitle();
    await advanceSteps(2);

    await fillInput('Price', '150.000');

    expect(await screen.findByText('$150,000')).toBeOnTheScreen();
  });

  it('saves an incomplete draft', async () => {
    await renderApp({ path: `${NEW_LISTING_PATH}?kind=car`, user });
    await fillTitle();

    await pressControl('Save draft');

    await screen.findByText('Draft saved in My listings');
    expect(await listStoredListings()).toMatchObject([{ kind: 'car', status: 'draft' }]);
  });

  it('posts in the name and city of the linked business', async () => {
    const { id: businessId, cityId } = await createTestBusiness(user);
    await renderApp({ path: `${NEW_LISTING_PATH}?kind=service&businessId=${businessId}`, user });
    await completeSteps();

    await pressControl('Publish');

    await screen.findByText('Active · 60 days left');
    expect(await listStoredListings()).toMatchObject([{ businessId, cityId, pricePeriod: 'hour' }]);
  });
});

describe('editing', () => {
  it('keeps the major units of the price when the currency changes', async () => {
    await renderEditForm({ price: 64_000 });

    await pressControl('Currency: USD');
    await pressControl(/JPY/, 'radio');
    await screen.findByText('¥640');
    await pressControl('Save changes');

    await screen.findByText('Changes saved');
    expect(await listStoredListings()).toMatchObject([{ price: 640, currency: 'JPY' }]);
  });

  it('shows the server’s refusal of a distant pin', async () => {
    await renderEditForm({ lat: 41.9, lng: -87.65 });

    fireEvent(await screen.findByTestId('pin-map'), 'dragPin', { lat: 40.7, lng: -74 });
    await pressControl('Save changes');

    expect(await screen.findByText(/That pin is too far from Chicago/)).toBeOnTheScreen();
  });

  it('shows a draft once it is published', async () => {
    await renderEditForm({ status: 'draft' });
    await advanceSteps(4);

    await pressControl('Publish');

    expect(await screen.findByText('Active · 60 days left')).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    const services = await renderEditForm();
    await screen.findByLabelText('Title');

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('shows another user’s listing in place of the form', async () => {
    const listing = await createTestListing(await createTestUser(backend));

    await renderApp({ path: `/listings/${listing.id}/edit`, user });

    expect(await screen.findByText('Message seller')).toBeOnTheScreen();
  });
});
