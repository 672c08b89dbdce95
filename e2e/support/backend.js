import { startServer } from "../../backend/src/server.js";
import { START_TIME } from "../../backend/test/support/server.js";

export { START_TIME };

/** The real backend on an in-memory database, with a running clock that can be set. */
export async function startBackend({ startTime = START_TIME, env } = {}) {
  let offset = new Date(startTime) - Date.now();
  const now = () => Date.now() + offset;
  const server = await startServer({ env: { PORT: "0", DATA_DIR: ":memory:", ...env }, now });
  return {
    ...server,
    now,
    setNow(instant) {
      offset = new Date(instant) - Date.now();
    },
  };
}
