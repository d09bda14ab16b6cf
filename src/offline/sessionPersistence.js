import {
  clearSession,
  restoreTokens,
  setAccount,
  useSessionStore,
} from '../stores/sessionStore';
import {logStorageError} from './database';
import {queueSignOut, sendPendingSignOuts} from './pendingSignOuts';
import {deletePreference, readPreference, writePreference} from './preferences';
import {retainCachedQueries} from './queryPersister';
import {pruneUserLists, restoreUserLists} from './userLists';

const TOKENS_KEY = 'certame.tokens';
const ACCOUNT_KEY = 'account';
const INSTALLATION_KEY = 'isInstalled';

/** Records that the secure storage holds nothing of an earlier installation. */
export function recordInstallation() {
  return writePreference(INSTALLATION_KEY, true);
}

/** The iOS Keychain outlives an uninstall, while the database does not. */
async function isNewInstallation() {
  // Version 1.0 stored an account, but no record of its installation.
  return (
    !(await readPreference(INSTALLATION_KEY)) &&
    !(await readPreference(ACCOUNT_KEY))
  );
}

async function endEarlierSession(secureStorage, {refresh_token}) {
  await queueSignOut(secureStorage, refresh_token);
  await secureStorage.removeItem(TOKENS_KEY);
  sendPendingSignOuts(secureStorage);
}

/** Loads the stored session without contacting the server. */
export async function restoreSession(secureStorage) {
  clearSession();
  const isNew = await isNewInstallation();
  try {
    const tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
    if (tokens && isNew) {
      await endEarlierSession(secureStorage, tokens);
    } else if (tokens) {
      restoreTokens(tokens);
    }
  } catch {
    // A restored backup can hold tokens that this device cannot decrypt.
    clearSession({isExpired: true});
  }
  await recordInstallation().catch(logStorageError);
  const account = await readPreference(ACCOUNT_KEY);
  if (account?.user.id === useSessionStore.getState().userId) {
    setAccount(account);
  }
  await restoreUserLists().catch(logStorageError);
}

function saveTokens(secureStorage, tokens) {
  return tokens
    ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
    : secureStorage.removeItem(TOKENS_KEY);
}

function saveAccount({user, organizations, organizationId}) {
  return user
    ? writePreference(ACCOUNT_KEY, {user, organizations, organizationId})
    : deletePreference(ACCOUNT_KEY);
}

/**
 * Stores each change of the session, and deletes the cached data of every
 * organization that the session no longer includes.
 *
 * @returns {() => void} Unsubscribes.
 */
export function persistSessionChanges({secureStorage, files}) {
  return useSessionStore.subscribe((state, previousState) => {
    const hasChanged = field => state[field] !== previousState[field];
    const organizationIds = state.organizations.map(({id}) => id);
    const writes = [];
    if (hasChanged('tokens')) {
      writes.push(saveTokens(secureStorage, state.tokens));
    }
    if (['user', 'organizations', 'organizationId'].some(hasChanged)) {
      writes.push(saveAccount(state));
    }
    if (hasChanged('organizations')) {
      writes.push(retainCachedQueries(state.userId, organizationIds));
      writes.push(pruneUserLists());
    }
    if (
      hasChanged('userId') ||
      previousState.organizations.some(({id}) => !organizationIds.includes(id))
    ) {
      writes.push(files.clearDownloads());
    }
    Promise.all(writes).catch(logStorageError);
  });
}
