import axios from 'axios';

import {createFakeSaveDialog} from '../fakes/fakeSaveDialog';
import {
  createLocalFile,
  deleteLocalFile,
  readLocalFile,
  storeLocalFile,
} from './fileStorage';

const transferClient = axios.create({validateStatus: null});

function pickFile({mimeTypes}) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(file ? storeLocalFile(file, file.name) : null);
    };
    input.click();
  });
}

async function uploadFile({url, headers, file, fields, onProgress}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', await readLocalFile(file), file.name);
  const {status, data} = await transferClient.post(url, form, {
    headers,
    responseType: 'text',
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return {status, body: data};
}

async function downloadFile({
  method,
  url,
  headers,
  body,
  fileName,
  onProgress,
}) {
  const {status, data} = await transferClient.request({
    method,
    url,
    headers,
    data: body,
    responseType: 'blob',
    onDownloadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return status === 200
    ? {status, file: createLocalFile(data, fileName)}
    : {status, body: await data.text()};
}

/** @returns {import('../../src/services/ServicesContext').FileService} */
export function createBrowserFiles(device) {
  return {
    pick: pickFile,
    upload: uploadFile,
    download: downloadFile,
    async open(file) {
      device.setState(state => ({openedFiles: [...state.openedFiles, file]}));
      const link = document.createElement('a');
      link.href = file.uri;
      link.download = file.name;
      link.click();
    },
    save: createFakeSaveDialog(device),
    delete: deleteLocalFile,
    // The preview does not delete unused files.
    retainUploads: async () => {},
    // Downloads are held in memory only.
    clearDownloads: async () => {},
  };
}
