import { randomUUID } from 'node:crypto';

import {
  clientFrameSchema,
  ERROR_CATALOGUE,
  type ClientFrame,
  type ClientFrameOf,
  type ErrorCode,
  type Message,
  type ServerFrame,
} from '@townlane/contract';

import { startLoopbackSocketServer, type LoopbackSocketServer } from './loopbackSocketServer';

const SENDER_ID = randomUUID();

interface EchoState {
  receivedFrames: ClientFrame[];
  /** One for each `clientId`. */
  messages: Message[];
  /** While false, frames are recorded and never answered. */
  isResponsive: boolean;
  /** Each code refuses one `message.send`, in order. */
  refusalCodes: ErrorCode[];
}

function answerSend(state: EchoState, frame: ClientFrameOf<'message.send'>): ServerFrame[] {
  const { conversationId, clientId, text = null, imageUrl = null } = frame;
  const code = state.refusalCodes.shift();
  if (code) return [{ type: 'error', code, message: ERROR_CATALOGUE[code].message, clientId }];

  const duplicate = state.messages.find((message) => message.clientId === clientId);
  if (duplicate) return [{ type: 'message.ack', clientId, id: duplicate.id, message: duplicate }];

  const message: Message = {
    id: randomUUID(),
    conversationId,
    senderId: SENDER_ID,
    clientId,
    sequenceNumber: state.messages.length + 1,
    text,
    imageUrl,
    createdAt: new Date().toISOString(),
    hiddenReason: null,
  };
  state.messages.push(message);
  return [
    { type: 'message.ack', clientId, id: message.id, message },
    { type: 'message.new', message },
  ];
}

function answerFrame(state: EchoState, frame: ClientFrame): ServerFrame[] {
  if (!state.isResponsive) return [];
  if (frame.type === 'ping') return [{ type: 'pong' }];
  return frame.type === 'message.send' ? answerSend(state, frame) : [];
}

/** An in-process stand-in for `/ws`. It acknowledges each message and echoes it to its sender. */
export async function startEchoServer(): Promise<LoopbackSocketServer & EchoState> {
  const state: EchoState = {
    receivedFrames: [],
    messages: [],
    isResponsive: true,
    refusalCodes: [],
  };
  const server = await startLoopbackSocketServer((socket) => {
    socket.on('message', (data) => {
      const frame = clientFrameSchema.parse(JSON.parse(data.toString()));
      state.receivedFrames.push(frame);
      for (const answer of answerFrame(state, frame)) socket.send(JSON.stringify(answer));
    });
  });
  return Object.assign(state, server);
}
