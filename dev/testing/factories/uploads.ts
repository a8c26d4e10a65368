import type { Upload } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';

/** An 8×8 PNG of one colour. */
export const TEST_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWPgzk7EihiGlgQA63Q1wfv9QnEAAAAASUVORK5CYII=',
  'base64',
);

/** Uploads `bytes` as `user` and returns the media URL. */
export async function uploadTestImage(user: ApiClient, bytes: Buffer = TEST_PNG): Promise<string> {
  const upload = await readSuccessBody<Upload>(
    user.post('/uploads').attach('file', bytes, 'photo'),
  );
  return upload.url;
}
