import initSqlJs from 'sql.js';

/** expo-sqlite takes parameters as arguments, as one array or as one object. */
function normalizeParameters(args) {
  const [first] = args;
  return args.length === 1 && first !== null && typeof first === 'object'
    ? first
    : args;
}

/** An in-memory SQLite database with the async interface of expo-sqlite. */
export async function createTestDatabase() {
  const {Database} = await initSqlJs();
  const database = new Database();

  function selectRows(sql, ...args) {
    const rows = [];
    database.each(sql, normalizeParameters(args), row => rows.push(row));
    return rows;
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, ...args) {
      database.run(sql, normalizeParameters(args));
      return selectRows(
        'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
      )[0];
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    getAllAsync: async (...args) => selectRows(...args),
    getFirstAsync: async (...args) => selectRows(...args)[0] ?? null,
  };
}
