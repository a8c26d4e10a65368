import type { StoreApi } from 'zustand';

import type { DeviceServices } from '@/device';

import {
  createQueueStore,
  EMPTY_QUEUE_STATE,
  type QueuedMessage,
  type QueueState,
} from './queueStore';

type QueueServices = Pick<DeviceServices, 'storage' | 'files' | 'crashReporter' | 'generateUuid'>;

/** The messages and read positions that have yet to reach the server. Every change is stored. */
export class MessageQueue {
  readonly store: StoreApi<QueueState>;
  private clearCount = 0;

  constructor(private readonly services: QueueServices) {
    this.store = createQueueStore(services.storage.messageQueue);
  }

  findMessage(clientId: string): QueuedMessage | undefined {
    return this.store.getState().messages.find((message) => message.clientId === clientId);
  }

  enqueueText(conversationId: string, text: string): void {
    this.enqueueMessage({ conversationId, text, imageKey: null });
  }

  /** Rejects when an image cannot be copied; those before it stay queued. */
  async enqueueImages(conversationId: string, uris: string[]): Promise<void> {
    const { clearCount } = this;
    for (const uri of uris) {
      const imageKey = await this.services.files.saveDurableImage(uri);
      // The account can sign out during the copy.
      if (clearCount !== this.clearCount) return this.services.files.deleteDurableImage(imageKey);
      this.enqueueMessage({ conversationId, text: null, imageKey });
    }
  }

  updateMessage(clientId: string, changes: Partial<QueuedMessage>): void {
    this.store.setState(({ messages }) => ({
      messages: messages.map((message) =>
        message.clientId === clientId ? { ...message, ...changes } : message,
      ),
    }));
  }

  /** Keeps `clientId`. An image is uploaded again, in case the server has deleted the upload. */
  retryMessage(clientId: string): void {
    this.updateMessage(clientId, { failureMessage: null, imageUrl: null });
  }

  removeMessage(clientId: string): void {
    const { files, crashReporter } = this.services;
    const imageKey = this.findMessage(clientId)?.imageKey;
    this.store.setState(({ messages }) => ({
      messages: messages.filter((message) => message.clientId !== clientId),
    }));
    if (imageKey) files.deleteDurableImage(imageKey).catch(crashReporter.captureError);
  }

  enqueueReadPosition(conversationId: string, sequenceNumber: number): void {
    this.store.setState(({ readPositions }) => ({
      readPositions: { ...readPositions, [conversationId]: sequenceNumber },
    }));
  }

  /** Removes the queued position unless it is past `sequenceNumber`. */
  confirmReadPosition(conversationId: string, sequenceNumber: number): void {
    const { [conversationId]: queuedPosition, ...readPositions } =
      this.store.getState().readPositions;
    if (queuedPosition !== undefined && queuedPosition <= sequenceNumber)
      this.store.setState({ readPositions });
  }

  clearQueue(): void {
    this.clearCount++;
    this.store.setState(EMPTY_QUEUE_STATE);
  }

  private enqueueMessage(
    content: Pick<QueuedMessage, 'conversationId' | 'text' | 'imageKey'>,
  ): void {
    const message: QueuedMessage = {
      ...content,
      clientId: this.services.generateUuid(),
      createdAt: new Date().toISOString(),
      imageUrl: null,
      failureMessage: null,
    };
    this.store.setState(({ messages }) => ({ messages: [...messages, message] }));
  }
}
