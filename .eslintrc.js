const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

const iconBarrelRule = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
  allowTypeImports: true,
};

// These pass in Jest and Chromium but are missing from Hermes or React Native.
const hermesMessage = 'Hermes or React Native does not implement this API.';
const missingGlobals = ['structuredClone', 'TextDecoder', 'crypto', 'document', 'localStorage'];
const missingProperties = [
  ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
  ...['formatToParts', 'formatRange', 'toSorted', 'toReversed', 'toSpliced'].map(property => ({
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'server/', 'src/generated/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'import/no-duplicates': 'error',
    'import/consistent-type-specifier-style': ['error', 'prefer-top-level'],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**', 'dev/**/*.ts', 'dev/**/*.tsx', 'scripts/**/*.ts'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: testFiles,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: ['./src', './index.js'], from: ['./dev', './test'] },
              { target: './src/domain', from: './src', except: ['./domain', './generated'] },
              {
                target: [
                  'api',
                  'components',
                  'context',
                  'hooks',
                  'i18n',
                  'platform',
                  'storage',
                ].map(directory => `./src/${directory}`),
                from: './src/screens',
              },
            ],
          },
        ],
        '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrelRule] }],
        'no-restricted-globals': [
          'error',
          ...missingGlobals.map(name => ({ name, message: hermesMessage })),
          { name: '__DEV__', message: 'Hand stand-ins in from an entry point in dev/.' },
        ],
        'no-restricted-properties': [
          'error',
          ...missingProperties.map(entry => ({ ...entry, message: hermesMessage })),
        ],
        'no-restricted-syntax': [
          'error',
          { selector: 'Property[key.name="signDisplay"]', message: hermesMessage },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: testFiles,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              { group: ['react', 'react-*', '@react-*/*', 'axios'], message: 'domain/ is pure.' },
            ],
          },
        ],
      },
    },
    { files: ['dev/preview/**', 'test/e2e/**', 'test/screenshots/**'], env: { browser: true } },
    {
      files: [...testFiles, 'test/**'],
      env: { jest: true, node: true },
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'off',
        'jest/consistent-test-it': ['error', { fn: 'test', withinDescribe: 'test' }],
      },
    },
  ],
};
