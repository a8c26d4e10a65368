import { z } from 'zod';

import {
  createTextSchema,
  descriptionSchema,
  timestampSchema,
  titleSchema,
  uuidSchema,
  type TextLimits,
} from '../common';
import { publisherSchema } from '../promotions';
import { mediaUrlSchema } from '../uploads';

export const CAMPAIGN_BADGE_LIMITS: TextLimits = { min: 0, max: 16 };

export const campaignSchema = z
  .object({
    id: uuidSchema,
    businessId: uuidSchema,
    business: publisherSchema,
    title: z.string(),
    body: z.string(),
    /** A few words over the image, such as "2 for 1". */
    badge: z.string().nullable(),
    imageUrl: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    /** The time zone of the business's city. */
    timeZone: z.string(),
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Campaign' });
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignFieldsSchema = z.object({
  title: titleSchema,
  body: descriptionSchema,
  badge: createTextSchema(CAMPAIGN_BADGE_LIMITS).nullish(),
  imageUrl: mediaUrlSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type CampaignFields = z.infer<typeof campaignFieldsSchema>;

export const createCampaignSchema = campaignFieldsSchema.extend({ businessId: uuidSchema });
export type CreateCampaignInput = z.infer<typeof createCampaignSchema>;

export const updateCampaignSchema = campaignFieldsSchema.partial();
export type UpdateCampaignInput = z.infer<typeof updateCampaignSchema>;
