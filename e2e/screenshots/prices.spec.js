import {expect, test} from '../support';
import {getButton} from '../support/locators';
import {publishPricedTender} from '../support/market';
import {scrollToText, waitForText} from '../support/texts';

test('item', async ({app, capture, page, server}) => {
  const noticeId = await publishPricedTender(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId, tab: 'items'});
  const likelyPrice = page
    .getByRole('button', {name: /Preço provável/})
    .first();
  await expect(likelyPrice).toBeVisible();
  await capture('item-cards');

  await likelyPrice.click();
  await waitForText(page, 'Preço provável do vencedor');
  await capture('item');
  await getButton(page, 'Desconsiderar').first().click();
  await waitForText(page, 'Preço provável recalculado');
  await scrollToText(page, /^Compras parecidas$/);
  await capture('item-comparables');
  await page.getByRole('button', {name: /Qtd\./}).nth(1).click();
  await waitForText(page, 'Preço vencedor');
  await capture('award');
  await getButton(page, 'Fechar').click();
  await scrollToText(page, 'Preço ao longo do tempo');
  await capture('item-chart');

  await app.navigate('ItemPrice', {noticeId, itemNumber: 2});
  await waitForText(page, 'O órgão não divulgou');
  await app.goOffline();
  await capture('item-secret-offline');
  await app.goOnline();
  await app.navigate('ItemPrice', {noticeId, itemNumber: 4});
  await waitForText(page, /^Poucos dados para prever$/);
  await capture('item-no-evidence');
});

test('search', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('PriceSearch');
  await waitForText(page, 'O que o histórico cobre');
  await capture('search-start');

  await page.getByRole('searchbox').fill('papel toalha');
  await waitForText(page, 'Preço mediano');
  await capture('search');
  await page.getByRole('slider').click();
  await scrollToText(page, 'Preço ao longo do tempo');
  await capture('search-chart');
  await page.getByRole('searchbox').fill('hidrômetro');
  await waitForText(page, 'Nenhum preço encontrado');
  await capture('search-empty');
});

test('English', async ({app, capture, page, server}) => {
  const noticeId = await publishPricedTender(server);
  const owner = await server.createAccount();
  await owner.api.patch('/me', {language: 'en'});
  await app.open(owner);
  await app.navigate('ItemPrice', {noticeId, itemNumber: 1});
  await waitForText(page, 'Likely winning price');
  await capture('item-english');
});

test('free tier', async ({app, capture, page, server}) => {
  const noticeId = await publishPricedTender(server);
  await app.open(await server.createAccount({tier: 'free'}));
  await app.navigate('NoticeDetail', {noticeId, tab: 'items'});
  await waitForText(page, 'Por quanto cada item');
  await capture('item-cards-free');
  await app.navigate('PriceSearch');
  await waitForText(page, 'Saiba por quanto');
  await capture('gate');
});

test('loading and error', async ({app, capture, page, server}) => {
  await app.stallRequests('/prices');
  await app.open(await server.createAccount());
  await app.navigate('PriceSearch', {q: 'papel'});
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('loading');
  await app.failRequests('/prices');
  await page.getByRole('searchbox').fill('detergente');
  await expect(getButton(page, 'Tentar novamente')).toBeVisible();
  await capture('error');
});
