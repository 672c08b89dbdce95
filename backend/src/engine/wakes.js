// When each job next has work for a family. A job is
// `{ name, watches, reads?, nextAt, run?, refresh? }`. It is asked for its `nextAt(draft)` again only
// after a run or a write to what it `watches`, and `reads` are the bulky collections that it needs.
import { INTERNAL } from "./state.js";

const WAKES_ID = "wakes";
const NEVER = Number.MAX_SAFE_INTEGER;
// A job that is still due right after its run is waiting for something, such as the school service.
export const RETRY_WAKE_MS = 5 * 60_000;

/** Times that were planned later than this come from a clock that was ahead, and count for nothing. */
export const latestPlanningAt = (nowMs) => nowMs + 60_000;

function standingPlan(draft) {
  const plan = draft.get(INTERNAL, WAKES_ID);
  return plan?.plannedAt <= latestPlanningAt(draft.now) ? plan : {};
}

const plannedFor = (draft, job) => standingPlan(draft)[job.name];

export const isDue = (draft, job) => (plannedFor(draft, job) ?? 0) <= draft.now;

async function wakeOf(draft, job, woken) {
  const planned = plannedFor(draft, job);
  const hasRun = woken && isDue(draft, job);
  // A write must not put off a wake that is due and not yet served.
  const stands = planned <= draft.now || (planned !== undefined && !draft.touches(job.watches));
  if (stands && !hasRun) return planned;
  await draft.load(job.reads ?? []);
  const next = Math.min(job.nextAt(draft), NEVER);
  return next > draft.now ? next : draft.now + (hasRun ? RETRY_WAKE_MS : 0);
}

/** Notes each job's next time in the draft, and gives the head's `{ wakeAt, plannedAt }`. */
export async function planWakes(draft, jobs, woken) {
  const times = {};
  for (const job of jobs) times[job.name] = await wakeOf(draft, job, woken);
  const isSame = jobs.every((job) => times[job.name] === plannedFor(draft, job));
  const plannedAt = isSame ? standingPlan(draft).plannedAt : draft.now;
  if (!isSame) draft.put(INTERNAL, WAKES_ID, { plannedAt, ...times });
  return { wakeAt: Math.min(...Object.values(times)), plannedAt };
}
