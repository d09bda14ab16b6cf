import {apiClient} from './client';
import {downloadFile, uploadFile} from './fileTransfer';

/** @typedef {import('./schema').DocumentResponse} Document */

const PAGE_SIZE = 50;

/** @returns {Promise<{items: Document[], next_cursor: string | null}>} */
export async function fetchDocuments({status, cursor}, signal) {
  const params = {status, cursor, limit: PAGE_SIZE};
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
  const {id, organizationId, documentId, file, fields} = upload;
  return uploadFile(files, {
    path: documentId ? `/documents/${documentId}/file` : '/documents',
    fields: documentId ? fields : {...fields, upload_id: id},
    organizationId,
    file,
    onProgress,
  });
}

/**
 * @param {import('./schema').DocumentRequest} fields
 * @returns {Promise<Document>}
 */
export async function updateDocument(documentId, fields) {
  const {data} = await apiClient.put(`/documents/${documentId}`, fields);
  return data;
}

export async function deleteDocument(documentId) {
  await apiClient.delete(`/documents/${documentId}`);
}

/** @param {Document} document */
export function downloadDocument(files, {id, file_key, mime}, onProgress) {
  return downloadFile(files, {
    path: `/documents/${id}/file`,
    fileName: `${file_key.split('/').pop()}.${mime.split('/').pop()}`,
    onProgress,
  });
}

/** @returns {Promise<import('./schema').CertificateReading>} */
export function readCertificate(files, file) {
  return uploadFile(files, {path: '/documents/readings', file});
}
