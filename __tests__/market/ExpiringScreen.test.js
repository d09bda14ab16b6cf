import {screen} from '@testing-library/react-native';
import ExpiringScreen from '../../src/screens/market/ExpiringScreen';
import {apiMock, buildPage, renderScreen} from '../support';
import {pressButton, pressControl} from '../support/pressControl';

const HOLDER = {cnpj: '11444777000161', name: 'Limpa Sul Ltda'};
const CONTRACT = {
  id: 'contract-1',
  kind: 'contract',
  number: '12/2026',
  title: 'Material de limpeza',
  object: 'Aquisição de material de limpeza',
  buyer_cnpj: '46195079000154',
  buyer_name: 'Município de Jaú',
  uf: 'SP',
  start_date: '2025-09-01',
  end_date: '2026-09-01',
  contract_count: 1,
  value: '84000.00',
  holder_count: 1,
  holders: [{...HOLDER, value: '84000.00'}],
  rule_name: 'Limpeza',
  source_url: 'https://pncp.example/contratos/12',
};
const REGISTER = {
  ...CONTRACT,
  id: 'register-1',
  kind: 'price_register',
  title: 'Papel higiênico',
  value: null,
  holder_count: 0,
  holders: [],
};

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-08-20T15:00:00Z'));
});

afterEach(() => Date.now.mockRestore());

function renderLeads(leads, {hasTrade = true, ...options} = {}) {
  apiMock.onGet('/expiring-contracts').reply(({params}) => [
    200,
    {
      ...buildPage(
        leads.filter(({kind}) => !params.kind || kind === params.kind),
      ),
      has_trade: hasTrade,
    },
  ]);
  return renderScreen(ExpiringScreen, options);
}

test.each(['Termina em 12 dias', 'Limpa Sul Ltda', 'R$ 84.000', /São pistas/])(
  'a contract shows %s',
  async text => {
    await renderLeads([CONTRACT]);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('an unpublished holder and value are named as such', async () => {
  await renderLeads([REGISTER]);

  expect(await screen.findByText('Fornecedor não publicado')).toBeOnTheScreen();
  expect(screen.getByText('Valor não publicado')).toBeOnTheScreen();
});

test('the list can be limited to price registers', async () => {
  await renderLeads([CONTRACT, REGISTER]);
  await screen.findByText('Material de limpeza');

  await pressControl('Atas de registro', 'tab');

  expect(await screen.findByText('Papel higiênico')).toBeOnTheScreen();
  expect(screen.queryByText('Material de limpeza')).toBeNull();
});

test("a contract's details lead to its holder", async () => {
  const {navigate} = await renderLeads([CONTRACT]);
  await pressButton(/Material de limpeza/);

  await pressButton(/Fornecedor atual/);

  expect(navigate).toHaveBeenCalledWith('Supplier', HOLDER);
});

test.each([
  [true, 'Nada a vencer por enquanto'],
  [false, 'Diga o que você vende'],
])('an empty list with has_trade %s reads "%s"', async (hasTrade, title) => {
  await renderLeads([], {hasTrade});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the gate leads to the plans', async () => {
  const {navigate} = await renderLeads([CONTRACT], {tier: 'free'});

  await pressButton('Ver planos');

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'market'});
});
