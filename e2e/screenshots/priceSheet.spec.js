import {createCnpj, expect, test} from '../support';
import {getButton, getField} from '../support/locators';
import {
  chooseSheetOption,
  createSheetCard,
  getLine,
  openSheet,
  submitDialog,
} from '../support/priceSheetDriver';

const TITLE = 'Aquisição de materiais de limpeza e higiene para as escolas';
const ITEMS = [
  [
    'Papel toalha interfolhado, branco, 100% celulose virgem, 2 dobras, 20 x 21 cm, pacote com 1.000 folhas, com laudo microbiológico e registro do fabricante',
    4200,
    'Pacote',
    14.9,
  ],
  ['Detergente líquido neutro, frasco de 500 ml', 9600, 'Frasco', 2.35],
  ['Saco de lixo preto de 100 litros, reforçado', 120000, 'Unidade', 0.4275],
  ['Água sanitária, galão de 5 litros', 1800, 'Galão', 11.2],
  ['Luva de látex para limpeza, tamanho M', 2400, 'Par', 5.6],
  ['Vassoura de nylon com cabo de madeira', 600, 'Unidade', 12.8],
];
const LOT_ITEMS = ITEMS.map(([description, ...rest], index) => [
  `Lote ${index < 3 ? 1 : 2} - ${description}`,
  ...rest,
]);
const LINES = [
  ['9.40', '13.90'],
  ['1.55', '2.49'],
  ['0.26', '0.3990'],
  ['8.90', '9.20'],
].map(([unit_cost, unit_price], index) => ({
  item_number: index + 1,
  brand: 'Alvorada',
  unit_cost,
  unit_price,
  tax_percent: '8',
  margin_percent: '15',
}));

async function closeDialog(page) {
  await getButton(page.getByRole('dialog'), 'Fechar').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('pricing', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await owner.api.post('/catalog', {
    name: 'Papel toalha interfolhado',
    brand: 'Alvorada',
    cost: '9.40',
  });
  const card = await createSheetCard(owner, TITLE, ITEMS);
  await server.runJobs();
  await app.open(owner);
  await openSheet(app, page, card);
  await capture('draft');
  await page.getByRole('tab', {name: 'Resumo'}).click();
  await capture('overview');

  await owner.api.post(`${card.path}/sheet/edits`, {lines: LINES});
  await app.restart();
  await openSheet(app, page, card);
  await expect(getLine(page, 1)).toContainText('13,90');
  await capture('priced');
  await getLine(page, 4).evaluate(row => row.scrollIntoView({block: 'end'}));
  await capture('scrolled');
  await getButton(page, 'Opções da planilha').click();
  await capture('menu');
  await closeDialog(page);
  for (const [name, option] of [
    ['fill', 'Preencher preços'],
    ['rates', 'Imposto e margem'],
    ['rules', 'Regras do edital'],
  ]) {
    await chooseSheetOption(page, option);
    await capture(name);
    await closeDialog(page);
  }
  await chooseSheetOption(page, 'Selecionar itens');
  await page.getByRole('checkbox', {name: /^Item 3/}).click();
  await capture('selection');
  await getButton(page, 'Cancelar seleção').click();

  await app.navigate('PriceSheetLine', {opportunityId: card.id, itemNumber: 1});
  await capture('editor');
  await getField(page, 'Preço unitário').fill('7');
  await page.getByText(/pedir a comprovação/).scrollIntoViewIfNeeded();
  await capture('editor-warnings');
  await getButton(page, 'Produto do catálogo').click();
  await capture('product');
  await closeDialog(page);
  await getButton(page, 'Concluir').click();

  await owner.api.post(`${card.path}/sheet/edits`, {
    lines: [5, 6].map(number => ({item_number: number, is_removed: true})),
  });
  await getButton(page, 'Adicionar itens').click();
  await capture('add');
  await getButton(page, 'Digitar um item').click();
  await capture('typed-line');
});

