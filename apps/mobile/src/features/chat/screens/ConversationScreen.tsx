import type { Conversation } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenQueryBoundary, SignInGate } from '@/ui';

import type { TimelineItem } from '../buildTimeline';
import { ConversationFooter } from '../components/ConversationFooter';
import { ConversationHeader } from '../components/ConversationHeader';
import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { MessageList } from '../components/MessageList';
import { SubjectBar } from '../components/SubjectBar';
import { useConversation } from '../hooks';

function ConversationContent({ conversation }: { conversation: Conversation }): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<TimelineItem>>(null);

  // The keyboard covers the footer's bottom inset, hence the negative offset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen
        background="card"
        offlineMessage="You’re offline. Messages will send later."
        header={
          <>
            <ConversationHeader conversation={conversation} />
            <SubjectBar conversation={conversation} />
          </>
        }
      >
        <MessageList conversation={conversation} listRef={listRef} />
        <ConversationFooter
          conversation={conversation}
          onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function ConversationLoader({ id }: { id: string }): ReactNode {
  return (
    <ScreenQueryBoundary
      query={useConversation(id)}
      layout="detail"
      skeleton={<ConversationSkeleton />}
      notFoundMessage="This chat was removed, or belongs to another account."
    >
      {(conversation) => <ConversationContent conversation={conversation} />}
    </ScreenQueryBoundary>
  );
}

export function ConversationScreen(): ReactNode {
  // The ids in frames are lowercase.
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  return (
    <SignInGate>
      <ConversationLoader key={id} id={id} />
    </SignInGate>
  );
}
