import {migrateDatabase} from '../../src/offline/migrations';
import {createTestDatabase} from '../support/database';

const CREATE_TABLE = 'CREATE TABLE steps (name TEXT)';
const INSERT_FIRST = "INSERT INTO steps VALUES ('first')";
const INSERT_SECOND = "INSERT INTO steps VALUES ('second')";

test('only the migrations that have not run are applied, in order', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [CREATE_TABLE, INSERT_FIRST, INSERT_SECOND]);

  expect(await database.getAllAsync('SELECT name FROM steps')).toEqual([
    {name: 'first'},
    {name: 'second'},
  ]);
});

test('a failed migration is rolled back and runs at the next start', async () => {
  const database = await createTestDatabase();
  await expect(
    migrateDatabase(database, [
      CREATE_TABLE,
      `${INSERT_FIRST}; DELETE FROM missing_table`,
    ]),
  ).rejects.toThrow('missing_table');

  await migrateDatabase(database, [CREATE_TABLE, INSERT_SECOND]);

  expect(await database.getAllAsync('SELECT name FROM steps')).toEqual([
    {name: 'second'},
  ]);
});
