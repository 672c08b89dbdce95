import { transcode } from "node:buffer";
import Database from "libsql";
import { migrate } from "./sqliteSchema.js";

// The operator's commands open the same file while the server runs.
const BUSY_TIMEOUT_MS = 5000;

/** One SQLite connection, with its statements prepared once and its writes grouped. */
export function connect(file) {
  const db = new Database(file);
  db.exec(`
    PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS};
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
  `);
  migrate(db);

  const statements = new Map();
  let waiting = [];

  function prepared(sql) {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql);
  }

  // Writes that arrive in one turn of the event loop share a transaction, and so one disk flush.
  function flush() {
    const group = waiting;
    waiting = [];
    if (group.length === 0) return;
    try {
      db.exec("BEGIN IMMEDIATE");
      const results = group.map(({ work }) => work());
      db.exec("COMMIT");
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
      // SQLite has already rolled back after some errors, a full disk among them.
      if (db.open && db.inTransaction) db.exec("ROLLBACK");
    }
  }

  return {
    get: (sql, ...values) => prepared(sql).get(values),
    run: (sql, ...values) => prepared(sql).run(values),

    /**
     * The rows of a query that selects JSON text as `json`. Fetching them as one value is faster
     * than libsql's row iterator, whose native memory is freed only by a garbage collection.
     */
    list(sql, ...values) {
      const query = `SELECT CAST('[' || group_concat(json) || ']' AS BLOB) AS bytes FROM (${sql})`;
      const { bytes } = prepared(query).get(values);
      // V8's own UTF-8 decoder is several times slower on Korean text.
      return bytes ? JSON.parse(transcode(bytes, "utf8", "utf16le").toString("utf16le")) : [];
    },

    /** Resolves with what `work` returned, once its statements are on disk. */
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
      }),

    close() {
      flush();
      // Prepared statements keep the file open until they are collected, so fold the log in now.
      db.exec("PRAGMA wal_checkpoint(TRUNCATE)");
      db.close();
    },
  };
}
