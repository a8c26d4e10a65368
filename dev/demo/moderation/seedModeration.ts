import { randomUUID } from 'node:crypto';

import type { CreateReportInput } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { openConversation, storeMessage } from '@townlane/server/modules/chat';
import { createListing } from '@townlane/server/modules/listings';
import {
  addWatchedTerm,
  createReport,
  dismissReport,
  hideReportedContent,
  suspendAccount,
} from '@townlane/server/modules/moderation';
import { requestDeletion } from '@townlane/server/modules/privacy';
import { createReview } from '@townlane/server/modules/reviews';

import { CHICAGO_ID } from '../../testing/cityIds';
import { DEMO_ACCOUNTS, upsertDemoResident, upsertDemoUser } from '../accounts';
import { findDemoBusiness } from '../businesses';
import { findDemoListing, storeListingPhoto } from '../listings';
import { shiftContext } from '../shiftContext';

const WATCHED_TERMS = ['wire transfer', 'Western Union', 'verification code', 'replica'];

function upsertResident(context: Context, name: string): Promise<string> {
  return upsertDemoResident(shiftContext(context, { days: -12 }), name);
}

/** Returns the report's id. */
async function fileReport(
  context: Context,
  reporterName: string,
  hoursAgo: number,
  input: CreateReportInput,
): Promise<string> {
  const reporterId = await upsertResident(context, reporterName);
  const report = await createReport(shiftContext(context, { hours: -hoursAgo }), reporterId, input);
  return report.id;
}

async function seedRentalScam(context: Context): Promise<void> {
  const sellerId = await upsertResident(context, 'Rick Dalloway');
  const listing = await createListing(shiftContext(context, { hours: -38 }), sellerId, {
    kind: 'realestate',
    dealType: 'rent',
    title: 'Luxury two-bedroom, all bills paid',
    description:
      'I’m working abroad, so no viewings. Send the deposit by wire transfer and I’ll mail the keys.',
    price: 70_000,
    cityId: CHICAGO_ID,
    district: 'Streeterville',
    attrs: { rooms: 4 },
    photoUrls: [
      await storeListingPhoto(context, sellerId, 'tower:#8796A1', 1),
      await storeListingPhoto(context, sellerId, 'livingRoom', 1),
    ],
    status: 'active',
  });

  const scam = { targetType: 'listing', targetId: listing.id, reason: 'Scam or fraud' } as const;
  const details = 'He asked me for $1,400 before I could see the place.';
  await fileReport(context, 'Sofia Petrov', 20, { ...scam, details });
  await fileReport(context, 'Jamal Wright', 6, scam);
}

async function seedSuspiciousReview(context: Context): Promise<void> {
  const business = await findDemoBusiness(context, 'Spoke');
  const authorId = await upsertResident(context, 'Brad Keller');
  const review = await createReview(shiftContext(context, { hours: -26 }), authorId, business.id, {
    stars: 1,
    text: 'Never been here, but my cousin’s shop on Elston is cheaper. Go there instead.',
  });
  await fileReport(context, 'Rafael Soto', 9, {
    targetType: 'review',
    targetId: review.id,
    reason: 'Fake or paid review',
  });
}

async function seedAbusiveMessage(context: Context): Promise<void> {
  const listing = await findDemoListing(context, 'Honda Civic EX, one owner');
  const buyerId = await upsertResident(context, 'Brad Keller');
  const chatContext = shiftContext(context, { hours: -2 });
  const conversation = await openConversation(chatContext, buyerId, { listingId: listing.id });
  const stored = await storeMessage(chatContext, buyerId, {
    conversationId: conversation.id,
    clientId: randomUUID(),
    text: 'Take half your price, or I’ll tell everyone that the car is stolen.',
  });
  if (!stored) throw new Error(`The demo conversation ${conversation.id} refused its message`);

  await createReport(chatContext, listing.ownerId, {
    targetType: 'message',
    targetId: stored.message.id,
    reason: 'Harassment or hate',
  });
}

async function seedPastDecisions(context: Context, moderatorId: string): Promise<void> {
  const business = await findDemoBusiness(context, 'Fade Lab');
  const closureReportId = await fileReport(context, 'Jamal Wright', 100, {
    targetType: 'business',
    targetId: business.id,
    reason: 'Closed or doesn’t exist',
  });
  await dismissReport(shiftContext(context, { hours: -96 }), moderatorId, closureReportId);

  const spammerId = await upsertResident(context, 'Max Sterling');
  const review = await createReview(shiftContext(context, { hours: -55 }), spammerId, business.id, {
    stars: 5,
    text: 'Nice cut! I make $900 a day from home. Ask me how and start tonight.',
  });
  const spamReportId = await fileReport(context, 'Rafael Soto', 53, {
    targetType: 'review',
    targetId: review.id,
    reason: 'Spam',
  });
  await hideReportedContent(
    shiftContext(context, { hours: -51 }),
    moderatorId,
    spamReportId,
    'Reviews can’t be used for advertising.',
  );
  await suspendAccount(
    shiftContext(context, { hours: -50 }),
    moderatorId,
    spammerId,
    'This account promotes a get-rich-quick scheme.',
  );
}

export async function seedModeration(context: Context): Promise<void> {
  const moderatorId = await upsertDemoUser(context, DEMO_ACCOUNTS.moderator);
  for (const [index, term] of WATCHED_TERMS.entries()) {
    await addWatchedTerm(shiftContext(context, { days: -5 - 9 * index }), moderatorId, term);
  }

  await seedPastDecisions(context, moderatorId);
  await seedRentalScam(context);
  await seedSuspiciousReview(context);
  await seedAbusiveMessage(context);
  const leavingUserId = await upsertResident(context, 'Colleen Barry');
  await requestDeletion(shiftContext(context, { days: -3 }), leavingUserId);
}
