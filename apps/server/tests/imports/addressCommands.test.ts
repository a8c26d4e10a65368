import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { describe, expect, it } from 'vitest';

import { runAdminCommand } from '../support/adminCommand';
import { writeTestFile } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('find-city', () => {
  it('prints the id, region and country of each match', async () => {
    const { stdout } = await runAdminCommand(server, ['find-city', 'providence', 'ri']);

    expect(stdout).toMatch(/^5224151 +Providence, Rhode Island, United States\n/);
  });

  it('fails when no city matches', async () => {
    const result = await runAdminCommand(server, ['find-city', 'xqzv']);

    expect(result).toMatchObject({ exitCode: 1, stderr: 'No city matches "xqzv".\n' });
  });
});

describe('import-addresses', () => {
  const runImport = (filePath, city) =>
    runAdminCommand(server, ['import-addresses', filePath, '--city', String(city)]);

  it('prints progress on stderr and the report on stdout', async () => {
    const rows = '1,Juniper St,41.9,-87.6\n'.repeat(1000);
    const filePath = await writeTestFile(server, `number,street,lat,lon\n${rows}`);

    const result = await runImport(filePath, CHICAGO_ID);

    expect(result).toEqual({
      exitCode: 0,
      stderr: expect.stringContaining('Read 1,000 rows'),
      stdout: expect.stringContaining('Rows imported: 1,000'),
    });
  });

  it.each([
    [CHICAGO_ID, 'the file does not exist. Nothing was imported.'],
    ['Chicago', '--city must be a city id'],
    [1, '--city must be a city id'],
  ])('fails for a missing file and --city %s with %j', async (city, expectedMessage) => {
    const result = await runImport('missing.csv', city);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  });
});
