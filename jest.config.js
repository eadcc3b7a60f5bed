// These packages ship ES modules or Flow, which Jest has to transform.
const transformedPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    testEnvironment: '<rootDir>/test/app/environment.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/app/nativeMocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/app/lifecycle.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

// A .test.tsx file renders screens or calls native modules, so it runs for both platforms.
module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/client/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/client/**/*.test.tsx']),
  ],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
};
