import { uploadSchema } from '@townlane/contract';

import { runInTransaction } from '../../context';
import { runIdempotently } from '../../http/idempotency';
import { defineRoute, type Route } from '../../http/route';
import { consumeDailyCap } from '../../rateLimits';
import { processImage } from './images';
import { FILE_FIELD, readUploadedFile } from './readUploadedFile';
import { storeImage } from './service';

export const uploadRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/uploads',
    summary: 'Upload a JPEG or PNG image',
    access: 'user',
    fileField: FILE_FIELD,
    response: uploadSchema,
    status: 201,
    // A slow upload must not hold a database connection.
    managesTransaction: true,
    async handle({ context, user, request, response }) {
      const image = await processImage(await readUploadedFile(request, response));
      return runInTransaction(context, (transaction) =>
        runIdempotently(transaction, user.id, request, async () => {
          await consumeDailyCap(transaction, user.id, 'uploads');
          return storeImage(transaction, user.id, image);
        }),
      );
    },
  }),
];
