import { countCodePoints, MESSAGE_TEXT_LIMITS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useDeviceServices } from '@/device';
import { formatInteger, showToast, useDisclosure } from '@/lib';
import { Footer, Icon, IconButton, PhotoSourceSheet, Text, TextInput, Touchable } from '@/ui';

import { useDraft, useMessageQueue } from '../chatStores';
import { useTypingReport } from '../typing';

const MAX_PHOTOS_PER_PICK = 5;
const MAX_INPUT_HEIGHT = 132;
const COUNTER_THRESHOLD = MESSAGE_TEXT_LIMITS.max - 200;

interface ComposerProps {
  conversationId: string;
  onSend: () => void;
}

export function Composer({ conversationId, onSend }: ComposerProps): ReactNode {
  const { haptics, crashReporter } = useDeviceServices();
  const queue = useMessageQueue();
  const reportTyping = useTypingReport(conversationId);
  const photoSheet = useDisclosure();
  const [draft, setDraft] = useDraft(conversationId);
  const length = countCodePoints(draft.trim());
  const isTooLong = length > MESSAGE_TEXT_LIMITS.max;
  const canSend = length > 0 && !isTooLong;

  function handleChangeText(text: string): void {
    setDraft(text);
    if (text) reportTyping();
  }

  function sendText(): void {
    queue.enqueueText(conversationId, draft.trim());
    setDraft('');
    haptics.playSelection();
    onSend();
  }

  function sendImages(uris: string[]): void {
    queue.enqueueImages(conversationId, uris).then(onSend, (error) => {
      crashReporter.captureError(error);
      showToast('error', 'We couldn’t save that photo. Free up some space and try again.');
    });
  }

  return (
    <Footer>
      <View className="-ml-2 flex-1 flex-row items-end">
        <IconButton
          icon="image-outline"
          label="Send a photo"
          color="secondary"
          onPress={photoSheet.onOpen}
        />
        <View className="ml-1 mr-2 flex-1 rounded-[22px] bg-field px-4">
          <View className="min-h-11 flex-row items-center">
            <TextInput
              aria-label="Message"
              placeholder="Message"
              multiline
              // iOS keeps the height of the text that it held before a send.
              numberOfLines={Platform.OS === 'ios' && draft === '' ? 1 : undefined}
              value={draft}
              onChangeText={handleChangeText}
              style={{ maxHeight: MAX_INPUT_HEIGHT, paddingTop: 11, paddingBottom: 11 }}
            />
          </View>
          {length > COUNTER_THRESHOLD ? (
            <Text
              variant="caption"
              color={isTooLong ? 'error' : 'secondary'}
              className="pb-2 text-right"
            >
              {formatInteger(length)} / {formatInteger(MESSAGE_TEXT_LIMITS.max)}
            </Text>
          ) : null}
        </View>
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendText}
          className={`size-11 items-center justify-center rounded-full ${canSend ? 'bg-primary' : 'bg-field'}`}
        >
          <Icon name="arrow-up" size={22} color={canSend ? 'onPrimary' : 'subtle'} />
        </Touchable>
        <PhotoSourceSheet {...photoSheet} maxCount={MAX_PHOTOS_PER_PICK} onPick={sendImages} />
      </View>
    </Footer>
  );
}
