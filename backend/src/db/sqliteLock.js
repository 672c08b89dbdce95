import Database from "libsql";

/**
 * A lock between processes, which the system frees when its holder dies. `take` waits for up to
 * `waitMs`, and then throws SQLITE_BUSY. The file stays empty.
 */
export function openLock(file, waitMs) {
  const db = new Database(file);
  db.exec(`PRAGMA busy_timeout = ${waitMs}`);
  return {
    take: () => db.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE"),
    free: () => db.exec("ROLLBACK"),
    close: () => db.close(),
  };
}
