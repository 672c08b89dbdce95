// What the family-planner command does besides serving.
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { openStore } from "./db/index.js";
import { loadJobs } from "./scheduler.js";
import { resetPassword } from "./services/auth/accounts.service.js";
import { createFamilies } from "./services/family/families.service.js";

const backupsFor = ({ mongodbUri }) =>
  mongodbUri ? import("./db/mongoBackup.js") : import("./db/sqliteBackup.js");

/** The folder appears only when the backup is whole, and only its owner can read it. */
export async function backUp(config, folder) {
  const target = path.resolve(folder);
  if (fs.existsSync(target)) throw new Error(`${folder} already exists. Name a new folder.`);
  fs.mkdirSync(path.dirname(target), { recursive: true });
  const unfinished = fs.mkdtempSync(`${target}.unfinished-`);
  try {
    await (await backupsFor(config)).backUp(config, unfinished);
    fs.renameSync(unfinished, target);
  } finally {
    fs.rmSync(unfinished, { recursive: true, force: true });
  }
}

export const restore = async (config, folder) => (await backupsFor(config)).restore(config, folder);

/** Gives the new password. It is made here so that none is left in a shell's history. */
export async function issueNewPassword(config, email) {
  const store = await openStore(config, { guest: true });
  try {
    const password = randomBytes(8).toString("hex");
    const context = { config, store, now: Date.now };
    const families = createFamilies({ ...context, jobs: await loadJobs() });
    await resetPassword({ ...context, families }, email, password);
    return password;
  } finally {
    await store.close();
  }
}
