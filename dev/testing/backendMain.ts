// The child process of the app and end-to-end tests: the real server on a database of its own,
// and a second HTTP server for the preview and for the controls that remoteBackend.ts calls.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { startWorker } from '@townlane/server/jobs/worker';
import express, { Router } from 'express';

import { createTestDatabase, dropDatabase } from '../database/manageDatabases';
import { seedDemoData } from '../demo/seedDemoData';
import { extractSignInCode } from '../mail/smtpServer';
import { createPreviewApp } from '../server/previewApp';
import { createLocalBackend } from './localBackend';
import type { BackendAddresses } from './remoteBackend';
import { startTestServer, type TestServer } from './testServer';

function createControlRouter(server: TestServer): Router {
  const backend = createLocalBackend(server);
  return Router()
    .use(express.json())
    .post('/sessions', async (request, response) =>
      response.json(await backend.createSession(request.body)),
    )
    .post('/cities', async (_request, response) => response.json(await backend.allocateCity()))
    .delete('/businesses/:id/owner', async (request, response) => {
      await backend.unclaimBusiness(request.params.id);
      response.end();
    })
    .get('/sign-in-code', (request, response) => {
      const mails = server.smtpServer.receivedMails.filter(
        (mail) => mail.to === request.query.email,
      );
      response.json({ code: mails.map(extractSignInCode).findLast(Boolean) });
    })
    .get('/mails', (request, response) => {
      response.json(
        server.smtpServer.receivedMails.filter((mail) => mail.to === request.query.email),
      );
    })
    .put('/clock-offset', (request, response) => {
      server.clock.resetTime();
      server.clock.advanceTime(request.body);
      response.end();
    });
}

async function serveUntilDisconnected(databaseUrl: string): Promise<void> {
  const disconnected = once(process, 'disconnect');
  const server = await startTestServer(databaseUrl);
  if (process.argv.includes('--demo')) await seedDemoData(server.dependencies);
  const worker = await startWorker(server.dependencies);

  const controlServer = express()
    .use('/test-control', createControlRouter(server))
    .use(createPreviewApp())
    .listen(0, '127.0.0.1');
  await once(controlServer, 'listening');
  const { port } = controlServer.address() as AddressInfo;
  const addresses: BackendAddresses = {
    apiUrl: server.apiUrl,
    previewUrl: `http://127.0.0.1:${port}`,
  };
  if (process.connected) process.send?.(addresses);

  await Promise.race([disconnected, once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await worker.stop();
  await server.stop();
}

const databaseUrl = await createTestDatabase();
try {
  await serveUntilDisconnected(databaseUrl);
} finally {
  await dropDatabase(databaseUrl);
}
process.exit(0);
