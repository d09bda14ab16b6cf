import {Buffer} from 'node:buffer';
import {buildPncpRecord, expect, test} from './support';
import {getButton} from './support/locators';

test('an imported spreadsheet adds the catalog term to a score', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const record = buildPncpRecord({
    objetoCompra: 'Aquisição de saneantes',
    itens: [{descricao: 'Água sanitária, galão de 5 litros'}],
  });
  await server.publishNotices([record]);
  await owner.api.post('/rules', {cnae_codes: ['4649408']});
  await app.open(owner);
  await app.navigate('Catalog');

  await page.getByText('Importar planilha').click();
  await app.pickFile(getButton(page, 'Escolher arquivo'), {
    name: 'produtos.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Preços;\r\nProduto;Unidade\r\nÁgua sanitária;galão\r\n',
      'latin1',
    ),
  });
  await getButton(page, 'Importar 1 item').click();
  await expect(
    page.getByRole('button', {name: /Água sanitária/}),
  ).toBeVisible();
  await server.runJobs();
  await app.navigate('NoticeDetail', {noticeId: record.numeroControlePNCP});

  await expect(page.getByText('Do seu catálogo: Água sanitária')).toBeVisible();
});
