import {expect, test} from './support';

async function getTier(account) {
  const {data} = await account.api.get('/entitlement');
  return data.tier;
}

test('a purchase starts the trial', async ({app, page, server}) => {
  const owner = await server.createAccount({tier: 'free'});
  await app.open(owner);
  await app.navigate('Subscription');

  await page.getByRole('button', {name: 'Começar teste grátis'}).click();

  await expect(page.getByText(/Seu teste vai até/)).toBeVisible();
  expect(await getTier(owner)).toBe('trial');
});

test('a pending purchase grants nothing until the store approves it', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount({tier: 'free'});
  await app.open(owner, {device: {purchaseOutcome: 'pending'}});
  await app.navigate('Subscription');
  await page.getByRole('button', {name: 'Começar teste grátis'}).click();
  await expect(page.getByText(/Pagamento pendente/)).toBeVisible();
  expect(await getTier(owner)).toBe('free');

  await app.approvePendingPurchase();

  await expect(page.getByText(/Seu teste vai até/)).toBeVisible();
});

test('changing to Consultoria covers a second organization', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount({tier: 'free'});
  await app.open(owner);
  await app.navigate('Subscription');
  await page.getByRole('button', {name: 'Começar teste grátis'}).click();
  await expect(page.getByText(/Seu teste vai até/)).toBeVisible();
  const client = await server.addOrganization(owner, {tier: 'free'});
  expect(await getTier(client)).toBe('free');

  await page.getByRole('radio', {name: /Consultoria/}).click();
  await page.getByRole('button', {name: 'Mudar para o Consultoria'}).click();

  await expect(page.getByText('2 de 20 empresas em uso')).toBeVisible();
  expect(await getTier(client)).toBe('premium');
});

test('a pending purchase survives a restart and covers its own organization', async ({
  app,
  page,
  server,
}) => {
  const first = await server.createAccount({tier: 'free'});
  const second = await server.addOrganization(first, {
    legalName: 'Boa Vista Ltda',
    tier: 'free',
  });
  await app.open(first, {device: {purchaseOutcome: 'pending'}});
  await app.navigate('Subscription');
  await page.getByRole('button', {name: 'Começar teste grátis'}).click();
  await expect(page.getByText(/será liberado para Aurora/)).toBeVisible();

  await app.restart();
  await page.getByRole('button', {name: /trocar de empresa/}).click();
  await page.getByRole('radio', {name: 'Boa Vista Ltda'}).click();
  await app.navigate('Subscription');
  await expect(page.getByText(/será liberado para Aurora/)).toBeVisible();
  await app.approvePendingPurchase();

  await expect(page.getByText(/vale para outra empresa/)).toBeVisible();
  expect([await getTier(first), await getTier(second)]).toEqual([
    'trial',
    'free',
  ]);
});

test("restoring another user's purchase is refused", async ({
  app,
  page,
  server,
}) => {
  const buyer = await server.signUp();
  const owner = await server.createAccount({tier: 'free'});
  await app.open(owner, {
    device: {receipt: `fake:professional:${buyer.userId}:paid`},
  });
  await app.navigate('Subscription');

  await page.getByRole('button', {name: 'Restaurar compras'}).click();

  await expect(page.getByText(/pertence a outra conta/)).toBeVisible();
  expect(await getTier(owner)).toBe('free');
});
