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
