import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import PurchaseListener from '../../src/screens/subscription/PurchaseListener';
import SubscriptionScreen from '../../src/screens/subscription/SubscriptionScreen';
import {
  apiMock,
  createTestServices,
  getRequestBodies,
  ORGANIZATION,
  renderScreen,
  USER,
} from '../support';

const FREE_BILLING = {
  entitlement: {org_id: ORGANIZATION.id, tier: 'free', is_premium: false},
  subscription: null,
  pending_purchase: null,
  payers: [],
};
const CLIENT = {...ORGANIZATION, id: 'client', legal_name: 'Boa Vista Ltda'};
const CO_OWNER = {user_id: 'co-owner', name: 'Bruno Lima'};
const INTENT_PATH = '/billing/purchase-intent';
const START_TRIAL = {name: 'Começar teste grátis'};
const RESTORE = {name: 'Restaurar compras'};

function buildBilling(overrides) {
  return {
    ...FREE_BILLING,
    entitlement: {org_id: ORGANIZATION.id, tier: 'premium', is_premium: true},
    payers: [{user_id: USER.id, name: USER.name}],
    subscription: {
      store: 'google_play',
      plan: 'professional',
      state: 'active',
      expires_at: '2027-02-18T15:00:00Z',
      will_renew: true,
      covers_organization: true,
      covered_organizations: [ORGANIZATION],
      organization_limit: 1,
      ...overrides,
    },
  };
}

function buildUncoveredBilling(payers = []) {
  const overrides = {
    covers_organization: false,
    covered_organizations: [CLIENT],
  };
  return {...buildBilling(overrides), payers};
}

function ScreenWithListener(props) {
  return (
    <>
      <SubscriptionScreen {...props} />
      <PurchaseListener />
    </>
  );
}

function renderSubscription({billing = FREE_BILLING, ...options} = {}) {
  let currentBilling = billing;
  let purchasedPlan = 'professional';
  apiMock.onGet('/billing').reply(() => [200, currentBilling]);
  apiMock.onPut(INTENT_PATH).reply(({data}) => {
    const intent = JSON.parse(data);
    const pendingPurchase = {plan: intent.plan, organization: ORGANIZATION};
    purchasedPlan = intent.plan;
    currentBilling = {
      ...currentBilling,
      pending_purchase: intent.is_pending ? pendingPurchase : null,
    };
    return [200, currentBilling];
  });
  apiMock.onPost('/billing/purchases').reply(() => {
    currentBilling = buildBilling({state: 'trial', plan: purchasedPlan});
    return [200, currentBilling];
  });
  return renderScreen(ScreenWithListener, options);
}

async function pressButton(query) {
  fireEvent.press(
    await screen.findByRole('button', {...query, disabled: false}),
  );
}

