import type { Session, User } from '@townlane/contract';

import { RequestError } from '@/api';
import type { Runtime } from '@/runtime';

function clearAccountData({ services, queryClient }: Runtime): void {
  services.storage.cache.clearItems();
  services.storage.drafts.clearItems();
  services.storage.messageQueue.clearItems();
  services.files.clearAccountFiles().catch(services.crashReporter.captureError);
  services.push.dismissNotifications().catch(services.crashReporter.captureError);
  void queryClient.resetQueries();
}

export function startSession(runtime: Runtime, session: Session): void {
  const { dataOwnerId } = runtime.preferencesStore.getState();
  if (dataOwnerId !== null && dataOwnerId !== session.user.id) clearAccountData(runtime);

  runtime.preferencesStore.setState({ dataOwnerId: session.user.id, pendingSignIn: null });
  runtime.sessionStore.setState({ session });
  // Requests in flight were sent as a guest, so they are cancelled before the refetch.
  void runtime.queryClient.cancelQueries().then(() => runtime.queryClient.invalidateQueries());
}

export function updateSessionUser({ sessionStore }: Runtime, user: User): void {
  const { session } = sessionStore.getState();
  if (session?.user.id === user.id) sessionStore.setState({ session: { ...session, user } });
}

/** Revokes each signed-out token on the server. A token that fails stays for the next call. */
export async function revokeSignedOutTokens({ api, sessionStore }: Runtime): Promise<void> {
  for (const token of sessionStore.getState().unrevokedTokens) {
    try {
      await api.post('/auth/signout', undefined, { token });
    } catch (error) {
      const isAlreadyRevoked = error instanceof RequestError && error.status === 401;
      if (!isAlreadyRevoked) return;
    }
    sessionStore.setState(({ unrevokedTokens }) => ({
      unrevokedTokens: unrevokedTokens.filter((candidate) => candidate !== token),
    }));
  }
}

/** Signs out on the device at once, and on the server as soon as it is reachable. */
export function endSession(runtime: Runtime): void {
  runtime.sessionStore.setState(({ session, unrevokedTokens }) => ({
    session: null,
    unrevokedTokens: session ? [...unrevokedTokens, session.token] : unrevokedTokens,
  }));
  clearAccountData(runtime);
  runtime.preferencesStore.setState({ dataOwnerId: null });
  void revokeSignedOutTokens(runtime);
}

/** Revokes a session that was never started, and clears what the device kept of its account. */
export function discardSession(runtime: Runtime, { token, user }: Session): void {
  runtime.sessionStore.setState(({ unrevokedTokens }) => ({
    unrevokedTokens: [...unrevokedTokens, token],
  }));
  if (runtime.preferencesStore.getState().dataOwnerId === user.id) endSession(runtime);
  else void revokeSignedOutTokens(runtime);
}
