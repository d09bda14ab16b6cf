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
      const changedQueries = queries.filter(hasChanged);
      storedStates = states;
      await Promise.all([
        ...changedQueries.map(writeQuery),
        ...removedHashes.map(deleteQuery),
      ]).catch(logStorageError);
    },

    async restoreClient() {
      await evictQueries();
      const rows = await database.getAllAsync(
        `SELECT payload FROM cached_queries WHERE ${IN_SCOPE}`,
        scopeIds,
      );
      const queries = rows.map(row => JSON.parse(row.payload));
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
