import {apiClient} from './client';

const ITEM_PAGE_SIZE = 50;

export function getNoticePath(noticeId) {
  return `/notices/${encodeURIComponent(noticeId)}`;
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
