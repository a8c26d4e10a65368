import type { CreateReportInput, Report } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { consumeDailyCap } from '../../rateLimits';
import { getBusiness } from '../businesses';
import { getCampaign } from '../campaigns';
import { getListing } from '../listings';
import { getQuoteRequest } from '../quotes';
import { findReportableContent, storeReport, type ReportableContent } from '../reports';
import { canReadMessage, isOfferRecipient, isStoryActive } from './contentQueries';

/** Throws `not_found` for visible content that an expiry or its audience keeps from `userId`. */
async function assertReadable(
  context: Context,
  userId: string,
  { targetType, targetId, businessId }: ReportableContent,
): Promise<void> {
  const { db, now } = context;
  if (businessId) await getBusiness(context, userId, businessId);
  if (targetType === 'listing') await getListing(context, userId, targetId);
  if (targetType === 'campaign') await getCampaign(context, userId, targetId);
  if (targetType === 'quote_request') await getQuoteRequest(context, userId, targetId);
  if (targetType === 'story' && !(await isStoryActive(db, targetId, now))) {
    throw new ApiError('not_found');
  }
  if (targetType === 'offer_note' && !(await isOfferRecipient(db, userId, targetId))) {
    throw new ApiError('not_found');
  }
  if (targetType === 'message' && !(await canReadMessage(db, userId, targetId))) {
    throw new ApiError('not_found');
  }
}

export async function createReport(
  context: Context,
  reporterId: string,
  input: CreateReportInput,
): Promise<Report> {
  const content = await findReportableContent(context.db, input);
  if (!content?.isVisible) throw new ApiError('not_found');
  if (content.authorId === reporterId) throw new ApiError('own_content');
  await assertReadable(context, reporterId, content);
  await consumeDailyCap(context, reporterId, 'reports');

  const details = input.details || null;
  const report = await storeReport(context, { content, reporterId, reason: input.reason, details });
  if (!report) throw new ApiError('report_exists');
  return report;
}
