import { getQuoteRequestStatus, isOfferLapsed, type InboxRequest } from '@townlane/contract';
import type { ReactNode } from 'react';

import { Notice } from '@/ui';

interface InboxRequestNoticeProps {
  request: InboxRequest;
  now: Date;
}

/** Tells the business what became of a request. Renders nothing while it needs no explanation. */
export function InboxRequestNotice({ request, now }: InboxRequestNoticeProps): ReactNode {
  const { offer, customerFirstName: name } = request;
  const status = getQuoteRequestStatus(request, now);

  if (offer?.status === 'accepted') {
    const message = `${name} accepted your offer. Send a message to agree on a time.`;
    return <Notice tone="success" icon="trophy" title="You won this job" message={message} />;
  }
  if (status !== 'open') {
    const reasons = {
      awarded: `${name} hired another business.`,
      cancelled: `${name} cancelled it.`,
      expired: 'It expired before an offer was accepted.',
    };
    return (
      <Notice tone="neutral" icon="lock-closed" title="Request closed" message={reasons[status]} />
    );
  }
  if (offer && isOfferLapsed(request, offer, now)) {
    const message = `Your offer has expired, so ${name} can’t accept it. Send a new one.`;
    return <Notice tone="warning" icon="time" message={message} />;
  }
  if (request.isDismissed) {
    const message = 'You dismissed this request. You can still send an offer.';
    return <Notice tone="neutral" icon="eye-off" message={message} />;
  }
  return null;
}
