import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

export interface LoopbackSocketServer {
  url: string;
  dropConnections(): void;
  stop(): Promise<void>;
}

export async function startLoopbackSocketServer(
  handleConnection: (socket: WebSocket) => void,
): Promise<LoopbackSocketServer> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', handleConnection);
  await once(server, 'listening');

  function dropConnections(): void {
    for (const socket of server.clients) socket.terminate();
  }

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    async stop() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
