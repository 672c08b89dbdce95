import { datesToCheck, firstAlikeDates, koreanDate, PLANNER_COLLECTIONS, plannerFor } from "#core";
import { breathe } from "../../utils/breathe.js";
import { notifyDoneRides } from "../doneRides.js";
import { withOutline } from "../school/outline.js";
import { settleMakeups } from "../sync/makeups.js";
import { settleOrphans } from "../sync/orphans.js";
import { notifyLostEdits } from "./lostEdits.js";
import { withdrawOutdatedReminders } from "./outdatedReminders.js";
import { announceProblems, collectProblems } from "./problemNotices.js";
import {
  announceRideChanges,
  noteRideChanges,
  rideChangesOn,
  updateUnseenRides,
} from "./rideNotices.js";

/** The dates to check, and those that only the records' earlier versions named. */
function datesOf(draft, today) {
  const replaced = { events: [], exceptions: [], absences: [], breaks: [], busyTimes: [] };
  for (const { collection, id } of draft.changedRows) {
    const record = collection in replaced && draft.rowBefore(collection, id)?.record;
    if (record) replaced[collection].push(record);
  }
  return datesToCheck(draft.data, today, replaced);
}

/** Plans a day at a time and keeps none, so that the largest family holds neither thread nor memory. */
async function writeScheduleNotices(draft) {
  const today = koreanDate(draft.now);
  const versions = [draft.data, draft.before].map((data) => withOutline(data, today));
  const plan = (data) => plannerFor(data, draft.now, { keptDays: 1 });
  await breathe();
  const after = plan(versions[0]);
  await breathe();
  const before = draft.author && plan(versions[1]);
  await breathe();
  const dates = datesOf(draft, today);
  await breathe();
  const problems = collectProblems(draft, after, before);
  const [changesByDate, rideChanges] = [new Map(), new Map()];
  // Today is partly over, so it stands for no later date.
  const alikeDates = [today, ...firstAlikeDates(dates.slice(1), versions)];
  for (const [place, alike] of alikeDates.entries()) {
    if (!changesByDate.has(alike)) {
      await breathe();
      problems.note(alike);
      await breathe();
      changesByDate.set(alike, before ? rideChangesOn([before, after], alike) : []);
    }
    noteRideChanges(rideChanges, draft, changesByDate.get(alike), dates[place]);
  }
  await announceRideChanges(draft, rideChanges);
  await announceProblems(draft, problems.found, { plus: after.plus });
}

/** Writes the notices that a transaction's changes call for, whoever made them, as part of it. */
export async function writeFollowUpNotices(draft) {
  await notifyLostEdits(draft, [...(await settleMakeups(draft)), ...(await settleOrphans(draft))]);
  if (draft.touches(PLANNER_COLLECTIONS)) await writeScheduleNotices(draft);
  await withdrawOutdatedReminders(draft);
  await notifyDoneRides(draft);
  await updateUnseenRides(draft);
}
