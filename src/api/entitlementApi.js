import {apiClient} from './client';

export async function fetchEntitlement(signal) {
  const {data} = await apiClient.get('/entitlement', {signal});
  return data;
}
