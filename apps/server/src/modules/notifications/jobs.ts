import { LISTING_EXPIRY_NOTICE_DAYS } from '@townlane/contract';
import { addHours } from 'date-fns';

import type { JobHandlers, PeriodicJob, PollingJob } from '../../jobs/types';
import { notifyUnreadMessages } from './notifyUnreadMessages';
import {
  listAlertSubscribers,
  listClaimants,
  listExpiredOfferOwners,
  listExpiringListingOwners,
  listHiddenContentAuthors,
  listInterestedUsers,
  listMatchingOwners,
  listOfferCustomers,
  listOfferOwners,
  listReporters,
  listReviewParties,
  listUsersWithEventTomorrow,
} from './recipientQueries';
import { sendEmail } from './sendEmail';
import { sendPushes } from './sendPushes';
import { notifyUsers } from './service';

export const notificationJobHandlers: JobHandlers = {
  async notify_quote_request_created(context, { requestId }) {
    const owners = await listMatchingOwners(context.db, requestId, context.now);
    await notifyUsers(context, 'quote_request', owners);
  },
  async notify_offer_sent(context, { offerId }) {
    const customers = await listOfferCustomers(context.db, offerId);
    await notifyUsers(context, 'offer_received', customers);
  },
  async notify_offers_decided(context, { offerIds }) {
    for (const status of ['accepted', 'rejected'] as const) {
      const owners = await listOfferOwners(context.db, offerIds, status);
      await notifyUsers(context, `offer_${status}`, owners);
    }
  },
  async notify_review_created(context, { reviewId }) {
    const owners = await listReviewParties(context.db, reviewId, 'owner');
    await notifyUsers(context, 'review_received', owners);
  },
  async notify_review_replied(context, { reviewId }) {
    const authors = await listReviewParties(context.db, reviewId, 'author');
    await notifyUsers(context, 'review_replied', authors);
  },
  async notify_saved_search_alerts(context, { alertIds }) {
    const subscribers = await listAlertSubscribers(context.db, alertIds);
    await notifyUsers(context, 'saved_search_match', subscribers);
  },
  async notify_content_hidden(context, { actionId }) {
    const authors = await listHiddenContentAuthors(context.db, actionId);
    await notifyUsers(context, 'content_hidden', authors);
  },
  async notify_reports_resolved(context, { reportIds }) {
    const reporters = await listReporters(context.db, reportIds);
    await notifyUsers(context, 'report_resolved', reporters);
  },
  async notify_claim_decided(context, { claimId }) {
    const claimants = await listClaimants(context.db, claimId);
    await notifyUsers(context, 'claim_decided', claimants);
  },
  async notify_event_cancelled(context, { eventId }) {
    const users = await listInterestedUsers(context.db, eventId);
    await notifyUsers(context, 'event_cancelled', users);
  },
  send_email: (context, { deliveryId }) => sendEmail(context, deliveryId),
  send_pushes: (context, { deliveryIds }) => sendPushes(context, deliveryIds),
};

export const notificationPeriodicJobs: PeriodicJob[] = [
  {
    name: 'email_unread_messages',
    schedule: '* * * * *',
    run: (context) => notifyUnreadMessages(context, 'email'),
  },
  {
    name: 'remind_expiring_listings',
    schedule: '12 * * * *',
    async run(context) {
      const deadline = addHours(context.now, LISTING_EXPIRY_NOTICE_DAYS * 24);
      const owners = await listExpiringListingOwners(context.db, context.now, deadline);
      await notifyUsers(context, 'listing_expiring', owners);
    },
  },
  {
    name: 'announce_expired_requests',
    schedule: '7 * * * *',
    async run(context) {
      const owners = await listExpiredOfferOwners(context.db, context.now);
      await notifyUsers(context, 'offer_rejected', owners);
    },
  },
  {
    name: 'remind_upcoming_events',
    schedule: '2 * * * *',
    async run(context) {
      const users = await listUsersWithEventTomorrow(context.db, context.now);
      await notifyUsers(context, 'event_reminder', users);
    },
  },
];

export const pushUnreadMessagesJob: PollingJob = {
  name: 'push_unread_messages',
  intervalMs: 1_000,
  run: (context) => notifyUnreadMessages(context, 'push'),
};
