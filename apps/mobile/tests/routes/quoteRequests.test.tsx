import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { ELECTRICAL_CATEGORY_ID, PLUMBING_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';

import { hrefs } from '@/lib';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const PRESET_FORM_PATH = hrefs.newQuoteRequest({
  categoryId: PLUMBING_CATEGORY_ID,
  title: 'Fix 100% of the sinks & tubs',
});

async function renderComparison() {
  const scenario = await createQuoteScenario(backend);
  const { city, customer, owner, request } = scenario;
  const offer = await sendTestOffer(owner, request, { price: 19_000 });
  const services = await renderApp({ path: hrefs.quoteRequest(request.id), city, user: customer });
  await screen.findByRole('button', { name: 'Accept $190 offer' });
  return { ...scenario, offer, services };
}

async function acceptSelectedOffer() {
  await pressControl('Accept $190 offer');
  await pressControl('Accept offer');
}

async function submitRequestForm() {
  await pressControl('Next');
  await screen.findByText('Where and when?');
  await pressControl('Next');
  await pressControl('Send request');
}

describe('my quote requests', () => {
  it('leads from the empty state to the form', async () => {
    await renderApp({ path: hrefs.quotes, user: await createTestUser(backend) });

    await pressControl('Request quotes');

    expect(await screen.findByText('What do you need?')).toBeOnTheScreen();
  });

  it('shows a request’s status, days left and offers', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(backend);
    await sendTestOffer(owner, request, { price: 19_000 });
    await sendTestOffer(rival, request, { price: 16_500 });

    await renderApp({ path: hrefs.quotes, user: customer });

    expect(await screen.findByText('2 offers from $165')).toBeOnTheScreen();
    expect(screen.getByText('Open · 14 days left')).toBeOnTheScreen();
  });

  it('shows an unknown request as not found', async () => {
    const user = await createTestUser(backend);

    await renderApp({ path: hrefs.quoteRequest(randomUUID()), user });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the quote request form', () => {
  it('shows the errors of the first step beside their fields', async () => {
    const path = '/quote-requests/new?categoryId=abc&cityId=-1';
    await renderApp({ path, user: await createTestUser(backend) });

    await pressControl('Next');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 5 characters.')).toBeOnTheScreen();
  });

  it('hints at what to describe in the category', async () => {
    await renderApp({ path: PRESET_FORM_PATH, user: await createTestUser(backend) });

    expect(await screen.findByText(/^What is leaking/)).toBeOnTheScreen();
  });

  it.each([
    [PLUMBING_CATEGORY_ID, /^2 businesses in .* will receive this/],
    [ELECTRICAL_CATEGORY_ID, /^No business in .* will receive this yet/],
  ])('counts the businesses of category %i in the preset city', async (categoryId, expected) => {
    const { city, customer } = await createQuoteScenario(backend);

    await renderApp({
      path: hrefs.newQuoteRequest({ categoryId, cityId: city.id }),
      user: customer,
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('sends the entered details and opens the request', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: PRESET_FORM_PATH, user });

    await fillInput('Description', 'All of them drain slowly.');
    await pressControl('Next');
    await fillInput('District', 'Old Town');
    await fillInput('Budget', '1,234.50');
    await pressControl('Next');
    await pressControl('Send request');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect((await user.get('/quote-requests')).body.items).toMatchObject([
      {
        title: 'Fix 100% of the sinks & tubs',
        description: 'All of them drain slowly.',
        district: 'Old Town',
        budget: 123_450,
      },
    ]);
  });

  it('sends the same input on a retry after a failure', async () => {
    await renderApp({ path: PRESET_FORM_PATH, user: await createTestUser(backend) });
    const restoreNetwork = failRequests(/^POST \/quote-requests/);
    await submitRequestForm();
    await screen.findByRole('button', { name: 'Retry' });
    restoreNetwork();

    await pressControl('Retry');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  it('states the limit before a customer with 10 open requests starts typing', async () => {
    const user = await createTestUser(backend);
    for (let index = 0; index < 10; index++) await createTestQuoteRequest(user);

    await renderApp({ path: hrefs.newQuoteRequest(), user });

    expect(await screen.findByText(/^You already have 10 open requests/)).toBeOnTheScreen();
  });

  it('reposts a cancelled request with its budget and photos', async () => {
    const user = await createTestUser(backend);
    const details = { budget: 25_000, photoUrls: [await uploadTestImage(user)] };
    const request = await createTestQuoteRequest(user, details);
    await user.post(`/quote-requests/${request.id}/cancel`);
    await renderApp({ path: hrefs.quoteRequest(request.id), user });

    await pressControl('Repost request');
    await submitRequestForm();

    await screen.findByText('Request sent');
    expect((await user.get('/quote-requests')).body.items).toMatchObject([
      { ...details, cityId: request.cityId, status: 'open' },
      { status: 'cancelled' },
    ]);
  });
});

describe('comparing offers', () => {
  it('opens a conversation with the winner from the prompt after accepting', async () => {
    await renderComparison();
    await acceptSelectedOffer();

    await pressControl('Send a message');

    expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
  });

  it('explains an offer that was withdrawn meanwhile, and removes it', async () => {
    const { owner, offer } = await renderComparison();
    await owner.post(`/offers/${offer.id}/withdraw`);

    await acceptSelectedOffer();

    expect(await screen.findByText('The business withdrew this offer.')).toBeOnTheScreen();
    expect(await screen.findByText('Waiting for offers')).toBeOnTheScreen();
  });

  it('gives the reason instead of accepting while offline', async () => {
    const { services } = await renderComparison();
    await setOnline(services, false);

    await pressControl('Accept $190 offer');

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });

  it('links to the business of an offer', async () => {
    await renderComparison();

    await pressControl('Profile of Northside Pipe Works', 'link');

    expect(await screen.findByText('Family-run since 1998.')).toBeOnTheScreen();
  });

  it('cancels the request after a confirmation', async () => {
    await renderComparison();

    await pressControl('Request options');
    await pressControl('Cancel request');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept $190 offer' })).toBeNull();
  });
});

describe('push permission', () => {
  it('is requested after the first request', async () => {
    const user = await createTestUser(backend);
    const services = await renderApp({ path: PRESET_FORM_PATH, user, hasSeenPushPrompt: false });
    await submitRequestForm();

    await pressControl('Turn on');

    await waitFor(() => expect(services.push.permission).toBe('granted'));
  });
});
