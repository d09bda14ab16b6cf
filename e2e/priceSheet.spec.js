import {createCnpj, expect, test} from './support';
import {getButton, getField} from './support/locators';
import {
  chooseSheetOption,
  createSheetCard,
  fillFields,
  getLine,
  openSheet,
  submitDialog,
} from './support/priceSheetDriver';

const TITLE = 'Aquisição de ferramentas para a oficina';
const ITEMS = [
  ['Alicate universal de 8 polegadas', 10, 'UN', 130],
  ['Arruela lisa de aço', 333, 'UN', 0.15],
  ['Trena de 5 metros', 20, 'UN', 30],
];
const LOT_ITEMS = [
  ['Lote 1 - Broca de aço rápido', 100, 'UN', 12],
  ['Lote 1 - Disco de corte', 30, 'UN', 28],
  ['Lote 1 - Serra copo', 7, 'UN', 55],
];

function pollCard(account, card) {
  return expect.poll(async () => (await account.api.get(card.path)).data);
}

async function priceLine(page, itemNumber, price) {
  await getLine(page, itemNumber).click();
  await getField(page, 'Preço unitário').fill(price);
  await getButton(page, 'Concluir').click();
  await expect(getLine(page, itemNumber)).toContainText(price);
}

test('a tender by item goes from its sheet to a partial win', async ({
  app,
  page,
  server,
}) => {
  const cnpj = createCnpj();
  const owner = await server.createAccount({cnpj, tier: 'free'});
  await owner.api.post('/catalog', {name: 'Alicate universal', cost: '80'});
  const card = await createSheetCard(owner, TITLE, ITEMS);
  await app.open(owner);
  await openSheet(app, page, card);

  await test.step('prices two of the three items', async () => {
    await getButton(page, 'Precificar').click();
    await expect(getField(page, 'Custo unitário')).toHaveValue('80,00');
    await fillFields(page, {
      'Frete unitário': '5',
      Imposto: '8',
      'Margem desejada': '15',
      'Preço unitário': '125',
    });
    await expect(getButton(page, /^Mínimo/)).toContainText('R$ 110,39');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name: /^Arruela/})).toBeVisible();
    await expect(getField(page, 'Preço unitário')).toHaveValue('');
    await getField(page, 'Preço unitário').fill('0,1275');
    await getButton(page, 'Concluir').click();
    await expect(getLine(page, 2)).toContainText('Total R$ 42,45');
    await pollCard(owner, card).toMatchObject({bid_value: '1292.45'});
  });

  await test.step('records a final bid', async () => {
    await chooseSheetOption(page, 'Disputa');
    await getButton(page, 'Registrar lance final').first().click();
    await submitDialog(page, 'Salvar', {'Preço unitário final': '112'});
    await pollCard(owner, card).toMatchObject({bid_value: '1162.45'});
  });

  await test.step("takes the portal's results", async () => {
    await server.publishResults(card.notice_id, [
      {numeroItem: 1, niFornecedor: cnpj, valorUnitarioHomologado: 112},
      {numeroItem: 2, niFornecedor: createCnpj(), valorUnitarioHomologado: 0.1},
    ]);
    await getButton(page, 'Resultado').click();
    await expect(page.getByText('Valor ganho: R$ 1.120,00')).toBeVisible();
    await getButton(page, 'Mover para Ganha').click();
    await submitDialog(page, 'Mover');
    await pollCard(owner, card).toMatchObject({
      stage: 'awarded',
      awarded_value: '1120.00',
    });
  });
});

