import {SCHEMA} from './schema';

let database = null;

export async function initializeDatabase(openDatabase) {
  database = await openDatabase();
  await database.execAsync(SCHEMA);
}

/** @returns {import('expo-sqlite').SQLiteDatabase} */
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
