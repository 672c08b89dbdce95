import { startServer } from "../../src/server.js";
import { mongoSettings } from "./storage.js";

/** Wednesday afternoon in Korea, in term. */
export const START_TIME = "2027-03-10T14:00:00+09:00";

/**
 * The real backend on a database of its own, with a clock that stands still until it is set. It
 * closes when the test `t` ends; without `t`, call `close()`. `logs` collects every logged line, and
 * `errors` every logged fault.
 */
export async function startTestServer(t, { env, time = START_TIME } = {}) {
  let nowMs = new Date(time).getTime();
  const logs = [];
  const errors = [];
  const log = {
    info: (line) => logs.push(line),
    error(error) {
      errors.push(error);
      logs.push(error.stack ?? String(error));
      console.error(error);
    },
  };
  const now = () => nowMs;
  const server = await startServer({
    env: { PORT: "0", DATA_DIR: ":memory:", ...mongoSettings(env?.DATA_DIR), ...env },
    now,
    log,
  });
  t?.after(server.close);
  const { store } = server.context;
  const { createSession } = store;
  const sessionIds = [];
  store.createSession = (session) => {
    sessionIds.push(session.id);
    return createSession(session);
  };

  return {
    ...server,
    logs,
    errors,
    now,
    /** Moves the clock, and runs the jobs that fall due. Sessions count as used, unless `idle`. */
    async setTime(instant, { idle = false } = {}) {
      nowMs = new Date(instant).getTime();
      if (!idle) await Promise.all(sessionIds.map((id) => store.touchSession(id, nowMs)));
      await server.context.scheduler.tick();
    },
  };
}
