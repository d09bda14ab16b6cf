import {apiClient} from './client';

/** @typedef {import('./schema').ChecklistResponse} Checklist */

function getChecklistPath(opportunityId) {
  return `/opportunities/${opportunityId}/checklist`;
}

/** @returns {Promise<Checklist>} */
export async function fetchChecklist(opportunityId, signal) {
  const {data} = await apiClient.get(getChecklistPath(opportunityId), {signal});
  return data;
}

/** @returns {Promise<Checklist>} */
export async function editRequirements({opportunityId, edit}) {
  const {data} = await apiClient.patch(getChecklistPath(opportunityId), edit);
  return data;
}

/** @returns {Promise<Checklist>} */
export async function addRequirements({opportunityId, requirements}) {
  const {data} = await apiClient.post(getChecklistPath(opportunityId), {
    requirements,
  });
  return data;
}

/** @returns {Promise<Checklist>} */
export async function addNamedLine({opportunityId, name}) {
  const {data} = await apiClient.post(
    `${getChecklistPath(opportunityId)}/lines`,
    {name},
  );
  return data;
}

/** @returns {Promise<Checklist>} */
export async function chooseLineDocument({opportunityId, lineId, documentId}) {
  const {data} = await apiClient.put(
    `${getChecklistPath(opportunityId)}/lines/${lineId}`,
    {document_id: documentId},
  );
  return data;
}

/** @returns {Promise<Checklist>} */
export async function removeLine({opportunityId, lineId}) {
  const {data} = await apiClient.delete(
    `${getChecklistPath(opportunityId)}/lines/${lineId}`,
  );
  return data;
}

/** @returns {Promise<import('./schema').ExpiryImpact>} */
export async function fetchExpiryImpact({signal}) {
  const {data} = await apiClient.get('/checklists/expiry-impact', {signal});
  return data;
}
