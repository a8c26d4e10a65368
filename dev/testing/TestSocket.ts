import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { ClientFrame, Message, ServerFrame, ServerFrameOf } from '@townlane/contract';
import WebSocket from 'ws';

interface MessageContent {
  text?: string;
  imageUrl?: string;
  clientId?: string;
}

/** A client of `/ws` that keeps each received frame until a test takes it. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly changes = new EventEmitter().setMaxListeners(0);

  constructor(readonly webSocket: WebSocket) {
    this.closed = new Promise((resolve) => webSocket.on('close', resolve));
    webSocket.on('close', () => this.changes.emit('change'));
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('message', (data) => {
      this.frames.push(JSON.parse(data.toString()) as ServerFrame);
      this.changes.emit('change');
    });
  }

  sendFrame(frame: ClientFrame): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Waits for the oldest frame of one of `types`, and removes it from `frames`. */
  async takeFrame<Type extends ServerFrame['type']>(
    ...types: Type[]
  ): Promise<ServerFrameOf<Type>> {
    for (;;) {
      const index = this.frames.findIndex((frame) => types.some((type) => type === frame.type));
      if (index >= 0) return this.frames.splice(index, 1)[0] as ServerFrameOf<Type>;
      if (this.webSocket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed before a frame of type ${types.join(' or ')} arrived`);
      }
      await once(this.changes, 'change');
    }
  }

  /** Resolves to the server's answer. */
  attemptSend(
    conversationId: string,
    content: MessageContent,
  ): Promise<ServerFrameOf<'message.ack' | 'error'>> {
    this.sendFrame({ type: 'message.send', conversationId, clientId: randomUUID(), ...content });
    return this.takeFrame('message.ack', 'error');
  }

  /** Resolves to the stored message, and throws if the server refuses it. */
  async sendMessage(conversationId: string, content: MessageContent): Promise<Message> {
    const answer = await this.attemptSend(conversationId, content);
    if (answer.type === 'error')
      throw new Error(`Expected message.ack, received error ${answer.code}`);
    return answer.message;
  }

  async closeSocket(): Promise<void> {
    this.webSocket.close();
    await this.closed;
  }
}

/** Rejects with the HTTP status in its message when the server refuses the handshake. */
export async function openTestSocket(apiUrl: string, token: string): Promise<TestSocket> {
  const socket = new TestSocket(new WebSocket(`${apiUrl.replace('http', 'ws')}/ws?token=${token}`));
  await once(socket.webSocket, 'open');
  return socket;
}
