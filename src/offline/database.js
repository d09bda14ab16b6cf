import {migrateDatabase} from './migrations';

let database = null;

/**
 * On a phone, expo-sqlite runs statements on a thread pool, where a cache write
 * could finish after the later deletion at sign-out.
 */
function serializeStatements(connection) {
  let lastStatement = Promise.resolve();

  function enqueueStatement(method, args) {
    const result = lastStatement.then(() => connection[method](...args));
    lastStatement = Promise.allSettled([result]);
    return result;
  }

  return {
    runAsync: (...args) => enqueueStatement('runAsync', args),
    getAllAsync: (...args) => enqueueStatement('getAllAsync', args),
    getFirstAsync: (...args) => enqueueStatement('getFirstAsync', args),
  };
}

export async function initializeDatabase(openDatabase) {
  const connection = await openDatabase();
  await connection.execAsync('PRAGMA journal_mode = WAL');
  await migrateDatabase(connection);
  database = serializeStatements(connection);
}

/** Statements run one at a time, in the order of the calls. */
export function getDatabase() {
  if (!database) {
    throw new Error('getDatabase was called before initializeDatabase.');
  }
  return database;
}

/** Handles a failed background write. The state in memory remains valid. */
export function logStorageError(error) {
  console.warn('Write to device storage failed.', error);
}
