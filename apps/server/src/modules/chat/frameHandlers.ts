import type { ClientFrameOf, Message, ServerFrame } from '@townlane/contract';

import { runInTransaction } from '../../context';
import type { FrameContext, FrameHandler } from '../realtime';
import { screenMessage } from '../reports';
import {
  getDuplicateMessage,
  getMembership,
  markConversationRead,
  storeMessage,
} from './messageService';
import { recomputeReplyTime } from './replyTimeQueries';

function createAckFrame(message: Message): ServerFrame {
  return { type: 'message.ack', clientId: message.clientId, id: message.id, message };
}

async function handleSend(
  { context, userId, sendReply, broadcastFrame }: FrameContext,
  frame: ClientFrameOf<'message.send'>,
): Promise<void> {
  const stored = frame.imageUrl
    ? await runInTransaction(context, (transaction) => storeMessage(transaction, userId, frame))
    : await storeMessage(context, userId, frame);
  if (!stored) {
    sendReply(createAckFrame(await getDuplicateMessage(context.db, userId, frame)));
    return;
  }

  const { message, recipientId, recipientReadState, repliedBusinessId } = stored;
  sendReply(createAckFrame(message));
  broadcastFrame([recipientId, userId], { type: 'message.new', message });
  broadcastFrame([recipientId], {
    type: 'unread',
    conversationId: frame.conversationId,
    ...recipientReadState,
  });
  await screenMessage(context, message);
  if (repliedBusinessId) await recomputeReplyTime(context.db, repliedBusinessId, context.now);
}

async function handleTyping(
  { context, userId, broadcastFrame }: FrameContext,
  { conversationId }: ClientFrameOf<'typing'>,
): Promise<void> {
  const { peerId, refusalCode } = await getMembership(context.db, conversationId, userId);
  if (peerId && !refusalCode) broadcastFrame([peerId], { type: 'typing', conversationId });
}

async function handleRead(
  { context, userId, broadcastFrame }: FrameContext,
  frame: ClientFrameOf<'read'>,
): Promise<void> {
  const { conversationId } = frame;
  const { peerId, readState } = await runInTransaction(context, (transaction) =>
    markConversationRead(transaction, userId, conversationId, frame.sequenceNumber),
  );
  broadcastFrame([userId], { type: 'unread', conversationId, ...readState });
  const sequenceNumber = readState.lastReadSequenceNumber;
  if (peerId) broadcastFrame([peerId], { type: 'read', conversationId, sequenceNumber });
}

export const handleChatFrame: FrameHandler = (frameContext, frame) => {
  switch (frame.type) {
    case 'message.send':
      return handleSend(frameContext, frame);
    case 'typing':
      return handleTyping(frameContext, frame);
    case 'read':
      return handleRead(frameContext, frame);
  }
};
