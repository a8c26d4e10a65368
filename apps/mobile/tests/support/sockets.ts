import { SocketClient, type SocketTimings } from '@/socket/SocketClient';

const clients: SocketClient[] = [];

afterEach(() => {
  for (const client of clients.splice(0)) client.stopConnection();
});

/** A client that reconnects without delay, and that stops when the test ends. */
export function createTestSocketClient(
  fetchUrl: () => Promise<string>,
  timings: Partial<SocketTimings> = {},
) {
  const client = new SocketClient(fetchUrl, {
    heartbeatIntervalMs: 20_000,
    responseTimeoutMs: 10_000,
    getRetryDelayMs: () => 1,
    ...timings,
  });
  clients.push(client);
  return client;
}
