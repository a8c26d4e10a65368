import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '@/device';

import { openDurableImageDirectory, openSharedFileDirectory } from './directories';

function getDurableImage(key: string): File {
  return new File(openDurableImageDirectory(), key);
}

export const fileService: FileService = {
  async createUploadPart(uri) {
    // axios sends through React Native's XMLHttpRequest, which takes this object in place of a Blob.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },

  async saveDurableImage(uri) {
    const key = `${randomUUID()}.jpg`;
    await new File(uri).copy(getDurableImage(key));
    return key;
  },

  getDurableImageUri: (key) => getDurableImage(key).uri,

  async deleteDurableImage(key) {
    const image = getDurableImage(key);
    if (image.exists) image.delete();
  },

  async clearAccountFiles() {
    openDurableImageDirectory().delete();
    openSharedFileDirectory().delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
