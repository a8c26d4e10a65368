import { execFileSync } from 'node:child_process';

import { MOBILE_DIRECTORY } from '@townlane/dev/paths';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { beforeAll, expect, it } from 'vitest';

let ruleSets;

/** Tailwind also takes words such as "static" and "filter" for classes, so these need a hyphen. */
function findClassNames(isMatch) {
  return Object.keys(ruleSets).filter((name) => name.includes('-') && isMatch(ruleSets[name]));
}

beforeAll(() => {
  const css = execFileSync(
    'npx',
    ['--no', '--', 'tailwindcss', '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  ruleSets = cssToReactNativeRuntime(css).rules;
});

it('compiles the classes in the app’s source', () => {
  expect(Object.keys(ruleSets)).toContain('bg-card');
});

it('uses no class that only a browser supports', () => {
  expect(findClassNames(({ warnings }) => warnings?.length > 0)).toEqual([]);
});

it('uses no class that remounts a view when it is added', () => {
  const classNames = findClassNames(
    ({ variables, animation, container, active, hover, focus }) =>
      variables || animation || container || active || hover || focus,
  );

  expect(classNames).toEqual([]);
});
