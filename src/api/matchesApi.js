import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

/** @returns {Promise<import('./schema').MatchPage>} */
export async function fetchMatches(params, signal) {
  const {data} = await apiClient.get('/matches', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').MatchDetail | null>} */
export async function fetchNoticeMatch(noticeId, signal) {
  const path = `${getNoticePath(noticeId)}/match`;
  const {data} = await apiClient.get(path, {signal});
  return data;
}

/** @param {import('./schema').MatchStateRequest['state']} state */
export async function setMatchState(matchId, state, organizationId) {
  await apiClient.patch(`/matches/${matchId}`, {state}, {organizationId});
}

/** @param {import('./schema').MatchViewsRequest & {organizationId?: string}} request */
export async function markMatchesSeen({organizationId, ...request}) {
  await apiClient.post('/matches/views', request, {organizationId});
}

export async function markAllMatchesSeen(listedAt) {
  await apiClient.post('/matches/views/all', {listed_at: listedAt});
}

/** @returns {Promise<import('./schema').PageNoticeItemResponse>} */
export async function searchNoticeItems(
  noticeId,
  {isMatchedOnly, ...params},
  signal,
) {
  const path = `${getNoticePath(noticeId)}/${isMatchedOnly ? 'matched-items' : 'items'}`;
  const {data} = await apiClient.get(path, {params, signal});
  return data;
}
