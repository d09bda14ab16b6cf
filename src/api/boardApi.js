import {apiClient} from './client';

/** @typedef {import('./schema').OpportunityResponse} Opportunity */

/** @returns {Promise<import('./schema').BoardResponse>} */
export async function fetchBoard(params, signal) {
  const {data} = await apiClient.get('/board', {params, signal});
  return data;
}

/** @returns {Promise<{items: Opportunity[], next_cursor: string | null}>} */
export async function fetchOpportunities(params, signal) {
  const {data} = await apiClient.get('/opportunities', {params, signal});
  return data;
}

/** @returns {Promise<Opportunity>} */
export async function fetchOpportunity(opportunityId, signal) {
  const {data} = await apiClient.get(`/opportunities/${opportunityId}`, {
    signal,
  });
  return data;
}

/** @returns {Promise<Opportunity>} */
export async function createOpportunity(noticeId) {
  const {data} = await apiClient.post('/opportunities', {notice_id: noticeId});
  return data;
}

/**
 * @param {import('./schema').OpportunityUpdate} changes
 * @returns {Promise<Opportunity>}
 */
export async function updateOpportunity(opportunityId, changes) {
  const {data} = await apiClient.patch(
    `/opportunities/${opportunityId}`,
    changes,
  );
  return data;
}

export async function deleteOpportunity(opportunityId) {
  await apiClient.delete(`/opportunities/${opportunityId}`);
}

/**
 * @param {import('./schema').MoveCreate} move
 * @returns {Promise<import('./schema').MoveResponse>}
 */
export async function moveOpportunity(opportunityId, move, organizationId) {
  const {data} = await apiClient.post(
    `/opportunities/${opportunityId}/moves`,
    move,
    {organizationId},
  );
  return data;
}

/** @returns {Promise<Opportunity>} */
export async function reopenOpportunity(opportunityId) {
  const {data} = await apiClient.post(`/opportunities/${opportunityId}/reopen`);
  return data;
}

/** @returns {Promise<import('./schema').MoveConflictResponse[]>} */
export async function fetchMoveConflicts(signal) {
  const {data} = await apiClient.get('/move-conflicts', {signal});
  return data.items;
}

export async function acknowledgeMoveConflict(conflictId) {
  await apiClient.delete(`/move-conflicts/${conflictId}`);
}
