import {createEmailAddress, expect, test} from '../support';

test('team', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('Members');
  await expect(page.getByText('Trabalhe em equipe')).toBeVisible();
  await capture('owner-only');

  await server.addMember(owner);
  await server.addMember(owner, {
    role: 'viewer',
    name: 'Maria Aparecida de Albuquerque Vasconcelos',
  });
  const email = createEmailAddress();
  await page.getByRole('button', {name: 'Convidar'}).click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await capture('invite');

  await page.getByRole('button', {name: 'Enviar convite'}).click();
  await expect(page.getByRole('button', {name: email})).toBeVisible();
  await capture('list');

  await page.getByRole('button', {name: email}).click();
  await capture('actions');
  await page.getByRole('button', {name: 'Cancelar convite'}).click();
  await capture('cancel-invitation');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Voltar'})
    .click();

  await app.goOffline();
  await capture('offline');
});

test('loading and error', async ({app, page, server, capture}) => {
  await app.stallRequests('/members');
  await app.open(await server.createAccount());
  await app.navigate('Members');
  await expect(page.getByRole('heading', {name: 'Equipe'})).toBeVisible();
  await capture('loading');

  await app.failRequests('/members');
  await app.restart();
  await app.navigate('Members');
  await expect(
    page.getByRole('button', {name: 'Tentar novamente'}),
  ).toBeVisible();
  await capture('error');
});

test('analyst', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount({role: 'analyst'}));
  await app.navigate('Members');
  await expect(page.getByText('Área do proprietário')).toBeVisible();
  await capture('not-owner');
});
