import type { ServerFrameOf } from '@townlane/contract';
import { useEffect, useRef, useState } from 'react';

import { useCurrentUser } from '@/auth';
import { useSocket, useSocketFrame } from '@/socket';

const TYPING_REPEAT_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns the function to call on each keystroke. */
export function useTypingReport(conversationId: string): () => void {
  const socket = useSocket();
  const lastReportMsRef = useRef(0);
  return () => {
    if (Date.now() - lastReportMsRef.current < TYPING_REPEAT_MS) return;
    lastReportMsRef.current = Date.now();
    socket.sendFrame({ type: 'typing', conversationId });
  };
}

export function useIsPeerTyping(conversationId: string): boolean {
  const userId = useCurrentUser()?.id;
  const [typingFrame, setTypingFrame] = useState<ServerFrameOf<'typing'> | null>(null);

  useSocketFrame('typing', (frame) => {
    if (frame.conversationId === conversationId) setTypingFrame(frame);
  });
  useSocketFrame('message.new', ({ message }) => {
    if (message.conversationId === conversationId && message.senderId !== userId) {
      setTypingFrame(null);
    }
  });
  useEffect(() => {
    if (!typingFrame) return;
    const timer = setTimeout(() => setTypingFrame(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typingFrame]);

  return typingFrame !== null;
}
