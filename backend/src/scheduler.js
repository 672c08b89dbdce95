import { setImmediate as nextTurn } from "node:timers/promises";
import { Cron } from "croner";
import pLimit from "p-limit";

// Small batches share a disk flush, and leave the API a turn between them.
const BATCH_SIZE = 10;
const PARALLEL_REFRESHES = 4;
const RECEIPT_LIFE_MS = 90 * 24 * 3_600_000;

/** Wakes each family when one of its jobs is due. Jobs are idempotent, so every wake runs all. */
export function createScheduler(context, jobs) {
  const { families, log, now, store } = context;
  const limitRefreshes = pLimit(PARALLEL_REFRESHES);
  const refreshes = new Map();
  let timers = [];
  let ticking = Promise.resolve();
  let stopped = false;

  async function refresh(familyId) {
    for (const job of jobs) {
      if (stopped) return;
      await job.refresh?.(context, familyId).catch(log.error);
    }
  }

  // Refreshes wait on other services, so they queue apart and hold up no one's briefing.
  function queueRefresh(familyId) {
    if (refreshes.has(familyId)) return;
    const done = limitRefreshes(refresh, familyId).finally(() => refreshes.delete(familyId));
    refreshes.set(familyId, done);
  }

  function runJobs(draft) {
    for (const job of jobs) {
      try {
        job.run?.(draft, draft.now);
      } catch (error) {
        // One job's fault must not silence the others, or leave the family due for ever.
        log.error(error);
      }
    }
  }

  async function wakeDueFamilies() {
    const failed = new Set();

    async function wake(familyId) {
      try {
        await families.write(familyId, runJobs, { woken: true });
        queueRefresh(familyId);
      } catch (error) {
        failed.add(familyId);
        log.error(error);
      }
    }

    // A family that fails stays due and is passed over. A batch of them means the store is down.
    while (!stopped && failed.size < BATCH_SIZE) {
      const due = await store.findDueFamilyIds(now(), BATCH_SIZE + failed.size);
      const batch = due.filter((familyId) => !failed.has(familyId));
      if (batch.length === 0) return;
      await Promise.all(batch.map(wake));
      await nextTurn();
    }
  }

  function wakeInTurn() {
    ticking = ticking.then(wakeDueFamilies).catch(log.error);
    return ticking;
  }

  async function dropExpired() {
    await store.dropExpired({ now: now(), receiptsBefore: now() - RECEIPT_LIFE_MS });
  }

  return {
    start() {
      const options = { protect: true, catch: (error) => log.error(error) };
      timers = [
        new Cron("* * * * * *", options, wakeInTurn),
        new Cron("@hourly", options, dropExpired),
      ];
    },

    /** Runs everything that is due now, refreshes included. */
    async tick() {
      await wakeInTurn();
      await Promise.all(refreshes.values());
    },

    async stop() {
      stopped = true;
      for (const timer of timers) timer.stop();
      await ticking;
      await Promise.all(refreshes.values());
    },
  };
}
