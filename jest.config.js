const { availableParallelism } = require('node:os');

// jest-expo replaces global fetch with a mock unless this is set; tests call a loopback server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  '@gorhom',
  '@?expo',
  'standard-navigation',
  'react-error-boundary',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  // Metro resolves the source too. The CommonJS build's worklets capture all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, Babel transforms run inside the first test of a file.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
