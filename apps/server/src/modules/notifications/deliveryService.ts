import {
  formatLocalizedPrice,
  TOPIC_BY_NOTIFICATION_TYPE,
  type NotificationChannel,
  type NotificationTopic,
  type NotificationType,
} from '@townlane/contract';

import type { Context } from '../../context';
import { enqueueJobs } from '../../jobs/enqueueJobs';
import { MAX_PUSH_BATCH_SIZE } from '../../push/pushSender';
import { insertDeliveries, listDeliveryRows, type DeliveryRow } from './deliveryQueries';
import { describeSubject } from './describeSubject';
import type { Recipient } from './queries';
import { splitIntoBatches } from '../../splitIntoBatches';
import type { Description } from './subjects';

// The server does not know the locale of the recipient's device.
const DELIVERY_LOCALE = 'en-US';

export interface Delivery extends DeliveryRow, Description {
  topic: NotificationTopic;
  priceText: string | null;
}

/** `context.db` must be a transaction. */
export async function enqueueDeliveries(
  { db, now, pushSender }: Context,
  channel: NotificationChannel,
  type: NotificationType,
  recipients: Recipient[],
): Promise<void> {
  if (recipients.length === 0 || (channel === 'push' && !pushSender)) return;

  const ids = await insertDeliveries(db, { channel, type }, recipients, now);
  if (channel === 'push') {
    const batches = splitIntoBatches(ids, MAX_PUSH_BATCH_SIZE);
    const payloads = batches.map((deliveryIds) => ({ deliveryIds }));
    await enqueueJobs(db, 'send_pushes', payloads);
  } else {
    // A low priority keeps thousands of emails from delaying the next push.
    const payloads = ids.map((deliveryId) => ({ deliveryId }));
    await enqueueJobs(db, 'send_email', payloads, 'low');
  }
}

function buildDelivery(row: DeliveryRow): Delivery {
  const description = describeSubject(row.subject);
  const { price } = description;
  return {
    ...row,
    ...description,
    topic: TOPIC_BY_NOTIFICATION_TYPE[row.subject.type],
    priceText: price ? formatLocalizedPrice(price.amount, price.currency, DELIVERY_LOCALE) : null,
  };
}

/** Applies settings and visibility as they are now, since a retry can run days after the event. */
export async function listSendableDeliveries(
  { db, now }: Context,
  deliveryIds: string[],
): Promise<Delivery[]> {
  const rows = await listDeliveryRows(db, deliveryIds, now);
  return rows
    .map(buildDelivery)
    .filter(({ topic, disabledTopics }) => !disabledTopics.includes(topic));
}
