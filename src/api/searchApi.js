import {apiClient} from './client';
import {downloadFile} from './fileTransfer';

/** @returns {Promise<import('./schema').SearchPage>} */
export async function searchNotices(params, signal) {
  const {data} = await apiClient.get('/notices', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').NoticeCount>} */
export async function countNotices(params, signal) {
  const {data} = await apiClient.get('/notices/count', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').SearchFilterOptions>} */
export async function fetchFilterOptions(signal) {
  const {data} = await apiClient.get('/notices/filter-options', {signal});
  return data;
}

/** @returns {Promise<string[]>} */
export async function fetchCompletions(q, signal) {
  const {data} = await apiClient.get('/notices/completions', {
    params: {q},
    signal,
  });
  return data.items;
}

/** @returns {Promise<import('./schema').Buyer[]>} */
export async function fetchBuyers(q, signal) {
  const {data} = await apiClient.get('/notices/buyers', {params: {q}, signal});
  return data.items;
}

export function downloadSearchExport(files, {params, fileName}) {
  return downloadFile(files, {path: '/notices/export', params, fileName});
}
