// A list that spans organizations is kept once for the user, outside the query
// cache of any one of them. Each of its items has an `org_id`.
import {findOrganization, useSessionStore} from '../stores/sessionStore';
import {deletePreference, readPreference, writePreference} from './preferences';
import {limitPages, MAX_CACHE_AGE_MS} from './queryPersister';

// A list with another name is kept only in memory.
const PERSISTED_NAMES = ['agenda', 'todayAgenda', 'overview'];

/** @type {Map<string, {userId: string, data: object, updatedAt: number}>} */
const listsByName = new Map();

export function getUserList(name) {
  return listsByName.get(name);
}

export function filterByMembership(items, organizations) {
  return items.filter(({org_id}) => findOrganization(organizations, org_id));
}

/** Returns the part of `list` that the current session may see, or null. */
function getReadablePart(list) {
  const {userId, organizations} = useSessionStore.getState();
  if (
    !list ||
    list.userId !== userId ||
    Date.now() - list.updatedAt > MAX_CACHE_AGE_MS
  ) {
    return null;
  }
  const pages = list.data.pages.map(page => ({
    ...page,
    items: filterByMembership(page.items, organizations),
  }));
  return {...list, data: {...list.data, pages}};
}

export async function saveUserList(name, list) {
  const readableList = getReadablePart(list);
  if (!readableList) {
    listsByName.delete(name);
    await deletePreference(name);
    return;
  }
  listsByName.set(name, readableList);
  if (PERSISTED_NAMES.includes(name)) {
    const data = limitPages(readableList.data);
    await writePreference(name, {...readableList, data});
  }
}

/** Deletes the items of a lost membership, or all of them after a sign-out. */
export function pruneUserLists() {
  return Promise.all(
    [...listsByName].map(([name, list]) => saveUserList(name, list)),
  );
}

/** Call this once the session has been restored. */
export async function restoreUserLists() {
  listsByName.clear();
  for (const name of PERSISTED_NAMES) {
    await saveUserList(name, await readPreference(name));
  }
}
