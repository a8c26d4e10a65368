import type { ListingFields } from '@townlane/contract';

import type { KeyValueStore } from '@/device';

/** Increase it when StoredInput changes shape. */
const STORED_INPUT_VERSION = 1;

interface StoredInput {
  values: ListingFields;
  /** Stored too, so that a publish that timed out before a restart is not repeated. */
  idempotencyKey: string;
}

export function readStoredInput(store: KeyValueStore, storageKey: string): StoredInput | null {
  const text = store.getItem(storageKey);
  if (text === null) return null;
  const { version, ...input } = JSON.parse(text) as StoredInput & { version: number };
  return version === STORED_INPUT_VERSION ? input : null;
}

export function writeStoredInput(
  store: KeyValueStore,
  storageKey: string,
  input: StoredInput,
): void {
  store.setItem(storageKey, JSON.stringify({ version: STORED_INPUT_VERSION, ...input }));
}
