import { startServer } from "../../backend/src/server.js";

/** Wednesday afternoon in Korea, in term; Tuesday evening in Los Angeles. */
export const START_TIME = "2027-03-10T14:00:00+09:00";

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
