const {readdirSync} = require('node:fs');
const {join} = require('node:path');

const TESTS = ['test/**', '**/__tests__/**'];
const features = readdirSync(join(__dirname, 'src/features'));

const forbid = (target, from) => ({target, from});
const inSrc = (...folders) => folders.map(folder => `src/${folder}`);

// Imports point one way: features → services → domain, ports → contract.
const zones = [
  forbid(
    [
      'src',
      'App.tsx',
      'index.js',
      'contract',
      'functions',
      'model',
      'extensions',
    ],
    ['dev', 'test'],
  ),
  forbid(['src', 'App.tsx'], ['model', 'functions', 'extensions']),
  forbid(['contract', 'model', 'functions/src'], ['src']),
  forbid(
    [
      'App.tsx',
      ...inSrc(
        'features',
        'navigation',
        'shared',
        'services',
        'domain',
        'ports',
      ),
    ],
    inSrc('native'),
  ),
  forbid(inSrc('shared', 'services', 'native'), inSrc('features')),
  forbid(inSrc('services'), inSrc('navigation', 'shared/components')),
  forbid(
    inSrc('domain', 'ports'),
    inSrc('features', 'navigation', 'services', 'shared'),
  ),
  ...features.map(name => ({
    ...forbid(`src/features/${name}`, 'src/features'),
    except: [name],
  })),
];

const missingOnPhones = name => ({
  name,
  message: "The phone's JavaScript engine lacks this or gets it wrong.",
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'test-results/'],
  settings: {
    'import/resolver': {
      node: {extensions: ['.ts', '.tsx', '.js'], preserveSymlinks: false},
    },
  },
  rules: {
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', 'index.js'],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': ['error', {zones, basePath: __dirname}],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**', 'contract/**', 'model/src/**', 'App.tsx'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'URL',
            'URLSearchParams',
            'crypto',
            'TextDecoder',
            'structuredClone',
          ].map(missingOnPhones),
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
        ],
      },
    },
    {
      // iOS extensions run this code in a bare JavaScript context.
      files: ['src/domain/**', 'contract/**', 'model/src/**'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react-native*', 'firebase*', 'node:*']},
        ],
      },
    },
    {files: TESTS, env: {jest: true, node: true}},
  ],
};
