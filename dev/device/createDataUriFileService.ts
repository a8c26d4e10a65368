import type { FileService, KeyValueStore } from '@/device';

/** A file service for images that are base64 data URIs. `store` holds the durable copies. */
export function createDataUriFileService(store: KeyValueStore): FileService {
  return {
    async createUploadPart(uri) {
      const binaryText = atob(uri.slice(uri.indexOf(',') + 1));
      return new Blob([Uint8Array.from(binaryText, (character) => character.charCodeAt(0))]);
    },
    async saveDurableImage(uri) {
      const key = crypto.randomUUID();
      store.setItem(key, uri);
      return key;
    },
    getDurableImageUri: (key) => store.getItem(key) ?? '',
    deleteDurableImage: async (key) => store.removeItem(key),
    clearAccountFiles: async () => store.clearItems(),
  };
}
