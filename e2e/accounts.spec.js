import {createEmailAddress, expect, test} from './support';
import {getButton, getField} from './support/locators';

const getFeedTab = page => page.getByRole('tab', {name: 'Para você'});

async function signIn(page, {email, password}) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Senha').fill(password);
  await getButton(page, 'Entrar').click();
}

async function requestLink(page, buttonName, email) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, buttonName).click();
  await getButton(page, 'Enviar link').click();
  await expect(page.getByText('Confira seu e-mail')).toBeVisible();
}

/** Follows the e-mailed link to the server's page, and returns its app link. */
async function readAppLink({request, server}, email, pattern = /invitation/) {
  const {links} = await server.waitForEmail(email, pattern);
  const response = await request.get(links[0]);
  return (await response.text()).match(/certame:\/\/[^"]+/)[0];
}

test('a session survives a restart', async ({app, page, server}) => {
  const owner = await server.createAccount();
  await app.open();
  await signIn(page, {...owner, email: owner.email.toUpperCase()});
  await expect(getFeedTab(page)).toBeVisible();

  await app.restart();

  await expect(getFeedTab(page)).toBeVisible();
});

test('a sign-out survives a restart', async ({app, page, server}) => {
  const owner = await server.createAccount();
  await app.open();
  await signIn(page, owner);
  await page.getByRole('tab', {name: 'Mais'}).click();
  await page.getByRole('button', {name: 'Configurações'}).click();
  await getButton(page, 'Sair da conta').click();
  await expect(getButton(page, 'Entrar')).toBeVisible();

  await app.restart();

  await expect(getButton(page, 'Entrar')).toBeVisible();
});

test('a session that the server has ended returns to Sign-in', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await expect(getFeedTab(page)).toBeVisible();

  await owner.api.post('/auth/sign-out', {
    refresh_token: owner.tokens.refresh_token,
  });
  await app.navigate('Members');

  await expect(page.getByText('Sua sessão terminou.')).toBeVisible();
  await expect(getButton(page, 'Entrar')).toBeVisible();
});

test('a magic link signs in once, and asks an unverified account for a new password', async ({
  app,
  page,
  request,
  server,
}) => {
  const {email} = await server.createAccount();
  await app.open();
  await requestLink(page, 'Receber link por e-mail', email);
  const link = await readAppLink({request, server}, email, /magic-link/);

  await app.restart({link});
  await getButton(page, 'Não sei a senha: criar outra').click();
  await getField(page, 'Nova senha').fill('uma senha nova');
  await getButton(page, 'Salvar senha').click();
  await expect(getFeedTab(page)).toBeVisible();

  await app.restart({link});
  await expect(page.getByText('Este link não vale mais')).toBeVisible();
});

test('a reset link sets a new password and signs in', async ({
  app,
  page,
  request,
  server,
}) => {
  const {email, api} = await server.createAccount();
  await app.open();
  await requestLink(page, 'Esqueci a senha', email);

  await app.restart({
    link: await readAppLink({request, server}, email, /reset-password/),
  });
  await expect(page.getByText(email)).toBeVisible();
  await getField(page, 'Nova senha').fill('uma senha nova');
  await getButton(page, 'Salvar senha').click();

  await expect(getFeedTab(page)).toBeVisible();
  const response = await api.post('/auth/sign-in', {
    email,
    password: 'uma senha nova',
  });
  expect(response.status).toBe(200);
});

test('the link sent at sign-up confirms the address', async ({
  app,
  page,
  request,
  server,
}) => {
  const owner = await server.createAccount();
  const link = await readAppLink(
    {request, server},
    owner.email,
    /verify-email/,
  );

  await app.open(owner, {link});

  await expect(page.getByText('E-mail confirmado')).toBeVisible();
  expect((await owner.api.get('/me')).data.is_email_verified).toBe(true);
});

test('an invited newcomer signs up and lands in the organization', async ({
  app,
  page,
  request,
  server,
}) => {
  const email = createEmailAddress();
  await app.open(await server.createAccount({legalName: 'Boa Vista Ltda'}));
  await page.getByRole('tab', {name: 'Mais'}).click();
  await page.getByRole('button', {name: 'Convites e papéis'}).click();
  await getButton(page, 'Convidar').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Enviar convite').click();
  await expect(page.getByText('Convite enviado agora')).toBeVisible();
  await app.navigate('Account');
  await getButton(page, 'Sair da conta').click();
  await expect(getButton(page, 'Entrar')).toBeVisible();

  await app.restart({link: await readAppLink({request, server}, email)});
  await getButton(page, 'Criar conta e aceitar').click();
  await getField(page, 'Nome').fill('Beatriz Lima');
  await getField(page, 'Senha').fill('uma senha segura');
  await getButton(page, 'Criar minha conta').click();

  await expect(
    getButton(page, 'Boa Vista Ltda, trocar de empresa'),
  ).toBeVisible();
  await page.getByRole('tab', {name: 'Mais'}).click();
  await expect(page.getByText('Analista · Minha conta')).toBeVisible();
});

test('a signed-in user accepts an invitation to another organization', async ({
  app,
  page,
  request,
  server,
}) => {
  const user = await server.createAccount();
  const inviter = await server.createAccount({legalName: 'Boa Vista Ltda'});
  await inviter.api.post('/members', {email: user.email, role: 'viewer'});

  await app.open(user, {
    link: await readAppLink({request, server}, user.email),
  });
  await getButton(page, 'Aceitar convite').click();

  await expect(
    getButton(page, 'Boa Vista Ltda, trocar de empresa'),
  ).toBeVisible();
});

test('a signed-out user accepts an invitation by signing in', async ({
  app,
  page,
  request,
  server,
}) => {
  const user = await server.createAccount();
  const inviter = await server.createAccount({legalName: 'Boa Vista Ltda'});
  await inviter.api.post('/members', {email: user.email, role: 'viewer'});

  await app.open(null, {
    link: await readAppLink({request, server}, user.email),
  });
  await expect(page.getByText('Seu papel: Leitor')).toBeVisible();
  await getButton(page, 'Entrar').click();
  await signIn(page, user);

  await expect(
    getButton(page, 'Boa Vista Ltda, trocar de empresa'),
  ).toBeVisible();
});

test('an invitation survives a sign-in by magic link', async ({
  app,
  page,
  request,
  server,
}) => {
  const email = createEmailAddress();
  const inviter = await server.createAccount({legalName: 'Boa Vista Ltda'});
  await inviter.api.post('/members', {email, role: 'analyst'});
  await app.open(null, {link: await readAppLink({request, server}, email)});
  await expect(page.getByText('Seu papel: Analista')).toBeVisible();
  await getButton(page, 'Entrar').click();
  await requestLink(page, 'Receber link por e-mail', email);
  const {token} = await server.waitForEmail(email, /magic-link/);

  await app.restart({link: `certame://magic-link?token=${token}`});
  await getField(page, 'Nova senha').fill('uma senha nova');
  await getButton(page, 'Salvar senha').click();

  await expect(
    getButton(page, 'Boa Vista Ltda, trocar de empresa'),
  ).toBeVisible();
});

test('the language chosen at Sign-in survives a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, 'Idioma').click();
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.restart();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a user exports their data', async ({app, page, server}) => {
  await app.open(await server.createAccount());
  await app.navigate('Account');

  await page.getByRole('button', {name: 'Exportar meus dados'}).click();

  await expect
    .poll(app.getDevice)
    .toMatchObject({sharedItems: [{name: 'certame-meus-dados.json'}]});
});

test('a deleted account cannot sign in', async ({app, page, server}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('Account');

  await getButton(page, 'Excluir minha conta').click();
  await expect(page.getByText('a loja continua cobrando')).toBeVisible();
  await getField(page, 'Digite sua senha para confirmar').fill(owner.password);
  await getButton(page, 'Excluir definitivamente').click();
  await expect(page.getByText('Sua conta foi excluída.')).toBeVisible();

  await signIn(page, owner);
  await expect(page.getByText('E-mail ou senha incorretos.')).toBeVisible();
});
