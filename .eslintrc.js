const fs = require('node:fs');
const path = require('node:path');

const sourceDirectories = fs
  .readdirSync(path.join(__dirname, 'src'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const features = sourceDirectories.filter(name => /^\d/.test(name)).sort();
const sharedDirectories = sourceDirectories.filter(name => !features.includes(name) && name !== 'navigation');
const toPaths = names => names.map(name => `./src/${name}`);

const IMPORT_ZONES = [
  ...features.slice(0, -1).map((feature, index) => ({
    target: `./src/${feature}`,
    from: toPaths(features.slice(index + 1)),
    message: 'A feature imports only lower-numbered features. Reach other screens by route name.',
  })),
  { target: toPaths(sharedDirectories), from: toPaths(features), message: 'Shared code imports no feature.' },
  { target: toPaths([...features, ...sharedDirectories]), from: './src/navigation', except: ['./routes.ts'] },
  { target: ['./src', './index.js'], from: './dev', message: 'Release code never imports dev/.' },
  {
    target: toPaths(sourceDirectories.filter(name => name !== 'platform')),
    from: './src/platform/native',
    message: 'Use the adapters that the entry point passes in.',
  },
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-add-calendar-event',
  'react-native-app-auth',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-notifications',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-print',
  'react-native-restart',
  'react-native-share',
  'react-native-webview',
];

// Browser and Node globals that Hermes lacks.
const MISSING_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'Buffer',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'import/order': [
      'error',
      {
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
      },
    ],
    'import/no-duplicates': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
        'no-restricted-globals': ['error', ...MISSING_GLOBALS],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**', '*.test.*'],
      rules: { 'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }] },
    },
    { files: ['*.mjs'], env: { node: true }, parserOptions: { sourceType: 'module', ecmaVersion: 'latest' } },
    { files: ['jest.setup.js'], env: { jest: true } },
  ],
};
