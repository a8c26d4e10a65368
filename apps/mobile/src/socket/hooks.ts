import type { ServerFrame, ServerFrameOf } from '@townlane/contract';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

import type { SocketClient } from './SocketClient';

export const SocketContext = createContext<SocketClient | null>(null);

export function useSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket must be called inside <SocketProvider>');
  return socket;
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const addListener = useCallback(
    (listener: () => void) => socket.addStatusListener(listener),
    [socket],
  );
  return useSyncExternalStore(addListener, () => socket.isConnected);
}

export function useSocketFrame<Type extends ServerFrame['type']>(
  type: Type,
  onFrame: (frame: ServerFrameOf<Type>) => void,
): void {
  const socket = useSocket();
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) onFrame(frame as ServerFrameOf<Type>);
  });
  useEffect(() => socket.addFrameListener((frame) => handleFrame(frame)), [socket]);
}

/** Frames are not replayed, so `onConnect` must fetch whatever they would have delivered. */
export function useSocketConnect(onConnect: () => void): void {
  const socket = useSocket();
  const handleStatus = useEffectEvent((isConnected: boolean) => {
    if (isConnected) onConnect();
  });
  useEffect(() => socket.addStatusListener((isConnected) => handleStatus(isConnected)), [socket]);
}
