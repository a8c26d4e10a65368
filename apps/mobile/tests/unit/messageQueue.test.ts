import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { startEchoServer } from '@townlane/dev/socket/echoServer';
import { startFaultProxy } from '@townlane/dev/socket/faultProxy';
import { createTestChat } from '@townlane/dev/testing/factories/chat';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';
import fc from 'fast-check';

import { RequestError } from '@/api';
import { MessageQueue } from '@/features/chat/queue/MessageQueue';
import { QueueSender } from '@/features/chat/queue/QueueSender';

import { backend } from '../support/backend';
import { createTestServices } from '../support/createTestServices';
import { createTestSocketClient } from '../support/sockets';

const CONVERSATION_ID = randomUUID();
const IMAGE_URL = `/media/${'a'.repeat(32)}.jpg`;

let server;

beforeEach(async () => {
  server = await startEchoServer();
});
afterEach(() => server.stop());

/** A queue with its sender and a socket that has not connected. */
function createQueue({ services = createTestServices(), url = server.url, timings = {} } = {}) {
  const queue = new MessageQueue(services);
  const socket = createTestSocketClient(async () => url, timings);
  const uploadImage = jest.fn(async () => IMAGE_URL);
  new QueueSender({ queue, socket, uploadImage, onSent: jest.fn() }).startSending();
  return { queue, socket, services, uploadImage };
}

function enqueueTexts(queue, texts, conversationId = CONVERSATION_ID) {
  for (const text of texts) queue.enqueueText(conversationId, text);
}

/** Resolves to the failed messages once none is waiting. */
async function waitUntilFlushed(queue, timeout = 20_000) {
  const listMessages = () => queue.store.getState().messages;
  await waitFor(
    () => expect(listMessages().every((message) => message.failureMessage)).toBe(true),
    { timeout },
  );
  return listMessages();
}

function listSendFrames() {
  return server.receivedFrames.filter((frame) => frame.type === 'message.send');
}

it('sends offline messages in order after a restart', async () => {
  const { queue: firstQueue, services } = createQueue();
  await firstQueue.enqueueImages(CONVERSATION_ID, ['data:,']);
  enqueueTexts(firstQueue, ['A', 'B']);
  const { queue, socket } = createQueue({ services });

  socket.startConnection();
  await waitUntilFlushed(queue);

  expect(server.messages).toMatchObject([{ imageUrl: IMAGE_URL }, { text: 'A' }, { text: 'B' }]);
});

it('repeats an unacknowledged message before it sends the next', async () => {
  const { queue, socket } = createQueue();
  socket.startConnection();
  await waitFor(() => expect(socket.isConnected).toBe(true));
  server.isResponsive = false;
  enqueueTexts(queue, ['A', 'B']);
  await waitFor(() => expect(listSendFrames()).toHaveLength(1));

  server.isResponsive = true;
  server.dropConnections();
  await waitUntilFlushed(queue);

  const [firstFrame] = listSendFrames();
  expect(listSendFrames()).toMatchObject([firstFrame, firstFrame, { text: 'B' }]);
});

it.each([
  ['a refusal', ['blocked']],
  ['five server errors', Array(5).fill('internal_error')],
])('marks a message failed after %s, and sends the next', async (_name, refusalCodes) => {
  const { queue, socket } = createQueue();
  enqueueTexts(queue, ['A', 'B']);
  server.refusalCodes.push(...refusalCodes);

  socket.startConnection();

  expect(await waitUntilFlushed(queue)).toMatchObject([{ text: 'A' }]);
  expect(server.messages).toMatchObject([{ text: 'B' }]);
});

it.each(['unavailable', 'rate_limited', 'write_conflict'])(
  'keeps the order through the transient error %s',
  async (code) => {
    const { queue, socket } = createQueue();
    enqueueTexts(queue, ['A', 'B']);
    server.refusalCodes.push(code);

    socket.startConnection();
    await waitUntilFlushed(queue);

    expect(server.messages).toMatchObject([{ text: 'A' }, { text: 'B' }]);
  },
);

it('keeps the clientId of a retried message', async () => {
  const { queue, socket } = createQueue();
  enqueueTexts(queue, ['A']);
  server.refusalCodes.push('blocked');
  socket.startConnection();
  const [{ clientId }] = await waitUntilFlushed(queue);

  queue.retryMessage(clientId);
  await waitUntilFlushed(queue);

  expect(server.messages).toMatchObject([{ clientId }]);
});

it('fails an image whose upload is refused, and keeps its local copy', async () => {
  const { queue, socket, services, uploadImage } = createQueue();
  uploadImage.mockRejectedValue(new RequestError('Too large', 413, 'file_too_large'));
  await queue.enqueueImages(CONVERSATION_ID, ['data:,photo']);

  socket.startConnection();
  const [message] = await waitUntilFlushed(queue);

  expect(message.failureMessage).toBe('Too large');
  expect(services.files.getDurableImageUri(message.imageKey)).toBe('data:,photo');
});

it('deletes the local copy of a sent image', async () => {
  const { queue, socket, services } = createQueue();
  await queue.enqueueImages(CONVERSATION_ID, ['data:,photo']);
  const [{ imageKey }] = queue.store.getState().messages;

  socket.startConnection();
  await waitUntilFlushed(queue);

  expect(services.files.getDurableImageUri(imageKey)).toBe('');
});

it('drops an image that was being copied when the queue was cleared', async () => {
  const { queue } = createQueue();

  const enqueued = queue.enqueueImages(CONVERSATION_ID, ['data:,photo']);
  queue.clearQueue();
  await enqueued;

  expect(queue.store.getState().messages).toEqual([]);
});

it('reports a position that was read offline', async () => {
  const { queue, socket } = createQueue();
  queue.enqueueReadPosition(CONVERSATION_ID, 7);

  socket.startConnection();

  const expectedFrame = { type: 'read', conversationId: CONVERSATION_ID, sequenceNumber: 7 };
  await waitFor(() => expect(server.receivedFrames).toContainEqual(expectedFrame));
});

it('delivers 1,000 messages exactly once and in order while frames and connections drop', async () => {
  const { customer, owner, conversationId } = await createTestChat(backend);
  const recipient = await openTestSocket(backend.apiUrl, owner.session.token);
  const faultArbitrary = fc.constantFrom('dropFrame', 'dropConnection', ...Array(48).fill('none'));
  const faults = fc.sample(faultArbitrary, { seed: 20_270_108, numRuns: 4000, unbiased: true });
  const socketUrl = `${backend.apiUrl.replace('http', 'ws')}/ws?token=${customer.session.token}`;
  const proxy = await startFaultProxy(socketUrl, () => faults.pop() ?? 'none');
  const { queue, socket } = createQueue({ url: proxy.url, timings: { responseTimeoutMs: 150 } });
  const texts = Array.from({ length: 1000 }, (_, index) => `Message ${index}`);
  enqueueTexts(queue, texts, conversationId);

  try {
    socket.startConnection();
    await waitUntilFlushed(queue, 100_000);

    const { body: page } = await owner.get(`/conversations/${conversationId}/messages`);
    expect(page.lastSequenceNumber).toBe(texts.length);
    for (const text of texts)
      expect((await recipient.takeFrame('message.new')).message.text).toBe(text);
  } finally {
    await Promise.all([proxy.stop(), recipient.closeSocket()]);
  }
});
