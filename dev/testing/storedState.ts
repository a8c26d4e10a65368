import type { City } from '@townlane/contract';

import type { TestUser } from './factories/users';

/** Version 1 of the app's stored preferences. */
export function serializePreferences(
  city: City | null,
  user?: TestUser,
  hasSeenPushPrompt = true,
): string {
  return JSON.stringify({
    version: 1,
    state: { city, dataOwnerId: user?.id ?? null, hasSeenPushPrompt },
  });
}

/** Version 1 of the app's stored session. */
export function serializeSession(user?: TestUser): string {
  return JSON.stringify({ version: 1, state: { session: user?.session ?? null } });
}
