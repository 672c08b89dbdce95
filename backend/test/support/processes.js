import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { startServerProcess } from "../../../scripts/lib/serverProcess.js";
import { mongoSettings } from "./storage.js";

const folders = [];
process.on("exit", () => folders.forEach((folder) => fs.rmSync(folder, { recursive: true })));

export function temporaryFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), "family-planner-")));
  return folders.at(-1);
}

/** Settings for new storage that outlives a process, of the kind under test. */
export const lastingStorage = () => ({ DATA_DIR: temporaryFolder(), ...mongoSettings() });

/** A backend process that ends with the test at the latest. */
export async function startProcess(t, env, options) {
  const server = await startServerProcess(env, options);
  t.after(server.kill);
  return server;
}
