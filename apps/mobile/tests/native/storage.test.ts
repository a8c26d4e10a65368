import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from '@/native/storage/createDeviceStorage';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

const ACCOUNT_STORE_NAMES = ['cache', 'drafts', 'messageQueue'];
const keychainItems = new Map();
const mmkvFiles = new Map();
const crashReporter = { captureError: jest.fn() };
let isKeychainLocked;

function openKeychain() {
  if (isKeychainLocked) throw new Error('The keychain is locked');
  return keychainItems;
}

function openMmkvFile({ id }) {
  const items = mmkvFiles.get(id) ?? new Map();
  mmkvFiles.set(id, items);
  return {
    getString: (key) => items.get(key),
    set: (key, value) => items.set(key, value),
    remove: (key) => items.delete(key),
    clearAll: () => items.clear(),
  };
}

function openStorage() {
  return createDeviceStorage(crashReporter);
}

beforeEach(() => {
  jest.clearAllMocks();
  keychainItems.clear();
  mmkvFiles.clear();
  isKeychainLocked = false;
  SecureStore.getItem.mockImplementation((key) => openKeychain().get(key) ?? null);
  SecureStore.setItem.mockImplementation((key, value) => openKeychain().set(key, value));
  createMMKV.mockImplementation(openMmkvFile);
  deleteMMKV.mockImplementation((id) => mmkvFiles.delete(id));
});

describe.each(['preferences', 'secure', ...ACCOUNT_STORE_NAMES])('the %s store', (storeName) => {
  it('keeps a value for the next launch', () => {
    openStorage()[storeName].setItem('session', 'value');

    expect(openStorage()[storeName].getItem('session')).toBe('value');
  });

  it('reads a removed value as null', () => {
    const store = openStorage()[storeName];
    store.setItem('key', 'value');

    store.removeItem('key');

    expect(store.getItem('key')).toBeNull();
  });
});

it.each(ACCOUNT_STORE_NAMES)('encrypts the %s store with the key in the keychain', (storeName) => {
  openStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: `account.${storeName}`,
    encryptionKey: keychainItems.get('encryptionKey'),
    encryptionType: 'AES-256',
  });
});

it('generates a key of the 32 bytes that MMKV accepts', () => {
  openStorage();

  expect(Buffer.byteLength(keychainItems.get('encryptionKey'))).toBe(32);
});

it('clears one store without touching another', () => {
  const { cache, drafts } = openStorage();
  cache.setItem('key', 'cached');
  drafts.setItem('key', 'draft');

  cache.clearItems();

  expect([cache.getItem('key'), drafts.getItem('key')]).toEqual([null, 'draft']);
});

it('drops the session that the keychain kept through a reinstall', () => {
  openStorage().secure.setItem('session', 'token');
  mmkvFiles.clear();

  expect(openStorage().secure.getItem('session')).toBeNull();
});

it('discards encrypted stores that a backup restored without their key', () => {
  openStorage().drafts.setItem('key', 'draft');
  keychainItems.clear();

  expect(openStorage().drafts.getItem('key')).toBeNull();
});

describe('with a locked keychain', () => {
  it.each(['getItem', 'setItem', 'removeItem'])(
    'reports the failure of %s without throwing',
    (methodName) => {
      const { secure } = openStorage();
      isKeychainLocked = true;

      secure[methodName]('session', 'token');

      expect(crashReporter.captureError).toHaveBeenCalledTimes(1);
    },
  );

  it('keeps the queued messages for a later launch', () => {
    openStorage().messageQueue.setItem('queue', 'unsent');
    isKeychainLocked = true;
    openStorage().messageQueue.clearItems();
    isKeychainLocked = false;

    expect(openStorage().messageQueue.getItem('queue')).toBe('unsent');
  });
});
