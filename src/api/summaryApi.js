import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

function buildSummaryPath(noticeId) {
  return `${getNoticePath(noticeId)}/summary`;
}

/** @returns {Promise<import('./schema').TenderSummaryResponse>} */
export async function fetchTenderSummary(noticeId, signal) {
  const {data} = await apiClient.get(buildSummaryPath(noticeId), {signal});
  return data;
}

/** @returns {Promise<import('./schema').TenderSummaryResponse>} */
export async function requestTenderSummary(noticeId) {
  const {data} = await apiClient.post(buildSummaryPath(noticeId));
  return data;
}

/** @returns {Promise<import('./schema').PageSearchResponse>} */
export async function searchTenderPages(noticeId, text, signal) {
  const {data} = await apiClient.get(`${buildSummaryPath(noticeId)}/search`, {
    params: {q: text},
    signal,
  });
  return data;
}
