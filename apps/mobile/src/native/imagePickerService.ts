import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerService, ImageSource } from '@/device';

// At this size and quality a JPEG stays under MAX_IMAGE_BYTES.
const MAX_IMAGE_SIZE = 2048;
const JPEG_QUALITY = 0.8;

/** iOS can return HEIC whatever the picker's options say, so every image is encoded again. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so measure the decoded image.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_IMAGE_SIZE) {
    image.release();
    context.resize(width > height ? { width: MAX_IMAGE_SIZE } : { height: MAX_IMAGE_SIZE });
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
}

function launchPicker(
  source: ImageSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export const imagePickerService: ImagePickerService = {
  async pickImages(source, maxCount) {
    // A selectionLimit of 0 means unlimited.
    if (maxCount < 1) return { status: 'granted', uris: [] };

    // The system's photo picker needs no permission.
    if (source === 'camera') {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
    }

    const { assets } = await launchPicker(source, maxCount);
    // Older Android pickers ignore selectionLimit.
    const acceptedAssets = (assets ?? []).slice(0, maxCount);
    const uris: string[] = [];
    // One at a time: ten decoded photos would exhaust the memory.
    for (const asset of acceptedAssets) uris.push(await convertToJpeg(asset.uri));
    return { status: 'granted', uris };
  },
};
