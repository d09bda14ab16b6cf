import {expect, test} from '../support';
import {createCard} from '../support/boardDriver';
import {getButton, getField} from '../support/locators';
import {
  createCertificates,
  createPricedCard,
  editSheet,
  getRow,
  openDocumentsTab,
  saveFile,
} from '../support/proposals';

test('proposal', async ({app, page, server, capture}) => {
  const account = await server.createAccount();
  const card = await createPricedCard(account);
  await editSheet(account, card, {
    lines: [{item_number: 104, description: 'Rodo', quantity: '5', lot: '1'}],
    lots: [{name: '1', final_total: '1900'}],
  });
  await openDocumentsTab(app, account, card);
  await expect(getRow(page, 'Proposta readequada')).toBeVisible();
  await capture('tab');

  await getRow(page, 'Condições da proposta').click();
  await capture('terms');
  await getButton(page, 'Fechar').click();

  await getRow(page, 'Proposta readequada').click();
  await page.getByRole('radio', {name: 'Inicial, sem identificação'}).click();
  await capture('versions');
  await getButton(page, 'Gerar PDF').click();
  await expect(page.getByText('Página 1 de 1').first()).toBeVisible();
  await capture('pdf');
  await getButton(page, 'Voltar').click();

  await getRow(page, 'Proposta readequada').click();
  await getButton(page, 'Gerar Excel').click();
  await expect(page.getByText(/\.xlsx$/)).toBeVisible();
  await capture('xlsx');
  await getButton(page, 'Voltar').click();

  await app.goOffline();
  await getRow(page, 'Proposta readequada').click();
  await capture('versions-offline');
});

test('declarations', async ({app, page, server, capture}) => {
  const account = await server.createAccount();
  await openDocumentsTab(
    app,
    account,
    await createCard(account, 'Aquisição de papel'),
  );
  await expect(page.getByText(/^Dê preço a um item/)).toBeVisible();
  await capture('tab-unpriced');

  await getRow(page, 'Declarações').click();
  await page.getByRole('checkbox', {name: 'Habilitação'}).click();
  await expect(page.getByText(/^Confirmada por/)).toBeVisible();
  await capture('declarations');
  await page.getByText(/^A lista e os textos/).scrollIntoViewIfNeeded();
  await capture('declarations-end');
});

test('bundle', async ({app, page, server, capture}) => {
  const account = await server.createAccount();
  await createCertificates(account);
  await openDocumentsTab(app, account, await createPricedCard(account));
  await getRow(page, 'Documentos em ZIP').scrollIntoViewIfNeeded();
  await capture('tab-end');

  await getRow(page, 'Documentos em ZIP').click();
  await expect(page.getByText('6 pendências')).toBeVisible();
  await capture('bundle');
  await saveFile({app, page}, 'Salvar ZIP com pendências');
  await page.getByText(/^1 download/).scrollIntoViewIfNeeded();
  await capture('bundle-log');
});

test('profile', async ({app, page, server, capture}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('CompanyProfile');
  await expect(getButton(page, 'Trocar imagem')).toBeVisible();
  await capture('profile');

  await getField(page, 'CPF').fill('12345678900');
  await getField(page, 'Banco').click();
  await expect(page.getByText(/^CPF inválido/)).toBeVisible();
  await capture('profile-invalid');
});

test('viewer', async ({app, page, server, capture}) => {
  const account = await server.createAccount({role: 'viewer'});
  await openDocumentsTab(app, account, await createPricedCard(account.owner));
  await getRow(page, 'Documentos em ZIP').click();
  await expect(page.getByText('7 pendências')).toBeVisible();
  await capture('bundle-viewer');

  await app.navigate('CompanyProfile');
  await expect(page.getByText(/^Só um proprietário/)).toBeVisible();
  await capture('profile-viewer');
});

test('in English', async ({app, page, server, capture}) => {
  const account = await server.createAccount();
  const card = await createPricedCard(account);
  await app.open(account);
  await app.navigate('Settings');
  await page.getByRole('button', {name: 'Idioma'}).click();
  await page.getByRole('radio', {name: 'English'}).click();
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });
  await expect(getRow(page, 'Price proposal')).toBeVisible();
  await capture('tab-english');

  await getRow(page, 'Price proposal').click();
  await capture('versions-english');
  await getButton(page, 'Close').click();

  await getRow(page, 'Declarations').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('declarations-english');
});
