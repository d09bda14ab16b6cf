import {Buffer} from 'node:buffer';
import {expect, test} from './support';
import {getButton} from './support/locators';
import {
  chooseSheetOption,
  createSheetCard,
  getLine,
  openSheet,
} from './support/priceSheetDriver';

test.beforeEach(async ({app, page, server}) => {
  const account = await server.createAccount();
  const card = await createSheetCard(account, 'Material de limpeza', [
    ['Papel toalha interfolhado', 100, 'Pacote', 12],
  ]);
  await app.open(account);
  await openSheet(app, page, card);
  await chooseSheetOption(page, /^Exportar/);
});

test('a sheet is exported to the share sheet', async ({app, page}) => {
  await getButton(page, 'Exportar XLSX').click();

  await expect
    .poll(async () => JSON.stringify((await app.getDevice()).sharedItems))
    .toMatch(/planilha-de-precos-.*\.xlsx/);
});

test('an imported price appears on the sheet', async ({app, page}) => {
  await app.pickFile(getButton(page, 'Escolher arquivo'), {
    name: 'precos.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Item;Valor unitário\n1;R$ 9,05'),
  });

  await getButton(page, 'Atualizar 1 item').click();

  await expect(getLine(page, 1)).toContainText('R$ 9,05');
});
