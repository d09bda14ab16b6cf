import {fireEvent, screen} from '@testing-library/react-native';

import PurchaseListener from '../../src/screens/subscription/PurchaseListener';
import SubscriptionScreen from '../../src/screens/subscription/SubscriptionScreen';
import {apiMock, ORGANIZATION, renderScreen, USER} from '../support';

export const FREE_BILLING = {
  entitlement: {org_id: ORGANIZATION.id, tier: 'free', is_premium: false},
  subscription: null,
  pending_purchase: null,
  payers: [],
};
export const CLIENT = {
  ...ORGANIZATION,
  id: 'client',
  legal_name: 'Boa Vista Ltda',
};
export const INTENT_PATH = '/billing/purchase-intent';
export const START_TRIAL = {name: 'Começar teste grátis'};

export function buildBilling(overrides) {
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

export function buildUncoveredBilling(payers = []) {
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

export function renderSubscription({billing = FREE_BILLING, ...options} = {}) {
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

export async function pressButton(query) {
  fireEvent.press(
    await screen.findByRole('button', {...query, disabled: false}),
  );
}
