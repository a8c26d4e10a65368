import { z } from 'zod';

import { createPageSchema, timestampSchema, uuidSchema, type TextLimits } from '../common';

export const MESSAGE_TEXT_LIMITS: TextLimits = { min: 1, max: 4000 };

export const sequenceNumberSchema = z.int32().min(0);

export const messageSchema = z
  .object({
    id: uuidSchema,
    conversationId: uuidSchema,
    senderId: uuidSchema,
    clientId: uuidSchema,
    sequenceNumber: sequenceNumberSchema,
    text: z.string().nullable(),
    imageUrl: z.string().nullable(),
    createdAt: timestampSchema,
    /** Only the sender receives a message that a moderator has hidden. */
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).extend({
  /** The conversation's highest sequence number, which can belong to a hidden or purged message. */
  lastSequenceNumber: sequenceNumberSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const unreadMessageCountSchema = z.object({ unreadCount: z.int() });
export type UnreadMessageCount = z.infer<typeof unreadMessageCountSchema>;
