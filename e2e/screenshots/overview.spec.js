import {expect, test} from '../support';
import {getButton} from '../support/locators';

test('consultancy', async ({app, page, server, capture}) => {
  await app.open(await server.signIn('consultancy@example.com'));
  const entry = page.getByRole('button', {name: /^Novidades das.*para hoje/});
  await expect(entry).toBeVisible();
  await capture('feed-entry');

  await page.getByRole('button', {name: /trocar de empresa/}).click();
  const switcherEntry = getButton(page, 'Novidades das 3 empresas');
  await expect(switcherEntry).toBeInViewport();
  await capture('switcher');

  await switcherEntry.click();
  await expect(getButton(page, 'Marcar como vistas')).toBeVisible();
  await capture('matches');

  await page.getByRole('tab', {name: /^Para hoje/}).click();
  await capture('today');

  await page.getByRole('tab', {name: /^Novas/}).click();
  await page.getByRole('button', {name: /filtrar por empresa/}).click();
  const client = page.getByRole('radio', {name: /^Serra Verde/});
  await expect(client).toBeInViewport();
  await capture('filter');

  await client.click();
  await page
    .getByRole('button', {name: /^Descartar para Serra/})
    .first()
    .click();
  await expect(getButton(page, 'Desfazer')).toBeVisible();
  await capture('undo');

  await app.goOffline();
  await app.restart();
  await app.navigate('Overview');
  await expect(getButton(page, 'Marcar como vistas')).toBeVisible();
  await capture('offline');
});

test('viewer', async ({app, page, server, capture}) => {
  const viewer = await server.createAccount({
    role: 'viewer',
    legalName: 'Distribuidora de Produtos de Limpeza Boa Vista do Sul Ltda',
  });
  await server.addOrganization(viewer);
  await viewer.owner.api.post('/rules', {cnae_codes: ['4649408']});
  await app.open(viewer);
  await app.navigate('Overview');
  await expect(page.getByText(/só pode consultar/).first()).toBeVisible();
  await capture('viewer');

  await getButton(page, 'Marcar como vistas').click();
  await expect(page.getByText('Você está em dia')).toBeVisible();
  await capture('matches-empty');

  await page.getByRole('tab', {name: 'Para hoje'}).click();
  await expect(page.getByText('Nada para hoje')).toBeVisible();
  await capture('today-empty');
});

test('loading and error', async ({app, page, server, capture}) => {
  await app.stallRequests('/overview');
  await app.open(await server.signIn('consultancy@example.com'));
  await app.navigate('Overview');
  await expect(page.getByRole('heading', {name: 'Novidades'})).toBeVisible();
  await capture('loading');

  await app.failRequests('/overview');
  await app.restart();
  await app.navigate('Overview');
  await expect(getButton(page, 'Tentar novamente')).toBeVisible();
  await capture('error');
});
