import {getDatabase, initializeDatabase} from '../../src/offline/database';
import {
  deletePreference,
  readPreference,
  writePreference,
} from '../../src/offline/preferences';
import {createTestDatabase} from '../support/database';

/** On a phone, statements run on a thread pool and can finish out of order. */
async function openDatabaseWithSlowInserts() {
  const database = await createTestDatabase();
  return {
    ...database,
    async runAsync(sql, values) {
      if (sql.startsWith('INSERT')) {
        await new Promise(setImmediate);
      }
      return database.runAsync(sql, values);
    },
  };
}

beforeEach(() => initializeDatabase(openDatabaseWithSlowInserts));

test('a write that is in progress does not undo a later deletion', async () => {
  await Promise.all([
    writePreference('account', {name: 'Marina Duarte'}),
    deletePreference('account'),
  ]);

  expect(await readPreference('account')).toBeNull();
});

test('a failed statement does not block the next one', async () => {
  const results = await Promise.allSettled([
    getDatabase().runAsync('DELETE FROM missing_table', []),
    writePreference('account', {name: 'Marina Duarte'}),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});
