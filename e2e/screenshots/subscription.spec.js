import {expect, test} from '../support';

const LONG_NAME =
  'Boa Vista Comércio e Distribuição de Materiais Hospitalares Ltda';
const OUTCOME_MESSAGES = {
  cancel: /Compra cancelada/,
  failure: /não concluiu a compra/,
  pending: /será liberado para/,
};
// The fake store reports none of these, so the server's response is edited.
const SUBSCRIPTION_STATES = [
  ['cancelled', {will_renew: false}, /Vale até/],
  ['grace-period', {state: 'grace_period'}, /não perder o acesso/],
  ['on-hold', {state: 'on_hold'}, /recuperar o acesso/],
];

test('purchase', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount({tier: 'free'}));
  await app.navigate('Subscription', {feature: 'chat'});
  const purchaseButton = page.getByRole('button', {
    name: 'Começar teste grátis',
  });
  await expect(purchaseButton).toBeEnabled();
  await capture('free');

  for (const [purchaseOutcome, message] of Object.entries(OUTCOME_MESSAGES)) {
    await app.setDevice({purchaseOutcome});
    await purchaseButton.click();
    await expect(page.getByText(message)).toBeVisible();
    await capture(`purchase-${purchaseOutcome}`);
  }

  await page.getByText('Não vou concluir este pagamento').click();
  await expect(purchaseButton).toBeEnabled();
  await app.setDevice({purchaseOutcome: 'success', storeAvailability: 'slow'});
  await purchaseButton.click();
  await capture('purchase-slow');

  await app.setDevice({storeAvailability: 'available'});
  await expect(page.getByText(/Seu teste vai até/)).toBeVisible();
  await expect(page.getByText('Assinatura confirmada.')).toBeVisible();
  await expect(page.getByText('Assinatura confirmada.')).toBeHidden();
  await capture('trial');

  await page.getByRole('link', {name: 'Privacidade'}).scrollIntoViewIfNeeded();
  await capture('terms');
});

test('unavailable store', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('free@example.com'), {
    device: {storeAvailability: 'slow'},
  });
  await app.navigate('Subscription');
  await expect(page.getByLabel('Carregando os planos')).toBeVisible();
  await capture('store-slow');

  await app.setDevice({storeAvailability: 'unreachable'});
  await expect(
    page.getByText(/Não conseguimos falar com a Play/),
  ).toBeVisible();
  await capture('store-unreachable');
});

test('consultancy', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('consultancy@example.com'));
  await app.failRequests('/billing');
  await app.navigate('Subscription');
  const retryButton = page.getByRole('button', {name: /Tentar/});
  await expect(retryButton).toBeVisible();
  await capture('error');

  await app.restoreRequests();
  await retryButton.click();
  await expect(page.getByText(/de 20 empresas em uso/)).toBeVisible();
  await capture('consultancy');

  await app.goOffline();
  await capture('offline');
});

async function purchasePlan(account, plan) {
  const receipt = `fake:${plan}:${account.userId}:paid`;
  await account.api.post('/billing/purchases', {store: 'google_play', receipt});
}

test('choice of organization', async ({app, capture, page, server}) => {
  const owner = await server.createAccount({tier: 'free'});
  for (const legalName of [
    LONG_NAME,
    'Cerrado Alimentos Ltda',
    'Delta Obras S.A.',
    'Estrela Papelaria ME',
  ]) {
    await server.addOrganization(owner, {legalName, tier: 'free'});
  }
  await purchasePlan(owner, 'consultancy');
  await app.open(owner);
  await app.navigate('Subscription');
  await expect(page.getByText('5 de 20 empresas em uso')).toBeVisible();
  await capture('covered-organizations');

  await page.getByRole('radio', {name: /Profissional/}).click();
  await page.getByRole('button', {name: 'Mudar para o Profissional'}).click();
  await capture('downgrade');

  await page.getByRole('button', {name: LONG_NAME}).click();
  await expect(page.getByText('Assinatura confirmada.')).toBeVisible();
  await expect(page.getByText('Assinatura confirmada.')).toBeHidden();
  await page.getByText('Plano atual').scrollIntoViewIfNeeded();
  await capture('not-covered');

  await page.getByRole('button', {name: 'Mover para esta empresa'}).click();
  await capture('move');
  await page.getByRole('button', {name: 'Mover plano'}).click();
  await expect(page.getByText(/Seu plano agora cobre Aurora/)).toBeVisible();
  await capture('moved');
});

test('co-owner', async ({app, capture, page, server}) => {
  const payer = await server.createAccount({tier: 'free'});
  await purchasePlan(payer, 'professional');
  await app.open(await server.addMember(payer, {role: 'owner'}));
  await app.navigate('Subscription');
  await expect(page.getByText(/A assinatura de Marina Duarte/)).toBeVisible();
  await capture('co-owner');

  await app.navigate('Members');
  await page.getByRole('button', {name: /Marina Duarte/}).click();
  await page.getByRole('radio', {name: 'Analista'}).click();
  await expect(
    page.getByText('A empresa volta ao plano gratuito'),
  ).toBeVisible();
  await capture('payer-demotion');
});

test('viewer', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('viewer@example.com'));
  await app.navigate('Subscription');
  await expect(page.getByText(/pode assinar ou mudar de plano/)).toBeVisible();
  await capture('viewer');
});

for (const [name, changes, message] of SUBSCRIPTION_STATES) {
  test(name, async ({app, capture, page, server}) => {
    const owner = await server.signIn('owner@example.com');
    const {data: billing} = await owner.api.get('/billing');
    Object.assign(billing.subscription, changes);
    await page.route('**/billing', route => route.fulfill({json: billing}));
    await app.open(owner);
    await app.navigate('Subscription');
    await expect(page.getByText(message)).toBeVisible();
    await capture(name);
  });
}
