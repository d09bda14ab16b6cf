import {screen, waitFor} from '@testing-library/react-native';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import BuyerActions from '../../src/screens/search/BuyerActions';
import {readSavedSearch} from '../../src/screens/search/searchFilters';
import SearchScreen from '../../src/screens/search/SearchScreen';
import {buildNotice} from '../notice/factories';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {stubSearchRoutes, submitSearch, waitForSearch} from './searchSupport';

const EMPTY_SEARCH = {
  q: '',
  is_spelling_exact: false,
  excluded_synonym: [],
  uf: [],
  municipality: [],
  origin_municipality: null,
  radius_km: null,
  agency_cnpj: [],
  unit_name: [],
  modality: [],
  portal: [],
  min_value: null,
  max_value: null,
  deadline_from: null,
  deadline_to: null,
  is_small_business_only: false,
  is_price_registration: null,
};
const RULE = {
  id: 'rule-1',
  name: 'Limpeza',
  active: true,
  search: {...EMPTY_SEARCH, q: 'limpeza', min_value: '1000.00'},
  agency_name: null,
  municipality_details: [],
  origin_details: null,
};
const NOTICE = buildNotice({
  agency: 'Ebserh',
  agency_cnpj: '15126437000143',
  unit_name: 'Hospital Antônio Pedro',
});

async function submitRule() {
  await pressControl('Criar regra');
  await screen.findByText(/^Estamos /);
  return getRequestBodies('post', '/rules')[0];
}

beforeEach(() => {
  stubSearchRoutes();
  apiMock.onPost('/rules').reply(201, {id: 'rule-1'});
});

test('a saved search keeps its text and its filters', async () => {
  await renderScreen(SearchScreen);
  submitSearch('pneu -recapagem');
  await pressControl('ME/EPP');
  await pressControl('Estado');
  await pressControl('São Paulo (SP)', 'checkbox');
  await pressControl('Aplicar');

  await pressControl('Monitorar esta busca');

  expect(await submitRule()).toEqual({
    name: 'Pneu -recapagem · SP · ME/EPP',
    search: {
      ...EMPTY_SEARCH,
      q: 'pneu -recapagem',
      uf: ['SP'],
      is_small_business_only: true,
    },
  });
});

test('the sheet says what is left out', async () => {
  await renderScreen(SearchScreen, {params: {search: readSavedSearch(RULE)}});

  await pressControl('Monitorar esta busca');

  expect(
    await screen.findByText('Licitações com valor sigiloso ou não informado'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/encerradas, suspensas/)).toBeOnTheScreen();
});

test('filters alone promise no alert', async () => {
  await renderScreen(SearchScreen);
  await pressControl('ME/EPP');

  await pressControl('Monitorar esta busca');

  expect(await screen.findByText(/não gera avisos/)).toBeOnTheScreen();
});

test.each([
  [/^Seguir este órgão/, 'Ebserh', []],
  [/^Seguir esta unidade/, NOTICE.unit_name, [NOTICE.unit_name]],
])('%s saves a search for the buyer', async (label, name, unitNames) => {
  await renderScreen(<BuyerActions notice={NOTICE} />);

  await pressControl(label);

  expect(await submitRule()).toMatchObject({
    name,
    search: {q: '', agency_cnpj: ['15126437000143'], unit_name: unitNames},
  });
});

test('a Viewer sees the tenders of an agency but cannot follow it', async () => {
  await renderScreen(<BuyerActions notice={NOTICE} />, {role: 'viewer'});

  expect(screen.getByText('Ver licitações deste órgão')).toBeOnTheScreen();
  expect(screen.queryByText('Seguir este órgão')).toBeNull();
});

test('the rule of a saved search is edited in Search', async () => {
  apiMock.onGet('/rules').reply(200, buildPage([RULE]));
  const {navigate} = await renderScreen(RuleFormScreen, {
    params: {ruleId: RULE.id},
  });

  await pressControl('Editar na busca');

  expect(navigate).toHaveBeenCalledWith('Home', {
    screen: 'Search',
    params: {search: {...readSavedSearch(RULE), rule: RULE}},
  });
});

test("an edit replaces a teammate's search only when saved again", async () => {
  const current = {...RULE, search: {...RULE.search, q: 'papel'}};
  apiMock
    .onPatch('/rules/rule-1')
    .replyOnce(409, {code: 'edit_conflict', current})
    .onPatch('/rules/rule-1')
    .reply(200, RULE);
  await renderScreen(SearchScreen, {
    params: {search: {...readSavedSearch(RULE), rule: RULE}},
  });
  await waitForSearch({q: 'limpeza', min_value: '1000.00'});
  submitSearch('pneu');

  await pressControl('Atualizar a regra');
  await pressControl('Salvar');
  await screen.findByText(/Outra pessoa alterou esta regra/);
  await pressControl('Salvar');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/rules/rule-1')).toMatchObject([
      {search: {q: 'pneu'}, previous: {search: {q: 'limpeza'}}},
      {search: {q: 'pneu'}, previous: {search: {q: 'papel'}}},
    ]),
  );
});
