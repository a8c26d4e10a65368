import type { Server } from 'node:http';

import { SOCKET_CLOSE_CODES } from '@townlane/contract';
import type { Request } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';

import { ApiError } from '../../ApiError';
import { createContext, type Context } from '../../context';
import type { Dependencies } from '../../dependencies';
import type { SessionUser } from '../../http/route';
import { ConnectionRegistry } from './ConnectionRegistry';
import { EventSubscriber } from './EventSubscriber';
import { FrameBatcher } from './FrameBatcher';
import { createFrameProcessor, type FrameHandler } from './frameProcessor';
import { hasSession } from './queries';
import { SocketConnection } from './SocketConnection';
import { createUpgradeListener } from './upgradeListener';

// 4,000 code points take 48,000 bytes when a client escapes each as a surrogate pair.
const MAX_FRAME_BYTES = 65_536;
const MAX_SOCKETS_PER_USER = 20;

interface SocketServerOptions {
  authenticateToken(context: Context, token: string): Promise<SessionUser | null>;
  handleFrame: FrameHandler;
}

interface SocketServer {
  /** Closes every socket, and resolves when the frames in progress are handled and published. */
  stop(): Promise<void>;
}

/** Serves `/ws` on `httpServer`. */
export async function startSocketServer(
  dependencies: Dependencies,
  httpServer: Server,
  { authenticateToken, handleFrame }: SocketServerOptions,
): Promise<SocketServer> {
  const maxSocketCount =
    MAX_SOCKETS_PER_USER * Math.max(dependencies.config.rateLimitMultiplier, 1);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
  });
  const registry = new ConnectionRegistry();
  const batcher = new FrameBatcher(dependencies);
  const processFrame = createFrameProcessor(dependencies, batcher, handleFrame);
  const subscriber = new EventSubscriber(dependencies, {
    onEvent: (event) => registry.deliverEvent(event),
    // Messages and revocations are missed from now on. A reconnecting client recovers from both.
    onDisconnect: () => void registry.closeAllConnections(),
  });

  /** Covers a revocation that was published between authentication and registration. */
  async function verifySession(connection: SocketConnection): Promise<void> {
    try {
      const isLive = await hasSession(dependencies.pool, connection.user.sessionId);
      if (!isLive) connection.closeSocket(SOCKET_CLOSE_CODES.sessionRevoked);
    } catch {
      connection.closeSocket(SOCKET_CLOSE_CODES.serviceRestart);
    }
  }

  function acceptSocket(socket: WebSocket, request: Request, user: SessionUser): void {
    const connection = new SocketConnection(socket, request.socket, user);
    registry.addConnection(connection);
    connection.enqueueTask(() => verifySession(connection));
    socket.on('message', (data) =>
      connection.enqueueTask(() => processFrame(connection, data.toString())),
    );
  }

  async function handleHandshake(request: Request): Promise<void> {
    const { token } = request.query;
    const user =
      typeof token === 'string'
        ? await authenticateToken(createContext(dependencies), token)
        : null;
    if (!user) throw new ApiError('unauthenticated');
    if (!user.isActive) throw new ApiError('deletion_pending');
    if (!subscriber.isListening) throw new ApiError('unavailable', { retryAfterSeconds: 2 });
    if (registry.listConnections(user.id).length >= maxSocketCount) {
      throw new ApiError('rate_limited', { retryAfterSeconds: 30 });
    }

    // A client sends nothing before the handshake's response, so there are no bytes to hand over.
    webSocketServer.handleUpgrade(request, request.socket, Buffer.alloc(0), (socket) =>
      acceptSocket(socket, request, user),
    );
  }

  httpServer.on('upgrade', createUpgradeListener(dependencies, handleHandshake));
  await subscriber.startListening();

  return {
    async stop() {
      await Promise.all([subscriber.stopListening(), registry.closeAllConnections()]);
      await batcher.waitUntilFlushed();
    },
  };
}
