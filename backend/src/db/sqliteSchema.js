import { randomUUID } from "node:crypto";
import { DAY_MS } from "#core";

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
  (db, now) =>
    db.exec(`
      INSERT INTO meta VALUES ('starts', 0);
      ALTER TABLE sessions ADD used_at INTEGER NOT NULL DEFAULT ${now};
      ALTER TABLE families ADD size INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE families ADD planned_at INTEGER NOT NULL DEFAULT 0;
      UPDATE families SET
        planned_at = wake_at - ${DAY_MS},
        size = (SELECT count(*) FROM records WHERE family_id = families.id);
      CREATE INDEX families_by_plan ON families (planned_at);

      ALTER TABLE records RENAME TO old_records;
      CREATE TABLE records (
        family_id TEXT NOT NULL, collection TEXT NOT NULL, day TEXT NOT NULL, id TEXT NOT NULL,
        rev INTEGER NOT NULL, body TEXT NOT NULL, PRIMARY KEY (family_id, collection, day, id)
      );
      INSERT INTO records SELECT
        family_id, collection, iif(collection = 'exceptions', substr(id, -10), '~'), id,
        body ->> 'rev', iif(collection = 'exceptions', json_set(body, '$.day', substr(id, -10)), body)
      FROM old_records ORDER BY family_id, collection, id;
      DROP TABLE old_records;
      CREATE INDEX records_by_rev ON records (family_id, rev);
    `),
];

export const FORMAT = MIGRATIONS.length;

export const TABLES = "meta users sessions families links records receipts cache".split(" ");

export const formatOf = (db) => db.prepare("PRAGMA user_version").get().user_version;

/** Brings the database up to this version's format, one transaction a step. */
export function migrate(db, now) {
  const format = formatOf(db);
  if (format > FORMAT) {
    throw new Error(
      `The database has format ${format}, and this version reads up to ${FORMAT}. ` +
        "Upgrade the server.",
    );
  }
  for (let step = format; step < FORMAT; step += 1) {
    db.transaction(() => {
      MIGRATIONS[step](db, now);
      db.exec(`PRAGMA user_version = ${step + 1}`);
    }).immediate();
  }
  // Format 2 left what it deleted in the file's free pages.
  if (format > 0 && format < FORMAT) db.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
}
