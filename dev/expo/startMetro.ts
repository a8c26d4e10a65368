import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from './expoCli';

// The last line that "expo start" prints while it starts.
const READY_MESSAGE = 'Logs for your project will appear';

interface MetroOptions {
  /** Prefixes each line of its output. */
  name: string;
  directory: string;
  args: string[];
  environment: Record<string, string>;
}

export interface MetroProcess {
  /** Rejects with the start-up output if the process exits first. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function startMetro({ name, directory, args, environment }: MetroOptions): MetroProcess {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');

  const ready = new Promise<void>((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;

    function handleLine(line: string): void {
      if (line.includes(READY_MESSAGE)) {
        isReady = true;
        resolve();
      } else if (isReady) {
        console.log(`[${name}] ${line}`);
      } else {
        startupLines.push(line);
      }
    }

    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.once('close', (exitCode) =>
      reject(
        new Error(`Metro (${name}) exited with code ${exitCode}:\n${startupLines.join('\n')}`),
      ),
    );
  });

  return {
    ready,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
