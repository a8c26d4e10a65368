import type { Message } from '@townlane/contract';

import { getErrorMessage, isRetryableError, RequestError } from '@/api';
import type { Unsubscribe } from '@/device';
import type { SocketClient } from '@/socket';

import type { MessageQueue } from './MessageQueue';
import type { QueuedMessage, QueueState } from './queueStore';
import { requestAck } from './requestAck';

/** Counts only failures on a live connection, so a message waits for as long as it is offline. */
const MAX_RETRY_COUNT = 4;
const TRANSIENT_ERROR_CODES = ['rate_limited', 'write_conflict', 'unauthenticated'];

interface QueueSenderOptions {
  queue: MessageQueue;
  socket: SocketClient;
  /** Resolves to the media URL. */
  uploadImage(imageKey: string): Promise<string>;
  onSent(message: Message): void;
}

function isTransientError(error: unknown): boolean {
  const code = error instanceof RequestError ? error.code : null;
  return isRetryableError(error) || TRANSIENT_ERROR_CODES.includes(code ?? '');
}

/** Sends the queue's messages one at a time, in order, whenever the socket is connected. */
export class QueueSender {
  private isSending = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: QueueSenderOptions) {}

  /** Call it before the socket connects. */
  startSending(): Unsubscribe {
    const { queue, socket } = this.options;
    const removeQueueListener = queue.store.subscribe((_state, previousState) => {
      this.sendReadPositions(previousState.readPositions);
      void this.sendMessages();
    });
    const removeStatusListener = socket.addStatusListener(() => {
      this.retryCount = 0;
      this.sendReadPositions({});
      this.resumeSending();
    });
    return () => {
      removeQueueListener();
      removeStatusListener();
      clearTimeout(this.retryTimer);
    };
  }

  private sendReadPositions(sentPositions: QueueState['readPositions']): void {
    const { queue, socket } = this.options;
    const { readPositions } = queue.store.getState();
    for (const [conversationId, sequenceNumber] of Object.entries(readPositions)) {
      if (sequenceNumber === sentPositions[conversationId]) continue;
      socket.sendFrame({ type: 'read', conversationId, sequenceNumber });
    }
  }

  private resumeSending(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.sendMessages();
  }

  private async sendMessages(): Promise<void> {
    if (this.isSending) return;
    const { queue, socket } = this.options;

    this.isSending = true;
    while (socket.isConnected && this.retryTimer === undefined) {
      const message = queue.store
        .getState()
        .messages.find((candidate) => !candidate.failureMessage);
      if (!message) break;
      await this.sendMessage(message).catch((error) => this.handleFailure(message, error));
    }
    this.isSending = false;
  }

  private async sendMessage({
    clientId,
    conversationId,
    text,
    imageKey,
    imageUrl,
  }: QueuedMessage): Promise<void> {
    const { queue, socket, uploadImage, onSent } = this.options;
    if (imageKey && !imageUrl) {
      // The next iteration sends it, unless the user has discarded it during the upload.
      queue.updateMessage(clientId, { imageUrl: await uploadImage(imageKey) });
      return;
    }

    onSent(
      await requestAck(socket, { type: 'message.send', conversationId, clientId, text, imageUrl }),
    );
    queue.removeMessage(clientId);
    this.retryCount = 0;
  }

  private handleFailure({ clientId }: QueuedMessage, error: unknown): void {
    const { queue, socket } = this.options;
    if (isTransientError(error) && !socket.isConnected) return;

    if (isTransientError(error) && this.retryCount < MAX_RETRY_COUNT) {
      const delayMs = socket.timings.getRetryDelayMs(this.retryCount++);
      this.retryTimer = setTimeout(() => this.resumeSending(), delayMs);
      return;
    }
    this.retryCount = 0;
    queue.updateMessage(clientId, { failureMessage: getErrorMessage(error) });
  }
}
