import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useInvalidateVault} from '../hooks/useDocuments';
import {useServices} from '../services/ServicesContext';
import {logStorageError} from './database';
import {loadRetryableUploads, retryUpload, useUploadStore} from './uploadList';

// Long, because each attempt can send 20 MB over mobile data.
const RETRY_INTERVAL_MS = 5 * 60_000;

async function retryPendingUploads(files) {
  for (const upload of await loadRetryableUploads()) {
    if (onlineManager.isOnline()) {
      await retryUpload(files, upload);
    }
  }
}

/** Retries failed uploads while mounted, and refreshes the vault after each. */
export default function UploadRunner() {
  const {files} = useServices();
  const invalidateVault = useInvalidateVault();

  useEffect(() => {
    const retryUploads = () =>
      retryPendingUploads(files).catch(logStorageError);
    const timer = setInterval(retryUploads, RETRY_INTERVAL_MS);
    const unsubscribers = [
      () => clearInterval(timer),
      onlineManager.subscribe(retryUploads),
      focusManager.subscribe(isFocused => isFocused && retryUploads()),
      useUploadStore.subscribe((state, previousState) => {
        if (state.lastSentUpload !== previousState.lastSentUpload) {
          invalidateVault();
        }
      }),
    ];
    retryUploads();
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [files, invalidateVault]);

  return null;
}
