import {apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').OrganizationResponse} Organization */

/** @returns {Promise<Organization[]>} */
export async function fetchOrganizations(signal) {
  const {data} = await apiClient.get('/organizations', {
    ...NO_ORGANIZATION,
    signal,
  });
  return data.items;
}

/** @returns {Promise<Organization>} */
export async function createOrganization(fields, idempotencyKey) {
  const {data} = await apiClient.post('/organizations', fields, {
    ...NO_ORGANIZATION,
    idempotencyKey,
  });
  return data;
}

/**
 * @param {import('./schema').OrganizationEdit} edit
 * @returns {Promise<Organization>}
 */
export async function updateOrganization(organizationId, edit) {
  const {data} = await apiClient.patch('/organization', edit, {organizationId});
  return data;
}

export async function leaveOrganization() {
  await apiClient.delete('/organization/membership');
}

export async function deleteOrganization(typedName) {
  await apiClient.post('/organization/deletion', {legal_name: typedName});
}
