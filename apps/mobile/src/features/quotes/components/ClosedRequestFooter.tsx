import { canRepostQuoteRequest, type CustomerQuoteRequest } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useOpenConversation } from '@/features/chat';
import { hrefs } from '@/lib';
import { Button, Footer } from '@/ui';

interface ClosedRequestFooterProps {
  request: CustomerQuoteRequest;
  now: Date;
}

/** Offers to message the winner or to repost. Renders nothing when neither is possible. */
export function ClosedRequestFooter({ request, now }: ClosedRequestFooterProps): ReactNode {
  const { id: requestId, acceptedOffer } = request;
  const guardWrite = useWriteGuard();
  const openConversation = useOpenConversation();

  if (request.hiddenReason !== null) return null;
  if (acceptedOffer?.business.isAvailable) {
    return (
      <Footer>
        <Button
          icon="chatbubble-outline"
          label="Message the business"
          onPress={() => openConversation({ requestId, businessId: acceptedOffer.businessId })}
          className="flex-1"
        />
      </Footer>
    );
  }
  if (!canRepostQuoteRequest(request, now)) return null;
  return (
    <Footer>
      <Button
        icon="refresh"
        label="Repost request"
        onPress={() => guardWrite(() => router.navigate(hrefs.repostQuoteRequest(requestId)))}
        className="flex-1"
      />
    </Footer>
  );
}
