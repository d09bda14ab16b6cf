import {isActiveScope} from '../stores/sessionStore';
import {getDatabase, logStorageError} from './database';

// Increment when a release changes the shape of a persisted response.
const CACHE_VERSION = 2;
const MAX_QUERY_COUNT = 500;
const MAX_PAGE_COUNT = 10;
const IN_SCOPE = 'user_id = ? AND organization_id = ?';

export const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Bounds the row's size, and the number of requests that refetch the list. */
export function limitPages(data) {
  if (!data?.pageParams) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Drops the last error, whose request config contains the access token. */
function serializeQuery({queryKey, queryHash, queryType, meta, state}) {
  return JSON.stringify({
    queryKey,
    queryHash,
    queryType,
    meta,
    state: {
      ...state,
      data: limitPages(state.data),
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  });
}

function parseRow({payload, updated_at: dataUpdatedAt}) {
  const query = JSON.parse(payload);
  return {...query, state: {...query.state, dataUpdatedAt}};
}

/** Deletes every cached query outside the given user's organizations. */
export async function retainCachedQueries(userId, organizationIds) {
  await getDatabase().runAsync(
    `DELETE FROM cached_queries
     WHERE user_id IS NOT ?
        OR organization_id NOT IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(organizationIds)],
  );
}

/**
 * Stores one row per query, so that a cache update writes only what changed.
 *
 * @param {{userId: string, organizationId: string}} scope
 * @returns {import('@tanstack/react-query-persist-client').Persister}
 */
export function createQueryPersister(scope) {
  const database = getDatabase();
  const scopeIds = [scope.userId, scope.organizationId];
  let storedStates = new Map();

  function writeQuery(query) {
    return database.runAsync(
      `INSERT OR REPLACE INTO cached_queries
         (user_id, organization_id, query_hash, cache_version, payload, updated_at)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        ...scopeIds,
        query.queryHash,
        CACHE_VERSION,
        serializeQuery(query),
        query.state.dataUpdatedAt,
      ],
    );
  }

  /** Most refetches return the same data, which is a megabyte for a large price sheet. */
  function storeQuery(query) {
    const {queryHash, state} = query;
    const storedState = storedStates.get(queryHash);
    if (storedState?.data !== state.data) {
      return writeQuery(query);
    }
    // The last condition excludes a row whose previous write failed.
    return database.runAsync(
      `UPDATE cached_queries SET updated_at = ?
       WHERE ${IN_SCOPE} AND query_hash = ? AND updated_at = ?`,
      [state.dataUpdatedAt, ...scopeIds, queryHash, storedState.dataUpdatedAt],
    );
  }

  function deleteQuery(queryHash) {
    return database.runAsync(
      `DELETE FROM cached_queries WHERE ${IN_SCOPE} AND query_hash = ?`,
      [...scopeIds, queryHash],
    );
  }

  function evictQueries() {
    return database.runAsync(
      `DELETE FROM cached_queries WHERE ${IN_SCOPE} AND query_hash NOT IN (
         SELECT query_hash FROM cached_queries
         WHERE ${IN_SCOPE} AND cache_version = ? AND updated_at > ?
         ORDER BY updated_at DESC LIMIT ?
       )`,
      [
        ...scopeIds,
        ...scopeIds,
        CACHE_VERSION,
        Date.now() - MAX_CACHE_AGE_MS,
        MAX_QUERY_COUNT,
      ],
    );
  }

  function hasChanged({queryHash, state}) {
    const storedState = storedStates.get(queryHash);
    return (
      storedState?.data !== state.data ||
      storedState?.dataUpdatedAt !== state.dataUpdatedAt
    );
  }

  return {
    async persistClient({clientState: {queries}}) {
      // A late update must not recreate rows that sign-out has deleted.
      if (!scope.organizationId || !isActiveScope(scope)) {
        return;
      }
      const states = indexStates(queries);
      const removedHashes = [...storedStates.keys()].filter(
        queryHash => !states.has(queryHash),
      );
      const writes = queries.filter(hasChanged).map(storeQuery);
      storedStates = states;
      await Promise.all([...writes, ...removedHashes.map(deleteQuery)]).catch(
        logStorageError,
      );
    },

    async restoreClient() {
      await evictQueries();
      const rows = await database.getAllAsync(
        `SELECT payload, updated_at FROM cached_queries WHERE ${IN_SCOPE}`,
        scopeIds,
      );
      const queries = rows.map(parseRow);
      storedStates = indexStates(queries);
      return {
        timestamp: Date.now(),
        buster: '',
        clientState: {queries, mutations: []},
      };
    },

    async removeClient() {
      await database.runAsync(
        `DELETE FROM cached_queries WHERE ${IN_SCOPE}`,
        scopeIds,
      );
    },
  };
}

function indexStates(queries) {
  return new Map(queries.map(query => [query.queryHash, query.state]));
}
