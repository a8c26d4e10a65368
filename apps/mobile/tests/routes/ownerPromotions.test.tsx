import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
  createTestStories,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

let owner, business, city;

beforeEach(async () => {
  ({ owner, business, city } = await createTestPublisher(backend));
});

function renderAsOwner(path: string) {
  return renderApp({ city, user: owner, path });
}

async function pickImage() {
  await pressControl('Add image');
  await pressControl('Choose from library');
  await screen.findByRole('button', { name: 'Remove image' });
  await waitFor(() => expect(screen.queryByLabelText('Uploading image')).not.toBeOnTheScreen());
}

async function pickValue(label: RegExp, value: string) {
  await pressControl(label);
  await fillInput('Picker value', value);
}

describe('an owner’s campaigns', () => {
  async function fillNewCampaign() {
    await renderAsOwner(`/businesses/${business.id}/campaigns`);
    await pressControl('Create a campaign');
    await fillInput('Title', 'Winter special');
    await pickImage();
  }

  it('lists a new campaign as running', async () => {
    await fillNewCampaign();

    await pressControl('Publish campaign');

    expect(await screen.findByText('Running')).toBeOnTheScreen();
  });

  it('refuses an end before the start and keeps the input', async () => {
    await fillNewCampaign();
    await pickValue(/^Start date/, '2040-05-10');
    await pickValue(/^End date/, '2040-05-09');

    await pressControl('Publish campaign');

    expect(await screen.findByText('The end must be later than the start.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Winter special')).toBeOnTheScreen();
  });

  it('offers Retry for a failed upload and keeps the input', async () => {
    failRequests(/POST \/uploads/);

    await fillNewCampaign();

    expect(await screen.findByRole('button', { name: 'Retry image' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Winter special')).toBeOnTheScreen();
  });

  it.each([
    [24, 'Scheduled'],
    [-24, 'Ended'],
  ])('labels one that starts in %i hours as %s', async (startHours, expectedLabel) => {
    await createTestCampaign(owner, business, createTestPeriod(startHours, startHours + 1));

    await renderAsOwner(`/businesses/${business.id}/campaigns`);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows an edit on the campaign’s screen', async () => {
    const campaign = await createTestCampaign(owner, business);
    await renderAsOwner(`/campaigns/${campaign.id}`);

    await pressControl('Edit campaign');
    await fillInput('Title', 'Spring special');
    await pressControl('Save changes');

    expect(await screen.findByText('Spring special')).toBeOnTheScreen();
  });

  it('removes a deleted campaign from the list', async () => {
    await createTestCampaign(owner, business);
    await renderAsOwner(`/businesses/${business.id}/campaigns`);

    await pressControl(/Free leak check/);
    await pressControl('Campaign options');
    await pressControl('Delete campaign');
    await pressControl('Delete');

    expect(await screen.findByText('Run your first campaign')).toBeOnTheScreen();
  });

  it('are unavailable to another user', async () => {
    await renderApp({
      city,
      user: await createTestUser(backend),
      path: `/businesses/${business.id}/campaigns`,
    });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('an owner’s stories', () => {
  it('counts a posted story', async () => {
    await renderAsOwner(`/businesses/${business.id}/stories`);

    await pressControl('Add story');
    await pickImage();
    await pressControl('Post story');

    expect(await screen.findByText('1 of 10 live')).toBeOnTheScreen();
  });

  it('keeps the input when another device reaches the limit first', async () => {
    await renderAsOwner(`/stories/new?businessId=${business.id}`);
    await fillInput('Caption', 'Fresh today');
    await pickImage();
    await createTestStories(owner, business, 10);

    await pressControl('Post story');

    expect(await screen.findByText('10 of 10 live')).toBeOnTheScreen();
    expect(screen.getByText(/can have 10 live stories/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fresh today')).toBeOnTheScreen();
  });

  it('deletes a story after confirmation', async () => {
    await createTestStories(owner, business, 2);
    await renderAsOwner(`/businesses/${business.id}/stories`);

    await pressControl('Delete story');
    await pressControl('Delete');

    expect(await screen.findByText('1 of 10 live')).toBeOnTheScreen();
  });
});

describe('an owner’s events', () => {
  it('stores the entered time as the city’s time', async () => {
    await renderAsOwner(`/events/new?businessId=${business.id}`);

    await fillInput('Title', 'Open house');
    await pickValue(/^Start date/, '2040-05-10');
    await pickValue(/^Start time/, '19:00');
    await pressControl('Next');
    await pressControl('Publish event');

    await screen.findByText('Event published');
    const response = await owner.get('/events', { cityId: city.id });
    expect(response.body.items).toMatchObject([{ startsAt: '2040-05-11T00:00:00.000Z' }]);
  });

  it('shows an edit on the event’s screen', async () => {
    const event = await createTestEvent(owner, business);
    await renderAsOwner(`/events/${event.id}`);

    await pressControl('Edit event');
    await pressControl('Next');
    await fillInput('Venue', 'The courtyard');
    await pressControl('Save changes');

    expect(await screen.findByText('The courtyard')).toBeOnTheScreen();
  });

  it('marks a cancelled event', async () => {
    const event = await createTestEvent(owner, business);
    await renderAsOwner(`/events/${event.id}`);

    await pressControl('Event options');
    await pressControl('Cancel event');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('The organiser cancelled this event.')).toBeOnTheScreen();
  });
});
