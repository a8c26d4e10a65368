import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocalDate } from '@townlane/contract';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
  createTestStories,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

describe('campaigns', () => {
  it('opens a campaign from the city’s list', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    const campaign = await createTestCampaign(owner, business);
    await renderApp({ city, path: '/campaigns' });

    await pressControl(/Free leak check/);

    expect(await screen.findByText(campaign.body)).toBeOnTheScreen();
  });

  it('loads an image that failed offline once the connection returns', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    const photoProps = { recyclingKey: (await createTestCampaign(owner, business)).imageUrl };
    const services = await renderApp({ city, path: '/campaigns' });
    const card = await screen.findByRole('button', { name: /Free leak check/ });
    await setOnline(services, false);
    await act(async () => card.findByProps(photoProps).props.onError());

    await setOnline(services, true);

    expect(card.findAllByProps(photoProps).length).toBeGreaterThan(0);
  });

  it('invites owners when the city has none', async () => {
    await renderApp({ path: '/campaigns' });

    expect(await screen.findByText('No campaigns right now')).toBeOnTheScreen();
  });

  it('shows an ended campaign as unavailable', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    const campaign = await createTestCampaign(owner, business, createTestPeriod(-3, -1));

    await renderApp({ city, path: `/campaigns/${campaign.id}` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the event list', () => {
  async function renderTwoEvents() {
    const { owner, business, city } = await createTestPublisher(backend);
    await createTestEvent(owner, business, {
      title: 'Three-day fair',
      ...createTestPeriod(-24, 30),
    });
    const laterEvent = await createTestEvent(owner, business, {
      title: 'Open house',
      ...createTestPeriod(240, 241),
    });
    await renderApp({ city, path: '/events' });
    await screen.findByText('Open house');
    return laterEvent;
  }

  it('keeps only the event in progress under Today', async () => {
    await renderTwoEvents();

    await pressControl('Today', 'radio');

    expect(await screen.findByText('Three-day fair')).toBeOnTheScreen();
    expect(screen.queryByText('Open house')).toBeNull();
  });

  it('filters by a chosen date', async () => {
    const laterEvent = await renderTwoEvents();

    await pressControl('Date');
    await fillInput('Picker value', getLocalDate(laterEvent.startsAt, laterEvent.timeZone));

    expect(await screen.findByText('Open house')).toBeOnTheScreen();
    expect(screen.queryByText('Three-day fair')).toBeNull();
  });

  it('loads after Retry', async () => {
    const restoreRequests = failRequests(/GET \/events/);
    await renderApp({ path: '/events' });
    await screen.findByText('That didn’t load');

    restoreRequests();
    await pressControl('Retry');

    expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
  });
});

it('offers its organiser Edit on an event that opens offline', async () => {
  const { owner, business, city } = await createTestPublisher(backend);
  const event = await createTestEvent(owner, business);
  const services = await renderApp({ city, user: owner, path: '/events' });
  await screen.findByText(event.title);
  await setOnline(services, false);

  await pressControl(new RegExp(event.title));

  expect(await screen.findByRole('button', { name: 'Edit event' })).toBeOnTheScreen();
});

describe('an event', () => {
  async function renderEvent(user?) {
    const { owner, business, city } = await createTestPublisher(backend);
    const event = await createTestEvent(owner, business, {
      startsAt: '2040-05-01T19:00:00-05:00',
      endsAt: '2040-05-01T21:30:00-05:00',
    });
    const services = await renderApp({ city, user, path: `/events/${event.id}` });
    await screen.findByText(event.title);
    return services;
  }

  it('shows its times in the city’s time zone', async () => {
    await renderEvent();

    expect(screen.getByText(/7:00\sPM – 9:30\sPM/)).toBeOnTheScreen();
  });

  it('counts a guest’s interest after sign-in', async () => {
    const user = await createTestUser(backend);
    await renderEvent();

    await pressControl('Interested', 'switch');
    await signInByCode(user.email);

    expect(await screen.findByText('1 interested')).toBeOnTheScreen();
  });

  it('reverts the toggle when the request fails', async () => {
    await renderEvent(await createTestUser(backend));
    failRequests(/PUT \/events/);

    await pressControl('Interested', 'switch');

    await screen.findByText('Something went wrong. Please try again.');
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('gives the reason instead of toggling offline', async () => {
    const services = await renderEvent(await createTestUser(backend));
    await setOnline(services, false);

    await pressControl('Interested', 'switch');

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  });

  it('appears in My events for an interested user', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    const event = await createTestEvent(owner, business);
    const user = await createTestUser(backend);
    await user.put(`/events/${event.id}/interest`);

    await renderApp({ city, user, path: '/my-events' });

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });
});

describe('the story viewer', () => {
  it('advances for a screen reader', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    await createTestStories(owner, business, 2);
    await renderApp({ city, path: `/stories/${business.id}` });
    const nextButton = await screen.findByRole('button', { name: 'Next story' });

    await act(async () => fireEvent(nextButton, 'accessibilityAction'));

    expect(screen.getByText('Story 2')).toBeOnTheScreen();
  });

  it('links to the story’s campaign', async () => {
    const { owner, business, city } = await createTestPublisher(backend);
    const campaign = await createTestCampaign(owner, business);
    await createTestStory(owner, business, { campaignId: campaign.id });
    await renderApp({ city, path: `/stories/${business.id}` });

    await pressControl(/See the campaign/);

    expect(await screen.findByText(campaign.body)).toBeOnTheScreen();
  });

  it('explains a link to stories that have expired', async () => {
    const { business, city } = await createTestPublisher(backend);

    await renderApp({ city, path: `/stories/${business.id}` });

    expect(await screen.findByText('This story is gone')).toBeOnTheScreen();
  });
});

it('lists a community event that a moderator posts', async () => {
  await renderApp({ path: '/events', user: await createTestUser(backend, { role: 'moderator' }) });

  await pressControl('New community event');
  await fillInput('Title', 'Park cleanup');
  await pressControl('Next');
  await fillInput('Venue', 'Central Park');
  await fillInput('Address', '100 Main St');
  await pressControl('Publish event');

  expect(await screen.findByRole('button', { name: /Park cleanup/ })).toBeOnTheScreen();
});
