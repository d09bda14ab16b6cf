import {createEmitter} from '../../src/services/createEmitter';

const STORE = 'google_play';
const TRIAL_PERIOD = 'P14D';
const PLANS = [
  {id: 'professional', price: 'R$ 149,90', period: 'P1M'},
  {id: 'consultancy', price: 'R$ 599,90', period: 'P1M'},
];

/** The format that server/dev/fakes/purchases.py accepts. */
function createReceipt({planId, buyerId, isTrial}) {
  return ['fake', planId, buyerId, isTrial ? 'trial' : 'paid'].join(':');
}

function createPurchase(receipt) {
  return {store: STORE, receipt, finish: async () => {}};
}

function waitForStateChange(device) {
  return new Promise(resolve => {
    const unsubscribe = device.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function connectToStore(device) {
  while (device.getState().storeAvailability === 'slow') {
    await waitForStateChange(device);
  }
  if (device.getState().storeAvailability === 'unreachable') {
    throw new Error('storeAvailability is "unreachable".');
  }
}

/** A BillingService with `approvePendingPurchase`. The first purchase is a trial. */
export function createFakeBilling(device) {
  const purchaseEmitter = createEmitter();

  return {
    store: STORE,
    async getPlans() {
      await connectToStore(device);
      const trialPeriod = device.getState().receipt ? null : TRIAL_PERIOD;
      return PLANS.map(plan => ({...plan, trialPeriod}));
    },
    async purchase(planId, buyerId) {
      await connectToStore(device);
      const isTrial = !device.getState().receipt;
      const receipt = createReceipt({planId, buyerId, isTrial});
      switch (device.getState().purchaseOutcome) {
        case 'success':
          device.setState({receipt});
          return {status: 'purchased', purchase: createPurchase(receipt)};
        case 'pending':
          device.setState({pendingReceipt: receipt});
          return {status: 'pending'};
        case 'cancel':
          return {status: 'cancelled'};
        default:
          throw new Error('purchaseOutcome is "failure".');
      }
    },
    async restore() {
      await connectToStore(device);
      const {receipt} = device.getState();
      return receipt ? [createPurchase(receipt)] : [];
    },
    onEntitlementChange: purchaseEmitter.subscribe,
    approvePendingPurchase() {
      const receipt = device.getState().pendingReceipt;
      device.setState({receipt, pendingReceipt: null});
      purchaseEmitter.emit(createPurchase(receipt));
    },
  };
}
