import { randomUUID } from 'node:crypto';

import type { Conversation, ConversationSubject } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import {
  markConversationRead,
  openConversation,
  recomputeReplyTime,
  storeMessage,
} from '@townlane/server/modules/chat';

import { storeIllustratedImage } from '../images';
import { shiftContext } from '../shiftContext';

type DemoMessage = [
  sender: Conversation['role'],
  minutesAgo: number,
  content: string | { emoji: string },
];

export interface DemoChat {
  customerId: string;
  subject: ConversationSubject;
  /** Oldest first. */
  messages: [DemoMessage, ...DemoMessage[]];
  /** Leaves unread the messages that have had no reply. */
  isUnread?: boolean;
}

export async function createDemoChat(
  context: Context,
  { customerId, subject, messages, isUnread }: DemoChat,
): Promise<void> {
  const [[, startMinutesAgo]] = messages;
  const startContext = shiftContext(context, { minutes: -startMinutesAgo });
  const {
    id: conversationId,
    peer,
    businessId,
  } = await openConversation(startContext, customerId, subject);
  if (!peer?.id) throw new Error(`The demo conversation ${conversationId} has no provider`);

  const readPositions = new Map([
    [customerId, 0],
    [peer.id, 0],
  ]);
  for (const [index, [role, minutesAgo, content]] of messages.entries()) {
    const senderId = role === 'customer' ? customerId : peer.id;
    const body =
      typeof content === 'string'
        ? { text: content }
        : {
            imageUrl: await storeIllustratedImage(context, senderId, {
              ...content,
              gradientIndex: 1,
            }),
          };
    const input = { conversationId, clientId: randomUUID(), ...body };
    await storeMessage(shiftContext(context, { minutes: -minutesAgo }), senderId, input);
    readPositions.set(senderId, index + 1);
  }

  for (const [userId, lastSentNumber] of readPositions) {
    await markConversationRead(
      context,
      userId,
      conversationId,
      isUnread ? lastSentNumber : messages.length,
    );
  }
  if (businessId) await recomputeReplyTime(context.db, businessId, context.now);
}
