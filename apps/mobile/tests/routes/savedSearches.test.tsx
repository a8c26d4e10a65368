import { act, screen } from '@testing-library/react-native';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** The list with one saved search, which has one new match in a city other than the current one. */
async function renderSavedSearch() {
  const { id: cityId } = await backend.allocateCity();
  const user = await createTestUser(backend);
  await user.post('/saved-searches', { cityId, q: 'sofa' });
  await createTestListing(await createTestUser(backend), { cityId });
  await renderApp({ path: '/saved-searches', user });
  await screen.findByText('1 new');
}

describe('saved searches', () => {
  it('saves the Market’s filters, and then offers push', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: '/market?kind=car&minYear=2018', user, hasSeenPushPrompt: false });

    await pressControl('Tell me about new matches');

    await screen.findByText('Turn on notifications?');
    const { body } = await act(async () => user.get('/saved-searches'));
    expect(body.items).toMatchObject([{ search: { kind: 'car', minYear: 2018 } }]);
  });

  it('saves the corrected text whose results are shown', async () => {
    const city = await backend.allocateCity();
    const user = await createTestUser(backend);
    await createTestListing(user, { cityId: city.id });
    await renderApp({ path: '/search?tab=listings', city, user });
    await fillInput('Search listings', 'leathre');
    await screen.findByText(/results for/);

    await pressControl('Save search');

    await screen.findByRole('button', { name: 'Remove saved search' });
    const { body } = await act(async () => user.get('/saved-searches'));
    expect(body.items).toMatchObject([{ search: { q: 'leather' } }]);
  });

  it('shows the matches of its own city, and marks the new ones', async () => {
    await renderSavedSearch();

    await pressControl(/1 new/);

    expect(await screen.findByText('Tan leather sofa')).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('clears the count after a visit', async () => {
    await renderSavedSearch();
    await pressControl(/1 new/);
    await screen.findByText('Tan leather sofa');

    await pressControl('Back');

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  it('turns off alerts', async () => {
    await renderSavedSearch();

    await pressControl('Options for “sofa”');
    await pressControl('Turn off alerts');

    expect(await screen.findByText('Alerts off')).toBeOnTheScreen();
  });

  it('deletes a search after asking', async () => {
    await renderSavedSearch();

    await pressControl('Options for “sofa”');
    await pressControl('Delete saved search');
    await pressControl('Delete');

    expect(await screen.findByText('No saved searches yet')).toBeOnTheScreen();
  });
});
