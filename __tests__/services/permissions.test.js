import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

import {
  notificationPermission,
  permissions,
} from '../../src/services/permissions';

const mockStoredValues = new Map();

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async key => mockStoredValues.get(key) ?? null,
  setItemAsync: async (key, value) => mockStoredValues.set(key, value),
}));

beforeEach(() => mockStoredValues.clear());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the iOS status %s is %s', async (status, expected) => {
  Platform.OS = 'ios';
  check.mockResolvedValue(status);

  expect(await permissions.getCameraState()).toBe(expected);
});

describe('on Android, where the status is always "denied"', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    check.mockResolvedValue('denied');
    request.mockResolvedValue('denied');
  });

  test('the state is undetermined before a request', async () => {
    expect(await permissions.getCameraState()).toBe('undetermined');
  });

  test('the state is denied after a refusal', async () => {
    await permissions.requestCamera();

    expect(await permissions.getCameraState()).toBe('denied');
  });
});

test('an accepted notification request is granted', async () => {
  expect(await notificationPermission.request()).toBe('granted');
});
