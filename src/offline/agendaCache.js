// The agenda spans organizations, so the phone keeps one copy for the user,
// outside the query cache of any one of them.
import {findOrganization, useSessionStore} from '../stores/sessionStore';
import {deletePreference, readPreference, writePreference} from './preferences';
import {limitPages, MAX_CACHE_AGE_MS} from './queryPersister';

const STORAGE_KEY = 'agenda';

/** @type {{userId: string, data: object, updatedAt: number} | null} */
let cachedAgenda = null;

export function getCachedAgenda() {
  return cachedAgenda;
}

function filterEntries(data, organizations) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(({org_id}) =>
      findOrganization(organizations, org_id),
    ),
  }));
  return {...data, pages};
}

/** Stores only the part of `agenda` that the current session may see. */
export function saveAgenda(agenda) {
  const {userId, organizations} = useSessionStore.getState();
  if (
    !agenda ||
    agenda.userId !== userId ||
    Date.now() - agenda.updatedAt > MAX_CACHE_AGE_MS
  ) {
    cachedAgenda = null;
    return deletePreference(STORAGE_KEY);
  }
  cachedAgenda = {...agenda, data: filterEntries(agenda.data, organizations)};
  return writePreference(STORAGE_KEY, {
    ...cachedAgenda,
    data: limitPages(cachedAgenda.data),
  });
}

/** Deletes the entries of a lost membership, or all of them after a sign-out. */
export function pruneAgenda() {
  return saveAgenda(cachedAgenda);
}

/** Call this once the session has been restored. */
export async function restoreAgenda() {
  await saveAgenda(await readPreference(STORAGE_KEY));
}
