import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { RequestError } from '@/api';
import type { FileService } from '@/device';

import { openAccountDirectories, openDurableImageDirectory } from './directories';

const MISSING_PHOTO_MESSAGE = 'That photo is no longer on this phone. Remove it and add it again.';

function getDurableImage(key: string): File {
  return new File(openDurableImageDirectory(), key);
}

export const fileService: FileService = {
  async createUploadPart(uri) {
    // A stored form can outlive its photo, and iOS never ends a request whose file is missing.
    if (!new File(uri).exists) throw new RequestError(MISSING_PHOTO_MESSAGE);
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
    for (const directory of openAccountDirectories()) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
