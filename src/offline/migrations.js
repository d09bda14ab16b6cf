// Version 1.0 created these tables without setting user_version, hence IF NOT EXISTS.
const CREATE_TABLES = `
  CREATE TABLE IF NOT EXISTS preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE IF NOT EXISTS cached_queries (
    user_id TEXT NOT NULL,
    organization_id TEXT NOT NULL,
    query_hash TEXT NOT NULL,
    cache_version INTEGER NOT NULL,
    payload TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (user_id, organization_id, query_hash)
  );

  CREATE TABLE IF NOT EXISTS queued_mutations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    organization_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at TEXT NOT NULL,
    error TEXT
  );

  CREATE TABLE IF NOT EXISTS pending_uploads (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    payload TEXT NOT NULL,
    error TEXT
  );
`;

// The real time is unknown. This one keeps these renewals before any made after the upgrade.
const ADD_UPLOAD_TIMES = `
  UPDATE pending_uploads
  SET payload = json_set(payload, '$.createdAt', strftime('%Y-%m-%dT%H:%M:%fZ'));
`;

/**
 * SQL scripts, oldest first. Append one to change a table or a stored payload,
 * and never edit one that was released.
 */
const MIGRATIONS = [CREATE_TABLES, ADD_UPLOAD_TIMES];

/** Runs the migrations after the database's user_version, each in one transaction. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const {user_version: storedVersion} = await connection.getFirstAsync(
    'PRAGMA user_version',
  );
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
