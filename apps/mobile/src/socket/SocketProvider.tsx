import type { SocketToken } from '@townlane/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/api';
import { useCurrentUser, useSessionToken } from '@/auth';
import type { Unsubscribe } from '@/device';
import { useRuntime, type Runtime } from '@/runtime';

import { SocketContext } from './hooks';
import { SocketClient } from './SocketClient';

async function fetchSocketUrl({ api, services }: Runtime): Promise<string> {
  const { token } = await api.post<SocketToken>('/auth/socket-token');
  return `${services.apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`;
}

/** Ignores the brief "inactive" state of a system prompt, during which sockets stay open. */
function addForegroundListener(listener: () => void): Unsubscribe {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) listener();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  return () => subscription.remove();
}

/** Keeps the socket connected while an active account is signed in and the device is online. */
export function SocketProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const [socket] = useState(() => new SocketClient(() => fetchSocketUrl(runtime)));
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const isAccountActive = useCurrentUser()?.deletionRequestedAt === null;

  useEffect(() => {
    if (!isOnline || !isAccountActive) return;
    socket.startConnection();
    const removeForegroundListener = addForegroundListener(() => socket.startConnection());
    // The cleanup runs a render later, when a frame could have refilled the cleared cache.
    const removeSessionListener = runtime.sessionStore.subscribe(({ session }) => {
      if (session?.token !== token) socket.stopConnection();
    });
    return () => {
      removeForegroundListener();
      removeSessionListener();
      socket.stopConnection();
    };
  }, [runtime, socket, token, isOnline, isAccountActive]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
