import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import CalendarSubscriptionScreen from '../../src/screens/agenda/CalendarSubscriptionScreen';
import {apiMock, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const PATH = '/agenda/subscription';
const URL = 'https://api.example.com/calendars/secret.ics';

function renderSubscription({isActive}) {
  const subscription = {is_active: isActive, last_read_at: null};
  apiMock.onGet(PATH).reply(() => [200, subscription]);
  apiMock.onPost(PATH).reply(() => {
    subscription.is_active = true;
    return [201, {url: URL}];
  });
  apiMock.onDelete(PATH).reply(() => {
    subscription.is_active = false;
    return [204];
  });
  return renderScreen(CalendarSubscriptionScreen);
}

test('a new address opens in the calendar of an iPhone', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderSubscription({isActive: false});

  await pressButton('Criar endereço');
  await pressButton('Abrir no Calendário');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'webcal://api.example.com/calendars/secret.ics',
  );
});

test('an active address is replaced only after a confirmation', async () => {
  await renderSubscription({isActive: true});

  await pressButton(/Gerar novo endereço/);
  expect(apiMock.history.post).toEqual([]);
  await pressButton('Gerar novo');

  expect(await screen.findByText(URL)).toBeOnTheScreen();
});

test('a revoked address leaves the screen', async () => {
  await renderSubscription({isActive: false});
  await pressButton('Criar endereço');

  await pressButton(/Desativar endereço/);
  await pressButton('Desativar');

  await waitFor(() => expect(screen.queryByText(URL)).not.toBeOnTheScreen());
  expect(await screen.findByText('Criar endereço')).toBeOnTheScreen();
});
