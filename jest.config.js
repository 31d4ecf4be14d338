const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'd3-[^/]+',
  'lodash-es',
  'uqr',
  'uuid',
];

const sharedOptions = {
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/.cache'],
};

module.exports = {
  testTimeout: 30_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupUiTests.ts'],
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    },
  ],
};
