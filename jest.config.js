const esmPackagePatterns = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',

  '@formatjs',
  'country-flag-icons',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${esmPackagePatterns.join('|')}|lucide-react-native)/)`,
  ],
  testTimeout: 60_000,
};
