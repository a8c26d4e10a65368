import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { DEV_ENVIRONMENT } from '@townlane/dev/server/devEnvironment';

const ENTRY_PATH = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

/** Runs an operator command in a child process, on the database of `server`. */
export function runAdminCommand(
  server,
  args: string[],
): Promise<{ exitCode: number; stdout: string; stderr: string }> {
  const { config } = server.dependencies;
  const env = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: config.databaseUrl,
    SMTP_URL: server.smtpServer.url,
    MEDIA_DIRECTORY: config.mediaDirectory,
    PUBLIC_URL: config.publicUrl,
  };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', ENTRY_PATH, ...args],
      { env },
      (_, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
