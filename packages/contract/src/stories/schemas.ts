import { z } from 'zod';

import { createTextSchema, timestampSchema, uuidSchema, type TextLimits } from '../common';
import { publisherSchema } from '../promotions';
import { mediaUrlSchema } from '../uploads';

export const MAX_ACTIVE_STORIES = 10;
export const STORY_LIFETIME_HOURS = 24;
/** Home carries this many groups, and `GET /story-groups` pages through all of them. */
export const HOME_STORY_GROUP_COUNT = 20;
export const STORY_CAPTION_LIMITS: TextLimits = { min: 0, max: 200 };

export const storySchema = z
  .object({
    id: uuidSchema,
    businessId: uuidSchema,
    mediaUrl: z.string(),
    caption: z.string().nullable(),
    campaignId: uuidSchema.nullable(),
    /** These two are null unless the campaign is visible and running. */
    campaignTitle: z.string().nullable(),
    campaignEndsAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Story' });
export type Story = z.infer<typeof storySchema>;

/** The active stories of one business, oldest first. */
export const storyGroupSchema = z
  .object({ business: publisherSchema, stories: z.array(storySchema) })
  .meta({ id: 'StoryGroup' });
export type StoryGroup = z.infer<typeof storyGroupSchema>;

export const createStorySchema = z.object({
  businessId: uuidSchema,
  mediaUrl: mediaUrlSchema,
  caption: createTextSchema(STORY_CAPTION_LIMITS).nullish(),
  campaignId: uuidSchema.nullish(),
});
export type CreateStoryInput = z.infer<typeof createStorySchema>;
