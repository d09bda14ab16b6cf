import {apiClient} from './client';

/** @returns {Promise<import('./schema').PortalsStatus>} */
export async function fetchPortalStatus(signal) {
  const {data} = await apiClient.get('/portals/status', {signal});
  return data;
}
