import {apiClient} from './client';

/** @typedef {import('./schema').ManualCardResponse} ManualCard */

/** @returns {Promise<ManualCard>} */
export async function fetchManualCard(cardId, signal) {
  const {data} = await apiClient.get(`/manual-cards/${cardId}`, {signal});
  return data;
}

/**
 * @param {import('./schema').ManualCardRequest} fields
 * @returns {Promise<ManualCard>}
 */
export async function createManualCard(fields, idempotencyKey) {
  const {data} = await apiClient.post('/manual-cards', fields, {
    idempotencyKey,
  });
  return data;
}

/**
 * @param {import('./schema').ManualCardEdit} edit
 * @returns {Promise<ManualCard>}
 */
export async function updateManualCard(cardId, edit) {
  const {data} = await apiClient.patch(`/manual-cards/${cardId}`, edit);
  return data;
}
