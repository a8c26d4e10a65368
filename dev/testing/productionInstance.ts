import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from '../paths';
import { DEV_ENVIRONMENT } from '../server/devEnvironment';

const BUILD_ARGUMENTS = [
  '--enable-source-maps',
  '--max-old-space-size=1024',
  'apps/server/dist/main.js',
];
const MAX_OUTPUT_LINE_COUNT = 100_000;
const LISTENING_PATTERN = /"port":(\d+),"msg":"Listening"/;

export interface ProductionInstance {
  url: string;
  process: ChildProcess;
  /** The first MAX_OUTPUT_LINE_COUNT lines of stdout and stderr. */
  getOutput(): string;
  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs the production entry point in a child process on loopback, and rejects with its output if
 * it exits first. The port is read from the log, so LOG_LEVEL must include "info".
 */
export async function startProductionInstance(
  environment: Record<string, string>,
  nodeArguments = BUILD_ARGUMENTS,
): Promise<ProductionInstance> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...DEV_ENVIRONMENT,
      PUBLIC_URL: 'http://townlane.example',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const outputLines: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (outputLines.length < MAX_OUTPUT_LINE_COUNT) outputLines.push(line);
        const boundPort = LISTENING_PATTERN.exec(line)?.[1];
        if (boundPort) resolve(boundPort);
      });
    }
    void exited.then((exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}:\n${outputLines.join('\n')}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    process: child,
    getOutput: () => outputLines.join('\n'),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
