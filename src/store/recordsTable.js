import { createQueue } from '../rules/queue';

const ROWS_PER_READ = 32;

/** A key-value table in SQLite. Calls are queued, so that none joins another's transaction. */
export function createRecordsTable(open) {
  const enqueue = createQueue();
  let database = null;

  const withDatabase = (task) =>
    enqueue(async () => {
      if (!database) {
        const opened = await open();
        await opened.execAsync(
          'CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
        );
        database = opened;
      }
      return task(database);
    });

  return {
    /** Hands over the rows a few at a time, so their text is never all in memory at once. */
    async read(takeRows) {
      const sql = 'SELECT key, value FROM records WHERE key > ? ORDER BY key LIMIT ?';
      let rows = [];
      do {
        const after = rows.at(-1)?.key ?? '';
        rows = await withDatabase((db) => db.getAllAsync(sql, [after, ROWS_PER_READ]));
        await takeRows(rows);
      } while (rows.length === ROWS_PER_READ);
    },

    /**
     * All or nothing. Each change is { key, value } for text, { key, data } for JSON,
     * { key, renameTo }, or { key } to delete. `data` is serialized just before its own statement,
     * so a large write neither blocks the thread nor holds the text of every row in memory.
     */
    write: (changes) =>
      withDatabase((db) =>
        db.withTransactionAsync(async () => {
          for (const change of changes) await db.runAsync(...statementFor(change));
        }),
      ),
  };
}

function statementFor({ key, value, data, renameTo }) {
  if (renameTo) return ['UPDATE records SET key = ? WHERE key = ?', [renameTo, key]];
  const text = data === undefined ? value : JSON.stringify(data);
  if (text === undefined) return ['DELETE FROM records WHERE key = ?', [key]];
  return ['INSERT OR REPLACE INTO records (key, value) VALUES (?, ?)', [key, text]];
}
