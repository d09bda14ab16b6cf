import {apiClient} from './client';

/** @returns {Promise<import('./schema').SheetResponse>} */
export async function fetchPriceSheet(opportunityId, signal) {
  const path = `/opportunities/${opportunityId}/sheet`;
  const {data} = await apiClient.get(path, {signal});
  return data;
}

/**
 * @param {import('./schema').SheetEdit} edit
 * @returns {Promise<import('./schema').SheetUpdate>}
 */
export async function editPriceSheet(opportunityId, edit, organizationId) {
  const path = `/opportunities/${opportunityId}/sheet/edits`;
  const {data} = await apiClient.post(path, edit, {organizationId});
  return data;
}

/** @param {import('./schema').PricingDefaultsEdit} edit */
export async function updatePricingDefaults(edit) {
  const {data} = await apiClient.patch('/pricing-defaults', edit);
  return data;
}
