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
export async function setMatchState(matchId, state) {
  await apiClient.patch(`/matches/${matchId}`, {state});
}
