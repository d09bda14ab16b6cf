import {Buffer} from 'node:buffer';
import {expect, test} from '../support';
import {getButton, getField} from '../support/locators';

const ROWS = [
  'Código;Produto;Descrição;Marca;Unidade;Custo',
  'LOTE 1 - LIMPEZA;;;;;',
  'R-40;Rodo de 40 cm;Borracha dupla, cabo de alumínio;Alvorada;unidade;14,90',
  'P-70;Pano de chão;Algodão alvejado, 45 x 70 cm;Boreal;unidade;3,25',
  'P-70;Pano de chão;Algodão alvejado, 45 x 70 cm;Boreal;unidade;3,25',
  'C-05;Cera líquida;Incolor, 5 L;Boreal;galão;2 por 50',
  ';Total;;;;21,40',
];

function buildCsvFile(rows) {
  return {
    name: 'Tabela de produtos 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  };
}

test('list and form', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Catalog');
  await expect(page.getByText('13 itens', {exact: true})).toBeVisible();
  await capture('list');

  await page.getByRole('searchbox').fill('pneu');
  await expect(page.getByText('Nenhum item encontrado')).toBeVisible();
  await capture('no-results');

  await getButton(page, 'Limpar busca').click();
  await page.getByRole('button', {name: /^Água sanitária 5 L/}).click();
  await expect(getField(page, 'Produto ou serviço')).toBeVisible();
  await capture('form');
  await getButton(page, 'Excluir item').click();
  await capture('delete');
});

test('import', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount());
  await app.navigate('Catalog');
  await expect(getButton(page, 'Adicionar item')).toBeVisible();
  await capture('empty');

  await page.getByText('Importar planilha').click();
  await expect(getButton(page, 'Escolher arquivo')).toBeVisible();
  await capture('import');
  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    buildCsvFile(['1;14,90', '2;3,25']),
  );
  await expect(page.getByText(/Não achamos uma coluna/)).toBeVisible();
  await capture('import-refused');
  await app.pickFile(
    getButton(page, 'Escolher outro arquivo'),
    buildCsvFile(ROWS),
  );
  await expect(getButton(page, 'Importar 2 itens')).toBeVisible();
  await capture('import-preview');
  await getButton(page, 'Coluna dos nomes').click();
  await expect(page.getByRole('radio', {name: 'Descrição'})).toBeVisible();
  await capture('import-columns');
});

for (const login of ['free', 'viewer']) {
  test(login, async ({app, capture, page, server}) => {
    await app.open(await server.signIn(`${login}@example.com`));
    await app.navigate('Catalog');
    await expect(page.getByText(/^\d+ itens$/)).toBeVisible();
    await capture(login);
  });
}

test('loading', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount());
  await app.stallRequests('/catalog');
  await app.navigate('Catalog');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('loading');
});
