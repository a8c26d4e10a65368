import { getSharePath, SHARE_RESOURCES, shareSettingsSchema } from '@townlane/contract';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { sendSharePage } from './service';

export const sharingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/share-settings',
    summary: 'Get the origin of shared links',
    access: 'public',
    response: shareSettingsSchema,
    handle: ({ context }) => ({ publicUrl: context.config.publicUrl }),
  }),
  ...SHARE_RESOURCES.map((resource) =>
    defineRoute({
      method: 'get',
      path: getSharePath(resource, ':id'),
      summary: `Get the web page of one of the public ${resource}`,
      access: 'public',
      // A malformed id gets the not-found page, not a JSON error.
      params: z.object({ id: z.string() }),
      contentType: 'text/html',
      handle: ({ context, response, params }) =>
        sendSharePage(context, response, resource, params.id),
    }),
  ),
];
