import { screen, waitFor } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestPublisher, createTestStories } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario } from '@townlane/dev/testing/quoteScenarios';

import { backend } from '../support/backend';
import { pressControl } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const path = '/dashboard';

describe('the owner dashboard', () => {
  it('invites a user without a business to register', async () => {
    await renderApp({ path, user: await createTestUser(backend) });

    expect(await screen.findByRole('button', { name: 'Register business' })).toBeOnTheScreen();
  });

  it('counts new quote requests', async () => {
    const { owner, city } = await createQuoteScenario(backend);

    await renderApp({ path, city, user: owner });

    expect(await screen.findByText('1 new quote request')).toBeOnTheScreen();
  });

  it('charts the chosen statistic', async () => {
    const { owner, city } = await createTestPublisher(backend);
    await renderApp({ path, city, user: owner });

    await pressControl(/Offers sent/);

    expect(await screen.findByLabelText('Offers sent by day')).toBeOnTheScreen();
  });

  it('compares with the period before the chosen one', async () => {
    const { owner, city } = await createTestPublisher(backend);
    await renderApp({ path, city, user: owner });

    await pressControl('7 d', 'tab');

    expect(await screen.findByText('0 in the 7 days before')).toBeOnTheScreen();
  });

  it('lists only what the profile lacks', async () => {
    const owner = await createTestUser(backend);
    await createTestBusiness(owner, { lat: 41.9, lng: -87.7 });

    await renderApp({ path, user: owner });

    expect(await screen.findByText('Add opening hours')).toBeOnTheScreen();
    expect(screen.queryByText('Set your exact pin')).toBeNull();
  });

  it('switches to another business', async () => {
    const { owner, city } = await createTestPublisher(backend);
    const bakery = await createTestBusiness(owner, { cityId: city.id, name: 'Rye & Co' });
    await createTestStories(owner, bakery, 2);
    await renderApp({ path, city, user: owner });

    await pressControl(/Northside Pipe Works/);
    await pressControl(/Rye & Co/, 'radio');

    expect(await screen.findByText('2 of 10 live')).toBeOnTheScreen();
  });

  it('keeps its links when the statistics fail', async () => {
    const { owner, city } = await createTestPublisher(backend);
    failRequests(/statistics/);

    await renderApp({ path, city, user: owner });

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Campaigns/ })).toBeOnTheScreen();
  });

  it('receives a guest’s view of the business’s page', async () => {
    const { owner, business, city } = await createTestPublisher(backend);

    await renderApp({ city, path: `/businesses/${business.id}` });

    await waitFor(async () => {
      const response = await owner.get(`/businesses/${business.id}/statistics`);
      expect(response.body.views).toBe(1);
    });
  });
});
