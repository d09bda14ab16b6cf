import {fireEvent, screen} from '@testing-library/react-native';

import MemberActions from '../../src/screens/members/MemberActions';
import OrganizationScreen from '../../src/screens/organization/OrganizationScreen';
import {apiMock, renderScreen, USER} from '../support';

const CO_OWNER = {
  id: 'member-2',
  user_id: 'user-2',
  name: 'Bruno Lima',
  role: 'owner',
  status: 'active',
};
const WARNING = 'A empresa volta ao plano gratuito';

function renderActions(solePayerId) {
  apiMock.onGet('/billing').reply(200, {sole_payer_id: solePayerId});
  return renderScreen(<MemberActions member={CO_OWNER} onClose={() => {}} />);
}

test.each([
  ['demoting', 'radio', 'Analista'],
  ['removing', 'button', 'Remover da equipe'],
])('%s the paying Owner warns first', async (_, role, name) => {
  await renderActions(CO_OWNER.user_id);

  fireEvent.press(await screen.findByRole(role, {name}));

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  expect([...apiMock.history.patch, ...apiMock.history.delete]).toEqual([]);
});

test('demoting an Owner who does not pay has no warning', async () => {
  await renderActions(USER.id);

  fireEvent.press(await screen.findByRole('radio', {name: 'Analista'}));

  await screen.findByRole('button', {name: 'Confirmar', busy: false});
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('the paying Owner is warned before leaving', async () => {
  apiMock.onGet('/billing').reply(200, {sole_payer_id: USER.id});
  await renderScreen(OrganizationScreen);

  fireEvent.press(await screen.findByRole('button', {name: 'Sair da empresa'}));

  expect(
    await screen.findByText(/É a sua assinatura que cobre/),
  ).toBeOnTheScreen();
});
