import {screen} from '@testing-library/react-native';
import CatalogScreen from '../../src/screens/catalog/CatalogScreen';
import PastAwardsOfferScreen from '../../src/screens/market/PastAwardsOfferScreen';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';

const OFFER_PATH = '/past-awards/offer';
const ACCEPT_PATH = `${OFFER_PATH}/accept`;

function stubOffer(overrides) {
  apiMock.onGet(OFFER_PATH).reply(200, {
    is_available: true,
    award_count: 30,
    purchase_count: 9,
    total_value: '250000.00',
    products: [
      {key: 'papel', name: 'Papel toalha', award_count: 20},
      {key: 'sabonete', name: 'Sabonete', award_count: 10},
    ],
    rule: {trade_names: ['Limpeza e higiene'], ufs: ['SP', 'MG']},
    ...overrides,
  });
}

function renderOffer() {
  stubOffer();
  apiMock.onPost(ACCEPT_PATH).reply(({data}) => {
    const {product_keys: keys, creates_rule: createsRule} = JSON.parse(data);
    return [200, {new_item_count: keys.length, is_rule_created: createsRule}];
  });
  return renderScreen(PastAwardsOfferScreen, {tier: 'free'});
}

test("the first rule's form offers the company's past awards", async () => {
  stubOffer();
  const {navigate} = await renderScreen(RuleFormScreen, {
    params: {isFirstRun: true},
    tier: 'free',
  });
  await screen.findByText('Seu CNPJ já venceu 9 licitações');

  await pressButton('Ver sugestão');

  expect(navigate).toHaveBeenCalledWith('PastAwardsOffer', undefined);
});

test('an empty catalog offers them after the rule exists', async () => {
  stubOffer({rule: null});
  apiMock.onGet('/catalog').reply(200, {...buildPage([]), total_count: 0});

  await renderScreen(CatalogScreen);

  expect(
    await screen.findByText(/Podemos montar seu catálogo/),
  ).toBeOnTheScreen();
});

test('accepting creates the rule and the catalog, and opens the Feed', async () => {
  const {navigate} = await renderOffer();

  await pressButton('Usar a sugestão');

  expect(
    await screen.findByText('Regra criada. 2 itens entraram no catálogo.'),
  ).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith('Home', {screen: 'Feed'});
});

test('only what stays selected is sent', async () => {
  await renderOffer();
  await pressControl('Sabonete', 'checkbox');
  await pressControl('Criar minha primeira regra', 'switch');

  await pressButton('Usar a sugestão');

  await screen.findByText('1 item entrou no catálogo.');
  expect(getRequestBodies('post', ACCEPT_PATH)).toEqual([
    {product_keys: ['papel'], creates_rule: false},
  ]);
});

test('an empty selection cannot be accepted', async () => {
  await renderOffer();

  await pressButton('Desmarcar todos');
  await pressControl('Criar minha primeira regra', 'switch');

  expect(screen.getByRole('button', {name: 'Usar a sugestão'})).toBeDisabled();
});
