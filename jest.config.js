const { availableParallelism } = require('node:os');

const { compilerOptions } = require('./tsconfig.json');

/** Name prefixes of the packages that ship untranspiled or as ES modules only. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '@exodus/bytes',
  '@expo',
  '@maplibre',
  '@nodable',
  '@react-native',
  'd3-',
  'expo',
  'flatbush',
  'flatqueue',
  'html-encoding-sniffer',
  'internmap',
  'nanoid',
  'react-native',
  'standard-navigation',
  'suncalc',
];

const sharedOptions = {
  moduleNameMapper: Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      target.replace('./', '<rootDir>/').replace('*', '$1'),
    ]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Components and device adapters run once under each phone preset. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setup/setUpNativeModules.ts',
      '<rootDir>/dev/testing/setup/setUpPhoneTests.ts',
    ],
  };
}

module.exports = {
  // The first screen test of a run also compiles the whole app.
  testTimeout: 180_000,
  // A container can report the cores of its host.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup/setUpPropertyTests.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
