import path from 'node:path';

import express, { type Express } from 'express';

import { PREVIEW_DIRECTORY } from '../paths';

const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Serves the exported browser preview as a single-page app. */
export function createPreviewApp(): Express {
  return express()
    .use(express.static(PREVIEW_EXPORT_DIRECTORY))
    .use((_request, response) =>
      response.sendFile('index.html', { root: PREVIEW_EXPORT_DIRECTORY }),
    );
}
