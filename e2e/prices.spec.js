import {expect, test} from './support';
import {getButton} from './support/locators';
import {publishPricedTender} from './support/market';

async function openItems(app, server, account) {
  const noticeId = await publishPricedTender(server);
  await app.open(account);
  await app.navigate('NoticeDetail', {noticeId, tab: 'items'});
  return noticeId;
}

async function fetchPrice(account, noticeId) {
  const {data} = await account.api.get(`/notices/${noticeId}/items/1/price`);
  return data;
}

test('a likely price opens its comparables, and one is excluded and restored', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const noticeId = await openItems(app, server, owner);
  const original = await fetchPrice(owner, noticeId);

  await page
    .getByRole('button', {name: /Preço provável/})
    .first()
    .click();
  await expect(
    page.getByRole('img', {name: /Estimado R\$ 16,40/}),
  ).toBeVisible();
  await getButton(page, 'Desconsiderar').first().click();

  await expect(page.getByText(/Preço provável recalculado/)).toBeVisible();
  const {comparables} = await fetchPrice(owner, noticeId);
  expect(comparables.filter(award => award.is_excluded)).toMatchObject([
    {award_id: original.comparables[0].award_id},
  ]);

  await getButton(page, 'Voltar a usar').click();

  await expect(getButton(page, 'Voltar a usar')).toBeHidden();
  expect((await fetchPrice(owner, noticeId)).prediction).toEqual(
    original.prediction,
  );
});

test('an item with no history and a secret estimate gets no number', async ({
  app,
  page,
  server,
}) => {
  const noticeId = await publishPricedTender(server);
  await app.open(await server.createAccount());

  await app.navigate('ItemPrice', {noticeId, itemNumber: 4});

  await expect(
    page.getByRole('heading', {name: 'Poucos dados para prever'}),
  ).toBeVisible();
  await expect(page.getByText('Preço provável do vencedor')).toBeHidden();
});

test('the free tier is invited from the items to the plans', async ({
  app,
  page,
  server,
}) => {
  await openItems(app, server, await server.createAccount({tier: 'free'}));

  await page.getByRole('button', {name: /Por quanto cada item/}).click();

  await expect(page.getByText('Preço para vencer')).toBeVisible();
});

test('a price search is narrowed to a state', async ({app, page, server}) => {
  await app.open(await server.createAccount());
  await app.navigate('Home', {screen: 'More'});
  await page.getByRole('button', {name: /Pesquisa de preços/}).click();
  await page.getByRole('searchbox').fill('papel toalha');
  await expect(
    page.getByRole('slider', {name: 'Preço ao longo do tempo'}),
  ).toBeVisible();

  await getButton(page, 'Todo o Brasil').click();
  await page.getByRole('checkbox', {name: 'Acre (AC)'}).click();
  await getButton(page, 'Aplicar').click();

  await expect(page.getByText('Nenhum preço encontrado')).toBeVisible();
});

test("the assistant's answer about a price opens the item's price screen", async ({
  app,
  page,
  server,
}) => {
  await openItems(app, server, await server.createAccount());
  await getButton(page, 'Perguntar').click();

  await page
    .getByLabel('Pergunte algo')
    .fill('Qual o preço provável do item 1?');
  await getButton(page, 'Enviar pergunta').click();
  await page.getByRole('button', {name: /^Item 1 · Papel toalha/}).click();

  await expect(page.getByText('Preço provável do vencedor')).toBeVisible();
});
