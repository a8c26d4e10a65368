import type { Conversation } from '@townlane/contract';
import type { ReactNode } from 'react';

import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Button, Footer, Notice, Text } from '@/ui';

import { getPeerName } from '../formatConversation';
import { useSetUserBlocked } from '../hooks';
import { Composer } from './Composer';

interface ConversationFooterProps {
  conversation: Conversation;
  onSend: () => void;
}

/** The composer, or the reason that the user cannot write. */
export function ConversationFooter({ conversation, onSend }: ConversationFooterProps): ReactNode {
  const setUserBlocked = useSetUserBlocked();
  const { id, peer, isPeerBlocked } = conversation;
  const peerId = peer?.id;
  const name = getPeerName(conversation);

  if (!peer) {
    return (
      <Footer>
        <Notice
          tone="neutral"
          maxFontScale={MAX_CONTROL_FONT_SCALE}
          message="This person is no longer on Townlane, so you can’t reply."
          className="flex-1"
        />
      </Footer>
    );
  }
  if (isPeerBlocked) {
    return (
      <Footer>
        <Text
          variant="detail"
          color="secondary"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1"
        >
          You blocked {name}.
        </Text>
        {peerId ? (
          <Button
            label="Unblock"
            variant="tinted"
            size="small"
            onPress={() => setUserBlocked({ userId: peerId, name, isBlocked: false })}
          />
        ) : null}
      </Footer>
    );
  }
  return <Composer conversationId={id} onSend={onSend} />;
}