test('session and results', async ({app, capture, page, server}) => {
  const cnpj = createCnpj();
  const owner = await server.createAccount({cnpj});
  const card = await createSheetCard(owner, TITLE, ITEMS, {lines: LINES});
  await app.open(owner);
  await app.navigate('BidSession', {opportunityId: card.id});
  await getButton(page, 'Registrar lance final').first().click();
  await getField(page, 'Preço unitário final').fill('11,90');
  await capture('final-bid');
  await submitDialog(page, 'Salvar');
  await capture('session');

  await server.publishResults(card.notice_id, [
    {numeroItem: 1, niFornecedor: cnpj, valorUnitarioHomologado: 11.9},
    {numeroItem: 2, niFornecedor: createCnpj(), valorUnitarioHomologado: 1.8},
  ]);
  await getButton(page, 'Resultado').click();
  await getButton(page, 'Ajustar').waitFor();
  await capture('results');
  await getButton(page, 'Ajustar').click();
  await capture('award');
  await closeDialog(page);
  await getButton(page, 'Mover para Ganha').click();
  await capture('move');
});

test('lots', async ({app, capture, page, server}) => {
  const owner = await server.createAccount({tier: 'free'});
  const card = await createSheetCard(owner, TITLE, LOT_ITEMS, {lines: LINES});
  await app.open(owner);
  await openSheet(app, page, card);
  await capture('lots');
  await chooseSheetOption(page, 'Disputa');
  await getButton(page, 'Registrar lance final').first().click();
  await submitDialog(page, 'Salvar', {'Total final do lote': '115.000'});
  await capture('adjusted');
  await getButton(page, 'Voltar').click();
  await capture('session-lots');

  await app.goOffline();
  await app.navigate('PriceSheetLine', {opportunityId: card.id, itemNumber: 4});
  await getField(page, 'Preço unitário').fill('10,80');
  await capture('editor-free-offline');
  await getButton(page, 'Concluir').click();
  await owner.api.put(`${card.path}/items/4`, {unit_price: '10.50'});
  await app.goOnline();
  await app.navigate('UnsentChanges');
  await getButton(page, 'Reenviar').waitFor();
  await capture('conflict');
});

test('English, by discount', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const card = await createSheetCard(owner, TITLE, ITEMS, {
    settings: {criterion: 'highest_discount'},
    lines: LINES.map(({unit_price, ...line}) => ({
      ...line,
      discount_percent: '7.5',
    })),
  });
  await owner.api.patch('/me', {language: 'en'});
  await app.open(owner);
  await openSheet(app, page, card);
  await capture('english');
  await getLine(page, 1).click();
  await capture('english-editor');
  await getButton(page, 'Done').click();
  await app.navigate('BidSession', {opportunityId: card.id});
  await capture('english-session');
});

test('viewer, empty and failing', async ({app, capture, page, server}) => {
  const viewer = await server.createAccount({role: 'viewer'});
  const card = await createSheetCard(viewer.owner, TITLE, []);
  const params = {opportunityId: card.id, tab: 'items'};
  await app.open(viewer);
  await app.failRequests(`${card.path}/sheet`);
  await app.navigate('OpportunityDetail', params);
  await getButton(page, 'Tentar novamente').waitFor();
  await capture('error');
  await app.restoreRequests();
  await getButton(page, 'Tentar novamente').click();
  await page.getByText('Nenhum item na planilha').waitFor();
  await capture('viewer-empty');
});

test('likely ranges, from the seed', async ({app, capture, page, server}) => {
  const owner = await server.signIn('owner@example.com');
  const {data} = await owner.api.get('/opportunities?stage=preparing');
  const [card] = data.items;
  await app.open(owner);
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'items',
  });
  const line = getButton(page, /Faixa provável/).first();
  await line.scrollIntoViewIfNeeded();
  await capture('likely');
  await line.click();
  await getField(page, 'Preço unitário').scrollIntoViewIfNeeded();
  await capture('editor-likely');

  await app.navigate('NoticeDetail', {noticeId: card.notice_id});
  await capture('notice');
  await page
    .getByRole('heading', {name: 'Objeto'})
    .evaluate(heading => heading.scrollIntoView());
  await capture('notice-scrolled');
});
