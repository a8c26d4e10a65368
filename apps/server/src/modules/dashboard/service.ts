import {
  addDaysToDate,
  getLocalDate,
  parseLocalDateTime,
  type ActivityCounts,
  type BusinessStatistics,
  type DailyActivity,
  type DashboardSummary,
} from '@townlane/contract';

import type { Context } from '../../context';
import { getBusiness, getOwnedBusiness } from '../businesses';
import { getInboxSummary } from '../quotes';
import { countDashboardItems, listDailyActivity } from './queries';
import { insertView } from './viewQueries';

export async function recordView(
  context: Context,
  businessId: string,
  { userId, installId }: { userId?: string; installId?: string },
): Promise<void> {
  const { ownerId, timeZone } = await getBusiness(context, userId ?? null, businessId);
  const viewerId = userId ?? installId;
  if (!viewerId || viewerId === ownerId) return;

  const date = getLocalDate(context.now, timeZone);
  const dayEndsAt = parseLocalDateTime(addDaysToDate(date, 1), '00:00', timeZone);
  await insertView(context.db, { businessId, viewerId, date, dayEndsAt });
}

function sumActivity(days: DailyActivity[]): ActivityCounts {
  const totals = { views: 0, messages: 0, offersSent: 0, offersAccepted: 0 };
  for (const day of days) {
    totals.views += day.views;
    totals.messages += day.messages;
    totals.offersSent += day.offersSent;
    totals.offersAccepted += day.offersAccepted;
  }
  return totals;
}

/** The activity of the last `days` days, today included, and the totals of the period before. */
export async function getStatistics(
  context: Context,
  userId: string,
  businessId: string,
  days: number,
): Promise<BusinessStatistics> {
  const business = await getOwnedBusiness(context, userId, businessId);
  const today = getLocalDate(context.now, business.timeZone);
  const dayCount = 2 * days;
  const firstDate = addDaysToDate(today, 1 - dayCount);

  const rows = await listDailyActivity(context.db, business, firstDate, dayCount);
  const daily = rows.slice(days);
  return { ...sumActivity(daily), days, previous: sumActivity(rows.slice(0, days)), daily };
}

export async function getDashboardSummary(
  context: Context,
  userId: string,
  businessId: string,
): Promise<DashboardSummary> {
  await getOwnedBusiness(context, userId, businessId);
  const [counts, inbox] = await Promise.all([
    countDashboardItems(context.db, businessId, context.now),
    getInboxSummary(context, businessId),
  ]);
  return { ...counts, inbox };
}
