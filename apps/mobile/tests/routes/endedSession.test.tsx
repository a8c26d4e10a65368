import { screen } from '@testing-library/react-native';
import { createClaimScenario } from '@townlane/dev/testing/factories/claims';
import { createTestModerator, createTestReport } from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser, type TestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import type { TestServices } from '../support/createTestServices';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Reconnects after the stale time, which refetches every query on screen. */
async function refetchQueries(services: TestServices) {
  const getTime = Date.now;
  await setOnline(services, false);
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 60_000);
  await setOnline(services, true);
  clock.mockRestore();
}

async function endSession(services: TestServices, user: TestUser) {
  await user.post('/auth/signout');
  await refetchQueries(services);
  await screen.findByText('Sign in to Townlane');
}

it('hides a private screen from someone who closes sign-in', async () => {
  const { owner, business } = await createTestPublisher(backend);
  const services = await renderApp({ path: '/dashboard', user: owner });
  await screen.findByText(business.name);
  await endSession(services, owner);

  await pressControl('Close');

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(screen.queryByText(business.name)).toBeNull();
});

// A guest gets a 404 for a scheduled campaign, and an event without `canManage`.
it.each([
  ['campaigns', createTestCampaign],
  ['events', createTestEvent],
])('keeps the input of the %s editor through a refetch as a guest', async (name, createRecord) => {
  const { owner, business } = await createTestPublisher(backend);
  const { id } = await createRecord(owner, business, createTestPeriod(24, 48));
  const services = await renderApp({ path: `/${name}/${id}/edit`, user: owner });
  await fillInput('Title', 'A better title');
  await endSession(services, owner);
  await refetchQueries(services);

  await signInByCode(owner.email);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('A better title');
});

it('shows a guest none of the account’s claim', async () => {
  const { business, claimant } = await createClaimScenario(backend);
  const services = await renderApp({ path: `/businesses/${business.id}`, user: claimant });
  await screen.findByText('We’re checking your claim');
  await endSession(services, claimant);

  await pressControl('Close');

  expect(await screen.findByText('Own this business?')).toBeOnTheScreen();
});

it('shows a guest none of the account’s saved searches', async () => {
  const user = await createTestUser(backend);
  const city = await backend.allocateCity();
  await user.post('/saved-searches', { cityId: city.id, kind: 'product' });
  const services = await renderApp({ path: '/market', city, user });
  await screen.findByText('Saved for new matches');
  await endSession(services, user);

  await pressControl('Close');

  expect(await screen.findByText('Tell me about new matches')).toBeOnTheScreen();
});

it('returns to an open report sheet after sign-in', async () => {
  const { business } = await createTestPublisher(backend);
  const user = await createTestUser(backend);
  const services = await renderApp({ path: `/businesses/${business.id}`, user });
  await pressControl('Business options');
  await pressControl(/Report business/);
  await fillInput('Details', 'It closed last year.');
  await endSession(services, user);

  await signInByCode(user.email);

  expect(await screen.findByLabelText('Details')).toHaveDisplayValue('It closed last year.');
});

it('keeps a moderator’s typed reason', async () => {
  const { business } = await createTestPublisher(backend);
  const moderator = await createTestModerator(backend);
  const report = await createTestReport(moderator, 'business', business.id);
  const services = await renderApp({ path: `/moderation/reports/${report.id}`, user: moderator });
  await pressControl('Hide');
  await fillInput('Reason', 'It closed last year.');
  await endSession(services, moderator);

  await signInByCode(moderator.email);

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('It closed last year.');
});
