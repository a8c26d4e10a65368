import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Dependencies } from './dependencies';
import { authenticateSocketToken } from './modules/auth';
import { handleChatFrame } from './modules/chat';
import { startSocketServer } from './modules/realtime';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 50;
// Above the usual 60 s of a proxy, which answers 502 when it reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests and frames in flight have finished. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  app: RequestListener,
): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  httpServer.listen(dependencies.config.port, dependencies.config.host);
  await once(httpServer, 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, { cause });
  });
  const socketServer = await startSocketServer(dependencies, httpServer, {
    authenticateToken: authenticateSocketToken,
    handleFrame: handleChatFrame,
  });

  async function stopServer(): Promise<void> {
    const closed = once(httpServer, 'close');
    httpServer.close();
    // close() ends only the connections that are idle now; a busy one stays open for keep-alive.
    const idlePoll = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([closed, socketServer.stop()]);
    clearInterval(idlePoll);
    clearTimeout(deadline);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop: stopServer };
}
