import {act, fireEvent, screen} from '@testing-library/react-native';
import {apiMock} from '../support';
import {pressControl} from '../support/pressControl';
import {COSTED_LINE, openSheet, typeValue, waitForEdits} from './fixtures';

const LOT_LINES = [
  {item_number: 1, lot: '1', quantity: '100', unit_price: '10.00'},
  {item_number: 2, lot: '1', quantity: '30', unit_price: '25.00'},
  {item_number: 3, lot: '1', quantity: '7', unit_price: '50.00'},
];
const PORTAL_LINES = [
  {
    item_number: 1,
    quantity: '10',
    unit_price: '10.00',
    portal_result: {
      result: 'won',
      awarded_quantity: '10',
      awarded_unit_price: '9.00',
      awarded_total: '90.00',
    },
  },
  {
    item_number: 2,
    quantity: '10',
    unit_price: '50.00',
    portal_result: {result: 'lost', winning_unit_price: '41.00'},
  },
];
const CONTRADICTED_LINES = PORTAL_LINES.map(line => ({...line, result: 'won'}));

test("the session shows an item's floor and takes its final bid", async () => {
  await openSheet(
    {lines: [{...COSTED_LINE, unit_price: '125.00'}]},
    {route: 'BidSession', readyText: 'R$ 110,39'},
  );

  await pressControl('Registrar lance final');
  await typeValue('Preço unitário final', '112');
  await pressControl('Salvar');

  await waitForEdits([{lines: [{final_unit_price: '112.00'}]}]);
});

test("a submitted card's overview opens the session", async () => {
  await openSheet(
    {lines: [{...COSTED_LINE, unit_price: '125.00'}]},
    {
      params: {tab: 'overview'},
      card: {stage: 'submitted', bid_value: '1250.00', is_bid_from_sheet: true},
      readyText: 'Disputa',
    },
  );

  await pressControl(/^Disputa/);

  expect(await screen.findByText('Piso unitário')).toBeOnTheScreen();
});

test("a lot's final total is spread offline", async () => {
  const {setOnline} = await openSheet(
    {lines: LOT_LINES},
    {route: 'BidSession', readyText: 'Lote 1'},
  );
  await setOnline(false);

  await pressControl('Registrar lance final');
  await typeValue('Total final do lote', '1.900');
  await pressControl('Salvar');

  expect(await screen.findByText('R$ 22,61')).toBeOnTheScreen();
  expect(screen.getByText('R$ 1.899,98')).toBeOnTheScreen();
});

test('a partial win on the portal fills the awarded value of the move', async () => {
  await openSheet(
    {lines: PORTAL_LINES},
    {route: 'ItemResults', card: {stage: 'submitted', bid_value: '600.00'}},
  );

  await pressControl('Mover para Ganha');

  expect(await screen.findByDisplayValue('90,00')).toBeOnTheScreen();
});

test("a typed quantity replaces the portal's", async () => {
  await openSheet({lines: PORTAL_LINES}, {route: 'ItemResults'});

  await pressControl('Ajustar');
  await typeValue('Quantidade', '4');
  await pressControl('Salvar');

  expect(await screen.findByText('Valor ganho: R$ 36,00')).toBeOnTheScreen();
});

test("a typed win that the portal contradicts can take the portal's result", async () => {
  await openSheet({lines: CONTRADICTED_LINES}, {route: 'ItemResults'});
  expect(screen.getByText('No portal: Perdido')).toBeOnTheScreen();

  await pressControl('Usar o do portal');

  await waitForEdits([{lines: [{item_number: 2, result: null}]}]);
  expect(screen.queryByText('No portal: Perdido')).toBeNull();
});

test.each([
  ['ItemResults', 'Mover para Ganha', '590,00', /No portal, .*90,00/],
  ['OpportunityDetail', 'Confirmar como Ganha', '90,00', /somam .*590,00/],
])(
  'with a contradicted win, a move from %s offers its own value and names the other',
  async (route, label, expectedValue, expectedHint) => {
    apiMock.onGet('/opportunities/card-1/outcome').reply(200, {
      status: 'won',
      suggested_stage: 'awarded',
      awarded_value: '90.00',
      result_date: '2027-01-04',
      winners: [],
    });
    await openSheet(
      {lines: CONTRADICTED_LINES},
      {
        route,
        params: {tab: 'overview'},
        card: {stage: 'submitted', bid_value: '600.00'},
        readyText: label,
      },
    );

    await pressControl(label);

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
  },
);

test("a lot's result applies to each of its items", async () => {
  await openSheet({lines: LOT_LINES}, {route: 'ItemResults'});
  const [lotChip] = screen.getAllByRole('radio', {name: 'Perdido'});

  await act(async () => fireEvent.press(lotChip));

  await waitForEdits([{lines: LOT_LINES.map(() => ({result: 'lost'}))}]);
  expect(screen.getByText('Mover para Perdida')).toBeOnTheScreen();
});
