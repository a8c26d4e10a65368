import { getRandomValues } from 'expo-crypto';
import { createMMKV, deleteMMKV, type Configuration } from 'react-native-mmkv';

import type { CrashReporter, DeviceStorage, KeyValueStore } from '@/device';
import { SESSION_STORAGE_KEY } from '@/storage';

import { keychain } from './keychain';

const ENCRYPTION_KEY_NAME = 'encryptionKey';
const HAS_LAUNCHED_KEY = 'hasLaunched';

interface Encryption {
  key: string;
  /** Files that an earlier key encrypted are unreadable. */
  isNewKey: boolean;
  storeIdPrefix: string;
}

/** 24 bytes are 32 characters in base64, the longest key that MMKV takes. */
function generateEncryptionKey(): string {
  return btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
}

function loadEncryption(): Encryption {
  const storedKey = keychain.getItem(ENCRYPTION_KEY_NAME);
  const key = storedKey ?? generateEncryptionKey();
  if (!storedKey) keychain.setItem(ENCRYPTION_KEY_NAME, key);
  return { key, isNewKey: !storedKey, storeIdPrefix: 'account' };
}

/** For a launch without the keychain. The account's own stores stay intact for the next one. */
function createTemporaryEncryption(): Encryption {
  return { key: generateEncryptionKey(), isNewKey: true, storeIdPrefix: 'temporary' };
}

/** iOS keeps the keychain when the app is deleted, but not the app's files. */
function clearKeychainOnFirstLaunch(preferences: KeyValueStore): void {
  if (preferences.getItem(HAS_LAUNCHED_KEY)) return;
  keychain.removeItem(SESSION_STORAGE_KEY);
  keychain.removeItem(ENCRYPTION_KEY_NAME);
  preferences.setItem(HAS_LAUNCHED_KEY, 'true');
}

export function createDeviceStorage(crashReporter: CrashReporter): DeviceStorage {
  /** Reports a failure of `operation` and returns null in place of its result. */
  function catchFailure<Result>(operation: () => Result): Result | null {
    try {
      return operation();
    } catch (error) {
      crashReporter.captureError(error);
      return null;
    }
  }

  function openStore(configuration: Configuration): KeyValueStore {
    const mmkv = createMMKV(configuration);
    return {
      getItem: (key) => mmkv.getString(key) ?? null,
      setItem: (key, value) => catchFailure(() => mmkv.set(key, value)),
      removeItem: (key) => mmkv.remove(key),
      clearItems: () => mmkv.clearAll(),
    };
  }

  function openEncryptedStore(name: string, encryption: Encryption): KeyValueStore {
    const id = `${encryption.storeIdPrefix}.${name}`;
    if (encryption.isNewKey) deleteMMKV(id);
    return openStore({ id, encryptionKey: encryption.key, encryptionType: 'AES-256' });
  }

  const preferences = openStore({ id: 'preferences' });
  catchFailure(() => clearKeychainOnFirstLaunch(preferences));
  const encryption = catchFailure(loadEncryption) ?? createTemporaryEncryption();

  return {
    preferences,
    cache: openEncryptedStore('cache', encryption),
    drafts: openEncryptedStore('drafts', encryption),
    messageQueue: openEncryptedStore('messageQueue', encryption),
    secure: {
      getItem: (key) => catchFailure(() => keychain.getItem(key)),
      setItem: (key, value) => catchFailure(() => keychain.setItem(key, value)),
      removeItem: (key) => catchFailure(() => keychain.removeItem(key)),
    },
  };
}
