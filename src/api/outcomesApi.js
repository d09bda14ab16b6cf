import {apiClient} from './client';

/** @returns {Promise<import('./schema').Outcome>} */
export async function fetchOutcome(opportunityId, signal) {
  const {data} = await apiClient.get(
    `/opportunities/${opportunityId}/outcome`,
    {signal},
  );
  return data;
}
