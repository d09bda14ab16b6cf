import {randomUUID} from 'node:crypto';

import {expect, test} from './support';
import {createCardWithDeadline} from './support/boardDriver';
import {createDocument, formatDateInDays} from './support/documents';
import {getButton} from './support/locators';

/** Opens the app with push allowed, and returns a function that lists its pushes. */
async function openWithPush({app, page, server}, account) {
  const pushToken = randomUUID();
  await Promise.all([
    page.waitForResponse('**/devices/current', {timeout: 60_000}),
    app.open(account, {device: {pushPermission: 'granted', pushToken}}),
  ]);
  return async () =>
    (await server.getPushes()).filter(({token}) => token === pushToken);
}

test('a deadline reminder reaches the inbox and opens its card', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await createCardWithDeadline(owner, {hours: 20});
  await server.runJobs();
  await app.open(owner);

  await getButton(page, 'Alertas, 1 não lido').click();
  await getButton(page, /^Não lido. Prazo em até 24 h/).click();
  await expect(getButton(page, 'Mover para…')).toBeVisible();

  await getButton(page, 'Voltar').click();
  await expect(getButton(page, /^Prazo em até 24 h/)).toBeVisible();
  await getButton(page, 'Voltar').click();
  await expect(getButton(page, 'Alertas')).toBeVisible();
});

test('a push tapped on a cold start switches organization and opens the card', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount({legalName: 'Alfa Ltda'});
  const client = await server.addOrganization(owner, {legalName: 'Zeta Ltda'});
  const listPushes = await openWithPush({app, page, server}, owner);
  await createDocument(client, {expires_at: formatDateInDays(5)});
  await createCardWithDeadline(client, {hours: 20});
  await server.runJobs();
  const push = (await listPushes()).find(({data}) => data.kind === 'deadline');
  expect(push.title).toBe('Prazo em até 24 h · Zeta Ltda');

  await app.setDevice({launchMessage: {...push, isOpened: true}});
  await app.restart();

  await page.getByRole('tab', {name: 'Documentos'}).click();
  await expect(getButton(page, /Certidão federal/)).toContainText(
    'Vence em breve',
  );
  await expect
    .poll(async () => (await owner.api.get('/alerts')).data.items)
    .toContainEqual(expect.objectContaining({kind: 'deadline', read: true}));
});

test('a device gets nothing after sign-out, and the inbox still fills', async ({
  app,
  page,
  server,
}) => {
  const analyst = await server.createAccount({role: 'analyst'});
  const listPushes = await openWithPush({app, page, server}, analyst);
  await analyst.api.post('/auth/sign-out', analyst.tokens);

  await createCardWithDeadline(analyst.owner, {hours: 20});
  await server.runJobs();

  expect(await listPushes()).toEqual([]);
  const {api} = await server.signIn(analyst.email);
  expect((await api.get('/alerts')).data.items).toHaveLength(1);
});

test('a kind turned off in Settings raises no alert', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await app.open(owner, {device: {pushPermission: 'denied'}});
  await app.navigate('Settings');
  await expect(
    page.getByText('As notificações estão bloqueadas'),
  ).toBeVisible();

  await Promise.all([
    page.waitForResponse('**/alert-preferences/deadline'),
    page.getByRole('switch', {name: 'Prazos'}).click(),
  ]);
  await createCardWithDeadline(owner, {hours: 20});
  await server.runJobs();

  expect((await owner.api.get('/alerts')).data.items).toEqual([]);
});
