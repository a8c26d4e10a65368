import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestChat,
  createTestConversation,
  sendTestMessage,
} from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function openConversation(user, conversationId) {
  const path = `/conversations/${conversationId}`;
  const services = await renderApp({ user, path });
  await screen.findByLabelText('Message');
  await waitFor(() => expect(screen.queryAllByText('Connecting…').length).toBe(0));
  return { services, path };
}

async function openChatAsCustomer() {
  const chat = await createTestChat(backend);
  return { ...chat, ...(await openConversation(chat.customer, chat.conversationId)) };
}

async function sendText(text) {
  await fillInput('Message', text);
  await pressControl('Send');
}

async function sendFrameAs(user, frame) {
  const socket = await openTestSocket(backend.apiUrl, user.session.token);
  socket.sendFrame(frame);
  await socket.closeSocket();
}

describe('sending', () => {
  it('marks a message sent, and then read', async () => {
    const { owner, conversationId } = await openChatAsCustomer();

    await sendText('Are you open?');
    await screen.findByLabelText(/^Are you open\?, .*, Sent$/);
    await sendFrameAs(owner, { type: 'read', conversationId, sequenceNumber: 1 });

    expect(await screen.findByLabelText(/^Are you open\?, .*, Read$/)).toBeOnTheScreen();
  });

  it('delivers a photo that was picked offline', async () => {
    const { services } = await openChatAsCustomer();
    await setOnline(services, false);
    await pressControl('Send a photo');
    await pressControl('Choose from library');
    await screen.findByText('Waiting to send');

    await setOnline(services, true);

    expect(await screen.findByLabelText(/^Photo, .*, Sent$/)).toBeOnTheScreen();
  });

  it('keeps text over the limit in the composer', async () => {
    await openChatAsCustomer();

    await fillInput('Message', '😀'.repeat(4001));

    expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the draft through a restart', async () => {
    const { services, path } = await openChatAsCustomer();
    await fillInput('Message', 'Does Tuesday');

    restartApp(services, path);

    expect(await screen.findByDisplayValue('Does Tuesday')).toBeOnTheScreen();
  });
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const chat = await openChatAsCustomer();
    await chat.owner.put(`/blocks/${chat.customer.id}`);
    await sendText('Hello?');
    await screen.findByText('You can’t contact this person.');
    return chat;
  }

  it('can be retried', async () => {
    const { owner, customer } = await sendRefusedMessage();
    await owner.delete(`/blocks/${customer.id}`);

    await pressControl('Retry');

    expect(await screen.findByLabelText(/^Hello\?, .*, Sent$/)).toBeOnTheScreen();
  });

  it('can be discarded from its options', async () => {
    await sendRefusedMessage();

    fireEvent(screen.getByText('Hello?'), 'longPress');
    await pressControl('Discard message');

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('shows that the other member is typing until their message arrives', async () => {
    const { owner, conversationId } = await openChatAsCustomer();
    await sendFrameAs(owner, { type: 'typing', conversationId });
    await screen.findByLabelText('Typing');

    await sendTestMessage(backend, owner, conversationId, 'How can we help?');

    await screen.findByText('How can we help?');
    expect(screen.queryByLabelText('Typing')).toBeNull();
  });

  it('catches up on more missed messages than a page holds, without a gap', async () => {
    const { owner, conversationId, services } = await openChatAsCustomer();
    const socket = await openTestSocket(backend.apiUrl, owner.session.token);
    const [firstText, ...missedTexts] = Array.from(
      { length: 60 },
      (_, index) => `Message ${index}`,
    );
    await socket.sendMessage(conversationId, { text: firstText });
    await screen.findByText(firstText);
    await setOnline(services, false);
    for (const text of missedTexts) await socket.sendMessage(conversationId, { text });
    await socket.closeSocket();

    await setOnline(services, true);
    await screen.findByText('Message 59');
    fireEvent(screen.getByTestId('message-list'), 'endReached');

    const listTexts = () =>
      screen.getByTestId('message-list').props.data.map((item) => item.message.text);
    await waitFor(() => expect(listTexts().reverse()).toEqual([firstText, ...missedTexts]));
  });

  it('offers Retry when the history fails to load', async () => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    for (const text of ['First', 'Second'])
      await sendTestMessage(backend, owner, conversationId, text);
    const restoreRequests = failRequests(/^GET .*\/messages$/);
    await openConversation(customer, conversationId);
    await screen.findByText('Couldn’t load earlier messages. Retry');

    restoreRequests();
    await pressControl('Couldn’t load earlier messages. Retry');

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });
});

describe('the subject', () => {
  async function createCarChat() {
    const [buyer, seller] = [await createTestUser(backend), await createTestUser(backend)];
    const listing = await createTestListing(seller, {
      kind: 'car',
      attrs: { year: 2019, mileageKm: 60_000 },
    });
    const conversation = await createTestConversation(buyer, { listingId: listing.id });
    return { buyer, seller, listing, conversation };
  }

  it('shows a car with the deposit advice', async () => {
    const { buyer, listing, conversation } = await createCarChat();

    await openConversation(buyer, conversation.id);

    expect(screen.getByText(listing.title)).toBeOnTheScreen();
    expect(screen.getByText(/Never pay a deposit/)).toBeOnTheScreen();
  });

  it('says that a closed listing is no longer available', async () => {
    const { buyer, seller, listing, conversation } = await createCarChat();
    await seller.post(`/listings/${listing.id}/close`);

    await openConversation(buyer, conversation.id);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('follows the status of the offer on a quote request', async () => {
    const { customer, owner, request } = await createQuoteScenario(backend);
    const offer = await sendTestOffer(owner, request);
    const conversation = await createTestConversation(customer, {
      requestId: request.id,
      businessId: owner.businessId,
    });
    await openConversation(customer, conversation.id);

    await acceptTestOffer(customer, offer.id);

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
    expect(screen.getByText('$190 · 2 days')).toBeOnTheScreen();
  });
});

it('makes a long-pressed message’s text selectable', async () => {
  const { owner, conversationId } = await openChatAsCustomer();
  await sendTestMessage(backend, owner, conversationId, '12 Elm St');

  fireEvent(await screen.findByText('12 Elm St'), 'longPress');

  await screen.findByText('Press and hold the text to copy it.');
  expect(screen.getAllByText('12 Elm St').at(-1)).toHaveProp('selectable', true);
});

it('opens from its business while offline', async () => {
  const { services } = await openChatAsCustomer();
  await pressControl(/^Northside Pipe Works/);
  await screen.findByRole('button', { name: 'Request quote' });
  await setOnline(services, false);

  await pressControl('Message');

  expect(await screen.findByText('You’re offline. Messages will send later.')).toBeOnTheScreen();
});

it('replaces the composer after a confirmed block', async () => {
  await openChatAsCustomer();

  await pressControl('Conversation options');
  await pressControl('Block Northside Pipe Works');
  await pressControl('Block');

  expect(await screen.findByText('You blocked Northside Pipe Works.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['an unknown', randomUUID()],
  ['a malformed', 'unread-count'],
])('shows the not-found state for %s id', async (_name, id) => {
  await renderApp({ user: await createTestUser(backend), path: `/conversations/${id}` });

  expect(await screen.findByText(/no longer available/i)).toBeOnTheScreen();
});
