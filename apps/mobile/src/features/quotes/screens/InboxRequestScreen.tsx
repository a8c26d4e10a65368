import { isQuoteRequestOpen } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentTime } from '@/lib';
import { Card, Header, Screen, ScreenQueryBoundary, ScrollContent, SignInGate, Text } from '@/ui';

import { CustomerLine } from '../components/CustomerLine';
import { InboxRequestFooter } from '../components/InboxRequestFooter';
import { InboxRequestMenu } from '../components/InboxRequestMenu';
import { InboxRequestNotice } from '../components/InboxRequestNotice';
import { OwnOfferCard } from '../components/OwnOfferCard';
import { RequestDetails } from '../components/RequestDetails';
import { InboxRequestSkeleton } from '../components/RequestSkeletons';
import { UsualPriceLine } from '../components/UsualPriceLine';
import { useInboxRequest } from '../hooks';

const TITLE = 'Quote request';

export function InboxRequestScreen(): ReactNode {
  const { id: businessId, requestId } = useLocalSearchParams<{ id: string; requestId: string }>();
  const query = useInboxRequest(businessId, requestId);
  const now = useCurrentTime();

  return (
    <SignInGate>
      <ScreenQueryBoundary
        query={query}
        layout="cards"
        title={TITLE}
        skeleton={<InboxRequestSkeleton />}
      >
        {(request) => (
          <Screen
            header={
              <Header title={TITLE}>
                <InboxRequestMenu request={request} now={now} />
              </Header>
            }
          >
            <ScrollContent onRefresh={query.refetch}>
              <InboxRequestNotice request={request} now={now} />
              {request.offer ? (
                <OwnOfferCard request={request} offer={request.offer} now={now} />
              ) : null}
              <Card className="gap-2 p-4">
                <CustomerLine request={request} now={now} />
                <Text role="heading" variant="title" className="mt-2">
                  {request.title}
                </Text>
                <RequestDetails request={request} />
              </Card>
              {isQuoteRequestOpen(request, now) ? <UsualPriceLine request={request} /> : null}
            </ScrollContent>
            <InboxRequestFooter request={request} now={now} />
          </Screen>
        )}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
