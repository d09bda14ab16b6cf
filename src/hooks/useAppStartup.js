import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {apiClient} from '../api/client';
import {subscribeToLinks} from '../navigation/links';
import {initializeDatabase, logStorageError} from '../offline/database';
import {restoreLanguage} from '../offline/languagePreference';
import {restoreMutationQueue} from '../offline/mutationQueue';
import {sendPendingSignOuts} from '../offline/pendingSignOuts';
import {
  persistSessionChanges,
  restoreSession,
} from '../offline/sessionPersistence';
import {restoreUploadList} from '../offline/uploadList';

async function loadLocalState(services) {
  apiClient.defaults.baseURL = services.apiUrl;
  await Promise.all([
    services.loadFonts(),
    // No stored query refers to a download, so the previous run's are unused.
    services.files.clearDownloads().catch(logStorageError),
    initializeDatabase(services.openDatabase),
  ]);
  await restoreLanguage();
  await restoreMutationQueue();
  await restoreUploadList(services.files).catch(logStorageError);
  await restoreSession(services.secureStorage);
}

function subscribeToNetwork({network, secureStorage}) {
  return network.onChange(isOnline => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      sendPendingSignOuts(secureStorage);
    }
  });
}

function subscribeToAppState() {
  const listener = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => listener.remove();
}

/**
 * Returns true once the fonts, the database and the stored session are loaded.
 * A failure is thrown to the error boundary.
 */
export function useAppStartup(services) {
  const [{isReady, error}, setResult] = useState({isReady: false});

  useEffect(() => {
    loadLocalState(services)
      .then(() => setResult({isReady: true}))
      .catch(loadError => setResult({isReady: false, error: loadError}))
      .finally(() => services.hideSplash());
    const subscriptions = [
      subscribeToNetwork(services),
      subscribeToAppState(),
      subscribeToLinks(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services]);

  useEffect(
    () => (isReady ? persistSessionChanges(services) : undefined),
    [isReady, services],
  );

  if (error) {
    throw error;
  }
  return isReady;
}
