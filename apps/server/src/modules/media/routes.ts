import type { Response } from 'express';
import { z } from 'zod';

import { ApiError } from '../../ApiError';
import { defineRoute, type Route } from '../../http/route';
import { getMediaFilePath } from '../uploads';
import { canReadUpload } from './queries';

const FILE_NAME_PATTERN = /^[0-9a-f]{32}(\.thumb)?\.(jpg|png)$/;

function sendMediaFile(response: Response, filePath: string): Promise<void> {
  // "private" keeps shared caches from serving an image after its record is hidden.
  const headers = { 'Cache-Control': 'private, max-age=86400' };
  return new Promise((resolve, reject) => {
    // MEDIA_DIRECTORY may lie under a directory whose name starts with a dot.
    response.sendFile(filePath, { headers, dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) => {
      if (error && error.code !== 'ECONNABORTED') reject(error);
      else resolve();
    });
  });
}

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/media/:fileName',
    summary: 'Get an image, or its list-size variant by adding ".thumb" before the extension',
    access: 'public',
    params: z.object({ fileName: z.string() }),
    contentType: 'image/*',
    async handle({ context, user, params, response }) {
      if (!FILE_NAME_PATTERN.test(params.fileName)) throw new ApiError('not_found');

      const uploadUrl = `/media/${params.fileName.replace('.thumb', '')}`;
      const isReadable = await canReadUpload(context.db, uploadUrl, user, context.now);
      if (!isReadable) throw new ApiError('not_found');

      await sendMediaFile(response, getMediaFilePath(context.config, params.fileName));
    },
  }),
];
