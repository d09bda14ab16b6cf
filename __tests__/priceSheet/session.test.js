import {act, fireEvent, screen} from '@testing-library/react-native';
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

test("a lot's result applies to each of its items", async () => {
  await openSheet({lines: LOT_LINES}, {route: 'ItemResults'});
  const [lotChip] = screen.getAllByRole('radio', {name: 'Perdido'});

  await act(async () => fireEvent.press(lotChip));

  await waitForEdits([{lines: LOT_LINES.map(() => ({result: 'lost'}))}]);
  expect(screen.getByText('Mover para Perdida')).toBeOnTheScreen();
});
