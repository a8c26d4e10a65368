import { screen, waitFor } from '@testing-library/react-native';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';

import { backend } from '../support/backend';
import { pressControl } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

describe('Share', () => {
  it.each([
    ['businesses', (_owner, business) => business],
    ['listings', (owner) => createTestListing(owner)],
    ['campaigns', createTestCampaign],
    ['events', createTestEvent],
  ])('gives the public link of one of the %s', async (resource, createRecord) => {
    const { owner, business } = await createTestPublisher(backend);
    const record = await createRecord(owner, business);
    const { sharing } = await renderApp({ path: `/${resource}/${record.id}` });

    await pressControl('Share');

    await waitFor(() =>
      expect(sharing.shareLink).toHaveBeenCalledWith({
        title: record.title ?? record.name,
        url: `http://townlane.example/share/${resource}/${record.id}`,
      }),
    );
  });

  it('is not offered for a campaign that guests cannot see yet', async () => {
    const { owner, business } = await createTestPublisher(backend);
    const campaign = await createTestCampaign(owner, business, createTestPeriod(24, 48));

    await renderApp({ path: `/campaigns/${campaign.id}`, user: owner });

    await screen.findByRole('heading', { name: campaign.title });
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('says when it cannot get the link', async () => {
    const { business } = await createTestPublisher(backend);
    failRequests(/share-settings/);
    await renderApp({ path: `/businesses/${business.id}` });

    await pressControl('Share');

    expect(await screen.findByText(/We couldn’t share that/)).toBeOnTheScreen();
  });
});
