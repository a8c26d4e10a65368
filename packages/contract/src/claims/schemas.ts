import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import { businessFieldsSchema, businessSchema } from '../businesses';
import { createTextSchema, timestampSchema, uuidSchema, type TextLimits } from '../common';
import { createPhotoUrlsSchema } from '../uploads';

export const CLAIM_PROOF_LIMITS: TextLimits = { min: 10, max: 1000 };
export const MAX_CLAIM_PHOTOS = 3;

export const claimSchema = z
  .object({
    id: uuidSchema,
    businessId: uuidSchema,
    /** In E.164 form. Like the proof, only the claimant and moderators receive it. */
    phone: z.string(),
    formattedPhone: z.string(),
    proof: z.string(),
    photoUrls: z.array(z.string()),
    status: z.enum(['pending', 'approved', 'rejected']),
    rejectionReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Claim' });
export type Claim = z.infer<typeof claimSchema>;

/** The caller's latest claim on a business. */
export const ownClaimSchema = z.object({ claim: claimSchema.nullable() });
export type OwnClaim = z.infer<typeof ownClaimSchema>;

export const queuedClaimSchema = z
  .object({
    ...claimSchema.shape,
    business: businessSchema,
    claimant: publicUserSchema,
    claimantJoinedAt: timestampSchema,
    /** The other pending claims on the same business. */
    competingClaimCount: z.int(),
  })
  .meta({ id: 'QueuedClaim' });
export type QueuedClaim = z.infer<typeof queuedClaimSchema>;

export const createClaimSchema = z.object({
  phone: businessFieldsSchema.shape.phone,
  proof: createTextSchema(CLAIM_PROOF_LIMITS),
  photoUrls: createPhotoUrlsSchema(MAX_CLAIM_PHOTOS).optional(),
});
export type CreateClaimInput = z.infer<typeof createClaimSchema>;
