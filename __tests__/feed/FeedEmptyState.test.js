import {screen} from '@testing-library/react-native';
import FeedEmptyState from '../../src/screens/feed/FeedEmptyState';
import {apiMock, buildPage, deferResponse, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const RUNNING_RULE = {active: true, is_paused: false};
const INACTIVE_RULE = {active: false, is_paused: false};
const PAUSED_RULE = {active: true, is_paused: true};

test('the button appears only when the rules have decided its destination', async () => {
  const sendRules = deferResponse('/rules');
  const {navigate} = await renderScreen(<FeedEmptyState filter="all" />);
  expect(screen.queryByRole('button')).toBeNull();

  sendRules(buildPage([]));
  await pressButton('Conferir perfil');

  expect(navigate).toHaveBeenCalledWith('RuleForm', undefined);
});

test.each([
  [[RUNNING_RULE], /mais palavras-chave/],
  [[INACTIVE_RULE], /Sua regra está desativada/],
  [[INACTIVE_RULE, INACTIVE_RULE], /Suas 2 regras estão desativadas/],
  [[RUNNING_RULE, PAUSED_RULE], /há regras desativadas ou pausadas/],
])('the message names the cause for the rules %j', async (rules, message) => {
  apiMock.onGet('/rules').reply(200, buildPage(rules));

  await renderScreen(<FeedEmptyState filter="all" />);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
