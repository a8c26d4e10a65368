import { waitFor } from '@testing-library/react-native';
import { startEchoServer } from '@townlane/dev/socket/echoServer';

import { getRetryDelayMs } from '@/socket/getRetryDelayMs';

import { createTestSocketClient } from '../support/sockets';

let server;

beforeEach(async () => {
  server = await startEchoServer();
});
afterEach(() => server.stop());

function recordStatuses(client) {
  const statuses = [];
  client.addStatusListener((isConnected) => statuses.push(isConnected));
  return statuses;
}

it.each([
  [0, 0, 1_000],
  [0, 1, 1_250],
  [3, 0, 8_000],
  [5, 0, 24_000],
  [5_000, 1, 30_000],
])('delays retry %i with the jitter %i by %i ms', (retryCount, random, expectedMs) => {
  expect(getRetryDelayMs(retryCount, random)).toBe(expectedMs);
});

it('reconnects with a new URL after the connection drops', async () => {
  const fetchUrl = jest.fn(async () => server.url);
  const client = createTestSocketClient(fetchUrl);
  const statuses = recordStatuses(client);
  client.startConnection();
  await waitFor(() => expect(client.isConnected).toBe(true));

  server.dropConnections();

  await waitFor(() => expect(statuses).toEqual([true, false, true]));
  expect(fetchUrl).toHaveBeenCalledTimes(2);
});

it('counts consecutive failures for the backoff, and resets the count once connected', async () => {
  const fetchUrl = jest.fn(async () => server.url);
  fetchUrl.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  const getDelayMs = jest.fn(() => 1);
  const client = createTestSocketClient(fetchUrl, { getRetryDelayMs: getDelayMs });
  client.startConnection();
  await waitFor(() => expect(client.isConnected).toBe(true));

  server.dropConnections();

  await waitFor(() => expect(getDelayMs.mock.calls).toEqual([[0], [1], [0]]));
});

it('abandons a connection that stops answering pings', async () => {
  const client = createTestSocketClient(async () => server.url, {
    heartbeatIntervalMs: 10,
    responseTimeoutMs: 300,
  });
  const statuses = recordStatuses(client);
  client.startConnection();
  await waitFor(() => expect(client.isConnected).toBe(true));

  server.isResponsive = false;

  await waitFor(() => expect(statuses).toContain(false));
});

it('opens no socket when it is stopped while fetching the URL', async () => {
  const constructorSpy = jest.spyOn(globalThis, 'WebSocket');
  const client = createTestSocketClient(async () => server.url);

  client.startConnection();
  client.stopConnection();
  await new Promise((resolve) => setTimeout(resolve));

  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});
