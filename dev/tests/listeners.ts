import { once } from 'node:events';
import { createServer } from 'node:net';

export async function startListener() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    stop: async () => void (await once(server.close(), 'close')),
  };
}

export async function findClosedPort() {
  const listener = await startListener();
  await listener.stop();
  return listener.port;
}
