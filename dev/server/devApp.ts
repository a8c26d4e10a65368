import { createApp } from '@townlane/server/app';
import type { Dependencies } from '@townlane/server/dependencies';
import cors from 'cors';
import express, { type Express } from 'express';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The production app behind CORS, which only the browser preview needs. */
export function createDevApp(dependencies: Dependencies): Express {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 600 }))
    .use(createApp(dependencies));
}
