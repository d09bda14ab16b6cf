import {apiClient, NO_ORGANIZATION} from './client';

/** @returns {Promise<import('./schema').OverviewPage>} */
export async function fetchOverviewMatches(params, signal) {
  const {data} = await apiClient.get('/overview/matches', {
    ...NO_ORGANIZATION,
    params,
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').OverviewCount[]>} */
export async function fetchOverviewCounts(params, signal) {
  const {data} = await apiClient.get('/overview/counts', {
    ...NO_ORGANIZATION,
    params,
    signal,
  });
  return data.items;
}

/** @param {import('./schema').OverviewViewsRequest} request */
export async function markOverviewSeen(request) {
  await apiClient.post('/overview/views', request, NO_ORGANIZATION);
}
