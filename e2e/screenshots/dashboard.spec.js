import {expect, test} from '../support';
import {createCard} from '../support/boardDriver';
import {chooseMonth} from '../support/dashboardDriver';
import {getButton} from '../support/locators';

async function openDashboard(app, account) {
  await app.open(account);
  await app.navigate('Dashboard');
}

test('figures', async ({app, capture, page, server}) => {
  await openDashboard(app, await server.signIn('owner@example.com'));
  const score = page.getByRole('button', {name: /Pontuação média/});
  await expect(score).toBeVisible();
  await capture('90-days');

  await page.getByRole('tab', {name: '12 meses'}).click();
  await expect(score).toBeVisible();
  await app.goOffline();
  await capture('12-months-offline');
  await app.goOnline();

  await page
    .getByRole('button', {name: / até \d/})
    .last()
    .scrollIntoViewIfNeeded();
  await capture('deadlines');

  await score.click();
  await expect(page.getByText(/Pontuação \d+/).first()).toBeVisible();
  await capture('figure-cards');
});

test('month and report', async ({app, capture, page, server}) => {
  await openDashboard(app, await server.signIn('consultancy@example.com'));
  await chooseMonth(page, 1);
  await expect(page.getByRole('button', {name: /Margem/})).toBeVisible();
  await capture('month');

  await page.getByRole('button', {name: /Ganhas/}).scrollIntoViewIfNeeded();
  await capture('funnel');
  await page
    .getByText('Motivos das perdas')
    .evaluate(heading => heading.scrollIntoView());
  await capture('loss-reasons');

  await getButton(page, 'Relatório e planilha').click();
  await capture('export');
  await getButton(page, 'Relatório mensal em PDF').click();
  await expect(page.getByText(/Página 1 de/).first()).toBeVisible();
  await capture('report');
});

test('range', async ({app, capture, page, server}) => {
  await openDashboard(app, await server.signIn('owner@example.com'));
  await page.getByRole('tab', {name: 'Mês'}).click();
  await capture('period-sheet');

  await page.getByRole('button', {name: /Ou as datas/}).click();
  await app.pickDate('2015-01-01');
  await getButton(page, 'Ver estas datas').click();
  await expect(
    page.getByText('Escolha um período de até 5 anos.'),
  ).toBeVisible();
  await capture('period-too-long');
});

test('empty', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await openDashboard(app, owner);
  await expect(page.getByText('Ainda não há números no período')).toBeVisible();
  await capture('empty');

  await createCard(owner, 'Papel toalha', {
    to_stage: 'submitted',
    bid_value: '900',
  });
  await page.getByRole('tab', {name: '30 dias'}).click();
  await expect(
    page.getByText('Nenhuma licitação ganha no período'),
  ).toBeVisible();
  await capture('no-results');

  await page.getByRole('button', {name: /Taxa de vitória/}).click();
  await capture('figure-empty');
});

test('loading and error', async ({app, capture, page, server}) => {
  await app.stallRequests('/dashboard');
  await openDashboard(app, await server.createAccount());
  await expect(page.getByRole('tab', {name: '30 dias'})).toBeVisible();
  await capture('loading');

  await app.failRequests('/dashboard');
  await page.getByRole('tab', {name: '30 dias'}).click();
  await expect(page.getByRole('button', {name: /Tentar/})).toBeVisible();
  await capture('error');
});
