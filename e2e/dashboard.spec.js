import {expect, test} from './support';
import {createCard} from './support/boardDriver';
import {chooseMonth} from './support/dashboardDriver';
import {getButton} from './support/locators';

test('acceptance 6: two wins and a loss give 67% and the sum of the wins', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await createCard(owner, 'Papel toalha', {
    to_stage: 'awarded',
    awarded_value: '120000.00',
  });
  await createCard(owner, 'Sabonete líquido', {
    to_stage: 'awarded',
    awarded_value: '34500.00',
  });
  await createCard(owner, 'Sacos de lixo', {to_stage: 'lost'});
  await app.open(owner);

  await app.navigate('Home', {screen: 'Board'});
  await getButton(page, 'Abrir o painel').click();

  const winRate = page.getByRole('button', {name: /Taxa de vitória/});
  await expect(winRate).toContainText('67%');
  await expect(page.getByRole('button', {name: /Valor ganho/})).toContainText(
    'R$ 154.500',
  );

  await winRate.click();
  await expect(
    page.getByRole('button', {name: /(Ganha|Perdida) em/}),
  ).toHaveCount(3);
});

test('the export hands a spreadsheet to the share sheet', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await app.navigate('Dashboard');

  await getButton(page, 'Relatório e planilha').click();
  await getButton(page, 'Planilha de licitações e indicadores').click();

  await expect
    .poll(async () => JSON.stringify((await app.getDevice()).sharedItems))
    .toMatch(/oportunidades-90d-[\d-]+\.xlsx/);
});

test('loss reasons are grouped regardless of case', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await createCard(owner, 'Papel toalha', {
    to_stage: 'lost',
    reason: 'Frete caro',
  });
  await createCard(owner, 'Sabonete', {
    to_stage: 'lost',
    reason: 'FRETE  CARO',
  });
  await createCard(owner, 'Sacos de lixo', {to_stage: 'lost'});
  await app.open(owner);
  await app.navigate('Dashboard');

  await page.getByRole('button', {name: /Frete caro/}).click();
  await expect(page.getByRole('button', {name: /Perdida em/})).toHaveCount(2);
});

test("a month's report is shared", async ({app, page, server}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await app.navigate('Dashboard');

  // The current month can end during the test.
  await chooseMonth(page, 1);
  await getButton(page, 'Relatório e planilha').click();
  await getButton(page, 'Relatório mensal em PDF').click();
  await getButton(page, 'Compartilhar').click();
  await expect
    .poll(async () => JSON.stringify((await app.getDevice()).sharedItems))
    .toMatch(/relatorio-[a-z0-9-]+-\d{4}-\d{2}\.pdf/);
});
