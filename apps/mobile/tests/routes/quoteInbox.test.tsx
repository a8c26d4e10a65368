import { screen } from '@testing-library/react-native';
import { CAFE_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';

import { hrefs } from '@/lib';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function renderInboxRequest() {
  const scenario = await createQuoteScenario(backend);
  await renderApp({ path: hrefs.inbox(scenario.owner.businessId), user: scenario.owner });
  await pressControl(/Replace kitchen faucet/);
  return scenario;
}

async function fillOfferForm() {
  await pressControl('Send offer');
  await fillInput('Price', '189.99');
  await fillInput('Estimated duration', '2');
}

describe('the business inbox', () => {
  it('opens from the badge of the Quotes tab', async () => {
    const { owner } = await createQuoteScenario(backend);
    await renderApp({ user: owner });

    await pressControl('Quotes, 1 unread', 'tab');

    expect(await screen.findByText('Replace kitchen faucet')).toBeOnTheScreen();
  });

  it('opens on the business with the most new requests', async () => {
    const { city, customer, owner } = await createQuoteScenario(backend);
    const cafeFields = { cityId: city.id, categoryId: CAFE_CATEGORY_ID };
    await createTestBusiness(owner, { ...cafeFields, name: 'Corner Café' });
    await createTestQuoteRequest(customer, { ...cafeFields, title: 'Coffee for a meeting' });
    await createTestQuoteRequest(customer, { ...cafeFields, title: 'Pastries for a party' });

    await renderApp({ path: hrefs.quotes, user: owner });

    expect(await screen.findByText('Coffee for a meeting')).toBeOnTheScreen();
  });

  it('switches between an owner’s businesses', async () => {
    const { city, owner } = await createQuoteScenario(backend);
    const cafe = await createTestBusiness(owner, {
      cityId: city.id,
      categoryId: CAFE_CATEGORY_ID,
      name: 'Corner Café',
    });
    await renderApp({ path: hrefs.inbox(cafe.id), user: owner });
    await screen.findByText('No new requests');

    await pressControl(/^Corner Café/);
    await pressControl(/^Northside Pipe Works/, 'radio');

    expect(await screen.findByText('Replace kitchen faucet')).toBeOnTheScreen();
  });

  it('shows another owner’s inbox as not found', async () => {
    const { owner, rival } = await createQuoteScenario(backend);

    await renderApp({ path: hrefs.inbox(rival.businessId), user: owner });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const { owner } = await createQuoteScenario(backend);
    const restoreNetwork = failRequests(/quote-requests$/);
    await renderApp({ path: hrefs.inbox(owner.businessId), user: owner });
    await screen.findByRole('button', { name: 'Retry' });
    restoreNetwork();

    await pressControl('Retry');

    expect(await screen.findByText('Replace kitchen faucet')).toBeOnTheScreen();
  });

  it.each([
    ['owner', 'Won', 'You won this job'],
    ['rival', 'Lost', 'Dana hired another business.'],
  ] as const)('shows the %s an awarded request under %s', async (role, state, expectedText) => {
    const scenario = await createQuoteScenario(backend);
    const { customer, owner, rival, request } = scenario;
    await sendTestOffer(rival, request);
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);
    await renderApp({ path: hrefs.quotes, user: scenario[role] });

    await pressControl('Inbox', 'tab');
    await pressControl(state, 'radio');
    await pressControl(/Replace kitchen faucet/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a request’s own link in the business’s view', async () => {
    const { owner, request } = await createQuoteScenario(backend);

    await renderApp({ path: hrefs.quoteRequest(request.id), user: owner });

    expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
  });

  it('opens a listed request while offline', async () => {
    const { owner } = await createQuoteScenario(backend);
    const services = await renderApp({ path: hrefs.inbox(owner.businessId), user: owner });
    await screen.findByText('Replace kitchen faucet');
    await setOnline(services, false);

    await pressControl(/Replace kitchen faucet/);

    expect(await screen.findByText('Needed by')).toBeOnTheScreen();
  });

  it('opens a conversation to ask a question', async () => {
    await renderInboxRequest();

    await pressControl('Ask a question');

    expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
  });

  it('removes a dismissed request from the list', async () => {
    await renderInboxRequest();

    await pressControl('Request options');
    await pressControl('Dismiss request');
    await pressControl('Dismiss');

    expect(await screen.findByText('No new requests')).toBeOnTheScreen();
  });
});

describe('the offer form', () => {
  it('requires a price and a duration', async () => {
    await renderInboxRequest();
    await pressControl('Send offer');
    await screen.findByLabelText('Price');

    await pressControl('Send offer');

    expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a whole number of days/)).toBeOnTheScreen();
  });

  it('shows the sent offer on the request', async () => {
    await renderInboxRequest();
    await fillOfferForm();

    await pressControl('Send offer');

    await screen.findByRole('button', { name: 'Withdraw offer' });
    expect(screen.getByText('$189.99')).toBeOnTheScreen();
  });

  it('keeps the input and explains when a live offer already exists', async () => {
    const { owner, request } = await renderInboxRequest();
    await fillOfferForm();
    await sendTestOffer(owner, request);

    await pressControl('Send offer');

    expect(await screen.findByText(/^You already have a live offer/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('189.99');
  });

  it('is offered again after a withdrawal', async () => {
    const { owner, request } = await createQuoteScenario(backend);
    await sendTestOffer(owner, request);
    await renderApp({ path: hrefs.inboxRequest(owner.businessId, request.id), user: owner });

    await pressControl('Withdraw offer');
    await pressControl('Withdraw');

    expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
  });
});
