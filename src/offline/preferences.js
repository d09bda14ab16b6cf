import {getDatabase} from './database';

export async function readPreference(key) {
  const row = await getDatabase().getFirstAsync(
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function writePreference(key, value) {
  await getDatabase().runAsync(
    'INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}

export async function deletePreference(key) {
  await getDatabase().runAsync('DELETE FROM preferences WHERE key = ?', [key]);
}

/** The key of a preference that belongs to a user contains the user's id. */
export async function deleteUserPreferences(userId) {
  await getDatabase().runAsync(
    'DELETE FROM preferences WHERE instr(key, ?) > 0',
    [userId],
  );
}
