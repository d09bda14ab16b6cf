import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {assertNoConsoleMessages, recordConsoleMessages} from './consoleGuard';

setUpTests();
configure({asyncUtilTimeout: 10_000});

// The library's own cleanup first yields to pending timers, whose updates then
// run outside act().
afterEach(cleanupAsync);

['error', 'warn'].forEach(recordConsoleMessages);
afterEach(assertNoConsoleMessages);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));

// The worklets in these libraries' CommonJS builds do not run under Jest.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
);

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 100, height: 100}),
}));

// The test renderer has no native views, and a sheet's scroll view needs a tag.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
