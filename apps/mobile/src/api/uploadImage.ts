import type { Upload } from '@townlane/contract';

import type { ApiClient } from './apiClient';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads the result of `files.createUploadPart` and resolves to its media URL. */
export async function uploadImage(
  api: ApiClient,
  uploadPart: Blob,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const formData = new FormData();
  formData.append('file', uploadPart);
  const upload = await api.post<Upload>('/uploads', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return upload.url;
}

/** Tells a server path from the URI of a local file. */
export function isMediaUrl(url: string): boolean {
  return url.startsWith('/media/');
}
