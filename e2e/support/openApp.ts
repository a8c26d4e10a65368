import type { Page } from '@playwright/test';
import { createApiClient, readSuccessBody } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';
import { serializePreferences, serializeSession } from '@townlane/dev/testing/storedState';

interface OpenAppOptions {
  path?: string;
  /** Null for a fresh install. */
  cityId?: number | null;
  user?: TestUser;
  /** True by default, so that the prompt covers no screen under test. */
  hasSeenPushPrompt?: boolean;
}

/** Opens the preview with a stored city and session. `page.reload()` then restarts the app. */
export async function openApp(
  page: Page,
  backend: RemoteBackend,
  { path = '/', cityId = CHICAGO_ID, user, hasSeenPushPrompt }: OpenAppOptions = {},
) {
  const city =
    cityId && (await readSuccessBody(createApiClient(backend.apiUrl).get(`/cities/${cityId}`)));
  const storedItems = {
    apiUrl: backend.apiUrl,
    'preferences:preferences': serializePreferences(city, user, hasSeenPushPrompt),
    'secure:session': serializeSession(user),
  };

  await page.goto(`${backend.previewUrl}/metadata.json`);
  await page.evaluate((items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, storedItems);
  await page.goto(backend.previewUrl + path);
}
