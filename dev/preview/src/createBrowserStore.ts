import type { KeyValueStore } from '@/device';

/** The keys of localStorage that start with `<storeName>:`. */
export function createBrowserStore(storeName: string): KeyValueStore {
  const prefix = `${storeName}:`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    clearItems() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(prefix)) localStorage.removeItem(key);
      }
    },
  };
}
