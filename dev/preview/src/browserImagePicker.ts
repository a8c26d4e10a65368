import type { ImagePickerService } from '@/device';

// Small enough for drafts and queued messages to fit in localStorage.
const MAX_IMAGE_SIZE = 1024;

function selectFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: allowsMultiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpegDataUri(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const browserImagePicker: ImagePickerService = {
  async pickImages(_source, maxCount) {
    const files = await selectFiles(maxCount > 1);
    return { status: 'granted', uris: await Promise.all(files.map(convertToJpegDataUri)) };
  },
};
