// SQLite blocks its thread until the disk has flushed, so a file's writes get a thread and a
// connection of their own. Readers see a write only once it is committed.
import { Piscina } from "piscina";
import { requireDatabase } from "./dataFolder.js";
import { packed } from "./sqliteFamilies.js";

const ROWS_A_MESSAGE = 500;
const WRITES = [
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
  let commits = 0;

  // Copying all of a large commit at once would hold this thread, so its rows go ahead in parts.
  async function commit({ rows, ...change }) {
    const id = (commits += 1);
    for (let from = 0; ; from += ROWS_A_MESSAGE) {
      const isLast = from + ROWS_A_MESSAGE >= rows.length;
      const args = [id, packed(rows.slice(from, from + ROWS_A_MESSAGE)), isLast && change];
      const outcome = await thread.run({ method: "commitPart", args });
      if (isLast) return outcome;
    }
  }

  return {
    ...store,
    ...Object.fromEntries(WRITES.map(inThread)),
    commit,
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
