import type { Conversation } from '@townlane/contract';
import { useCallback, useState, type ReactNode, type RefObject } from 'react';
import { FlatList, View } from 'react-native';

import { useDeviceServices } from '@/device';
import { useCurrentTime, useDisclosure } from '@/lib';
import { IconButton, PhotoViewer } from '@/ui';

import type { TimelineItem, TimelineMessage } from '../buildTimeline';
import { useTimeline } from '../useTimeline';
import { HistoryStart } from './HistoryStart';
import { MessageSheet } from './MessageSheet';
import { TimelineRow } from './TimelineRow';
import { TypingIndicator } from './TypingIndicator';

/** Past this distance from the newest message, an arriving one no longer scrolls the list. */
const AUTOSCROLL_DISTANCE = 160;
// Always set: when it is turned on again, iOS jumps to the anchor that it had before.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface MessageListProps {
  conversation: Conversation;
  listRef: RefObject<FlatList<TimelineItem> | null>;
}

export function MessageList({ conversation, listRef }: MessageListProps): ReactNode {
  const { haptics } = useDeviceServices();
  const { items, history } = useTimeline(conversation);
  const now = useCurrentTime();
  const { onOpen: openSheet, ...sheet } = useDisclosure();
  const [selectedClientId, setSelectedClientId] = useState<string | null>(null);
  const [openImageUrl, setOpenImageUrl] = useState<string | null>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const selectedMessage = items.find((item) => item.message.clientId === selectedClientId)?.message;

  const openOptions = useCallback(
    (message: TimelineMessage) => {
      haptics.playSelection();
      setSelectedClientId(message.clientId);
      openSheet();
    },
    [haptics, openSheet],
  );

  // FlashList 2.0 has no inverted mode, which keeps the newest message in place as the keyboard moves.
  return (
    <View className="flex-1 bg-page">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={items}
        renderItem={({ item }) => (
          <TimelineRow
            item={item}
            now={now}
            onOpenOptions={openOptions}
            onOpenImage={setOpenImageUrl}
          />
        )}
        ListHeaderComponent={<TypingIndicator conversationId={conversation.id} />}
        ListFooterComponent={
          <HistoryStart
            conversation={conversation}
            history={history}
            isEmpty={items.length === 0}
          />
        }
        contentContainerStyle={{ paddingVertical: 12 }}
        initialNumToRender={16}
        windowSize={11}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        onEndReached={history.loadMore}
        onEndReachedThreshold={1}
      />
      {isScrolledUp ? (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          variant="card"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          className="absolute bottom-3 right-4"
        />
      ) : null}
      {selectedMessage ? (
        <MessageSheet {...sheet} message={selectedMessage} onOpenImage={setOpenImageUrl} />
      ) : null}
      {openImageUrl ? (
        <PhotoViewer urls={[openImageUrl]} onClose={() => setOpenImageUrl(null)} />
      ) : null}
    </View>
  );
}
