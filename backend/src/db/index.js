import { openSqliteStore } from "./sqliteStore.js";

export async function openStore(config) {
  if (!config.mongodbUri) return openSqliteStore(config);
  // Loaded only when used: mongoose takes time to start and memory to keep.
  const { openMongoStore } = await import("./mongoStore.js");
  return openMongoStore(config);
}
