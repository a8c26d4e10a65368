import { NOTIFICATION_TOPICS, type NotificationType } from '@townlane/contract';

import type { Config } from '../../config';
import type { Context } from '../../context';
import { SmtpReplyError, type Mail } from '../../mail/mailer';
import { renderTemplate } from '../../templates';
import { deleteDeliveries } from './deliveryQueries';
import { listSendableDeliveries, type Delivery } from './deliveryService';
import { createUnsubscribeToken } from './unsubscribeTokens';

const ACTION_LABELS: Partial<Record<NotificationType, string>> = {
  quote_request: 'Send an offer',
  offer_received: 'Compare offers',
  offer_accepted: 'See the job',
  message: 'Reply in Townlane',
};

function buildMail(config: Config, delivery: Delivery): Mail {
  const { title, body, details, priceText } = delivery;
  const token = createUnsubscribeToken(config.authSecret, delivery);
  const unsubscribeUrl = `${config.publicUrl}/unsubscribe?token=${token}`;
  const actionUrl = `${config.publicUrl}/open?path=${delivery.path}`;
  const actionLabel = ACTION_LABELS[delivery.subject.type] ?? 'Open Townlane';
  const topicName = NOTIFICATION_TOPICS[delivery.topic].label.toLowerCase();
  const sender = [config.operatorName, config.operatorAddress].filter(Boolean).join(', ');
  const paragraphs = [
    title,
    priceText,
    body,
    details,
    `${actionLabel}: ${actionUrl}`,
    `Unsubscribe from emails about ${topicName}: ${unsubscribeUrl}`,
    `Sent by ${sender}`,
  ];

  return {
    to: delivery.email,
    subject: title,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderTemplate('notifications/email', {
      title,
      body,
      details,
      priceText,
      actionUrl,
      actionLabel,
      unsubscribeUrl,
      topicName,
      sender,
    }),
    headers: {
      // A stable id lets a mail client drop the copy that follows a lost SMTP acknowledgement.
      'Message-ID': `<${delivery.id}@${new URL(config.publicUrl).hostname}>`,
      'Auto-Submitted': 'auto-generated',
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

export async function sendEmail(context: Context, deliveryId: string): Promise<void> {
  const [delivery] = await listSendableDeliveries(context, [deliveryId]);
  try {
    if (delivery) await context.mailer.sendMail(buildMail(context.config, delivery));
  } catch (error) {
    const isPermanent = error instanceof SmtpReplyError && error.isRecipientRejected;
    if (!isPermanent) throw error;
    context.logger.warn({ err: error }, 'The SMTP server rejected the recipient of a notification');
  }
  await deleteDeliveries(context.db, [deliveryId]);
}
