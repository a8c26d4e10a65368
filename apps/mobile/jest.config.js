const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Without it, Expo replaces fetch with its native implementation, which is an empty stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    // Adds the illustrations to the packages that the preset transforms.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@lobehub|'),
    ),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpEnvironment.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/startBackend.ts',
  globalTeardown: '<rootDir>/tests/support/stopBackend.ts',
  // On two cores the default is one worker, which waits for the server much of the time.
  maxWorkers: 2,
  testTimeout: 120_000,
};
