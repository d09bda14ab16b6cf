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
  deleteItemAsync: async key => mockStoredValues.delete(key),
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

describe('on Android, where a check never reports "blocked"', () => {
  async function answerPrompt(status) {
    request.mockResolvedValue(status);
    await permissions.requestCamera();
  }

  beforeEach(() => {
    Platform.OS = 'android';
    check.mockResolvedValue('denied');
  });

  test('the state is undetermined before a request', async () => {
    expect(await permissions.getCameraState()).toBe('undetermined');
  });

  test.each([
    ['an "only this time" grant that has ended', 'granted', 'undetermined'],
    ['a denial that allows another prompt', 'denied', 'undetermined'],
    ['a final denial', 'blocked', 'denied'],
  ])('after %s (%s), the state is %s', async (_, status, expected) => {
    await answerPrompt(status);

    expect(await permissions.getCameraState()).toBe(expected);
  });

  test('a refusal is cleared by opening the settings', async () => {
    await answerPrompt('blocked');

    await permissions.openSettings();

    expect(await permissions.getCameraState()).toBe('undetermined');
  });

  test('a refusal is cleared by a later grant', async () => {
    await answerPrompt('blocked');
    check.mockResolvedValueOnce('granted');

    expect(await permissions.getCameraState()).toBe('granted');
    expect(await permissions.getCameraState()).toBe('undetermined');
  });
});

test('an accepted notification request is granted', async () => {
  expect(await notificationPermission.request()).toBe('granted');
});
