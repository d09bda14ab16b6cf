import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

import {expect, test} from './support';
import {getButton, getField} from './support/locators';
import {
  createCertificates,
  createPricedCard,
  editSheet,
  getRow,
  openDocumentsTab,
  saveFile,
} from './support/proposals';

async function readFirstPage({content}) {
  const pdf = await getDocument({data: new Uint8Array(content)}).promise;
  const {items} = await (await pdf.getPage(1)).getTextContent();
  return items
    .map(item => item.str)
    .join(' ')
    .replace(/\s+/g, ' ');
}

async function generateProposal({app, page}, title, version) {
  await getRow(page, title).click();
  await page.getByRole('radio', {name: version, exact: true}).click();
  await getButton(page, 'Gerar PDF').click();
  await expect(page.getByText('Página 1 de 1').first()).toBeVisible();
  return saveFile({app, page}, 'Salvar');
}

test('the profile and the terms reach the adjusted proposal', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount({tier: 'free'});
  const card = await createPricedCard(account);
  await editSheet(account, card, {lots: [{name: '1', final_total: '1900'}]});
  await openDocumentsTab(app, account, card);

  await getRow(page, 'Dados para propostas').click();
  await getField(page, 'Nome completo').fill('Helena Prado');
  await getField(page, 'CPF').fill('12345678909');
  await getButton(page, 'Salvar').click();
  await expect(
    page.getByText(/^Falta informar: endereço, contatos, conta/),
  ).toBeVisible();
  await getRow(page, 'Condições da proposta').click();
  await getField(page, 'Validade, em dias').fill('90');
  await getButton(page.getByRole('dialog'), 'Salvar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const file = await generateProposal(
    {app, page},
    'Proposta readequada',
    'Readequada ao lance final',
  );

  const text = await readFirstPage(file);
  expect(text).toContain('Helena Prado, CPF 123.456.789-09');
  expect(text).toContain('90 (noventa) dias');
  expect(text).toContain('R$ 1.899,98 (mil oitocentos e noventa e nove reais');
});

test('the anonymous proposal does not name the company', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount({role: 'analyst'});
  await openDocumentsTab(app, account, await createPricedCard(account));

  const file = await generateProposal(
    {app, page},
    'Proposta de preços',
    'Inicial, sem identificação',
  );

  const text = await readFirstPage(file);
  expect(text).toContain('Marca própria');
  expect(`${file.name} ${text}`).not.toMatch(/aurora/i);
});

test('only the confirmed declarations are printed', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await openDocumentsTab(app, account, await createPricedCard(account));

  await getRow(page, 'Declarações').click();
  await page.getByRole('checkbox', {name: 'Ciência do edital'}).click();
  await getButton(page, 'Gerar PDF com 1 declaração').click();
  await expect(page.getByText('Página 1 de 1').first()).toBeVisible();

  const text = await readFirstPage(await saveFile({app, page}, 'Salvar'));
  expect(text).toContain('1. Ciência do edital.');
  expect(text).not.toContain('Habilitação');
});

test('an analyst saves the ZIP, and the download is logged', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount({role: 'analyst'});
  await createCertificates(account);
  await openDocumentsTab(app, account, await createPricedCard(account));

  // The sections above move the ZIP's row when they load.
  await expect(getRow(page, 'Dados para propostas')).toBeVisible();
  await expect(getButton(page, /CNDT/)).toBeVisible();
  await getRow(page, 'Documentos em ZIP').click();
  await expect(page.getByRole('heading', {name: '6 pendências'})).toBeVisible();
  const file = await saveFile({app, page}, 'Salvar ZIP com pendências');

  expect(file.content.toString('latin1')).toMatch(
    /^PK.*01-certidao-federal\.pdf.*02-certidao-estadual\.pdf/s,
  );
  await expect(page.getByText(/^1 download\./)).toBeVisible();
  expect((await app.getDevice()).sharedItems).toEqual([]);
});
