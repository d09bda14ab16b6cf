import {HttpStatusCode} from 'axios';
import {apiClient} from './client';

/** @typedef {import('./schema').OpportunityResponse} Opportunity */

const MAX_CONFLICT_COUNT = 100;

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
export async function fetchOpportunity(opportunityId, signal, organizationId) {
  const {data} = await apiClient.get(`/opportunities/${opportunityId}`, {
    signal,
    organizationId,
  });
  return data;
}

/** @returns {Promise<Opportunity & {wasOnBoard: boolean}>} */
export async function createOpportunity(noticeId, organizationId) {
  const {data, status} = await apiClient.post(
    '/opportunities',
    {
      notice_id: noticeId,
    },
    {organizationId},
  );
  return {...data, wasOnBoard: status !== HttpStatusCode.Created};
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

export async function deleteOpportunity(opportunityId, organizationId) {
  await apiClient.delete(`/opportunities/${opportunityId}`, {organizationId});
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
export async function reopenOpportunity(opportunityId, idempotencyKey) {
  const {data} = await apiClient.post(
    `/opportunities/${opportunityId}/reopen`,
    undefined,
    {idempotencyKey},
  );
  return data;
}

/** @returns {Promise<import('./schema').MoveConflictResponse[]>} */
export async function fetchMoveConflicts(signal) {
  const {data} = await apiClient.get('/move-conflicts', {
    params: {limit: MAX_CONFLICT_COUNT},
    signal,
  });
  return data.items;
}

export async function markMoveConflictRead(conflictId) {
  await apiClient.post(`/move-conflicts/${conflictId}/read`);
}

export async function discardMoveConflict(conflictId) {
  await apiClient.delete(`/move-conflicts/${conflictId}`);
}
