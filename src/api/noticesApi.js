import {apiClient} from './client';

const ITEM_PAGE_SIZE = 50;

export function getNoticePath(noticeId) {
  return `/notices/${encodeURIComponent(noticeId)}`;
}

/** @returns {Promise<import('./schema').PageSearchResult>} */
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

/** @returns {Promise<import('./schema').NoticeDetail>} */
export async function fetchNotice(noticeId, signal) {
  const {data} = await apiClient.get(getNoticePath(noticeId), {signal});
  return data;
}

/** @returns {Promise<import('./schema').PageNoticeItemResponse>} */
export async function fetchNoticeItems(noticeId, cursor, signal) {
  const {data} = await apiClient.get(`${getNoticePath(noticeId)}/items`, {
    params: {cursor, limit: ITEM_PAGE_SIZE},
    signal,
  });
  return data;
}
