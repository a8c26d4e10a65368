import { screen } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  CLAIM_INPUT,
  createClaimScenario,
  createUnclaimedBusiness,
} from '@townlane/dev/testing/factories/claims';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function sendClaim(phone: string) {
  const business = await createUnclaimedBusiness(backend);
  await renderApp({ path: `/businesses/${business.id}`, user: await createTestUser(backend) });
  await pressControl(/Own this business\?/);
  await fillInput('Phone', phone);
  await fillInput('How can we tell it’s yours?', CLAIM_INPUT.proof);
  await pressControl('Send claim');
}

describe('claiming a business', () => {
  it('asks a guest to sign in', async () => {
    const business = await createUnclaimedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}` });

    await pressControl(/Own this business\?/);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('confirms a sent claim', async () => {
    await sendClaim('312 555 0177');

    expect(await screen.findByText('They may call (312) 555-0177')).toBeOnTheScreen();
  });

  it('keeps the proof when the server refuses the phone number', async () => {
    await sendClaim('555');

    expect(await screen.findByText(/Enter the full phone number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(CLAIM_INPUT.proof)).toBeOnTheScreen();
  });

  it('withdraws a pending claim', async () => {
    const { business, claimant } = await createClaimScenario(backend);
    await renderApp({ path: `/businesses/${business.id}`, user: claimant });
    await pressControl(/We’re checking your claim/);

    await pressControl('Withdraw');
    await pressControl('Withdraw claim');

    expect(await screen.findByText('Own this business?')).toBeOnTheScreen();
  });

  it('shows the reason for a rejection above the form', async () => {
    const { business, claimant, claim, moderator } = await createClaimScenario(backend);
    await moderator.post(`/moderation/claims/${claim.id}/reject`, { reason: 'Nobody answered.' });

    await renderApp({ path: `/businesses/${business.id}/claim`, user: claimant });

    expect(await screen.findByText('Nobody answered.')).toBeOnTheScreen();
  });

  it('is refused for a business that has an owner', async () => {
    const { id } = await createTestBusiness(await createTestUser(backend));

    await renderApp({ path: `/businesses/${id}/claim`, user: await createTestUser(backend) });

    expect(await screen.findByText('It already has an owner')).toBeOnTheScreen();
  });

  it('is offered on the first step of registration', async () => {
    const city = await backend.allocateCity();
    await createUnclaimedBusiness(backend, { cityId: city.id, name: 'Café Marigold' });
    await renderApp({ path: '/businesses/new', city, user: await createTestUser(backend) });
    await fillInput('Business name', 'cafe mari');

    await pressControl(/Café Marigold/);
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Send claim' })).toBeOnTheScreen();
  });
});
