import path from "node:path";
import { DATABASE_FILE } from "./dataFolder.js";
import { openSqliteStore } from "./sqliteStore.js";
import { withWriterThread } from "./sqliteWriter.js";

/** `guest` is for a command that may run beside the server. */
export async function openStore(config, { now = Date.now(), guest = false } = {}) {
  if (!config.mongodbUri) {
    const store = openSqliteStore(config, { now, guest });
    return config.dataDir && !guest ? withWriterThread(store, config) : store;
  }
  // Loaded only when used: mongoose takes time to start and memory to keep.
  const { openMongoStore } = await import("./mongoStore.js");
  return openMongoStore(config, { now, guest });
}

/** Where the data is, with no password in it. */
export function placeOf({ mongodbUri, dataDir }) {
  if (mongodbUri) return mongodbUri.replace(/\/\/.*@/, "//").replace(/\?.*/, "");
  return dataDir ? path.join(dataDir, DATABASE_FILE) : "memory, lost when the server stops";
}
