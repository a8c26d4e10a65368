import type { Context } from '../../context';
import type { Push } from '../../push/pushSender';
import { truncateText } from '../../truncateText';
import { deleteDeliveries } from './deliveryQueries';
import { listSendableDeliveries, type Delivery } from './deliveryService';
import { deleteDeliveryTokens } from './pushTokenQueries';

// APNs and FCM refuse a payload over 4,096 bytes.
const MAX_BODY_LENGTH = 180;

function buildPush(delivery: Delivery, device: Push['device']): Push {
  const { id, userId, notificationId, subject, title, body, priceText, path } = delivery;
  return {
    id,
    device,
    title,
    body: truncateText(priceText ? `${priceText} · ${body}` : body, MAX_BODY_LENGTH),
    collapseKey: subject.type === 'message' ? subject.conversationId : id,
    data: { userId, notificationId, type: subject.type, title, path },
  };
}

/** Throws if any push should be tried again. The retry sends only those. */
export async function sendPushes(context: Context, deliveryIds: string[]): Promise<void> {
  const { db, pushSender } = context;
  const deliveries = await listSendableDeliveries(context, deliveryIds);
  const pushes = deliveries.flatMap((delivery) =>
    delivery.device ? buildPush(delivery, delivery.device) : [],
  );
  const failures = (await pushSender?.sendPushes(pushes)) ?? [];

  const rejectedIds = failures
    .filter((failure) => failure.isTokenInvalid)
    .map((failure) => failure.pushId);
  if (rejectedIds.length > 0) await deleteDeliveryTokens(db, rejectedIds);

  const retryableFailures = failures.filter((failure) => !failure.isTokenInvalid);
  const retryIds = new Set(retryableFailures.map((failure) => failure.pushId));
  const finishedIds = deliveryIds.filter((id) => !retryIds.has(id));
  await deleteDeliveries(db, finishedIds);

  const [firstFailure] = retryableFailures;
  if (firstFailure) {
    throw new Error(`${retryIds.size} of ${pushes.length} pushes failed: ${firstFailure.reason}`);
  }
}
