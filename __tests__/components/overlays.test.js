import {renderHook, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {useAndroidBackButton} from '../../src/hooks/useAndroidBackButton';
import {pressControl} from '../support/pressControl';
import {renderApp} from '../support/renderApp';

test('screen readers cannot reach the screen until its sheet closes', async () => {
  await renderApp({route: 'Account'});

  await pressControl('Alterar senha');
  expect(screen.queryByRole('button', {name: 'Sair da conta'})).toBeNull();

  await pressControl('Fechar');
  expect(screen.getByRole('button', {name: 'Sair da conta'})).toBeOnTheScreen();
});

test("a render keeps a sheet's position among the back button's listeners", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onLatestPress = jest.fn();
  const {rerender} = renderHook(useAndroidBackButton, {
    initialProps: jest.fn(),
  });

  rerender(onLatestPress);
  platform.restore();
  addListener.mock.calls[0][1]();

  expect(addListener).toHaveBeenCalledTimes(1);
  expect(onLatestPress).toHaveBeenCalledTimes(1);
});
