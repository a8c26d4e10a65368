import { build } from 'esbuild';

import packageJson from './package.json';

// The contract exports TypeScript source, so it is the one dependency that is bundled.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => name !== '@townlane/contract',
);

await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});
