import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {logStorageError} from '../offline/database';
import {
  addUpload,
  removeUpload,
  sendUpload,
  useUploadProgress,
  useUploadStore,
} from '../offline/uploadList';
import {useServices} from '../services/ServicesContext';
import {getErrorCode} from '../utils/errors';
import {isRefusal} from '../utils/refusals';
import {useSubmit} from './useSubmit';

// The retry list offers to save the renewal of a deleted document as a new one.
function isShownInForm(error) {
  return isRefusal(error) && getErrorCode(error) !== 'document_not_found';
}

/** @returns {Promise<{isSent: boolean}>} Rejects only if the server refuses. */
async function sendOrDeferUpload(files, upload) {
  if (!onlineManager.isOnline()) {
    return {isSent: false};
  }
  try {
    await sendUpload(files, upload);
    return {isSent: true};
  } catch (error) {
    if (isShownInForm(error)) {
      throw error;
    }
    return {isSent: false};
  }
}

/**
 * Uploads `{documentId?, file, fields}`. The upload enters the retry list before
 * it is sent, so it survives a failure, a closed form and a killed app.
 */
export function useUploadDocument() {
  const {files} = useServices();
  const [upload, setUpload] = useState(null);
  const mutation = useSubmit({
    mutationFn: async values => {
      const newUpload = await addUpload(values);
      setUpload(newUpload);
      return sendOrDeferUpload(files, newUpload);
    },
  });

  // A form that is still open shows the refusal and keeps the file to correct it.
  const refusedUpload = useUploadStore(({uploads}) =>
    uploads.find(
      ({id, error}) => error && isShownInForm(error) && id === upload?.id,
    ),
  );
  useEffect(() => {
    if (refusedUpload) {
      removeUpload(refusedUpload).catch(logStorageError);
    }
  }, [refusedUpload]);

  return {...mutation, progress: useUploadProgress(upload?.id)};
}
