import {apiClient} from './client';
import {downloadFile} from './fileTransfer';
import {getNoticePath} from './noticesApi';

// The server first downloads the file from the portal.
const INSPECTION_TIMEOUT_MS = 75_000;

function getAttachmentPath({noticeId, attachmentId}) {
  return `${getNoticePath(noticeId)}/attachments/${encodeURIComponent(attachmentId)}`;
}

/** @returns {Promise<import('./schema').AttachmentContents>} */
export async function fetchAttachmentContents(source, signal) {
  const {data} = await apiClient.get(getAttachmentPath(source), {
    timeout: INSPECTION_TIMEOUT_MS,
    signal,
  });
  return data;
}

/** @param {import('./schema').AttachmentFile} file */
export function downloadAttachmentFile(files, source, file, onProgress) {
  return downloadFile(files, {
    path: `${getAttachmentPath(source)}/file`,
    params: {entry_name: file.entry_name},
    fileName: file.file_name,
    onProgress,
  });
}
