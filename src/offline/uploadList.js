import {randomUUID} from 'expo-crypto';
import {useMemo} from 'react';
import {create} from 'zustand';
import {uploadDocument} from '../api/documentsApi';
import {isSameScope, useSessionStore} from '../stores/sessionStore';
import {getErrorCode} from '../utils/errors';
import {isRefusal} from '../utils/refusals';
import {getDatabase} from './database';

/**
 * @typedef {object} Upload
 * @property {string} id Sent to the server, which ignores a repeated id.
 * @property {string} userId
 * @property {string} organizationId
 * @property {string} createdAt ISO 8601, by the phone's clock.
 * @property {string} [documentId] The document to renew.
 * @property {import('../services/ServicesContext').LocalFile} file
 * @property {import('../api/schema').DocumentRequest} fields
 * @property {{response: {status: number, data: object}} | null} error The
 *   server's refusal. A refused upload is sent again only on request.
 */

/** `uploads` copies the table. An upload has progress only while it is sent. */
export const useUploadStore = create(() => ({
  uploads: [],
  progressById: {},
  lastSentUpload: null,
}));

async function loadUploads() {
  const rows = await getDatabase().getAllAsync(
    'SELECT payload, error FROM pending_uploads ORDER BY sequence',
  );
  const uploads = rows.map(row => ({
    ...JSON.parse(row.payload),
    error: JSON.parse(row.error),
  }));
  useUploadStore.setState({uploads});
  return uploads;
}

/** Also deletes the file of a form that was open when the app was killed. */
export async function restoreUploadList(files) {
  const uploads = await loadUploads();
  await files.retainUploads(uploads.map(upload => upload.file));
}

function isOwnUpload({userId}) {
  return userId === useSessionStore.getState().userId;
}

async function loadUserUploads() {
  return (await loadUploads()).filter(isOwnUpload);
}

async function writeUploads(statement, values) {
  await getDatabase().runAsync(statement, values);
  await loadUploads();
}

function setProgress(id, fraction) {
  useUploadStore.setState(({progressById}) => ({
    progressById: {...progressById, [id]: fraction},
  }));
}

function isSending(id) {
  return useUploadStore.getState().progressById[id] !== undefined;
}

/** Stores an upload of the active user and organization. */
export async function addUpload({documentId, file, fields}) {
  const {userId, organizationId} = useSessionStore.getState();
  const upload = {
    id: randomUUID(),
    userId,
    organizationId,
    createdAt: new Date().toISOString(),
    documentId,
    file,
    fields,
  };
  await writeUploads(
    'INSERT INTO pending_uploads (id, payload) VALUES (?, ?)',
    [upload.id, JSON.stringify(upload)],
  );
  return upload;
}

/** Removes `upload` from the list and keeps its file. */
export function removeUpload({id}) {
  return writeUploads('DELETE FROM pending_uploads WHERE id = ?', [id]);
}

export async function discardUpload(files, upload) {
  await removeUpload(upload);
  await files.delete(upload.file);
}

export async function discardUserUploads(files) {
  for (const upload of await loadUserUploads()) {
    await discardUpload(files, upload);
  }
}

/** Deletes `file` unless an upload in the list still needs it. */
export async function releaseFile(files, file) {
  const uploads = await loadUploads();
  if (!uploads.some(upload => upload.file.uri === file.uri)) {
    await files.delete(file);
  }
}

async function recordFailure(files, upload, error) {
  // No screen would list the upload of an organization that the user has left.
  if (getErrorCode(error) === 'organization_not_found') {
    await discardUpload(files, upload);
    return;
  }
  const {status, data} = error.response ?? {};
  const refusal = isRefusal(error)
    ? JSON.stringify({response: {status, data}})
    : null;
  await writeUploads('UPDATE pending_uploads SET error = ? WHERE id = ?', [
    refusal,
    upload.id,
  ]);
}

/** Sends `upload` once. If this rejects, the upload stays in the list. */
export async function sendUpload(files, upload) {
  const {id} = upload;
  setProgress(id, 0);
  try {
    // A progress event can arrive after the transfer has failed.
    const document = await uploadDocument(
      files,
      upload,
      fraction => isSending(id) && setProgress(id, fraction),
    );
    const isEarlierVersion =
      Boolean(upload.documentId) && document.version_id !== id;
    useUploadStore.setState({lastSentUpload: {...upload, isEarlierVersion}});
    await discardUpload(files, upload);
  } catch (error) {
    await recordFailure(files, upload, error);
    throw error;
  } finally {
    setProgress(id, undefined);
  }
}

/**
 * Sends `upload` unless it is being sent, is gone or is another user's. The list
 * shows a failure.
 */
export async function retryUpload(files, upload) {
  const isListed = useUploadStore
    .getState()
    .uploads.some(({id}) => id === upload.id);
  if (isListed && isOwnUpload(upload) && !isSending(upload.id)) {
    await Promise.allSettled([sendUpload(files, upload)]);
  }
}

/** Turns the renewal of a deleted document into the upload of a new one, and sends it. */
export async function saveAsNewDocument(files, {id}) {
  await writeUploads(
    `UPDATE pending_uploads
     SET payload = json_remove(payload, '$.documentId'), error = NULL
     WHERE id = ?`,
    [id],
  );
  const upload = useUploadStore
    .getState()
    .uploads.find(entry => entry.id === id);
  await retryUpload(files, upload);
}

/** Loads the list, and returns the user's uploads that were not refused. */
export async function loadRetryableUploads() {
  const uploads = await loadUserUploads();
  return uploads.filter(upload => !upload.error);
}

/** @returns {Upload[]} The user's uploads in the active organization. */
export function usePendingUploads() {
  const userId = useSessionStore(state => state.userId);
  const organizationId = useSessionStore(state => state.organizationId);
  const uploads = useUploadStore(state => state.uploads);
  return useMemo(
    () =>
      uploads.filter(upload => isSameScope(upload, {userId, organizationId})),
    [organizationId, uploads, userId],
  );
}

/** Counts the user's uploads in every organization. */
export function usePendingUploadCount() {
  const userId = useSessionStore(state => state.userId);
  return useUploadStore(
    ({uploads}) => uploads.filter(upload => upload.userId === userId).length,
  );
}

/** @returns {number | undefined} From 0 to 1, while the upload is being sent. */
export function useUploadProgress(uploadId) {
  return useUploadStore(state => state.progressById[uploadId]);
}
