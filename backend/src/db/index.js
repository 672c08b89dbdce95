import { openSqliteStore } from "./sqliteStore.js";

export async function openStore(config) {
  return openSqliteStore(config);
}
