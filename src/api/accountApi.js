import {apiClient, NO_ORGANIZATION} from './client';
import {downloadFile} from './fileTransfer';

/** @typedef {import('./schema').UserResponse} User */

/** @returns {Promise<User>} */
export async function fetchUser(signal) {
  const {data} = await apiClient.get('/me', {...NO_ORGANIZATION, signal});
  return data;
}

/** @returns {Promise<User>} */
export async function updateUser(changes) {
  const {data} = await apiClient.patch('/me', changes, NO_ORGANIZATION);
  return data;
}

export async function changePassword(passwords, idempotencyKey) {
  await apiClient.put('/me/password', passwords, {
    ...NO_ORGANIZATION,
    idempotencyKey,
  });
}

export async function requestVerificationLink() {
  await apiClient.post('/me/email-verification', undefined, NO_ORGANIZATION);
}

/** @returns {Promise<User>} */
export async function verifyEmail(token) {
  const {data} = await apiClient.post(
    '/me/email-verification/consume',
    {token},
    NO_ORGANIZATION,
  );
  return data;
}

export async function deleteAccount({password}) {
  await apiClient.post('/me/deletion', {password}, NO_ORGANIZATION);
}

export function downloadPersonalData(files, fileName) {
  return downloadFile(files, {
    ...NO_ORGANIZATION,
    path: '/me/export',
    fileName,
  });
}
