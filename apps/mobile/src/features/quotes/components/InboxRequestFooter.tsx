import { findSendRefusal, isQuoteRequestOpen, type InboxRequest } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useOpenConversation } from '@/features/chat';
import { hrefs } from '@/lib';
import { Button, Footer } from '@/ui';

interface InboxRequestFooterProps {
  request: InboxRequest;
  now: Date;
}

/** Renders nothing for a request that closed without this business winning it. */
export function InboxRequestFooter({ request, now }: InboxRequestFooterProps): ReactNode {
  const { id: requestId, businessId, offer } = request;
  const guardWrite = useWriteGuard();
  const openConversation = useOpenConversation();
  const messageCustomer = (): void => openConversation({ requestId, businessId });

  if (findSendRefusal(request, offer, now) === null) {
    return (
      <Footer>
        <Button
          variant="secondary"
          label="Ask a question"
          onPress={messageCustomer}
          className="max-w-[55%]"
        />
        <Button
          label="Send offer"
          onPress={() => guardWrite(() => router.navigate(hrefs.offerForm(businessId, requestId)))}
          className="flex-1"
        />
      </Footer>
    );
  }
  if (!isQuoteRequestOpen(request, now) && offer?.status !== 'accepted') return null;
  return (
    <Footer>
      <Button
        icon="chatbubble-outline"
        label={`Message ${request.customerFirstName}`}
        onPress={messageCustomer}
        className="flex-1"
      />
    </Footer>
  );
}
