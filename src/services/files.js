import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {pickFile} from './filePicker';
import {saveFile} from './fileSaver';
import {
  createFilePath,
  deleteDirectory,
  deleteStoredFile,
  describeFile,
  getAreaDirectory,
  resolveFilePath,
  retainUploads,
  sanitizeFileName,
} from './fileStorage';
import {share} from './share';

const STALL_TIMEOUT_MS = 90_000;

/** On Android, BlobUtil waits forever for a transfer that has stalled. */
async function monitorTransfer(task, progressMethod, onProgress) {
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => task.cancel(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  task[progressMethod]((transferredBytes, totalBytes) => {
    restartTimer();
    if (totalBytes > 0) {
      onProgress?.(Math.min(transferredBytes / totalBytes, 1));
    }
  });
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

async function uploadFile({url, headers, file, fields, onProgress}) {
  const path = resolveFilePath(file);
  // Rejects for a missing file, which BlobUtil would send as an empty part.
  await BlobUtil.fs.stat(path);
  const task = BlobUtil.fetch('POST', url, headers, [
    ...Object.entries(fields).map(([name, data]) => ({name, data})),
    {
      name: 'file',
      filename: sanitizeFileName(file.name),
      type: file.mimeType,
      data: BlobUtil.wrap(path),
    },
  ]);
  const response = await monitorTransfer(task, 'uploadProgress', onProgress);
  return {status: response.info().status, body: await response.text()};
}

function getMimeType(headers) {
  const name = Object.keys(headers).find(
    key => key.toLowerCase() === 'content-type',
  );
  return headers[name]?.split(';')[0];
}

async function downloadFile({
  method,
  url,
  headers,
  body,
  fileName,
  onProgress,
}) {
  const path = await createFilePath('downloads', fileName);
  let file;
  try {
    const task = BlobUtil.config({path}).fetch(method, url, headers, body);
    const response = await monitorTransfer(task, 'progress', onProgress);
    const {status, headers: responseHeaders} = response.info();
    if (status !== 200) {
      // BlobUtil writes an error's body to the file too.
      return {status, body: await BlobUtil.fs.readFile(path, 'utf8')};
    }
    file = await describeFile(path, {
      name: fileName,
      mimeType: getMimeType(responseHeaders),
    });
    return {status, file};
  } finally {
    if (!file) {
      await deleteStoredFile(path);
    }
  }
}

async function openFile(file) {
  const path = resolveFilePath(file);
  try {
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.presentPreview(path)
      : BlobUtil.android.actionViewIntent(path, file.mimeType));
  } catch {
    // With no viewer installed, the share sheet can still save or send the file.
    await share.shareFile(file);
  }
}

/** @type {import('./ServicesContext').FileService} */
export const files = {
  pick: pickFile,
  upload: uploadFile,
  download: downloadFile,
  open: openFile,
  save: saveFile,
  delete: file => deleteStoredFile(resolveFilePath(file)),
  retainUploads,
  clearDownloads: () => deleteDirectory(getAreaDirectory('downloads')),
};
