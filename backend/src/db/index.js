import { openSqliteStore } from "./sqliteStore.js";
import { withWriterThread } from "./sqliteWriter.js";

export async function openStore(config) {
  if (!config.mongodbUri) {
    const store = openSqliteStore(config);
    return config.dataDir ? withWriterThread(store, config) : store;
  }
  // Loaded only when used: mongoose takes time to start and memory to keep.
  const { openMongoStore } = await import("./mongoStore.js");
  return openMongoStore(config);
}
