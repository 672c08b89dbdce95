const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Runs `attempt` one at a time. A request made during a run is served by one more run, since the
 * first may have read too early. While the app is in front, a failure is retried with backoff.
 */
export function createSyncLoop({ attempt, clock }) {
  let running = Promise.resolve();
  let waiting = null;
  let active = false;
  let failures = 0;
  let retry = null;

  async function run() {
    waiting = null;
    clock.clearTimeout(retry);
    const succeeded = await attempt();
    failures = succeeded ? 0 : failures + 1;
    if (!succeeded && active) {
      const ceiling = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      // Jitter keeps phones from coming back together after an outage.
      retry = clock.setTimeout(request, ceiling * (0.5 + Math.random() / 2));
    }
    return succeeded;
  }

  function request() {
    if (!waiting) running = waiting = running.then(run);
    return waiting;
  }

  function setActive(value) {
    active = value;
    failures = 0;
    clock.clearTimeout(retry);
  }

  return { request, setActive };
}
