import {
  findAcceptRefusal,
  isQuoteRequestOpen,
  type CustomerQuoteRequest,
  type Offer,
} from '@townlane/contract';
import { useState } from 'react';

import { useDeviceServices } from '@/device';

interface OfferSelection {
  /** Undefined when there is nothing to choose. */
  selectedOffer: Offer | undefined;
  selectOffer: (offer: Offer) => void;
}

/** Until the customer chooses, the selection is the cheapest offer that can be accepted. */
export function useOfferSelection(
  request: CustomerQuoteRequest,
  offers: Offer[],
  now: Date,
): OfferSelection {
  const { haptics } = useDeviceServices();
  const [chosenOfferId, setChosenOfferId] = useState<string | null>(null);

  function selectOffer(offer: Offer): void {
    haptics.playSelection();
    setChosenOfferId(offer.id);
  }

  const canChoose = isQuoteRequestOpen(request, now) && request.hiddenReason === null;
  if (!canChoose) return { selectedOffer: undefined, selectOffer };

  const selectedOffer =
    offers.find((offer) => offer.id === chosenOfferId) ??
    offers.find((offer) => findAcceptRefusal(request, offer, now) === null) ??
    offers[0];
  return { selectedOffer, selectOffer };
}
