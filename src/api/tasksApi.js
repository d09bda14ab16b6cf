import {apiClient} from './client';

/** @typedef {import('./schema').TaskResponse} Task */

/** @returns {Promise<Task>} */
export async function createTask(opportunityId, task, idempotencyKey) {
  const {data} = await apiClient.post(
    `/opportunities/${opportunityId}/tasks`,
    task,
    {idempotencyKey},
  );
  return data;
}

/** @returns {Promise<Task>} */
export async function updateTask(taskId, edit) {
  const {data} = await apiClient.patch(`/tasks/${taskId}`, edit);
  return data;
}

export async function deleteTask(taskId) {
  await apiClient.delete(`/tasks/${taskId}`);
}

/** @returns {Promise<import('./schema').TermEnd>} */
export async function fetchTermEnd(opportunityId, term, signal) {
  const {data} = await apiClient.get(
    `/opportunities/${opportunityId}/term-end`,
    {params: term, signal},
  );
  return data;
}

/** @returns {Promise<import('./schema').PublishedContract[]>} */
export async function fetchPublishedContracts(opportunityId, signal) {
  const {data} = await apiClient.get(
    `/opportunities/${opportunityId}/contracts`,
    {signal},
  );
  return data.items;
}
