import { randomUUID } from "node:crypto";

// Entry n turns format n into format n + 1. Add new ones at the end, and never edit a released one.
const MIGRATIONS = [
  (db) => {
    db.exec(`
      CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
      CREATE TABLE users (
        id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE,
        display_name TEXT NOT NULL, password_hash TEXT NOT NULL
      ) WITHOUT ROWID;
      CREATE TABLE sessions (id TEXT PRIMARY KEY, user_id TEXT NOT NULL) WITHOUT ROWID;
      CREATE INDEX sessions_by_user ON sessions (user_id);
      CREATE TABLE families (
        id TEXT PRIMARY KEY, rev INTEGER NOT NULL, wake_at INTEGER NOT NULL
      ) WITHOUT ROWID;
      CREATE INDEX families_by_wake ON families (wake_at);
      CREATE TABLE links (
        kind TEXT, key TEXT, family_id TEXT NOT NULL, PRIMARY KEY (kind, key)
      ) WITHOUT ROWID;
      CREATE INDEX links_by_family ON links (family_id);
      CREATE TABLE records (
        family_id TEXT NOT NULL, collection TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL,
        PRIMARY KEY (family_id, collection, id)
      );
      CREATE TABLE receipts (
        family_id TEXT, id TEXT, at INTEGER NOT NULL, result TEXT NOT NULL,
        PRIMARY KEY (family_id, id)
      ) WITHOUT ROWID;
      CREATE INDEX receipts_by_age ON receipts (at);
      CREATE TABLE cache (key TEXT PRIMARY KEY, expires_at INTEGER NOT NULL, value TEXT NOT NULL);
    `);
    db.prepare("INSERT INTO meta VALUES ('epoch', ?)").run(randomUUID());
  },
  (db) => db.exec("CREATE INDEX records_by_rev ON records (family_id, body ->> 'rev')"),
];

/** Brings the database up to this version's format, one transaction a step. */
export function migrate(db) {
  const format = db.prepare("PRAGMA user_version").get().user_version;
  if (format > MIGRATIONS.length) {
    throw new Error(
      `The database has format ${format}, and this version reads up to ${MIGRATIONS.length}. ` +
        "Upgrade the server.",
    );
  }
  for (let step = format; step < MIGRATIONS.length; step += 1) {
    db.transaction(() => {
      MIGRATIONS[step](db);
      db.exec(`PRAGMA user_version = ${step + 1}`);
    }).immediate();
  }
}
