import {apiClient} from './client';
import {downloadFile} from './fileTransfer';

/** @typedef {import('./schema').DeclarationsResponse} Declarations */

async function fetchResource(opportunityId, resource, signal) {
  const path = `/opportunities/${opportunityId}/${resource}`;
  const {data} = await apiClient.get(path, {signal});
  return data;
}

/** @returns {Promise<import('./schema').ProposalOverview>} */
export function fetchProposalOverview(opportunityId, signal) {
  return fetchResource(opportunityId, 'proposal/overview', signal);
}

/** @returns {Promise<Declarations>} */
export function fetchDeclarations(opportunityId, signal) {
  return fetchResource(opportunityId, 'declarations', signal);
}

/** @returns {Promise<import('./schema').BundleResponse>} */
export function fetchBundle(opportunityId, signal) {
  return fetchResource(opportunityId, 'bundle', signal);
}

/** @returns {Promise<import('./schema').TermsResponse>} */
export async function editProposalTerms(opportunityId, edit) {
  const path = `/opportunities/${opportunityId}/proposal/terms`;
  const {data} = await apiClient.patch(path, edit);
  return data;
}

/** @returns {Promise<Declarations>} */
export async function setConfirmation(opportunityId, declaration, isConfirmed) {
  const {kind, text} = declaration;
  const path = `/opportunities/${opportunityId}/declarations/${kind}`;
  const {data} = await (isConfirmed
    ? apiClient.put(path, {text})
    : apiClient.delete(path));
  return data;
}

const FILE_RESOURCES = {
  proposal: 'proposal',
  declarations: 'declarations/file',
  bundle: 'bundle/file',
};

/** @param {{kind: keyof FILE_RESOURCES}} request */
export function downloadBidFile(
  files,
  {opportunityId, kind, params, fileName},
) {
  const path = `/opportunities/${opportunityId}/${FILE_RESOURCES[kind]}`;
  return downloadFile(files, {path, params, fileName});
}
