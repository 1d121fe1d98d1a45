import initSqlJs from 'sql.js';

/**
 * Real SQLite in memory, behind the part of expo-sqlite's API that the app uses.
 * `bytes` is an earlier `exportBytes()`, to open a copy of that database.
 */
export async function openSqlDatabase(bytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes);

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },

    async runAsync(sql, params = []) {
      sqlite.run(sql, params);
      return { changes: sqlite.getRowsModified() };
    },

    async getAllAsync(sql, params = []) {
      const statement = sqlite.prepare(sql, params);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },

    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },

    async closeAsync() {
      sqlite.close();
    },

    exportBytes: () => sqlite.export(),
  };
}
