import { MAX_IMAGE_BYTES } from '@townlane/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError, createFieldError } from '../../ApiError';

export const FILE_FIELD = 'file';

const parseMultipartBody = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single(FILE_FIELD);

export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  const error = await new Promise<unknown>((resolve) => {
    void parseMultipartBody(request, response, resolve);
  });
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('file_too_large');
  }
  if (error || !request.file) throw createFieldError(FILE_FIELD, 'Attach one photo.');
  return request.file.buffer;
}
