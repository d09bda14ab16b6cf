const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const RELEASE_FILES = ['index.js', 'App.js', 'src/**/*.js', 'modules/**/*.js'];

// The preview and Jest have all of these, so only the linter can catch them.
const BROWSER_ONLY_GLOBALS = [
  'alert',
  'confirm',
  'crypto',
  'document',
  'DOMParser',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const UNSUPPORTED_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'toSorted'},
];
const UNSUPPORTED_MESSAGE = 'Hermes on a phone may not provide it.';

const RESTRICTED_IMPORTS = {
  paths: [
    '@brazilian-utils/brazilian-utils',
    '@expo-google-fonts/inter',
    '@expo-google-fonts/montserrat',
    '@expo-google-fonts/oswald',
  ].map(name => ({
    name,
    message: 'Import a subpath: Metro bundles the whole package root.',
  })),
  patterns: [
    {
      group: ['**/dev/**', 'react-dom', 'react-native-web'],
      message: 'Only a dev entry point may import this.',
    },
  ],
};
const UPPER_LAYER_IMPORTS = {
  group: ['**/hooks/**', '**/navigation/**', '**/screens/**'],
  message: 'This layer imports src/api and src/offline, never the reverse.',
};

module.exports = [
  {
    ignores: [
      '.expo/',
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'server/',
      'src/api/schema.d.ts',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: RELEASE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY_GLOBALS.map(name => ({
          name,
          message: UNSUPPORTED_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map(restriction => ({
          ...restriction,
          message: UNSUPPORTED_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', RESTRICTED_IMPORTS],
    },
  },
  {
    files: ['src/api/**/*.js', 'src/offline/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...RESTRICTED_IMPORTS,
          patterns: [...RESTRICTED_IMPORTS.patterns, UPPER_LAYER_IMPORTS],
        },
      ],
    },
  },
  {
    files: ['dev/web/**', 'dev/webEntry.js', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['*.config.js', '__tests__/**', 'dev/scripts/**', 'e2e/**'],
    languageOptions: {globals: globals.node},
  },
  {
    // Playwright's fixture callback is named `use`, and it is not a React hook.
    files: ['e2e/**'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
];
