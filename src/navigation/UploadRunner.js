import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import i18n from '../locales';
import {logStorageError} from '../offline/database';
import {invalidateVault} from '../offline/invalidation';
import {
  loadRetryableUploads,
  retryUpload,
  useUploadStore,
} from '../offline/uploadList';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../stores/toastStore';
import {openRoute} from './openRoute';

// Long, because each attempt can send 20 MB over mobile data.
const RETRY_INTERVAL_MS = 5 * 60_000;

async function retryPendingUploads(files) {
  for (const upload of await loadRetryableUploads()) {
    if (onlineManager.isOnline()) {
      await retryUpload(files, upload);
    }
  }
}

function showEarlierVersionToast({organizationId, documentId, fields}) {
  showToast({
    message: i18n.t('vault:uploads.keptAsEarlierVersion', {
      title: fields.title,
    }),
    actionLabel: i18n.t('vault:uploads.viewVersions'),
    onAction: () =>
      openRoute({organizationId, name: 'DocumentDetail', params: {documentId}}),
  });
}

/** Retries failed uploads while mounted, and refreshes the vault after each. */
export default function UploadRunner() {
  const {files} = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const retryUploads = () =>
      retryPendingUploads(files).catch(logStorageError);
    const timer = setInterval(retryUploads, RETRY_INTERVAL_MS);
    const unsubscribers = [
      () => clearInterval(timer),
      onlineManager.subscribe(retryUploads),
      focusManager.subscribe(isFocused => isFocused && retryUploads()),
      useUploadStore.subscribe(({lastSentUpload}, previousState) => {
        if (lastSentUpload !== previousState.lastSentUpload) {
          invalidateVault(queryClient);
          if (lastSentUpload?.isEarlierVersion) {
            showEarlierVersionToast(lastSentUpload);
          }
        }
      }),
    ];
    retryUploads();
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [files, queryClient]);

  return null;
}
