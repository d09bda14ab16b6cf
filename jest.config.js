const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'expo',
  'react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  testEnvironment: './__tests__/support/environment.js',
  // The first render in a file also compiles the lazily required modules.
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
  ],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
};
