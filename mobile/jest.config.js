const SHIPPED_UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  'uniwind',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'jail-monkey',
  '@noble',
  'marked',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__test__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__test__/support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__test__/support/noStyles.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNTRANSPILED.join('|')})`],
  testTimeout: 60_000,
};
