import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import { timestampSchema, uuidSchema } from '../common';
import { listingKindSchema, listingSchema, pricePeriodSchema } from '../listings';
import { offerStatusSchema, quoteRequestStatusSchema } from '../quotes';
import { messageSchema, sequenceNumberSchema } from './messages';

export const conversationSubjectSchema = z.union(
  [
    z.strictObject({ businessId: uuidSchema }),
    z.strictObject({ listingId: uuidSchema }),
    z.strictObject({ requestId: uuidSchema, businessId: uuidSchema }),
  ],
  'Send businessId, listingId, or requestId with businessId.',
);
export type ConversationSubject = z.infer<typeof conversationSubjectSchema>;

const conversationBusinessSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  categoryIcon: z.string(),
  imageUrl: z.string().nullable(),
  phone: z.string().nullable(),
  medianReplySeconds: z.int().nullable(),
  isAvailable: z.boolean(),
});
export type ConversationBusiness = z.infer<typeof conversationBusinessSchema>;

const conversationListingSchema = z.object({
  id: uuidSchema,
  title: z.string(),
  kind: listingKindSchema,
  photoUrl: z.string().nullable(),
  price: z.int().nullable(),
  pricePeriod: pricePeriodSchema.nullable(),
  currency: z.string(),
  status: listingSchema.shape.status,
});
export type ConversationListing = z.infer<typeof conversationListingSchema>;

const conversationQuoteRequestSchema = z.object({
  id: uuidSchema,
  title: z.string(),
  categoryName: z.string(),
  categoryIcon: z.string(),
  currency: z.string(),
  status: quoteRequestStatusSchema,
  expiresAt: timestampSchema,
  /** The latest offer of the conversation's business. */
  offer: z
    .object({
      price: z.int(),
      durationDays: z.int(),
      status: offerStatusSchema,
      expiresAt: timestampSchema,
    })
    .nullable(),
});
export type ConversationQuoteRequest = z.infer<typeof conversationQuoteRequestSchema>;

const peerSchema = z.object({
  ...publicUserSchema.shape,
  /** Null for the customer of a quote request, until they write to the business or hire it. */
  id: uuidSchema.nullable(),
});

/** A conversation as one member sees it. The peer is the other member. */
export const conversationSchema = z
  .object({
    id: uuidSchema,
    /** Omits the peer when their account is purged or `peer.id` is null. */
    memberIds: z.array(uuidSchema),
    subjectType: z.enum(['business', 'listing', 'quote_request']),
    businessId: uuidSchema.nullable(),
    listingId: uuidSchema.nullable(),
    requestId: uuidSchema.nullable(),
    /** Each summary is null when it does not apply, or when the member may no longer see it. */
    business: conversationBusinessSchema.nullable(),
    listing: conversationListingSchema.nullable(),
    quoteRequest: conversationQuoteRequestSchema.nullable(),
    depositAdvice: z.string().nullable(),
    role: z.enum(['customer', 'provider']),
    /** Null when the account is suspended, awaiting deletion or purged. */
    peer: peerSchema.nullable(),
    /** True when the member has blocked the peer. A block by the peer is not disclosed. */
    isPeerBlocked: z.boolean(),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timestampSchema.nullable(),
    lastActivityAt: timestampSchema,
    lastReadSequenceNumber: sequenceNumberSchema,
    peerReadSequenceNumber: sequenceNumberSchema,
    unreadCount: z.int(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;
