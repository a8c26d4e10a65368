import type { Conversation, Message, MessagePage } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useIsOnline, type PagedQuery } from '@/api';
import { Button, EmptyState, Notice, Text } from '@/ui';

import { getPeerName } from '../formatConversation';
import { MessagesSkeleton } from './MessagesSkeleton';

interface HistoryStartProps {
  conversation: Conversation;
  history: PagedQuery<Message, MessagePage>;
  isEmpty: boolean;
}

function EarlierMessagesStatus({ history }: Pick<HistoryStartProps, 'history'>): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Text variant="meta" color="subtle" className="p-4 text-center">
        Earlier messages will load when you’re connected.
      </Text>
    );
  }
  if (!history.isError || history.isFetching) return <MessagesSkeleton />;
  return (
    <Button
      variant="text"
      label="Couldn’t load earlier messages. Retry"
      onPress={history.isFetchNextPageError ? history.fetchNextPage : history.refetch}
    />
  );
}

/** What sits above the oldest loaded message. */
export function HistoryStart({ conversation, history, isEmpty }: HistoryStartProps): ReactNode {
  const { depositAdvice, lastMessageAt, peer, isPeerBlocked } = conversation;
  // A history that holds only messages from the socket has a lastSequenceNumber of 0.
  const isFirstPageMissing = lastMessageAt !== null && !history.data?.pages[0]?.lastSequenceNumber;
  const hasFirstMessage = history.data?.pages.at(-1)?.items.at(-1)?.sequenceNumber === 1;
  if (history.hasNextPage || (isFirstPageMissing && !hasFirstMessage))
    return <EarlierMessagesStatus history={history} />;

  return (
    <>
      {depositAdvice ? (
        <Notice tone="warning" icon="shield-checkmark" message={depositAdvice} className="mx-4" />
      ) : null}
      {isEmpty && peer && !isPeerBlocked ? (
        <EmptyState
          illustration="wavingHand"
          title="Say hello"
          message={`Ask ${getPeerName(conversation)} a question, or send a photo.`}
        />
      ) : null}
    </>
  );
}
