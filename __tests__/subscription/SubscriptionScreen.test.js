import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {apiMock, createTestServices, getRequestBodies, USER} from '../support';
import {
  buildBilling,
  buildUncoveredBilling,
  pressButton,
  renderSubscription,
  START_TRIAL,
} from './fixtures';

const RESTORE = {name: 'Restaurar compras'};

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

  async function renderWithUnreachableStore() {
    const {services} = await renderSubscription({
      billing: buildBilling(),
      device: {storeAvailability: 'unreachable'},
    });
    await screen.findByText(/Não conseguimos falar com a Play Store/);
    return {services};
  }

  test('an unreachable store keeps the known plan', async () => {
    await renderWithUnreachableStore();

    expect(
      screen.getByText('Renova automaticamente em 18 fev 2027.'),
    ).toBeOnTheScreen();
  });

  test('an unreachable store can be retried', async () => {
    const {services} = await renderWithUnreachableStore();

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
      expect(screen.queryByText(/Pagamento pendente/)).not.toBeOnTheScreen(),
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
