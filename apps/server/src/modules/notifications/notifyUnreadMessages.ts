import { UNREAD_EMAIL_DELAY_MINUTES, type NotificationChannel } from '@townlane/contract';
import { subSeconds } from 'date-fns';

import { runInTransaction, type Context } from '../../context';
import { enqueueDeliveries } from './deliveryService';
import { claimPendingMembers } from './messageQueries';

// Small, because a message to a claimed member waits for the batch to commit.
const MEMBER_BATCH_SIZE = 100;

// The delay of a push gives a member who has the conversation open time to read the message.
const DELAY_SECONDS: Record<NotificationChannel, number> = {
  push: 2,
  email: UNREAD_EMAIL_DELAY_MINUTES * 60,
};

/** Returns how many members it claimed. */
async function notifyBatch(context: Context, channel: NotificationChannel): Promise<number> {
  const cutoff = subSeconds(context.now, DELAY_SECONDS[channel]);
  const members = await claimPendingMembers(context.db, channel, cutoff, MEMBER_BATCH_SIZE);
  const recipients = members.filter((member) => member.isUnread);
  await enqueueDeliveries(context, channel, 'message', recipients);
  return members.length;
}

/** Enqueues one delivery for each conversation that is still unread after the channel's delay. */
export async function notifyUnreadMessages(
  context: Context,
  channel: NotificationChannel,
): Promise<void> {
  let claimedCount: number;
  do {
    claimedCount = await runInTransaction(context, (transaction) =>
      notifyBatch(transaction, channel),
    );
  } while (claimedCount === MEMBER_BATCH_SIZE);
}
