import { z } from 'zod';

import { MESSAGE_TEXT_LIMITS, messageSchema, sequenceNumberSchema } from '../chat';
import { createTextSchema, uuidSchema } from '../common';
import { notificationTypeSchema } from '../notifications';
import { mediaUrlSchema } from '../uploads';

export const SOCKET_CLOSE_CODES = {
  /** The instance is stopping, or may have missed events. Reconnect and catch up. */
  serviceRestart: 1012,
  sessionRevoked: 4401,
  rateLimited: 4429,
};

export const socketTokenSchema = z.object({ token: z.string() });
export type SocketToken = z.infer<typeof socketTokenSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('message.send'),
      conversationId: uuidSchema,
      clientId: uuidSchema,
      text: createTextSchema(MESSAGE_TEXT_LIMITS).nullish(),
      imageUrl: mediaUrlSchema.nullish(),
    })
    .refine(({ text, imageUrl }) => Boolean(text) !== Boolean(imageUrl), 'Send text or a photo.'),
  z.object({ type: z.literal('typing'), conversationId: uuidSchema }),
  z.object({
    type: z.literal('read'),
    conversationId: uuidSchema,
    sequenceNumber: sequenceNumberSchema,
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ClientFrameOf<Type extends ClientFrame['type']> = Extract<ClientFrame, { type: Type }>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.ack'),
    clientId: uuidSchema,
    id: uuidSchema,
    message: messageSchema,
  }),
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({
    type: z.literal('unread'),
    conversationId: uuidSchema,
    unreadCount: z.int(),
    lastReadSequenceNumber: sequenceNumberSchema,
  }),
  z.object({ type: z.literal('typing'), conversationId: uuidSchema }),
  z.object({
    type: z.literal('read'),
    conversationId: uuidSchema,
    sequenceNumber: sequenceNumberSchema,
  }),
  z.object({ type: z.literal('conversation.changed'), conversationId: uuidSchema }),
  z.object({ type: z.literal('subject.changed') }),
  z.object({ type: z.literal('notification.new'), notificationType: notificationTypeSchema }),
  z.object({ type: z.literal('notification.read') }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    clientId: uuidSchema.optional(),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;
