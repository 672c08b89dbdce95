import { claimFolder, keepPrivate, requireDatabase } from "./dataFolder.js";
import { accountMethods } from "./sqliteAccounts.js";
import { connect } from "./sqliteConnection.js";
import { familyMethods } from "./sqliteFamilies.js";
import { FORMAT, formatOf, migrate, TABLES } from "./sqliteSchema.js";

/** The store's methods on one connection. */
export function storeOn(connection) {
  const { get, run, write } = connection;
  return {
    ...familyMethods(connection),
    ...accountMethods(connection),

    async cacheGet(key) {
      const row = get("SELECT value FROM cache WHERE key = ?", key);
      return row ? JSON.parse(row.value) : null;
    },
    cacheSet: (key, value, expiresAt) =>
      write(() => {
        run("INSERT OR REPLACE INTO cache VALUES (?, ?, ?)", key, expiresAt, JSON.stringify(value));
      }),
    dropExpired: ({ now, receiptsBefore, sessionsBefore }) =>
      write(() => {
        run("DELETE FROM receipts WHERE at < ?", receiptsBefore);
        run("DELETE FROM sessions WHERE used_at < ?", sessionsBefore);
        run("DELETE FROM cache WHERE expires_at <= ?", now);
      }),

    // Deleted rows are zeroed in the file, but the log still holds their old pages.
    scrub: async () => void connection.foldLog(),
    check: async () => connection.check(TABLES),
  };
}

function startOn(db, now) {
  const isNew = formatOf(db) === 0;
  db.exec("PRAGMA journal_mode = WAL");
  migrate(db, now);
  db.exec("UPDATE meta SET value = value + 1 WHERE key = 'starts'");
  return isNew;
}

function requireThisFormat(db) {
  if (formatOf(db) === FORMAT) return false;
  throw new Error("Another version wrote the database. Start this version's server on it first.");
}

/**
 * The store of ./README.md in one SQLite file, or in memory without a `dataDir`. A `guest` may run
 * beside the server, so it makes and upgrades nothing.
 */
export function openSqliteStore({ dataDir }, { now, guest = false }) {
  if (guest) requireDatabase(dataDir);
  const claim = dataDir && !guest ? claimFolder(dataDir) : null;
  let connection;
  function release() {
    connection?.close();
    claim?.close();
  }

  try {
    connection = connect(dataDir);
    const isNew = connection.alone((db) => (guest ? requireThisFormat(db) : startOn(db, now)));
    const meta = (key) => connection.get("SELECT value FROM meta WHERE key = ?", key).value;
    return {
      ...storeOn(connection),
      epoch: meta("epoch"),
      start: Number(meta("starts")),
      isNew,
      async close() {
        try {
          // Prepared statements keep the file open until they are collected, so fold the log in now.
          if (claim) connection.foldLog();
        } finally {
          release();
        }
      },
    };
  } catch (error) {
    release();
    throw error;
  } finally {
    if (dataDir) keepPrivate(dataDir);
  }
}
