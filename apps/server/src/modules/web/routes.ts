import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { ApiError } from '../../ApiError';
import { defineRoute, type Route } from '../../http/route';
import { ASSETS_DIRECTORY } from '../../paths';

const ASSET_NAMES = ['site.css', 'icon.svg', 'DMSans_400Regular.ttf', 'DMSans_700Bold.ttf'];

export const webRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/assets/:fileName',
    summary: 'Get the style sheet, the icon or a font of the web pages',
    access: 'public',
    params: z.object({ fileName: z.string() }),
    contentType: '*/*',
    async handle({ params: { fileName }, response }) {
      if (!ASSET_NAMES.includes(fileName)) throw new ApiError('not_found');

      const bytes = await readFile(path.join(ASSETS_DIRECTORY, fileName));
      response.set('Cache-Control', 'public, max-age=3600');
      response.type(path.extname(fileName)).send(bytes);
    },
  }),
];