describe('plans', () => {
  test('the price, period and trial of the store are shown', async () => {
    await renderSubscription();

    expect(
      await screen.findByText(/^14 dias grátis, depois R\$ 149,90 por mês/),
    ).toBeOnTheScreen();
  });

  test('a buyer who has used the trial is offered none', async () => {
    await renderSubscription({device: {receipt: 'earlier'}});

    expect(await screen.findByText('Assinar o Profissional')).toBeOnTheScreen();
    expect(screen.queryByText(/grátis/)).toBeNull();
  });

  test('an unreachable store keeps the known plan and can be retried', async () => {
    const {services} = await renderSubscription({
      billing: buildBilling(),
      device: {storeAvailability: 'unreachable'},
    });
    await screen.findByText(/Não conseguimos falar com a Play Store/);
    expect(
      screen.getByText('Renova automaticamente em 18 fev 2027.'),
    ).toBeOnTheScreen();

    services.device.setState({storeAvailability: 'available'});
    await pressButton({name: /Tentar/});

    expect(
      await screen.findByRole('radio', {name: /Consultoria/}),
    ).toBeOnTheScreen();
  });

  test('a subscription from the other store cannot be bought again', async () => {
    await renderSubscription({billing: buildBilling({store: 'app_store'})});

    expect(await screen.findByText('Gerenciar na App Store')).toBeOnTheScreen();
    expect(screen.queryByText('Mudar de plano')).toBeNull();
  });

  test('an organization outside the plan is offered Consultoria', async () => {
    await renderSubscription({
      billing: buildUncoveredBilling(),
    });

    expect(
      await screen.findByText('Mudar para o Consultoria'),
    ).toBeOnTheScreen();
  });

  test('a change of plan offers no trial', async () => {
    await renderSubscription({billing: buildBilling()});

    await screen.findByRole('radio', {name: /Consultoria/});

    expect(screen.queryByText(/grátis/)).toBeNull();
  });

  test('an Analyst sees the tier and cannot buy', async () => {
    await renderSubscription({role: 'analyst', tier: 'free'});

    expect(await screen.findByText(/Só o proprietário/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', RESTORE)).toBeNull();
  });

  test('the terms open from the server', async () => {
    Linking.openURL.mockResolvedValue();
    await renderSubscription();

    fireEvent.press(await screen.findByRole('link', {name: 'Termos de uso'}));

    expect(Linking.openURL).toHaveBeenCalledWith('http://127.0.0.1:9/terms');
  });
});

test.each([
  [{state: 'trial'}, /Seu teste vai até 18 fev 2027/],
  [{will_renew: false}, /Vale até 18 fev 2027/],
  [{state: 'grace_period'}, /até 18 fev 2027 para não perder o acesso/],
  [{state: 'on_hold'}, /Atualize o pagamento na Play Store para recuperar/],
  [{state: 'paused'}, /Retome a assinatura/],
])('the subscription %j is explained', async (subscription, expectedText) => {
  await renderSubscription({billing: buildBilling(subscription)});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('purchase', () => {
  test('the receipt of the selected plan goes to the server', async () => {
    await renderSubscription();

    fireEvent.press(await screen.findByRole('radio', {name: /Consultoria/}));
    await pressButton(START_TRIAL);

    await screen.findByText('Assinatura confirmada.');
    expect(getRequestBodies('post', '/billing/purchases')).toEqual([
      {store: 'google_play', receipt: `fake:consultancy:${USER.id}:trial`},
    ]);
  });

  test('a slow store disables both buttons', async () => {
    const {services} = await renderSubscription();
    await screen.findByRole('button', {...START_TRIAL, disabled: false});
    services.device.setState({storeAvailability: 'slow'});

    await pressButton(START_TRIAL);

    expect(
      await screen.findByRole('button', {...START_TRIAL, busy: true}),
    ).toBeDisabled();
    expect(screen.getByRole('button', RESTORE)).toBeDisabled();
  });

  test.each([
    ['cancel', /Compra cancelada/],
    ['pending', /Pagamento pendente/],
    ['failure', /A loja não concluiu a compra/],
  ])(
    'the outcome %s is explained and sends nothing',
    async (purchaseOutcome, expectedText) => {
      await renderSubscription({device: {purchaseOutcome}});

      await pressButton(START_TRIAL);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(getRequestBodies('post', '/billing/purchases')).toEqual([]);
    },
  );

  test('a pending purchase activates when the store approves it', async () => {
    const {services} = await renderSubscription({
      device: {purchaseOutcome: 'pending'},
    });
    await pressButton(START_TRIAL);
    await screen.findByText(/Pagamento pendente/);

    await act(async () => services.billing.approvePendingPurchase());

    expect(await screen.findByText(/Seu teste vai até/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText(/Pagamento pendente/)).toBeNull(),
    );
  });

  test('a purchase that the server could not verify stays unfinished', async () => {
    const services = createTestServices();
    const purchase = {store: 'app_store', receipt: 'jws', finish: jest.fn()};
    services.billing.purchase = async () => ({status: 'purchased', purchase});
    await renderSubscription({services});
    apiMock.onPost('/billing/purchases').networkError();

    await pressButton(START_TRIAL);

    expect(await screen.findByText(/A compra foi feita/)).toBeOnTheScreen();
    expect(purchase.finish).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('a purchase of the store account is activated', async () => {
    await renderSubscription({device: {receipt: 'earlier'}});

    await pressButton(RESTORE);

    expect(await screen.findByText(/Seu teste vai até/)).toBeOnTheScreen();
  });

  test('a store account without purchases is told so', async () => {
    await renderSubscription();

    await pressButton(RESTORE);

    expect(
      await screen.findByText(/não tem assinatura ativa/),
    ).toBeOnTheScreen();
  });

  test("another user's purchase is refused with the reason", async () => {
    await renderSubscription({device: {receipt: 'earlier'}});
    apiMock
      .onPost('/billing/purchases')
      .reply(409, {code: 'purchase_of_another_user'});

    await pressButton(RESTORE);

    expect(await screen.findByText(/pertence a outra conta/)).toBeOnTheScreen();
  });
});

describe('coverage', () => {
  const organizations = [ORGANIZATION, CLIENT];
  const CONSULTANCY_BILLING = buildBilling({
    plan: 'consultancy',
    covered_organizations: organizations,
    organization_limit: 20,
  });
  const PENDING_BILLING = {
    ...FREE_BILLING,
    pending_purchase: {plan: 'professional', organization: CLIENT},
  };

  async function chooseDowngrade() {
    fireEvent.press(await screen.findByRole('radio', {name: /Profissional/}));
    await pressButton({name: 'Mudar para o Profissional'});
    await pressButton({name: 'Boa Vista Ltda'});
  }

  test('a purchase does not start unless its organization was saved', async () => {
    const {services} = await renderSubscription();
    apiMock.onPut(INTENT_PATH).reply(409, {code: 'already_covered'});

    await pressButton(START_TRIAL);

    expect(
      await screen.findByText(/Outro proprietário já assina/),
    ).toBeOnTheScreen();
    expect(services.device.getState().receipt).toBeNull();
  });

  test('a purchase left pending names its organization and blocks another', async () => {
    await renderSubscription({billing: PENDING_BILLING});

    expect(
      await screen.findByText(/será liberado para Boa Vista Ltda/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Escolha seu plano')).toBeNull();
  });

  test('a dismissed pending purchase brings the plans back', async () => {
    await renderSubscription({billing: PENDING_BILLING});
    apiMock.onDelete('/billing/pending-purchase').reply(200, FREE_BILLING);

    fireEvent.press(await screen.findByText('Não vou concluir este pagamento'));

    expect(await screen.findByText('Escolha seu plano')).toBeOnTheScreen();
  });

  test('an approval is verified while the buyer is an Analyst of the open organization', async () => {
    const {services} = await renderSubscription({
      organizations: [{...ORGANIZATION, role: 'analyst'}, CLIENT],
      device: {pendingReceipt: 'approved'},
    });

    await act(async () => services.billing.approvePendingPurchase());

    await waitFor(() =>
      expect(apiMock.history.post[0].headers['X-Organization-Id']).toBe(
        'client',
      ),
    );
  });

  test('a downgrade asks which organization stays', async () => {
    await renderSubscription({billing: CONSULTANCY_BILLING, organizations});

    await chooseDowngrade();

    await screen.findByText('Assinatura confirmada.');
    expect(getRequestBodies('put', INTENT_PATH)).toEqual([
      {plan: 'professional', org_id: 'client'},
    ]);
  });

  test('a downgrade that waits for the renewal says so', async () => {
    await renderSubscription({billing: CONSULTANCY_BILLING, organizations});
    apiMock.onPost('/billing/purchases').reply(200, CONSULTANCY_BILLING);

    await chooseDowngrade();

    expect(
      await screen.findByText(/próxima renovação.*só para Boa Vista Ltda/),
    ).toBeOnTheScreen();
  });

  test('the buyer moves the plan to the open organization', async () => {
    await renderSubscription({billing: buildUncoveredBilling(), organizations});
    apiMock.onPut('/billing/coverage').reply(200, buildBilling());

    await pressButton({name: 'Mover para esta empresa'});
    await pressButton({name: 'Mover plano'});

    await screen.findByText('Seu plano agora cobre Alvorada Higiene Ltda.');
    expect(getRequestBodies('put', '/billing/coverage')).toEqual([
      {org_ids: [ORGANIZATION.id]},
    ]);
  });

  test('a move of a plan that has ended says why it failed', async () => {
    await renderSubscription({billing: buildBilling(), organizations});
    apiMock.onPut('/billing/coverage').reply(409, {code: 'no_subscription'});

    await pressButton({name: 'Mover para outra empresa'});
    await pressButton({name: 'Mover plano'});

    expect(
      await screen.findByText('Sua assinatura não está mais ativa.'),
    ).toBeOnTheScreen();
  });

  test("a co-owner is offered no plan during another Owner's trial", async () => {
    const entitlement = {tier: 'trial', is_premium: true};
    await renderSubscription({
      billing: {...FREE_BILLING, entitlement, payers: [CO_OWNER]},
    });

    expect(
      await screen.findByText(/A assinatura de Bruno Lima cobre/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Escolha seu plano')).toBeNull();
  });

  test('a co-owner with a plan elsewhere is not urged to extend it', async () => {
    await renderSubscription({
      billing: buildUncoveredBilling([CO_OWNER]),
      organizations,
    });

    await screen.findByRole('radio', {name: /Consultoria/});

    expect(screen.queryByText('Mudar para o Consultoria')).toBeNull();
    expect(screen.queryByText(/vale para outra empresa/)).toBeNull();
  });
});
