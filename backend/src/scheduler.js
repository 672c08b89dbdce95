import { setImmediate as nextTurn } from "node:timers/promises";
import { Cron } from "croner";
import pLimit from "p-limit";
import { isDue, latestPlanningAt } from "./engine/wakes.js";
import { SESSION_LIFE_MS } from "./services/auth/sessions.service.js";
import { loadModules } from "./utils/loadModules.js";

// Small batches share a disk flush, and leave the API a turn between them.
const BATCH_SIZE = 10;
const PARALLEL_REFRESHES = 4;
const RECEIPT_LIFE_MS = 90 * 24 * 3_600_000;

export const loadJobs = () => loadModules(new URL("./jobs/", import.meta.url), ".job.js");

/** Wakes each family when one of its jobs is due, and runs the jobs that are. */
export function createScheduler(context, jobs) {
  const { families, log, now, store } = context;
  const refreshLimits = new Map(jobs.map((job) => [job, pLimit(PARALLEL_REFRESHES)]));
  const refreshes = new Map();
  let timers = [];
  let ticking = Promise.resolve();
  let lastReading = now();
  let stopped = false;

  async function refresh(job, familyId) {
    if (!stopped) await job.refresh(context, familyId).catch(log.error);
  }

  // Refreshes wait on other services, so they queue apart and hold up no one's briefing.
  function queueRefresh(job, familyId) {
    const key = `${job.name}/${familyId}`;
    if (!job.refresh || refreshes.has(key)) return;
    const done = refreshLimits
      .get(job)(refresh, job, familyId)
      .finally(() => refreshes.delete(key));
    refreshes.set(key, done);
  }

  // For work that cannot wait for the next second's look.
  families.onWritten((familyId, changes) => {
    for (const job of jobs) {
      if (job.refreshesAfter && changes.some(job.refreshesAfter)) queueRefresh(job, familyId);
    }
  });

  async function runDueJobs(draft) {
    const due = jobs.filter((job) => isDue(draft, job));
    await draft.load(due.flatMap((job) => job.reads ?? []));
    for (const job of due) {
      try {
        await job.run?.(draft);
      } catch (error) {
        // One job's fault must not silence the others, or leave the family due for ever.
        log.error(error);
      }
    }
    return due;
  }

  async function wakeDueFamilies() {
    const failed = new Set();

    async function wake(familyId) {
      try {
        const due = await families.write(familyId, runDueJobs, { reads: [], woken: true });
        for (const job of due) queueRefresh(job, familyId);
      } catch (error) {
        failed.add(familyId);
        log.error(error);
      }
    }

    // A family that fails stays due and is passed over. A batch of them means the store is down.
    while (!stopped && failed.size < BATCH_SIZE) {
      const due = await store.findDueFamilyIds({
        now: now(),
        plannedAfter: latestPlanningAt(now()),
        limit: BATCH_SIZE + failed.size,
      });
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

  // Goes by the earlier of two readings, so that one from a clock that is ahead deletes nothing.
  async function dropExpired() {
    const at = Math.min(lastReading, now());
    lastReading = now();
    await store.dropExpired({
      now: at,
      receiptsBefore: at - RECEIPT_LIFE_MS,
      sessionsBefore: at - SESSION_LIFE_MS,
    });
    // A backup in progress keeps an erasure from emptying the log.
    await store.scrub();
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

    dropExpired,

    async stop() {
      stopped = true;
      for (const timer of timers) timer.stop();
      await ticking;
      await Promise.all(refreshes.values());
    },
  };
}
