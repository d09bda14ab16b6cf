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
export async function createOrganization(fields) {
  const {data} = await apiClient.post(
    '/organizations',
    fields,
    NO_ORGANIZATION,
  );
  return data;
}

/** @returns {Promise<Organization>} */
export async function updateOrganization(fields) {
  const {data} = await apiClient.put('/organization', fields);
  return data;
}

export async function leaveOrganization() {
  await apiClient.delete('/organization/membership');
}

export async function deleteOrganization(typedName) {
  await apiClient.post('/organization/deletion', {legal_name: typedName});
}
