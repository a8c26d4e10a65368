import {
  findAcceptRefusal,
  QUOTE_ERRORS,
  type CustomerQuoteRequest,
  type Offer,
} from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useOpenConversation } from '@/features/chat';
import { formatCount, formatPrice, useIsNarrow } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Button, Footer, Notice, useConfirmation } from '@/ui';

// A longer price wraps the button's label. The confirmation states it in full.
const MAX_LABEL_PRICE_LENGTH = 10;

interface AcceptFooterProps {
  request: CustomerQuoteRequest;
  offer: Offer;
  now: Date;
  isAccepting: boolean;
  /** Called once the customer has confirmed. */
  onAccept: (offer: Offer) => void;
}

/** The actions on the selected offer of an open request. */
export function AcceptFooter({
  request,
  offer,
  now,
  isAccepting,
  onAccept,
}: AcceptFooterProps): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const openConversation = useOpenConversation();
  const isNarrow = useIsNarrow();
  const refusal = findAcceptRefusal(request, offer, now);
  const price = formatPrice(offer.price, offer.currency);

  function confirmAccept(): void {
    requestConfirmation({
      title: `Hire ${offer.business.name}?`,
      message: `They offered ${price} and expect to need ${formatCount(offer.durationDays, 'day')}. Accepting closes your request and declines any other offers. You pay the business directly.`,
      confirmLabel: 'Accept offer',
      cancelLabel: 'Keep comparing',
      onConfirm: () => onAccept(offer),
    });
  }

  return (
    <>
      {refusal ? (
        <Notice
          tone="warning"
          message={QUOTE_ERRORS[refusal].message}
          maxFontScale={MAX_CONTROL_FONT_SCALE}
          className="mx-4 my-3"
        />
      ) : null}
      <Footer>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'chatbubble-outline'}
          label="Message"
          onPress={() => openConversation({ requestId: request.id, businessId: offer.businessId })}
        />
        <Button
          label={price.length > MAX_LABEL_PRICE_LENGTH ? 'Accept offer' : `Accept ${price} offer`}
          isLoading={isAccepting}
          isDisabled={refusal !== null}
          onPress={() => guardWrite(confirmAccept)}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
