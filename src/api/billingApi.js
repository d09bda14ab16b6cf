import {apiClient} from './client';

/** @returns {Promise<import('./schema').BillingResponse>} */
export async function fetchBilling(signal) {
  const {data} = await apiClient.get('/billing', {signal});
  return data;
}

/**
 * @param {import('./schema').PurchaseRequest} purchase
 * @returns {Promise<import('./schema').BillingResponse>}
 */
export async function submitPurchase({store, receipt}, organizationId) {
  const {data} = await apiClient.post(
    '/billing/purchases',
    {store, receipt},
    {organizationId},
  );
  return data;
}

/**
 * @param {import('./schema').PurchaseIntentRequest} intent
 * @returns {Promise<import('./schema').BillingResponse>}
 */
export async function savePurchaseIntent(intent) {
  const {data} = await apiClient.put('/billing/purchase-intent', intent);
  return data;
}

/** @returns {Promise<import('./schema').BillingResponse>} */
export async function chooseCoveredOrganizations(organizationIds) {
  const {data} = await apiClient.put('/billing/coverage', {
    org_ids: organizationIds,
  });
  return data;
}

/** @returns {Promise<import('./schema').BillingResponse>} */
export async function dismissPendingPurchase() {
  const {data} = await apiClient.delete('/billing/pending-purchase');
  return data;
}
