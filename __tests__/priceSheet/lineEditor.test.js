import {screen} from '@testing-library/react-native';
import {apiMock, buildPage, getRequestBodies} from '../support';
import {pressButton, pressControl} from '../support/pressControl';
import {
  COSTED_LINE,
  EDITS_PATH,
  openEditor,
  typeValue,
  waitForEdits,
} from './fixtures';

const TWO_LINES = {lines: [COSTED_LINE, {item_number: 2, quantity: '5'}]};

test('the minimum price follows the typed cost', async () => {
  await openEditor({lines: [{...COSTED_LINE, unit_cost: null}]});

  await typeValue('Custo unitário', '80');

  expect(screen.getByText('R$ 110,39')).toBeOnTheScreen();
});

test('a tap on the minimum price uses it', async () => {
  await openEditor(TWO_LINES);

  await pressButton(/Mínimo/);

  expect(screen.getByLabelText('Preço unitário')).toHaveDisplayValue('110,39');
});

test('moving to the next line sends only what changed, with what it replaces', async () => {
  await openEditor(TWO_LINES);
  await typeValue('Custo unitário', '79,9');

  await pressControl('Próximo');

  expect(await screen.findByText('Produto 2')).toBeOnTheScreen();
  await waitForEdits([{id: expect.any(String)}]);
  expect(getRequestBodies('post', EDITS_PATH)[0].lines).toEqual([
    {item_number: 1, unit_cost: '79.90', previous: {unit_cost: '80.00'}},
  ]);
});

test('the next line shows none of the values typed on the previous one', async () => {
  await openEditor(TWO_LINES);
  await typeValue('Marca', 'Alvo');

  await pressControl('Próximo');

  await screen.findByText('Produto 2');
  expect(screen.getByLabelText('Marca')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Custo unitário')).toHaveDisplayValue('');
});

test('an untouched line sends nothing', async () => {
  await openEditor(TWO_LINES);

  await pressControl('Próximo');

  await screen.findByText('Produto 2');
  expect(getRequestBodies('post', EDITS_PATH)).toEqual([]);
});

test('a stored price with too many decimals does not block the next line', async () => {
  await openEditor(
    {
      lines: [{...COSTED_LINE, unit_price: '1.125'}, {item_number: 2}],
      settings: {price_decimals: 2},
    },
    {role: 'viewer'},
  );

  await pressControl('Próximo');

  expect(await screen.findByText('Produto 2')).toBeOnTheScreen();
});

test('a price under cost warns, and is saved', async () => {
  await openEditor(TWO_LINES);

  await typeValue('Preço unitário', '90');
  expect(screen.getByText('Abaixo do custo')).toBeOnTheScreen();
  await pressControl('Próximo');

  await waitForEdits([{lines: [{unit_price: '90.00'}]}]);
});

test.each([
  ['Margem desejada', '92', /devem somar menos de 100%/],
  ['Preço unitário', '0', /maior que zero/],
  ['Preço unitário', '1,125', /aceita até 2 casas/],
])('%s of %s is refused beside its field', async (label, text, message) => {
  await openEditor({...TWO_LINES, settings: {price_decimals: 2}});
  await typeValue(label, text);

  await pressControl('Próximo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a highest-discount tender takes a discount and shows its price', async () => {
  await openEditor({...TWO_LINES, settings: {criterion: 'highest_discount'}});

  await typeValue('Desconto', '10');

  expect(screen.getByText('Preço unitário: R$ 117,00')).toBeOnTheScreen();
});

async function chooseProductOffline(unit) {
  const product = {id: 'product-1', name: 'Resma', brand: 'Alvo', cost: '20'};
  apiMock.onGet('/catalog').reply(200, buildPage([{...product, unit}]));
  const {setOnline} = await openEditor({lines: [{item_number: 1}]});
  await pressControl('Produto do catálogo');
  await screen.findByRole('radio', {name: 'Resma'});
  await setOnline(false);
  await pressControl('Resma', 'radio');
  await screen.findByDisplayValue('Alvo');
}

test("a product chosen offline brings the catalog's cost", async () => {
  await chooseProductOffline('CX');

  expect(screen.getByLabelText('Custo unitário')).toHaveDisplayValue('20,00');
});

test('a cost in another unit is named, and not copied', async () => {
  await chooseProductOffline('resma');

  expect(screen.getByLabelText('Custo unitário')).toHaveDisplayValue('');
  expect(screen.getByText(/custa R\$ 20,00 por resma/)).toBeOnTheScreen();
});

test('the free tier is offered the likely range, and does not request it', async () => {
  await openEditor(TWO_LINES, {tier: 'free'});

  expect(await screen.findByText(/Assine para ver a faixa/)).toBeOnTheScreen();
  expect(apiMock.history.get.filter(({url}) => /prices/.test(url))).toEqual([]);
});

test('a subscriber sees the likely range', async () => {
  const prediction = {price: '100', lower_price: '95', upper_price: '110'};
  apiMock
    .onGet('/notices/notice-1/prices')
    .reply(200, buildPage([{item_number: 1, prediction}]));

  await openEditor(TWO_LINES, {tier: 'premium'});

  expect(await screen.findByText(/provável.*95,00.*110,00/)).toBeOnTheScreen();
});

test('a viewer cannot type', async () => {
  await openEditor(TWO_LINES, {role: 'viewer'});

  expect(screen.getByLabelText('Preço unitário')).toBeDisabled();
});

test('the price comes before the rates', async () => {
  await openEditor(TWO_LINES);

  const [firstInput] = screen.getAllByLabelText(/^(Imposto|Preço unitário)$/);

  expect(firstInput).toHaveAccessibleName('Preço unitário');
});
