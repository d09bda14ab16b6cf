import {expect, test} from './support';
import {getButton} from './support/locators';
import {
  findParty,
  publishPricedTender,
  submitOrganization,
} from './support/market';

async function openNotice(app, server) {
  const noticeId = await publishPricedTender(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId});
}

test("a tender's likely competitor opens its page", async ({
  app,
  page,
  server,
}) => {
  await openNotice(app, server);

  await page
    .getByRole('button', {name: /\d+ vitórias/})
    .first()
    .click();

  await expect(page.getByRole('heading', {name: 'O que vence'})).toBeVisible();
});

test("a notice's agency opens its page, which lists that notice as open", async ({
  app,
  page,
  server,
}) => {
  await openNotice(app, server);

  await page.getByRole('link', {name: /Município de Botucatu/}).click();
  await page.getByRole('tab', {name: /Abertas/}).click();

  await expect(
    page.getByRole('button', {name: /Material de limpeza para as escolas/}),
  ).toBeVisible();
});

test("the tabs take taps once the agency's link has scrolled under them", async ({
  app,
  page,
  server,
}) => {
  await openNotice(app, server);
  await page
    .getByRole('button', {name: /Conhecer este órgão/})
    .scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('link', {name: /Município de Botucatu/}),
  ).toBeHidden();

  await page.getByRole('tab', {name: /Itens/}).click();

  await expect(page.getByText('Item 1', {exact: true})).toBeVisible();
});

test("a contract that ends soon leads to its holder's page", async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Home', {screen: 'More'});
  await page.getByRole('button', {name: /A vencer/}).click();
  await page.getByRole('tab', {name: 'Contratos'}).click();

  await page
    .getByRole('button', {name: /Termina.*Contrato/})
    .first()
    .click();
  await page.getByRole('button', {name: /Fornecedor atual/}).click();

  await expect(page.getByRole('heading', {name: 'O que vence'})).toBeVisible();
});

test("a new company's past awards become its catalog and first rule", async ({
  app,
  page,
  server,
}) => {
  const company = await findParty(
    await server.createAccount(),
    '/suppliers',
    'hipotetica',
  );
  const user = await server.signUp();
  await app.open(user);
  await submitOrganization(page, company);

  await getButton(page, 'Ver sugestão').click();
  await getButton(page, 'Usar a sugestão').click();

  await expect(
    page.getByText(/^Regra criada\. \d+ itens entraram/),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: /\d+ novas para você/}),
  ).toBeVisible();
  const owner = await server.signIn(user.email);
  const {data: catalog} = await owner.api.get('/catalog');
  expect(catalog.items.map(({name}) => name).join()).toMatch(/Papel/);
});
