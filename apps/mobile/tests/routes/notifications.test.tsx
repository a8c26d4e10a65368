import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import { createReviewedBusiness } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { Platform } from 'react-native';

import { backend } from '../support/backend';
import { createTestServices } from '../support/createTestServices';
import { pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const REQUEST_TITLE = /New quote request from Dana/;
const SWITCH_VALUE_PROP = Platform.OS === 'ios' ? 'value' : 'on';

async function renderUnreadRequest() {
  const { owner } = await createQuoteScenario(backend);
  const services = await renderApp({ path: '/notifications', user: owner });
  await screen.findByLabelText('Unread');
  return services;
}

/** An owner, and the data of the push about a message to them. */
async function createMessagePush() {
  const { customer, owner, conversationId } = await createTestChat(backend);
  await sendTestMessage(backend, customer, conversationId, 'Are you free today?');
  const data = {
    userId: owner.id,
    notificationId: null,
    type: 'message',
    title: 'Message from Dana Kim',
    path: `/conversations/${conversationId}`,
  };
  return { customer, owner, data };
}

async function renderSettings(permission = 'undetermined') {
  const user = await createTestUser(backend);
  const services = createTestServices();
  services.push.permission = permission;
  await renderApp({ path: '/settings/notifications', user, services });
  return { user, services };
}

async function turnOffSwitch(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent(control, 'valueChange', false));
}

describe('the notification list', () => {
  it('asks a guest to sign in', async () => {
    await renderApp();

    await pressControl('Notifications');

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderApp({ path: '/notifications', user: await createTestUser(backend) });

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('counts a new offer on the bell while Home is open', async () => {
    const { customer, owner, request } = await createQuoteScenario(backend);
    await renderApp({ user: customer });
    await screen.findByRole('button', { name: 'Notifications' });

    await act(() => sendTestOffer(owner, request));

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('opens a request in the owner’s inbox', async () => {
    await renderUnreadRequest();

    await pressControl(REQUEST_TITLE);

    expect(await screen.findByText(/It drips at the base/)).toBeOnTheScreen();
  });

  it('opens a review where the owner can reply', async () => {
    const { owner } = await createReviewedBusiness(backend);
    await renderApp({ path: '/notifications', user: owner });

    await pressControl(/Dana gave/);

    expect(await screen.findByRole('button', { name: /^Reply/ })).toBeOnTheScreen();
  });

  it('opens a hidden review for its author', async () => {
    const { owner, author, review } = await createReviewedBusiness(backend);
    const report = await createTestReport(owner, 'review', review.id);
    await hideTestReport(await createTestModerator(backend), report);
    await renderApp({ path: '/notifications', user: author });

    await pressControl(/A moderator hid your review/);

    expect(await screen.findByText(review.text)).toBeOnTheScreen();
  });

  it('stops counting the notifications of a deleted business on the bell', async () => {
    const { owner, business } = await createReviewedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}/edit`, user: owner });
    await screen.findByLabelText('Notifications, 1 unread', { includeHiddenElements: true });

    await pressControl('Delete business');
    await pressControl('Delete');
    await pressControl('Home', 'tab');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('shows an opened row as read', async () => {
    await renderUnreadRequest();

    await pressControl(REQUEST_TITLE);
    await pressControl('Back');

    await screen.findByText(REQUEST_TITLE);
    await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
  });

  it('marks all as read', async () => {
    await renderUnreadRequest();

    await pressControl('Mark all as read');

    await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
  });

  it('keeps its rows offline', async () => {
    const services = await renderUnreadRequest();

    await setOnline(services, false);

    expect(screen.getByText(REQUEST_TITLE)).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('opens the screen of the tap that launched the app', async () => {
    const { owner, data } = await createMessagePush();
    const services = createTestServices();
    services.push.emitNotification({ wasOpened: true, data });

    await renderApp({ user: owner, services });

    expect(await screen.findByText(/Are you free today/)).toBeOnTheScreen();
  });

  it('shows a toast for a push that arrives in the foreground', async () => {
    const { owner, data } = await createMessagePush();
    const services = await renderApp({ path: '/profile', user: owner });

    await act(async () => services.push.emitNotification({ wasOpened: false, data }));

    expect(await screen.findByText('Message from Dana Kim')).toBeOnTheScreen();
  });

  it('ignores the push of another account', async () => {
    const { customer, data } = await createMessagePush();
    const services = await renderApp({ path: '/profile', user: customer });
    await screen.findByText('Saved searches');

    await act(async () => services.push.emitNotification({ wasOpened: true, data }));

    expect(screen.getByText('Saved searches')).toBeOnTheScreen();
  });

  it('does not ask for permission at launch', async () => {
    const user = await createTestUser(backend);

    const services = await renderApp({ user, hasSeenPushPrompt: false });

    await screen.findByRole('button', { name: 'Notifications' });
    expect(services.push.permission).toBe('undetermined');
    expect(screen.queryByText('Turn on notifications?')).not.toBeOnTheScreen();
  });

  it('registers the device once permission is granted', async () => {
    const { user } = await renderSettings();

    await pressControl('Turn on push');

    await waitFor(async () => {
      const { body } = await user.get('/me/export');
      expect(body.records.pushDevices).toHaveLength(1);
    });
  });

  it('offers the system’s Settings after a denial', async () => {
    await renderSettings('denied');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  it('saves a switch', async () => {
    const { user } = await renderSettings();

    await turnOffSwitch('Offers by email');

    await waitFor(async () => {
      const { body } = await user.get('/me/notification-settings');
      expect(body.settings).toContainEqual({ topic: 'offers', channel: 'email', isEnabled: false });
    });
  });

  it('moves a switch back when the save fails', async () => {
    await renderSettings();
    await screen.findByLabelText('Offers by email');
    failRequests(/notification-settings/);

    await turnOffSwitch('Offers by email');

    await waitFor(() =>
      expect(screen.getByLabelText('Offers by email')).toHaveProp(SWITCH_VALUE_PROP, true),
    );
  });
});
