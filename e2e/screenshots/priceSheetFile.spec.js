import {Buffer} from 'node:buffer';
import {expect, test} from '../support';
import {getButton} from '../support/locators';
import {
  chooseSheetOption,
  createSheetCard,
  getLine,
  openSheet,
} from '../support/priceSheetDriver';

const ITEMS = [
  ['Papel toalha interfolhado, 1.000 folhas', 1200, 'Pacote', 12],
  ['Detergente neutro 5 litros', 300, 'Galão', 30],
  ['Lixeira plástica com pedal, 50 litros', 70, 'Unidade', 60],
  ['Rodo de alumínio 40 cm', 90, 'Unidade', 18],
];
const ROWS = [
  'Item;Produto;Fornecedor;Marca;Custo;Preço unitário',
  '1;Papel toalha;Atacado Sul;Boreal;7,20;10,90',
  '2;Detergente;Atacado Sul;Clarim;19,00;31,50',
  '3;Lixeira;Plásticos Leste;Alvorada;38,00;54,123456',
  '4;Rodo;Plásticos Leste;Alvorada;9,80;a combinar',
];

function buildCsvFile(rows) {
  const buffer = Buffer.from(rows.join('\n'));
  return {name: 'Preços pregão 10.csv', mimeType: 'text/csv', buffer};
}

test('export and import', async ({app, capture, page, server}) => {
  const account = await server.createAccount();
  const card = await createSheetCard(account, 'Material de limpeza', ITEMS, {
    lines: [{item_number: 1, unit_price: '11.40'}],
  });
  await app.open(account);
  await openSheet(app, page, card);
  await chooseSheetOption(page, /^Exportar/);
  await expect(getButton(page, 'Exportar XLSX')).toBeEnabled();
  await capture('actions');
  await app.goOffline();
  await expect(getButton(page, 'Exportar XLSX')).toBeDisabled();
  await capture('offline');
  await app.goOnline();

  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    buildCsvFile(['Nome;Telefone']),
  );
  await expect(page.getByText(/Não achamos o cabeçalho/)).toBeVisible();
  await capture('refused');
  await app.pickFile(
    getButton(page, 'Escolher outro arquivo'),
    buildCsvFile(ROWS),
  );
  await expect(getButton(page, 'Atualizar 3 itens')).toBeVisible();
  await capture('preview');
  await page.getByRole('switch').click();
  await expect(page.getByText('de R$ 11,40 para R$ 10,90')).toBeVisible();
  await page.getByText(/^Colunas não importadas/).scrollIntoViewIfNeeded();
  await capture('changes');

  await getButton(page, 'Atualizar 3 itens').click();
  await expect(getLine(page, 1)).toContainText('10,90');
});
