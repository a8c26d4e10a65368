import WebSocket from 'ws';

import { startLoopbackSocketServer, type LoopbackSocketServer } from './loopbackSocketServer';

type Fault = 'none' | 'dropFrame' | 'dropConnection';

/** Relays each connection to `targetUrl`, and applies `selectFault()` to each frame either way. */
export function startFaultProxy(
  targetUrl: string,
  selectFault: () => Fault,
): Promise<LoopbackSocketServer> {
  function relayFrames(source: WebSocket, destination: WebSocket): void {
    source.on('error', () => destination.terminate());
    source.on('close', () => destination.terminate());
    source.on('message', (data) => {
      const fault = selectFault();
      if (fault === 'dropConnection') source.terminate();
      if (fault === 'none') destination.send(data.toString());
    });
  }

  return startLoopbackSocketServer((client) => {
    const server = new WebSocket(targetUrl);
    client.pause();
    server.on('open', () => client.resume());
    relayFrames(client, server);
    relayFrames(server, client);
  });
}
