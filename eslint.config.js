import expoConfig from 'eslint-config-expo/flat.js';
import reactNativePlugin from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^@townlane/(dev|preview)|(^|/)dev/',
  message: 'Product code must work with dev/ deleted.',
};
const MODULE_INTERNALS = {
  regex: '/modules/[^/]+/',
  message: 'Import a module through its index.ts.',
};
const SIBLING_INTERNALS = {
  regex: '^\\.\\./[^./]+/',
  message: 'Import a sibling module through its index.ts.',
};
const UPPER_SERVER_LAYERS = {
  regex: '^\\./\\w*([sS]ervice|[rR]outes)$',
  message: 'Imports run from routes to service to queries.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
  message: 'Import another feature as @/features/<name>, and shared code through @/.',
};
const FEATURES = {
  regex: '(^|/)features/',
  message: 'Shared infrastructure must not depend on a feature.',
};
const NATIVE_ADAPTERS = {
  regex:
    '^(@|\\.\\.?)/native(/|$)|^(@rnmapbox/maps|@sentry/|@react-native-community/|react-native-mmkv)' +
    '|^expo-(secure-store|location|notifications|image-picker|haptics|file-system|sharing)$',
  message: 'Use useDeviceServices(); only index.ts imports the native adapters.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const MISSING_INTL_APIS = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/tmp', 'e2e/output', 'apps/mobile/{ios,android}']),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },

  restrictImports(['apps/**', 'packages/**'], []),
  restrictImports(['packages/contract/src/*/**'], [SIBLING_INTERNALS]),
  restrictImports(['apps/server/src/**'], [MODULE_INTERNALS]),
  restrictImports(['apps/server/src/modules/**'], [SIBLING_INTERNALS]),
  restrictImports(
    ['apps/server/src/modules/**/*[qQ]ueries.ts'],
    [SIBLING_INTERNALS, UPPER_SERVER_LAYERS],
  ),
  restrictImports(['apps/mobile/src/**'], [FEATURES, NATIVE_ADAPTERS]),
  restrictImports(['apps/mobile/src/native/**'], [FEATURES]),
  restrictImports(
    ['apps/mobile/app/**', 'apps/mobile/src/features/**'],
    [FEATURE_INTERNALS, NATIVE_ADAPTERS],
  ),

  // Code that runs on Hermes. Node and the browser preview accept all of these.
  {
    files: ['apps/mobile/{app,src}/**', 'packages/contract/src/**'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
        { property: 'formatToParts' },
        { property: 'formatRange' },
        { property: 'toSorted' },
        { property: 'groupBy' },
        { property: 'fromAsync' },
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens a screen once for a double tap.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function-valued style.',
        },
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: 'Use a ternary: a leaked 0 or empty string outside <Text> crashes the app.',
        },
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes has no reliable compact notation.',
        },
      ],
      'react-native/no-raw-text': 'error',
    },
  },
]);
