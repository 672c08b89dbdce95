// SQLite blocks its thread until the disk has flushed, so a file's writes get a thread and a
// connection of their own. Readers see a write only once it is committed.
import { Piscina } from "piscina";
import { requireDatabase } from "./dataFolder.js";
import { packed } from "./sqliteFamilies.js";

const WRITES = [
  "commitPacked",
  "eraseFamily",
  "createUser",
  "setPasswordHash",
  "setDisplayName",
  "deleteUser",
  "createSession",
  "touchSession",
  "deleteSession",
  "deleteSessions",
  "cacheSet",
  "dropExpired",
  "scrub",
];

/** The same store, with its writes made by ./sqliteWriter.worker.js. */
export function withWriterThread(store, { dataDir }) {
  const thread = new Piscina({
    filename: new URL("./sqliteWriter.worker.js", import.meta.url).href,
    workerData: { dataDir },
    minThreads: 1,
    maxThreads: 1,
    // Writes that wait together share one flush, and the thread's event loop must turn to start it.
    concurrentTasksPerWorker: 1000,
    atomics: "disabled",
    recordTiming: false,
  });
  const inThread = (method) => [method, (...args) => thread.run({ method, args })];
  const writes = Object.fromEntries(WRITES.map(inThread));

  return {
    ...store,
    ...writes,
    commit: (change) => packed(change).then(writes.commitPacked),
    async check() {
      // Writes to a file that was deleted still succeed, and are gone at the next start.
      requireDatabase(dataDir);
      await Promise.all([store.check(), thread.run({ method: "check", args: [] })]);
    },
    async close() {
      await thread.close();
      await store.close();
    },
  };
}
