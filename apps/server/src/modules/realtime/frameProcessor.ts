import {
  clientFrameSchema,
  SOCKET_CLOSE_CODES,
  uuidSchema,
  type ClientFrame,
  type ServerFrame,
} from '@townlane/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';

import { ApiError, parseInput } from '../../ApiError';
import { createContext, type Context } from '../../context';
import type { Dependencies } from '../../dependencies';
import { convertToApiError } from '../../http/errorHandler';
import { consumePoint } from '../../rateLimits';
import type { FrameBatcher } from './FrameBatcher';
import type { SocketConnection } from './SocketConnection';

const FRAMES_PER_WINDOW = 300;
const WINDOW_SECONDS = 10;

const clientIdHolderSchema = z.object({ clientId: uuidSchema });

export interface FrameContext {
  context: Context;
  userId: string;
  /** Answers on the socket that sent the frame. */
  sendReply(frame: ServerFrame): void;
  /** Sends `frame` to all sockets of `userIds`, on every instance. Call it after commit. */
  broadcastFrame(userIds: string[], frame: ServerFrame): void;
}

/** An error that it throws reaches the client as an `error` frame. */
export type FrameHandler = (
  frameContext: FrameContext,
  frame: Exclude<ClientFrame, { type: 'ping' }>,
) => Promise<void>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createErrorFrame({ code, message, fields = {} }: ApiError, json: unknown): ServerFrame {
  const clientId = clientIdHolderSchema.safeParse(json).data?.clientId;
  return { type: 'error', code, message: Object.values(fields)[0] ?? message, clientId };
}

/** Returns the function that limits, parses and handles one received frame. It never rejects. */
export function createFrameProcessor(
  dependencies: Dependencies,
  batcher: FrameBatcher,
  handleFrame: FrameHandler,
): (connection: SocketConnection, text: string) => Promise<void> {
  const limiter = new RateLimiterMemory({
    points: Math.ceil(FRAMES_PER_WINDOW * dependencies.config.rateLimitMultiplier),
    duration: WINDOW_SECONDS,
  });

  return async (connection, text) => {
    const json = parseJson(text);
    try {
      await consumePoint(limiter, connection.user.id, 'rate_limited');
      if (json === undefined) throw new ApiError('malformed_request');

      const frame = parseInput(clientFrameSchema, json);
      if (frame.type === 'ping') return connection.sendFrame({ type: 'pong' });

      const frameContext: FrameContext = {
        context: createContext(dependencies),
        userId: connection.user.id,
        sendReply: (reply) => connection.sendFrame(reply),
        broadcastFrame: (userIds, broadcast) => batcher.addFrame(userIds, broadcast),
      };
      await handleFrame(frameContext, frame);
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.status >= 500) dependencies.logger.error({ err: cause }, 'Frame failed');
      connection.sendFrame(createErrorFrame(error, json));
      if (error.code === 'rate_limited') connection.closeSocket(SOCKET_CLOSE_CODES.rateLimited);
    }
  };
}
