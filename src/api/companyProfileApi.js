import {apiClient} from './client';
import {uploadFile} from './fileTransfer';

/** @typedef {import('./schema').CompanyProfileResponse} CompanyProfile */

const PROFILE_PATH = '/organization/profile';

/** @returns {Promise<CompanyProfile>} */
export async function fetchCompanyProfile({signal}) {
  const {data} = await apiClient.get(PROFILE_PATH, {signal});
  return data;
}

/** @returns {Promise<CompanyProfile>} */
export async function editCompanyProfile(edit) {
  const {data} = await apiClient.patch(PROFILE_PATH, edit);
  return data;
}

/** @returns {Promise<CompanyProfile>} */
export function uploadLogo(files, file) {
  return uploadFile(files, {path: `${PROFILE_PATH}/logo`, file});
}

/** @returns {Promise<CompanyProfile>} */
export async function deleteLogo() {
  const {data} = await apiClient.delete(`${PROFILE_PATH}/logo`);
  return data;
}
