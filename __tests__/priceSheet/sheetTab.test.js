import {screen} from '@testing-library/react-native';
import {apiMock, getRequestBodies} from '../support';
import {pressControl} from '../support/pressControl';
import {
  COSTED_LINE,
  EDITS_PATH,
  openSheet,
  typeValue,
  waitForEdits,
} from './fixtures';

const PRICED_LINE = {item_number: 2, quantity: '3', unit_price: '7.00'};
const TWO_LINES = {lines: [COSTED_LINE, PRICED_LINE]};

async function chooseOption(name) {
  await pressControl('Opções da planilha');
  await pressControl(name);
}

async function changeSelectedLines(action) {
  await chooseOption('Selecionar itens');
  await pressControl('Todos');
  await pressControl('Alterar 2');
  await pressControl(action);
}

test('filling in prices leaves the priced lines alone', async () => {
  await openSheet(TWO_LINES);

  await chooseOption('Preencher preços');
  await pressControl('Aplicar a 1 item');

  await waitForEdits([{lines: [{item_number: 1, unit_price: '110.39'}]}]);
  expect(screen.getByText('R$ 1.124,90')).toBeOnTheScreen();
});

test('an undo restores the values that a bulk edit replaced', async () => {
  const {setOnline} = await openSheet(TWO_LINES);
  await setOnline(false);
  await chooseOption('Imposto e margem');
  await typeValue('Imposto', '12');
  await pressControl('Aplicar a 2 itens');

  await pressControl('Desfazer');
  await setOnline(true);

  await waitForEdits([
    {lines: [{tax_percent: '12.00'}, {tax_percent: '12.00'}]},
    {lines: [{tax_percent: '8'}, {tax_percent: null}]},
  ]);
});

test('a blank margin keeps the margin of each line', async () => {
  await openSheet({
    lines: [COSTED_LINE, {...PRICED_LINE, margin_percent: '30'}],
  });

  await chooseOption('Imposto e margem');
  await pressControl('Usar como padrão da empresa', 'switch');
  await pressControl('Aplicar a 2 itens');

  await waitForEdits([{lines: [{previous: {tax_percent: '8'}}, {}]}]);
  expect(getRequestBodies('post', EDITS_PATH)[0].lines[1]).not.toHaveProperty(
    'margin_percent',
  );
});

test("the first rates become the company's defaults", async () => {
  apiMock.onPatch('/pricing-defaults').reply(200, {});
  await openSheet({lines: [{item_number: 1}]});

  await pressControl('Informar imposto e margem');
  await typeValue('Imposto', '8');
  await pressControl('Aplicar a 1 item');

  await waitForEdits([{lines: [{tax_percent: '8.00'}]}]);
  expect(getRequestBodies('patch', '/pricing-defaults')).toEqual([
    {tax_percent: '8.00', margin_percent: null},
  ]);
});

test('selected lines are grouped into a lot', async () => {
  await openSheet(TWO_LINES);

  await changeSelectedLines('Agrupar em lote');
  await pressControl('Aplicar a 2 itens');

  expect(await screen.findByText('Lote 1')).toBeOnTheScreen();
  expect(screen.getByText(/Falta o preço de 1 item/)).toBeOnTheScreen();
});

test('lines removed offline come back with their prices on undo', async () => {
  const {setOnline} = await openSheet(TWO_LINES);
  await setOnline(false);
  await changeSelectedLines('Remover da planilha');
  await screen.findByText('Nenhum item na planilha');

  await pressControl('Desfazer');

  expect(await screen.findByText('Total R$ 21,00')).toBeOnTheScreen();
});

test('a manual card takes a typed line', async () => {
  await openSheet(
    {},
    {card: {is_manual: true}, readyText: 'Nenhum item na planilha'},
  );

  await pressControl('Adicionar itens');
  await typeValue('Descrição', 'Café torrado');
  await typeValue('Quantidade', '1.200');
  await pressControl('Adicionar');

  await waitForEdits([
    {
      lines: [
        {item_number: 1, description: 'Café torrado', quantity: '1200.00'},
      ],
    },
  ]);
});

test('the rules send only the setting that changed', async () => {
  await openSheet(TWO_LINES);

  await chooseOption('Regras do edital');
  await pressControl('2 casas', 'radio');
  await pressControl('Salvar');

  await waitForEdits([
    {settings: {price_decimals: 2, previous: {price_decimals: null}}},
  ]);
});

test('a search ignores accents and the order of words', async () => {
  const lines = [1, 2, 3, 4, 5].map(number => ({item_number: number}));
  await openSheet({
    lines: [...lines, {item_number: 6, description: 'Álcool em gel'}],
  });

  await typeValue('Buscar por número ou descrição', 'gel alcool');

  expect(screen.getAllByText(/^Item \d/)).toHaveLength(1);
  expect(screen.getByText('Álcool em gel')).toBeOnTheScreen();
});

test('a viewer is offered no edit', async () => {
  await openSheet(TWO_LINES, {role: 'viewer'});

  await pressControl('Opções da planilha');

  await screen.findByRole('button', {name: 'Resultado'});
  expect(
    screen.queryByRole('button', {name: /Adicionar|Preencher|Regras/}),
  ).toBeNull();
});

test('an item that was not bid on is not shown as lost', async () => {
  await openSheet({
    lines: [{...COSTED_LINE, portal_result: {result: 'lost'}}, PRICED_LINE],
  });

  expect(screen.queryByText('Perdido')).toBeNull();
});

test("a recorded win shows the portal's other result", async () => {
  await openSheet({
    lines: [
      {
        ...PRICED_LINE,
        item_number: 1,
        result: 'won',
        portal_result: {result: 'lost'},
      },
    ],
  });

  expect(screen.getByText('No portal: Perdido')).toBeOnTheScreen();
});

test('a fully priced sheet leads to its proposal', async () => {
  await openSheet({lines: [PRICED_LINE]}, {readyText: /^Item 2/});

  await pressControl('Montar a proposta');

  expect(await screen.findByText('Proposta e declarações')).toBeOnTheScreen();
});

test('the sheet of a submitted bid leads to the session', async () => {
  await openSheet(
    {lines: [PRICED_LINE]},
    {card: {stage: 'submitted'}, readyText: /^Item 2/},
  );

  expect(screen.getByRole('button', {name: 'Disputa'})).toBeOnTheScreen();
});
