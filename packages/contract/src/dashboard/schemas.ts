import { z } from 'zod';

import { createNumberParamSchema, dateSchema, uuidSchema } from '../common';
import { inboxSummarySchema } from '../quotes';

export const STATISTICS_PERIOD_DAYS = [7, 30, 90];
export const DEFAULT_STATISTICS_DAYS = 30;

export const recordViewSchema = z.object({
  /** Identifies a guest. A guest's view without it is not counted. */
  installId: uuidSchema.optional(),
});

export const statisticsQuerySchema = z.object({
  days: createNumberParamSchema(
    z.int().refine((days) => STATISTICS_PERIOD_DAYS.includes(days), 'Choose 7, 30 or 90 days.'),
  ).default(DEFAULT_STATISTICS_DAYS),
});

const activityCountsSchema = z.object({
  views: z.int(),
  /** Messages from customers. */
  messages: z.int(),
  offersSent: z.int(),
  offersAccepted: z.int(),
});
export type ActivityCounts = z.infer<typeof activityCountsSchema>;

const dailyActivitySchema = activityCountsSchema.extend({ date: dateSchema });
export type DailyActivity = z.infer<typeof dailyActivitySchema>;

export const businessStatisticsSchema = activityCountsSchema
  .extend({
    days: z.int(),
    /** The totals of the period of equal length before this one. */
    previous: activityCountsSchema,
    /** One entry a day in the city's time zone; the last is today. */
    daily: z.array(dailyActivitySchema),
  })
  .meta({ id: 'BusinessStatistics' });
export type BusinessStatistics = z.infer<typeof businessStatisticsSchema>;

export const dashboardSummarySchema = z
  .object({
    inbox: inboxSummarySchema,
    activeStoryCount: z.int(),
    runningCampaignCount: z.int(),
    scheduledCampaignCount: z.int(),
    upcomingEventCount: z.int(),
    activeListingCount: z.int(),
    unansweredReviewCount: z.int(),
  })
  .meta({ id: 'DashboardSummary' });
export type DashboardSummary = z.infer<typeof dashboardSummarySchema>;
