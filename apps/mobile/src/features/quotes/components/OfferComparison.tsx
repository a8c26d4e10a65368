import { isQuoteRequestOpen, type CustomerQuoteRequest, type Offer } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPagedItems } from '@/api';
import { useDeviceServices } from '@/device';
import { useCurrentTime, useDisclosure } from '@/lib';
import {
  Button,
  Card,
  Header,
  QueryBoundary,
  Screen,
  ScrollContent,
  Sheet,
  TouchableCard,
  useRefetchOnFocus,
} from '@/ui';

import { getRequestBadge } from '../formatQuotes';
import { useOffers } from '../hooks';
import { useAcceptOffer } from '../mutationHooks';
import { useOfferSelection } from '../useOfferSelection';
import { AcceptFooter } from './AcceptFooter';
import { ClosedRequestFooter } from './ClosedRequestFooter';
import { HiredSheet } from './HiredSheet';
import { OfferTable, OfferTableSkeleton } from './OfferTable';
import { RequestDetails } from './RequestDetails';
import { RequestMenu } from './RequestMenu';
import { RequestProgress } from './RequestProgress';
import { RequestSummary } from './RequestSummary';
import { UsualPriceLine } from './UsualPriceLine';

interface OfferComparisonProps {
  request: CustomerQuoteRequest;
  refetchRequest: () => Promise<unknown>;
}

/** The customer's view of their request. */
export function OfferComparison({ request, refetchRequest }: OfferComparisonProps): ReactNode {
  const now = useCurrentTime();
  const { haptics } = useDeviceServices();
  const detailsSheet = useDisclosure();
  const acceptMutation = useAcceptOffer();
  const offersQuery = useOffers(request.id);
  useRefetchOnFocus(offersQuery);

  const offers = getPagedItems(offersQuery.data);
  const { selectedOffer, selectOffer } = useOfferSelection(request, offers, now);
  const hasAllOffers = offersQuery.data !== undefined && !offersQuery.hasNextPage;
  const offerCount = hasAllOffers ? offers.length : request.offerCount;
  const hasOffers = offerCount > 0;
  const isOpen = isQuoteRequestOpen(request, now);

  function acceptOffer(offer: Offer): void {
    acceptMutation.mutate(offer.id, { onSuccess: () => haptics.playSuccess() });
  }

  return (
    <Screen
      header={
        <Header title={isOpen && hasOffers ? 'Compare offers' : 'Your request'}>
          <RequestMenu
            request={request}
            offers={selectedOffer ? [selectedOffer] : offers}
            now={now}
            onShowDetails={detailsSheet.onOpen}
          />
        </Header>
      }
    >
      <ScrollContent onRefresh={() => Promise.all([refetchRequest(), offersQuery.refetch()])}>
        <View className="gap-3">
          <TouchableCard onPress={detailsSheet.onOpen} className="p-3">
            <RequestSummary request={request} badge={getRequestBadge(request, now)} />
          </TouchableCard>
          <RequestProgress request={request} hasOffers={hasOffers} now={now} />
          {hasOffers ? (
            <QueryBoundary query={offersQuery} skeleton={<OfferTableSkeleton />}>
              {() => (
                <OfferTable
                  request={request}
                  offers={offers}
                  offerCount={offerCount}
                  now={now}
                  selectedOfferId={selectedOffer?.id}
                  onSelect={selectedOffer ? selectOffer : undefined}
                />
              )}
            </QueryBoundary>
          ) : (
            <Card className="p-4">
              <RequestDetails request={request} />
            </Card>
          )}
          {offersQuery.hasNextPage ? (
            <Button
              variant="text"
              label="Show more offers"
              isLoading={offersQuery.isFetchingNextPage}
              onPress={offersQuery.fetchNextPage}
            />
          ) : null}
          {isOpen ? <UsualPriceLine request={request} /> : null}
        </View>
      </ScrollContent>

      {selectedOffer ? (
        <AcceptFooter
          request={request}
          offer={selectedOffer}
          now={now}
          isAccepting={acceptMutation.isPending}
          onAccept={acceptOffer}
        />
      ) : (
        <ClosedRequestFooter request={request} now={now} />
      )}
      {acceptMutation.data ? <HiredSheet offer={acceptMutation.data} /> : null}
      <Sheet {...detailsSheet} title={request.title}>
        <View className="px-4">
          <RequestDetails request={request} />
        </View>
      </Sheet>
    </Screen>
  );
}
