import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Dependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  app: RequestListener,
): Promise<RunningServer> {
  const httpServer = createServer(app);
  httpServer.listen(dependencies.config.port, dependencies.config.host);
  await once(httpServer, 'listening');

  async function stopServer(): Promise<void> {
    const closed = once(httpServer, 'close');
    httpServer.close();
    // close() ends only the connections that are idle now; a busy one stays open for keep-alive.
    const idlePoll = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await closed;
    clearInterval(idlePoll);
    clearTimeout(deadline);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop: stopServer };
}
