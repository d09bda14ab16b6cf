import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const SAVED_SEARCH = {
  id: 'rule-1',
  name: 'Pregões de SP',
  keywords: ['papel'],
  ufs: ['SP'],
  is_region_required: false,
  min_value: '5000.00',
  modality_codes: [6],
  modality_names: ['Pregão eletrônico'],
  portals: ['BLL'],
};
const PREVIEW = {
  feed_count: 1284,
  alert_count: 2,
  examples: [],
  near_miss_count: 0,
  near_misses: [],
  keyword_join: null,
};

async function renderForm({rules = [], preview, suggestions, ...options} = {}) {
  apiMock.onGet('/rules').reply(200, buildPage(rules));
  apiMock.onPost('/rules').reply(201, {});
  apiMock.onPut('/rules/rule-1').reply(200, {});
  apiMock.onPost('/rules/preview').reply(200, {...PREVIEW, ...preview});
  apiMock
    .onPost('/rules/suggestions')
    .reply(200, {cnaes: [], keywords: [], ...suggestions});
  return renderScreen(RuleFormScreen, options);
}

async function typeKeywords(text) {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Palavras-chave'),
    text,
  );
}

async function pickState(name) {
  await pressButton('Estados');
  await fireEventAsync.press(await screen.findByLabelText(name));
  await pressButton('Aplicar');
}

async function saveRule(method = 'post', path = '/rules') {
  await pressButton('Salvar');
  await screen.findByText('Regra salva.');
  return getRequestBodies(method, path)[0];
}

test('typed keywords are split at commas and saved without being added', async () => {
  await renderForm();

  await typeKeywords('cabo 2,5 mm, lâmpada; lâmpada,');

  expect((await saveRule()).keywords).toEqual(['cabo 2,5 mm', 'lâmpada']);
});

test.each([
  ['no criteria', '', /ao menos uma palavra-chave/],
  [
    '31 keywords',
    Array.from({length: 31}, (_, index) => `item${index}`).join(),
    /no máximo 30/,
  ],
])('a rule with %s is not sent', async (_name, text, message) => {
  await renderForm();

  await typeKeywords(text);
  await pressButton('Salvar');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/rules')).toEqual([]);
});

test('the 7-day count follows the typing', async () => {
  await renderForm();

  await typeKeywords('papel');

  expect(await screen.findByText('1.284')).toBeOnTheScreen();
});

test('suggested codes and keywords are added in one tap each', async () => {
  await renderForm({
    suggestions: {
      cnaes: [{code: '4761003', name: 'Papelaria'}],
      keywords: ['caneta'],
    },
  });

  await typeKeywords('papel');
  await pressButton('Adicionar Papelaria');
  await pressButton('Adicionar caneta');

  expect(await saveRule()).toMatchObject({
    cnae_codes: ['4761003'],
    keywords: ['caneta', 'papel'],
  });
});

test('diluted keywords are joined in one tap', async () => {
  const join = {
    keywords: ['papel ou caneta'],
    feed_count: 1284,
    alert_count: 40,
  };
  await renderForm({preview: {keyword_join: join}});

  await typeKeywords('papel, caneta');
  expect(
    await screen.findByText(/alertas iriam de 2 para 40/),
  ).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Juntar com “ou”'));

  expect((await saveRule()).keywords).toEqual(['papel ou caneta']);
});

test('the first region turns the region switch on', async () => {
  await renderForm();

  await pickState(/Bahia/);

  expect(await saveRule()).toMatchObject({
    ufs: ['BA'],
    is_region_required: true,
  });
});

test('a second region leaves the region switch off', async () => {
  await renderForm({params: {initialValues: {ufs: ['SP']}}});

  await pickState(/Bahia/);

  expect(await saveRule()).toMatchObject({
    ufs: ['SP', 'BA'],
    is_region_required: false,
  });
});

test('editing keeps the filters of a saved search that were not removed', async () => {
  await renderForm({rules: [SAVED_SEARCH], params: {ruleId: 'rule-1'}});

  await pressButton('Remover Pregão eletrônico');

  expect(await saveRule('put', '/rules/rule-1')).toMatchObject({
    modality_codes: [],
    portals: ['BLL'],
    min_value: '5000.00',
  });
});

test('saving the first rule asks for the push permission and closes the form', async () => {
  const {services, goBack} = await renderForm({
    params: {isFirstRun: true},
    device: {pushPermission: 'undetermined'},
  });

  await typeKeywords('papel');
  await saveRule();

  await waitFor(() =>
    expect(services.device.getState().pushPermission).toBe('granted'),
  );
  expect(goBack).toHaveBeenCalledTimes(1);
});

test('a failed save keeps the input', async () => {
  await renderForm();
  apiMock.onPost('/rules').networkError();

  await typeKeywords('papel');
  await pressButton('Salvar');

  expect(await screen.findByText(/Verifique sua conexão/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('papel')).toBeOnTheScreen();
});

test('a rule is deleted after confirmation', async () => {
  await renderForm({rules: [SAVED_SEARCH], params: {ruleId: 'rule-1'}});
  apiMock.onDelete('/rules/rule-1').reply(204);

  await pressButton('Excluir regra');
  await pressButton('Excluir');

  expect(await screen.findByText('Regra excluída.')).toBeOnTheScreen();
});

test('a second rule on the free tier leads to the plans', async () => {
  const {navigate} = await renderForm({rules: [SAVED_SEARCH], tier: 'free'});

  await pressButton('Ver planos');

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'rules'});
});
