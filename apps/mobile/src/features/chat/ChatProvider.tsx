import { useEffect, useState, type ReactNode } from 'react';

import { uploadImage } from '@/api';
import { useRuntime, type Runtime } from '@/runtime';
import { useSocket } from '@/socket';

import { cacheMessage } from './cache/cacheUpdates';
import { useChatFrames } from './cache/useChatFrames';
import { ChatStoresContext, type ChatStores } from './chatStores';
import { createDraftStore } from './draftStore';
import { MessageQueue } from './queue/MessageQueue';
import { QueueSender } from './queue/QueueSender';

async function uploadDurableImage(
  { api, services: { files } }: Runtime,
  imageKey: string,
): Promise<string> {
  return uploadImage(api, await files.createUploadPart(files.getDurableImageUri(imageKey)));
}

/** Sends queued messages and receives new ones, whichever screen is open. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const socket = useSocket();
  const [stores] = useState<ChatStores>(() => ({
    queue: new MessageQueue(runtime.services),
    draftStore: createDraftStore(runtime.services.storage.drafts),
  }));
  const { queue, draftStore } = stores;

  useChatFrames(queue);

  useEffect(() => {
    const sender = new QueueSender({
      queue,
      socket,
      uploadImage: (imageKey) => uploadDurableImage(runtime, imageKey),
      onSent: (message) => cacheMessage(runtime.queryClient, message),
    });
    return sender.startSending();
  }, [queue, runtime, socket]);

  // A subscription runs synchronously, before a write could store the previous account's data again.
  useEffect(
    () =>
      runtime.preferencesStore.subscribe(({ dataOwnerId }, previous) => {
        if (dataOwnerId === previous.dataOwnerId) return;
        queue.clearQueue();
        draftStore.setState({}, true);
      }),
    [draftStore, queue, runtime],
  );

  return <ChatStoresContext value={stores}>{children}</ChatStoresContext>;
}
