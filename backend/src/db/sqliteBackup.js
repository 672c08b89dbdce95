// A backup is a copy of the database and of the token secret, which keeps phones signed in.
import fs from "node:fs";
import path from "node:path";
import Database from "libsql";
import {
  DATABASE_FILE,
  keepPrivate,
  LOG_FILES,
  makeFolder,
  requireDatabase,
  SECRET_FILE,
} from "./dataFolder.js";
import { epochAfter } from "./epoch.js";
import { migrate } from "./sqliteSchema.js";

function withDatabase(folder, work) {
  const db = new Database(path.join(folder, DATABASE_FILE));
  try {
    return work(db);
  } finally {
    db.close();
  }
}

function transfer(action, names, from, to) {
  for (const name of names) {
    if (fs.existsSync(path.join(from, name))) action(path.join(from, name), path.join(to, name));
  }
}

function flush(file) {
  const descriptor = fs.openSync(file, "r+");
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

// SQLite leaves write-ahead mode only when no one else has the file open.
function isInUse(dataDir) {
  if (!fs.existsSync(path.join(dataDir, DATABASE_FILE))) return false;
  try {
    withDatabase(dataDir, (db) => db.exec("PRAGMA journal_mode = DELETE"));
    return false;
  } catch (error) {
    // Any other error is damage, which is what a restore is for.
    return error.code === "SQLITE_BUSY";
  }
}

function checkAndRenew(db) {
  const { integrity_check: verdict } = db.prepare("PRAGMA integrity_check(1)").get();
  if (verdict !== "ok") throw new Error(verdict);
  const { value: epoch } = db.prepare("SELECT value FROM meta WHERE key = 'epoch'").get();
  db.prepare("UPDATE meta SET value = ? WHERE key = 'epoch'").run(epochAfter(epoch));
  migrate(db, Date.now());
}

/** Copies the data into `folder` as of one instant, while the server goes on writing. */
export function backUp({ dataDir }, folder) {
  requireDatabase(dataDir);
  const copy = path.join(folder, DATABASE_FILE);
  withDatabase(dataDir, (db) => db.prepare("VACUUM INTO ?").run(copy));
  // VACUUM INTO leaves that to its caller.
  flush(copy);
  transfer(fs.copyFileSync, [SECRET_FILE], dataDir, folder);
  keepPrivate(folder);
}

/** Puts a backup in place under a new epoch. Gives the folder that keeps what was there, if any. */
export function restore({ dataDir }, folder) {
  requireDatabase(folder);
  makeFolder(dataDir);
  if (isInUse(dataDir)) throw new Error(`A server is using ${dataDir}. Stop it first.`);

  const staging = fs.mkdtempSync(path.join(dataDir, "restoring-"));
  try {
    transfer(fs.copyFileSync, [DATABASE_FILE, SECRET_FILE], folder, staging);
    keepPrivate(staging);
    withDatabase(staging, checkAndRenew);
  } catch (error) {
    fs.rmSync(staging, { recursive: true });
    throw new Error(`The backup cannot be used, and nothing was changed: ${error.message}`);
  }

  const hadData = fs.existsSync(path.join(dataDir, DATABASE_FILE));
  const kept = hadData ? fs.mkdtempSync(path.join(dataDir, "before-restore-")) : undefined;
  if (kept) transfer(fs.renameSync, [DATABASE_FILE, ...LOG_FILES, SECRET_FILE], dataDir, kept);
  // A log left without its database would be replayed into the restored one.
  transfer((file) => fs.rmSync(file), LOG_FILES, dataDir, staging);
  transfer(fs.renameSync, [SECRET_FILE, DATABASE_FILE], staging, dataDir);
  fs.rmSync(staging, { recursive: true });
  keepPrivate(dataDir);
  return kept;
}
