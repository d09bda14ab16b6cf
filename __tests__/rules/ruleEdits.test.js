import {screen} from '@testing-library/react-native';
import {act} from 'react';
import {openRoute} from '../../src/navigation/openRoute';
import {apiMock, buildPage} from '../support';
import {pressButton} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {renderForm, saveRule, typeText} from './ruleForm';

const PATH = '/rules/rule-1';
const RULE = {id: 'rule-1', name: 'Pneus', keywords: ['pneu OU aro']};
const ROUTE = {name: 'RuleForm', params: {ruleId: RULE.id}};

test('a rule reopened on a slow connection shows the edit that was just saved', async () => {
  apiMock.onGet('/rules').reply(200, buildPage([RULE]));
  apiMock.onPatch(PATH).reply(200, {...RULE, name: 'Frota'});
  await renderApp({route: ROUTE.name, params: ROUTE.params});
  await typeText('Nome da regra', 'Frota');
  apiMock.onGet('/rules').reply(() => new Promise(() => {}));
  await saveRule('patch', PATH);

  await act(async () => openRoute(ROUTE));

  expect(await screen.findByLabelText('Nome da regra')).toHaveDisplayValue(
    'Frota',
  );
});

test('the replaced keywords are sent as the server spells them', async () => {
  await renderForm({rules: [RULE], params: ROUTE.params});

  await typeText('Palavras-chave', 'roda');

  expect(await saveRule('patch', PATH)).toEqual({
    keywords: ['pneu ou aro ou roda'],
    previous: {keywords: ['pneu OU aro']},
  });
});

test('a conflict of keywords shows the words that differ', async () => {
  await renderForm({rules: [RULE], params: ROUTE.params});
  apiMock.onPatch(PATH).reply(409, {
    code: 'edit_conflict',
    conflicts: [{field: 'keywords'}],
    current: {...RULE, keywords: ['pneu ou aro ou calota']},
  });

  await typeText('Palavras-chave', 'roda');
  await pressButton('Salvar');

  expect(await screen.findByText('roda 2 palavras em comum')).toBeOnTheScreen();
  expect(screen.getByText('calota 2 palavras em comum')).toBeOnTheScreen();
});
