import { expect, it } from 'vitest';

import lockfile from '../../package-lock.json';

// npm can omit other platforms' binaries when it updates the lockfile, and "npm ci" then breaks there.
it('locks the macOS binary of every package that has one', () => {
  const lockedPaths = Object.keys(lockfile.packages);
  const macBinaryNames = Object.values(lockfile.packages)
    .flatMap((entry) => Object.keys(entry.optionalDependencies ?? {}))
    .filter((name) => name.includes('darwin') || name === 'fsevents');

  const missingNames = macBinaryNames.filter(
    (name) => !lockedPaths.includes(`node_modules/${name}`),
  );

  expect(macBinaryNames).toContain('lightningcss-darwin-arm64');
  expect(missingNames).toEqual([]);
});
