import {apiClient} from './client';
import {downloadFile, uploadFile} from './fileTransfer';
import {getQueueTimes} from './queueTimes';

/** @typedef {import('./schema').DocumentResponse} Document */
/** @typedef {import('./schema').VersionResponse} Version */

const PAGE_SIZE = 100;

/** @returns {Promise<{items: Document[], next_cursor: string | null}>} */
export async function fetchDocuments(cursor, signal) {
  const params = {cursor, limit: PAGE_SIZE};
  const {data} = await apiClient.get('/documents', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').VaultSummary>} */
export async function fetchVaultSummary({signal}) {
  const {data} = await apiClient.get('/documents/summary', {signal});
  return data;
}

/** @returns {Promise<Document>} */
export async function fetchDocument(documentId, signal) {
  const {data} = await apiClient.get(`/documents/${documentId}`, {signal});
  return data;
}

/**
 * Creates a document, or renews the one with `upload.documentId`.
 *
 * @param {import('../offline/uploadList').Upload} upload
 * @returns {Promise<Document>}
 */
export function uploadDocument(files, upload, onProgress) {
  const {id, organizationId, documentId, createdAt, file, fields} = upload;
  return uploadFile(files, {
    path: documentId ? `/documents/${documentId}/file` : '/documents',
    fields: {
      ...fields,
      upload_id: id,
      ...(documentId && getQueueTimes(createdAt)),
    },
    organizationId,
    file,
    onProgress,
  });
}

/**
 * @param {import('./schema').DocumentEdit} edit
 * @returns {Promise<Document>}
 */
export async function updateDocument(documentId, edit) {
  const {data} = await apiClient.patch(`/documents/${documentId}`, edit);
  return data;
}

export async function deleteDocument(documentId) {
  await apiClient.delete(`/documents/${documentId}`);
}

function getVersionPath(documentId, versionId) {
  return `/documents/${documentId}/versions/${versionId}`;
}

/** @returns {Promise<Version[]>} */
export async function fetchVersions(documentId, signal) {
  const {data} = await apiClient.get(`/documents/${documentId}/versions`, {
    signal,
  });
  return data.items;
}

/** @param {Version} version */
export async function restoreVersion({document_id, id}) {
  await apiClient.post(`${getVersionPath(document_id, id)}/restore`);
}

/** @param {Version} version */
export async function deleteVersion({document_id, id}) {
  await apiClient.delete(getVersionPath(document_id, id));
}

/**
 * Downloads by version, so that a teammate's renewal cannot put another file
 * under this `file_key`.
 *
 * @param {Document | Version} storedFile
 */
export function downloadDocument(files, storedFile, onProgress) {
  const {id, document_id = id, version_id = id, file_key, mime} = storedFile;
  return downloadFile(files, {
    path: `${getVersionPath(document_id, version_id)}/file`,
    fileName: `${file_key.split('/').pop()}.${mime.split('/').pop()}`,
    onProgress,
  });
}

/** @returns {Promise<import('./schema').CertificateReading>} */
export function readCertificate(files, file) {
  return uploadFile(files, {path: '/documents/readings', file});
}
