import {createEmailAddress, expect, test} from '../support';
import {getButton, getField} from '../support/locators';

test('sign-in and sign-up', async ({app, page, capture}) => {
  await app.open();
  await expect(getButton(page, 'Entrar')).toBeVisible();
  await capture('sign-in');

  await getField(page, 'E-mail').fill(createEmailAddress());
  await getField(page, 'Senha').fill('wrong-password');
  await getButton(page, 'Entrar').click();
  await expect(page.getByText('E-mail ou senha incorretos.')).toBeVisible();
  await capture('sign-in-refused');

  await getButton(page, 'Criar conta').click();
  await capture('sign-up');
  await getField(page, 'Senha').fill('short');
  await getButton(page, 'Criar minha conta').click();
  await capture('sign-up-invalid');
});

test('magic link', async ({app, page, server, capture}) => {
  const email = createEmailAddress();
  await app.open();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Receber link por e-mail').click();
  await capture('link-request');
  await getButton(page, 'Enviar link').click();
  await expect(page.getByText('Confira seu e-mail')).toBeVisible();
  await capture('link-sent');

  await app.navigate('MagicLink', {token: 'expired'});
  await expect(page.getByText('Este link não vale mais')).toBeVisible();
  await capture('link-invalid');

  const {token} = await server.waitForEmail(email);
  await app.navigate('MagicLink', {token});
  await expect(page.getByText('Complete sua conta')).toBeVisible();
  await capture('set-password');
});

test('links of an unverified account', async ({app, page, server, capture}) => {
  const {email, api} = await server.signUp();
  await api.post('/auth/magic-link', {email});
  await api.post('/auth/password-reset', {email});
  await app.open();

  async function openLink(route, pattern) {
    const {token} = await server.waitForEmail(email, pattern);
    await app.navigate(route, {token});
  }

  await openLink('ResetPassword', /reset-password/);
  await expect(getField(page, 'Nova senha')).toBeVisible();
  await capture('reset-password');

  await openLink('VerifyEmail', /verify-email/);
  await expect(getButton(page, 'Entrar na conta')).toBeVisible();
  await capture('verification-signed-out');

  await openLink('MagicLink', /magic-link/);
  await expect(getField(page, 'Senha atual')).toBeVisible();
  await capture('keep-password');
});

test('verification', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await page.getByRole('tab', {name: 'Mais'}).click();
  await expect(page.getByText('Confirme seu e-mail')).toBeVisible();
  await capture('verification-reminder');

  const {token} = await server.waitForEmail(owner.email, /verify-email/);
  await app.navigate('VerifyEmail', {token});
  await expect(page.getByText('E-mail confirmado')).toBeVisible();
  await capture('verification-done');
});

test('invitation', async ({app, page, server, capture}) => {
  const owner = await server.createAccount();
  const email = createEmailAddress();
  await owner.api.post('/members', {email, role: 'analyst'});
  const {token} = await server.waitForEmail(email);

  await app.open(null, {link: `certame://invitation?token=${token}`});
  await expect(getButton(page, 'Criar conta e aceitar')).toBeVisible();
  await capture('invitation');

  await app.stallRequests('/invitations');
  await app.navigate('Invitation', {token: 'another'});
  await capture('invitation-loading');
});

test('account loading', async ({app, page, server, capture}) => {
  await app.stallRequests('/me');
  await app.open(await server.signUp());
  await expect(page.getByLabel('Carregando')).toBeVisible();
  await capture('account-loading');

  await app.failRequests('/me');
  await app.restart();
  await expect(getButton(page, 'Tentar novamente')).toBeVisible();
  await capture('account-error');
});
