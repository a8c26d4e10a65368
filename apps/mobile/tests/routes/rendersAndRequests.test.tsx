import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { RefreshControl } from 'react-native';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { recordRequests, suspendRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

/** An element gets a new props object on each render, so the same object means no render. */
function getRenderedProps(text: string) {
  return screen.getByText(text).props;
}

/** The last one belongs to the screen on top. */
function getRefreshControl() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1);
}

function appendText(label: string | RegExp, text: string) {
  for (const character of text) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, input.props.value + character);
  }
}

async function openSearchResults() {
  const { city, owner, business } = await createTestPublisher(backend);
  const listing = await createTestListing(owner, { cityId: city.id, title: 'Northern pine desk' });
  await renderApp({ city, path: '/search' });
  await fillInput('Search businesses', 'nor');
  await screen.findByText(business.name);
  return { business, listing };
}

describe('typing in Search', () => {
  it('does not render the business rows again', async () => {
    const { business } = await openSearchResults();
    suspendRequests();
    const rowProps = getRenderedProps(business.name);

    appendText('Search businesses', 'th');

    expect(screen.getByDisplayValue('north')).toBeOnTheScreen();
    expect(getRenderedProps(business.name)).toBe(rowProps);
  });

  it('does not render the listing rows again', async () => {
    const { listing } = await openSearchResults();
    await pressControl('Listings', 'tab');
    await screen.findByText(listing.title);
    suspendRequests();
    const rowProps = getRenderedProps(listing.title);

    appendText('Search listings', 'th');

    expect(screen.getByDisplayValue('north')).toBeOnTheScreen();
    expect(getRenderedProps(listing.title)).toBe(rowProps);
  });

  it('sends one request for a burst of keystrokes', async () => {
    await openSearchResults();
    const urls = recordRequests(/^GET \/businesses$/);

    appendText('Search businesses', 'thside');

    await waitFor(() =>
      expect(urls.map((url) => url.searchParams.get('q'))).toEqual(['northside']),
    );
  });
});

it('does not render the messages again while the user types in the composer', async () => {
  const { customer, conversationId } = await createTestChat(backend);
  await sendTestMessage(backend, customer, conversationId, 'Are you open?');
  await renderApp({ user: customer, path: `/conversations/${conversationId}` });
  await screen.findByText('Are you open?');
  await screen.findByLabelText('Message');
  const rowProps = getRenderedProps('Are you open?');

  appendText('Message', 'Hello');

  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  expect(getRenderedProps('Are you open?')).toBe(rowProps);
});

it('starts the refetch of a long list at the page above the visible row', async () => {
  const { city, owner } = await createTestPublisher(backend);
  for (let count = 1; count <= 5; count++) {
    await createTestBusiness(owner, { cityId: city.id, name: `Plumber ${count}` });
  }
  const urls = recordRequests(/^GET \/businesses$/, { limit: '1' });
  await renderApp({ city, path: '/search?sort=newest' });
  const lastRow = await screen.findByText('Northside Pipe Works');
  const pageUrls = urls.splice(0);

  fireEvent(lastRow, 'viewableItemsChanged', { viewableItems: [{ index: 5 }] });
  await act(async () => getRefreshControl().props.onRefresh());

  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  expect(urls[0].href).toBe(pageUrls[4].href);
});
