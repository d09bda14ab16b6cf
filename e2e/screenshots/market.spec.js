import {expect, test} from '../support';
import {getButton} from '../support/locators';
import {
  findParty,
  publishPricedTender,
  submitOrganization,
} from '../support/market';
import {scrollToText, waitForText} from '../support/texts';

test('supplier', async ({app, capture, page, server}) => {
  const noticeId = await publishPricedTender(server);
  const owner = await server.signIn('owner@example.com');
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId});
  await waitForText(page, 'Prováveis concorrentes');
  await scrollToText(page, /^Objeto$/);
  await capture('tender-competitors');

  await app.navigate('PartySearch');
  await waitForText(page, 'Quem mais vence no seu ramo');
  await capture('suppliers');
  await page.getByRole('button', {name: /Amostra Química/}).click();
  await waitForText(page, 'O que vence');
  await capture('supplier');
  await scrollToText(page, 'Para quem vende');
  await capture('supplier-buyers');
  await page.getByRole('tab', {name: 'Itens ganhos'}).click();
  await waitForText(page, 'Abrir fonte');
  await capture('supplier-awards');
});

test('buyer', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('Buyer', await findParty(owner, '/buyers', 'botucatu'));
  await waitForText(page, 'O que compra');
  await capture('buyer');
  await page.getByRole('tab', {name: /Abertas/}).click();
  await capture('buyer-tenders');

  await app.navigate('Supplier', {cnpj: '11444777000161', name: null});
  await waitForText(page, 'Nenhum resultado no histórico');
  await capture('no-history');
  await app.navigate('Expiring');
  await waitForText(page, 'Diga o que você vende');
  await capture('expiring-no-rule');
});

test('expiring', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Expiring');
  const lead = page.getByRole('button', {name: /Termina/}).first();
  await expect(lead).toBeVisible();
  await capture('expiring');
  await lead.click();
  await waitForText(page, 'Encontrado pela regra');
  await capture('lead');
});

test('offer', async ({app, capture, page, server}) => {
  const company = await findParty(
    await server.createAccount(),
    '/suppliers',
    'hipotetica',
  );
  await app.open(await server.signUp());
  await submitOrganization(page, company);
  await waitForText(page, 'Seu CNPJ já venceu');
  await capture('offer-banner');
  await getButton(page, 'Ver sugestão').click();
  await waitForText(page, 'Seu catálogo');
  await capture('offer');
  await app.navigate('Expiring');
  await waitForText(page, 'Chegue antes do edital');
  await capture('gate');
});

test('English', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await owner.api.patch('/me', {language: 'en'});
  await owner.api.post('/rules', {keywords: ['limpeza']});
  await app.open(owner);
  await app.navigate(
    'Supplier',
    await findParty(owner, '/suppliers', 'exemplar limpeza'),
  );
  await waitForText(page, 'What it wins');
  await capture('supplier-english');
  await app.navigate('Expiring');
  await waitForText(page, 'They are leads');
  await capture('expiring-english');
});
