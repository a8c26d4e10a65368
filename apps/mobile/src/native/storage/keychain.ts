import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain or Android keystore. Each method throws when it is locked or damaged. */
export const keychain = {
  getItem: (key: string): string | null => getItem(key, OPTIONS) || null,
  setItem: (key: string, value: string): void => setItem(key, value, OPTIONS),
  // The library deletes only asynchronously, which could erase a value that is set right after.
  removeItem: (key: string): void => setItem(key, '', OPTIONS),
};
