import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, GuestState, Header, PagedList, RowsSkeleton, Screen } from '@/ui';

import { ConversationRow } from '../components/ConversationRow';
import { useConversations } from '../hooks';

function ConversationList(): ReactNode {
  const query = useConversations();
  const now = useCurrentTime();
  return (
    <PagedList
      query={query}
      renderItem={(conversation) => <ConversationRow conversation={conversation} now={now} />}
      skeleton={<RowsSkeleton imageClassName="size-[52px] rounded-full" />}
      emptyState={
        <EmptyState
          illustration="inbox"
          title="No messages yet"
          message="Ask a business or a seller a question, and the chat will show up here."
          action={{ label: 'Find a business', onPress: () => router.navigate(hrefs.search()) }}
        />
      }
    />
  );
}

export function MessagesScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen
      header={<Header variant="tab" title="Messages" />}
      offlineMessage="You’re offline. Messages will send later."
    >
      {user ? (
        <ConversationList />
      ) : (
        <GuestState
          illustration="wavingHand"
          title="Chat with businesses and sellers"
          message="Ask questions, share photos and agree on the details, without giving out your number."
        />
      )}
    </Screen>
  );
}
