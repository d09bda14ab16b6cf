import {expect, test} from '../support';
import {createCard} from '../support/boardDriver';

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
