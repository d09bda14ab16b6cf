import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {apiMock, getRequestBodies, ORGANIZATION} from '../support';
import {
  buildBilling,
  buildUncoveredBilling,
  CLIENT,
  FREE_BILLING,
  INTENT_PATH,
  pressButton,
  renderSubscription,
  START_TRIAL,
} from './fixtures';

const CO_OWNER = {user_id: 'co-owner', name: 'Bruno Lima'};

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
