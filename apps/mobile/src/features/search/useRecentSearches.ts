import { foldText } from '@townlane/contract';
import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useDeviceServices, type KeyValueStore } from '@/device';

const MAX_RECENT_SEARCH_COUNT = 5;

export interface RecentSearches {
  /** Newest first. */
  texts: string[];
  addText: (text: string) => void;
  clearTexts: () => void;
}

function createRecentSearchStore(storage: KeyValueStore): StoreApi<RecentSearches> {
  return createStore(
    persist<RecentSearches>(
      (setState, getState) => ({
        texts: [],
        addText(text) {
          if (!text) return;
          const otherTexts = getState().texts.filter((other) => foldText(other) !== foldText(text));
          setState({ texts: [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT) });
        },
        clearTexts: () => setState({ texts: [] }),
      }),
      { name: 'recentSearches', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}

/** They are stored with the account's drafts, so a sign-out clears them. */
export function useRecentSearches(): RecentSearches {
  const { storage } = useDeviceServices();
  const [store] = useState(() => createRecentSearchStore(storage.drafts));
  return useStore(store);
}
