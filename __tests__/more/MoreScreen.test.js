import {screen} from '@testing-library/react-native';
import MoreScreen from '../../src/screens/more/MoreScreen';
import {renderScreen} from '../support';

test('the rules come before the other entries', async () => {
  await renderScreen(MoreScreen);

  const [firstEntry] = screen.getAllByText(/^(Perfil e regras|Painel|Agenda)$/);

  expect(firstEntry).toHaveTextContent('Perfil e regras');
});

test('the free tier sees that the market section needs a plan', async () => {
  await renderScreen(MoreScreen, {tier: 'free'});

  expect(await screen.findByText('Para assinantes')).toBeOnTheScreen();
});

test('a subscriber sees no such badge', async () => {
  await renderScreen(MoreScreen, {tier: 'premium'});

  await screen.findByText('Ativa');
  expect(screen.queryByText('Para assinantes')).not.toBeOnTheScreen();
});
