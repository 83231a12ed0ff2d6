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
  testTimeout: 60_000,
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
