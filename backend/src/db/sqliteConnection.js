import { transcode } from "node:buffer";
import path from "node:path";
import Database from "libsql";
import { DATABASE_FILE, WRITE_LOCK_FILE } from "./dataFolder.js";
import { openLock } from "./sqliteLock.js";

// The operator's commands open the same file while the server runs.
const BUSY_TIMEOUT_MS = 5000;
const DAMAGE = /^SQLITE_(CORRUPT|NOTADB)/;

/** One SQLite connection, with its statements prepared once and its writes grouped. */
export function connect(dataDir) {
  const fileOf = (name) => (dataDir ? path.join(dataDir, name) : ":memory:");
  const db = new Database(fileOf(DATABASE_FILE));
  const writeLock = openLock(fileOf(WRITE_LOCK_FILE), BUSY_TIMEOUT_MS);
  const statements = new Map();
  let waiting = [];
  let damage;

  // This SQLite can corrupt the file if one connection writes while another folds in the log
  // (sqlite.org/wal.html#walresetbug), so all connections take turns at both.
  function alone(work) {
    writeLock.take();
    try {
      return work(db);
    } finally {
      writeLock.free();
    }
  }

  function execute(method, sql, values) {
    try {
      if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
      return statements.get(sql)[method](values);
    } catch (error) {
      if (DAMAGE.test(error.code)) damage = error;
      throw error;
    }
  }

  function transact(group) {
    try {
      db.exec("BEGIN IMMEDIATE");
      const results = group.map(({ work }) => work());
      db.exec("COMMIT");
      return results;
    } finally {
      // SQLite has already rolled back after some errors, a full disk among them.
      if (db.inTransaction) db.exec("ROLLBACK");
    }
  }

  // Writes that arrive in one turn of the event loop share a transaction, and so one disk flush.
  function flush() {
    const group = waiting;
    waiting = [];
    if (group.length === 0) return;
    try {
      alone(() => transact(group)).forEach((result, index) => group[index].resolve(result));
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }

  db.exec(`
    PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS};
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
  `);

  return {
    alone,
    get: (sql, ...values) => execute("get", sql, values),
    run: (sql, ...values) => execute("run", sql, values),

    /**
     * The rows of a query that selects JSON text as `json`. Fetching them as one value is faster
     * than libsql's row iterator, whose native memory is freed only by a garbage collection.
     */
    list(sql, ...values) {
      const query = `SELECT CAST('[' || group_concat(json) || ']' AS BLOB) AS bytes FROM (${sql})`;
      const { bytes } = execute("get", query, values);
      // V8's own UTF-8 decoder is several times slower on Korean text.
      return bytes ? JSON.parse(transcode(bytes, "utf8", "utf16le").toString("utf16le")) : [];
    },

    /** Resolves with what `work` returned, once its statements are on disk. */
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
      }),

    /** Moves the log into the file and empties it. */
    foldLog: () => alone(() => db.exec("PRAGMA wal_checkpoint(TRUNCATE)")),

    /** Throws if the start of a table cannot be read from disk, or any statement has met damage. */
    check(tables) {
      db.exec("PRAGMA shrink_memory");
      for (const table of tables) execute("get", `SELECT * FROM ${table} LIMIT 1`, []);
      if (damage) throw damage;
    },

    close() {
      flush();
      db.close();
      writeLock.close();
    },
  };
}
