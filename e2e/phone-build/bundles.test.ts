import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { runExpoCommand } from './runExpoCommand';

const MAX_BUNDLE_BYTES = 9_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let outputDirectory: string;

async function readOutputJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'townlane-export-'));
  await runExpoCommand(['export', '--source-maps', '--output-dir', outputDirectory]);
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle: Buffer;
  let sourcePaths: string[];

  beforeAll(async () => {
    const bundlePath = (await readOutputJson('metadata.json')).fileMetadata[platform].bundle;
    bundle = await readFile(path.join(outputDirectory, bundlePath));
    sourcePaths = (await readOutputJson(`${bundlePath}.map`)).sources;
  });

  it('is Hermes bytecode', () => {
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  it('is at most 9 MB', async ({ annotate }) => {
    await annotate(`${bundle.length} bytes`);

    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  it('holds the compiled styles', () => {
    // The app's source builds these names at run time, so only a compiled class holds a whole one.
    expect(bundle.includes('--color-primaryTint')).toBe(true);
  });

  it('holds the native adapters', () => {
    expect(sourcePaths).toContain('/apps/mobile/src/native/createNativeServices.ts');
  });

  it('holds nothing from dev/, the tests or the server', () => {
    const forbiddenPattern = /^\/(dev|e2e|apps\/server|apps\/mobile\/tests)\//;

    expect(sourcePaths.filter((sourcePath) => forbiddenPattern.test(sourcePath))).toEqual([]);
  });
});
