import {act, renderHook, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, TextInput} from 'react-native';

import {ConfirmDialog, Screen} from '../../src/components';
import {useScrollToFocusedInput} from '../../src/hooks/useScrollToFocusedInput';
import {showToast} from '../../src/stores/toastStore';
import {renderScreen} from '../support';

function showKeyboard() {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );
}

function buildElement(top, bottom) {
  return {getBoundingClientRect: () => ({top, bottom})};
}

afterEach(() => {
  jest.useRealTimers();
});

test('a toast appears above the keyboard', async () => {
  await renderScreen(<Screen />);

  showKeyboard();
  await act(async () => showToast({message: 'Falhou'}));

  expect(screen.UNSAFE_getByProps({duration: 4000}).props.wrapperStyle).toEqual(
    {bottom: 372},
  );
});

test('a dialog closes the keyboard that would cover its buttons', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(<ConfirmDialog isOpen title="Excluir?" />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['a visible field stays in position', 150, 200, []],
  ['a field under the footer scrolls above it', 380, 430, [[{y: 152}]]],
  ['a tall field keeps its first line visible', 200, 700, [[{y: 120}]]],
])('when the keyboard opens, %s', (_title, top, bottom, expectedCalls) => {
  jest.useFakeTimers();
  TextInput.State = {currentlyFocusedInput: () => buildElement(top, bottom)};
  const scrollTo = jest.fn();
  const scrollRef = renderHook(() => useScrollToFocusedInput(70)).result
    .current;
  scrollRef.current = {
    ...buildElement(100, 400),
    getInnerViewRef: () => buildElement(80, 900),
    contains: () => true,
    scrollTo,
  };

  showKeyboard();
  jest.runAllTimers();

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