test('a lot is priced, bid on and won offline, across a restart', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createSheetCard(owner, TITLE, LOT_ITEMS);
  await app.open(owner);
  await app.navigate('Home', {screen: 'Board'});
  await expect(getButton(page, /ferramentas/i)).toBeVisible();
  await openSheet(app, page, card);
  await app.goOffline();

  await priceLine(page, 1, '10,00');
  await priceLine(page, 2, '25,00');
  await priceLine(page, 3, '50,00');
  await app.restart();
  await openSheet(app, page, card);
  await chooseSheetOption(page, 'Disputa');
  await getButton(page, 'Registrar lance final').click();
  await submitDialog(page, 'Salvar', {'Total final do lote': '1.900'});
  await expect(getLine(page, 2)).toContainText('R$ 22,61');
  await app.navigate('ItemResults', {opportunityId: card.id});
  await page.getByRole('radio', {name: 'Ganho'}).first().click();
  await getButton(page, 'Mover para Ganha').click();
  await submitDialog(page, 'Mover');
  await app.goOnline();

  await pollCard(owner, card).toMatchObject({
    stage: 'awarded',
    bid_value: '1899.98',
    awarded_value: '1899.98',
  });
});

test("an offline price that a teammate's replaced waits in Unsent changes", async ({
  app,
  page,
  server,
}) => {
  const analyst = await server.createAccount({role: 'analyst'});
  const card = await createSheetCard(analyst, TITLE, ITEMS);
  await app.open(analyst);
  await openSheet(app, page, card);
  await app.goOffline();
  await priceLine(page, 1, '120,00');
  await analyst.owner.api.put(`${card.path}/items/1`, {unit_price: '118'});

  await app.goOnline();
  await expect(getLine(page, 1)).toContainText('R$ 118,00');
  await app.navigate('UnsentChanges');
  await expect(
    page.getByText('Item 1: Preço unitário R$ 120,00'),
  ).toBeVisible();
  await getButton(page, 'Reenviar').click();

  await pollCard(analyst, card).toMatchObject({bid_value: '1200.00'});
});

test('items are removed, added back, typed and discounted together', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createSheetCard(owner, TITLE, ITEMS, {
    lines: [2, 3].map(number => ({item_number: number, is_removed: true})),
  });
  await app.open(owner);
  await openSheet(app, page, card);

  await getButton(page, 'Adicionar itens').click();
  await page.getByRole('checkbox', {name: /Trena/}).click();
  await getButton(page, 'Adicionar 1 item').click();
  await expect(getLine(page, 3)).toBeVisible();
  await getButton(page, 'Adicionar itens').click();
  await getButton(page, 'Digitar um item').click();
  await submitDialog(page, 'Adicionar', {
    Descrição: 'Maleta',
    Quantidade: '2',
    'Preço estimado': '50',
  });
  await getLine(page, 1).click();
  await getButton(page, 'Mais opções').click();
  await getButton(page, 'Remover da planilha').click();
  await expect(getLine(page, 4)).toBeVisible();
  await chooseSheetOption(page, 'Regras do edital');
  await page.getByRole('radio', {name: 'Maior desconto'}).click();
  await submitDialog(page, 'Salvar');
  await chooseSheetOption(page, 'Preencher preços');
  await submitDialog(page, 'Aplicar a 2 itens', {
    'Desconto sobre o estimado': '10',
  });

  await pollCard(owner, card).toMatchObject({bid_value: '630.00'});
});

async function openLongSheet({app, page, server}) {
  const owner = await server.createAccount();
  const rows = Array.from({length: 500}, (_, index) => [
    `Parafuso sextavado de ${index + 1} mm`,
    100,
    'UN',
    2,
  ]);
  const card = await createSheetCard(owner, TITLE, rows);
  await app.open(owner);
  await openSheet(app, page, card);
}

test('a sheet of 500 items renders only the visible rows', async ({
  app,
  page,
  server,
}) => {
  await openLongSheet({app, page, server});

  await expect(getLine(page, 1)).toBeVisible();
  expect(await getLine(page, '\\d+').count()).toBeLessThan(40);
});

test('scrolling a long sheet collapses the header', async ({
  app,
  page,
  server,
}) => {
  await openLongSheet({app, page, server});
  const getTabsTop = async () =>
    (await page.getByRole('tab', {name: 'Itens'}).boundingBox()).y;
  const expandedTop = await getTabsTop();

  await getLine(page, 1).hover();
  await page.mouse.wheel(0, 3000);

  await expect.poll(getTabsTop).toBeLessThan(expandedTop - 40);
  await expect(page.getByRole('heading', {name: /ferramentas/i})).toBeVisible();
});
