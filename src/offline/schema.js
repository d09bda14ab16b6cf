export const SCHEMA = `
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
`;
