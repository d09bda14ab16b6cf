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

/**
 * With `asPdf`, the server converts the text document.
 *
 * @param {import('./schema').AttachmentFile} file
 */
export function downloadAttachmentFile(
  files,
  source,
  file,
  {asPdf, onProgress} = {},
) {
  return downloadFile(files, {
    path: `${getAttachmentPath(source)}/file`,
    params: {entry_name: file.entry_name, as_pdf: asPdf || undefined},
    fileName: asPdf ? file.file_name.replace(/\.\w+$/, '.pdf') : file.file_name,
    onProgress,
  });
}
