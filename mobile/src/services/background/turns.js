import { createSyncLoop } from "@/store/syncLoop";

const clock = {
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * Runs `attempt` one at a time, as sync does: `request()` asks for a run, and after
 * `setActive(true)` one that gives false is tried again with backoff.
 */
export const takeTurns = (attempt) => createSyncLoop({ attempt, clock });
