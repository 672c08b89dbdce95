// The files of DATA_DIR: who may read them, and whether they are fit to start from.
import fs from "node:fs";
import path from "node:path";
import { openLock } from "./sqliteLock.js";

export const DATABASE_FILE = "planner.db";
export const LOG_FILES = [`${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`];
export const SECRET_FILE = "token-secret";
export const WRITE_LOCK_FILE = "write.lock";
const SERVER_LOCK_FILE = "server.lock";
const FILES = [DATABASE_FILE, ...LOG_FILES, SECRET_FILE, WRITE_LOCK_FILE, SERVER_LOCK_FILE];

const statOf = (folder, name) => fs.statSync(path.join(folder, name), { throwIfNoEntry: false });

export const hasDatabase = (folder) => statOf(folder, DATABASE_FILE)?.size > 0;

export function requireDatabase(folder) {
  if (!folder || !hasDatabase(folder)) {
    throw new Error(`There is no ${DATABASE_FILE} in ${folder ?? "memory"}, or it is empty.`);
  }
}

function giveToOwnerOf(folder, file) {
  const { uid, gid } = fs.statSync(folder);
  if (process.getuid?.() === 0 && uid !== 0) fs.lchownSync(file, uid, gid);
}

export function makeFolder(folder) {
  if (fs.existsSync(folder)) return;
  makeFolder(path.dirname(folder));
  fs.mkdirSync(folder, { mode: 0o700 });
  giveToOwnerOf(path.dirname(folder), folder);
}

/** Only the folder's owner may read the files, also after root has run a command on them. */
export function keepPrivate(folder) {
  for (const name of FILES.filter((file) => statOf(folder, file))) {
    const file = path.join(folder, name);
    giveToOwnerOf(folder, file);
    // A link leads to a file that someone else looks after, such as a mounted secret.
    const stat = fs.lstatSync(file);
    if (stat.isFile() && stat.mode & 0o077) fs.chmodSync(file, 0o600);
  }
}

/** Makes the folder this server's alone, until the lock that it gives is closed. */
export function claimFolder(folder) {
  // The secret is made after the database, so it shows that there was one.
  if (statOf(folder, SECRET_FILE) && !hasDatabase(folder)) {
    throw new Error(
      `${path.join(folder, DATABASE_FILE)} is missing or empty, but the ${SECRET_FILE} beside it ` +
        "shows that this folder held data. Put the file back, or restore a backup. " +
        `To start again with no accounts, delete ${SECRET_FILE}.`,
    );
  }
  makeFolder(folder);
  const lock = openLock(path.join(folder, SERVER_LOCK_FILE), 0);
  try {
    lock.take();
    return lock;
  } catch (error) {
    lock.close();
    if (error.code !== "SQLITE_BUSY") throw error;
    throw new Error(`Another server is using ${folder}. Several servers need MongoDB.`);
  }
}
