const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  bootstrap: ['features', 'map', 'ui', 'state', 'data', 'services', 'core'],
  features: ['map', 'ui', 'state', 'data', 'services', 'core'],
  map: ['ui', 'state', 'data', 'services', 'core'],
  ui: ['core'],
  state: ['data', 'services', 'core'],
  data: ['services', 'core'],
  device: ['services', 'core'],
  services: ['core'],
  core: [],
};

/** Native packages that only src/device may import. */
const DEVICE_PACKAGES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-task-manager',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const releaseZone = {
  target: ['./src', './app', './index.ts'],
  from: ['./dev', './e2e', './bench'],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/public/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    settings: {
      'import/internal-regex': `^@(assets|dev|${Object.keys(ALLOWED_IMPORTS_BY_LAYER).join('|')})/`,
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports the same faults without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/**', 'app/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_PACKAGES }] },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: [...TEST_FILES, 'src/ui/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Use a color token from @ui/tokens instead of a literal.',
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react-native*', 'expo*', '@expo*', '@maplibre*', 'node:*'] },
      ],
      'no-restricted-globals': ['error', 'fetch', 'performance', 'setInterval', 'setTimeout'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  prettierConfig,
]);
