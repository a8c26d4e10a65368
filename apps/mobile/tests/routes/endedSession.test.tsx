import { screen } from '@testing-library/react-native';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import type { TestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import type { TestServices } from '../support/createTestServices';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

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
