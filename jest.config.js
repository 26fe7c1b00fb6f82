// Name prefixes of the packages that are published as ES modules or untransformed source.
const UNTRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@noble',
  '@reduxjs',
  'color',
  'immer',
  'nanoevents',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSFORMED_PACKAGES.join('|')})`,
      '/plugin/',
      'babel-preset',
    ],
  })),
};
