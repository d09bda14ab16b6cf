import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

/** @param {import('./schema').ShareRequest} request */
export async function shareNotice(noticeId, request, idempotencyKey) {
  await apiClient.post(`${getNoticePath(noticeId)}/shares`, request, {
    idempotencyKey,
  });
}

/** @returns {Promise<import('./schema').PageShareResponse>} */
export async function fetchReceivedShares(cursor, signal) {
  const {data} = await apiClient.get('/shares', {params: {cursor}, signal});
  return data;
}
