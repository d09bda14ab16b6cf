import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

// Each is also the subscription's product id in both stores.
const PLAN_IDS = ['professional', 'consultancy'];

/** @returns {import('./ServicesContext').BillingService} */
export function createBillingService() {
  const StoreBilling = requireNativeModule('StoreBilling');
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

  function convertPurchase({receipt, transactionId}) {
    return {
      store,
      receipt,
      async finish() {
        // A Google Play purchase is acknowledged by the server.
        if (store === 'app_store') {
          await StoreBilling.finishTransaction(transactionId);
        }
      },
    };
  }

  return {
    store,
    async getPlans() {
      const products = await StoreBilling.getProducts(PLAN_IDS);
      if (products.length === 0) {
        throw new Error(`The store has none of the products ${PLAN_IDS}.`);
      }
      return PLAN_IDS.flatMap(id =>
        products.filter(product => product.id === id),
      ).map(product => ({trialPeriod: null, ...product}));
    },
    async purchase(planId, buyerId) {
      const result = await StoreBilling.purchase(planId, buyerId);
      return result.status === 'purchased'
        ? {status: result.status, purchase: convertPurchase(result)}
        : {status: result.status};
    },
    async restore() {
      return (await StoreBilling.restorePurchases()).map(convertPurchase);
    },
    onEntitlementChange(listener) {
      const subscription = StoreBilling.addListener('onPurchase', purchase =>
        listener(convertPurchase(purchase)),
      );
      return () => subscription.remove();
    },
  };
}
