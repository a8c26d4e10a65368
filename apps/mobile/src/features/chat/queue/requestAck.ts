import {
  ERROR_CATALOGUE,
  type ClientFrameOf,
  type ErrorCode,
  type Message,
} from '@townlane/contract';

import { RequestError } from '@/api';
import type { SocketClient } from '@/socket';

const NO_ANSWER_MESSAGE = 'We couldn’t reach Townlane.';

function getErrorStatus(code: string): number {
  return code in ERROR_CATALOGUE ? ERROR_CATALOGUE[code as ErrorCode].status : 400;
}

/** Sends `frame` and resolves to the stored message, or rejects with a RequestError. */
export function requestAck(
  socket: SocketClient,
  frame: ClientFrameOf<'message.send'>,
): Promise<Message> {
  if (!socket.isConnected) return Promise.reject(new RequestError(NO_ANSWER_MESSAGE));

  return new Promise((resolve, reject) => {
    function settleRequest(result: Message | RequestError): void {
      clearTimeout(timer);
      removeStatusListener();
      removeFrameListener();
      if (result instanceof RequestError) reject(result);
      else resolve(result);
    }

    const timer = setTimeout(() => socket.scheduleReconnect(), socket.timings.responseTimeoutMs);
    const removeStatusListener = socket.addStatusListener(() =>
      settleRequest(new RequestError(NO_ANSWER_MESSAGE)),
    );
    const removeFrameListener = socket.addFrameListener((answer) => {
      if (answer.type === 'message.ack' && answer.clientId === frame.clientId) {
        settleRequest(answer.message);
      } else if (answer.type === 'error' && answer.clientId === frame.clientId) {
        settleRequest(new RequestError(answer.message, getErrorStatus(answer.code), answer.code));
      }
    });
    socket.sendFrame(frame);
  });
}
