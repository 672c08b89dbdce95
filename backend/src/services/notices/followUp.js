import { datesToCheck, koreanDate, PLANNER_COLLECTIONS } from "#core";
import { breathe } from "../../utils/breathe.js";
import { notifyDoneRides } from "../doneRides.js";
import { plannerFrom } from "../school/outline.js";
import { settleMakeups } from "../sync/makeups.js";
import { settleOrphans } from "../sync/orphans.js";
import { notifyLostEdits } from "./lostEdits.js";
import { withdrawOutdatedReminders } from "./outdatedReminders.js";
import { announceProblems, collectProblems } from "./problemNotices.js";
import { announceRideChanges, noteRideChanges, updateUnseenRides } from "./rideNotices.js";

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
  const plan = (data) => plannerFrom({ data, now: draft.now }, today, { keptDays: 1 });
  await breathe();
  const after = plan(draft.data);
  await breathe();
  const before = draft.author && plan(draft.before);
  await breathe();
  const problems = collectProblems(draft, after, before);
  const rideChanges = new Map();
  for (const date of datesOf(draft, today)) {
    await breathe();
    problems.note(date);
    if (before) noteRideChanges(rideChanges, draft, [before, after], date);
  }
  await announceRideChanges(draft, rideChanges);
  await announceProblems(draft, problems.found, { plus: after.plus });
}

const mayBeRideNotice = ({ collection, record }) =>
  collection === "notifications" && (record.type === "ride" || record.deleted);

/** Writes the notices that a transaction's changes call for, whoever made them, as part of it. */
export async function writeFollowUpNotices(draft) {
  notifyLostEdits(draft, [...(await settleMakeups(draft)), ...(await settleOrphans(draft))]);
  if (draft.touches(PLANNER_COLLECTIONS)) await writeScheduleNotices(draft);
  await withdrawOutdatedReminders(draft);
  await notifyDoneRides(draft);
  if (!draft.changedRows.some(mayBeRideNotice)) return;
  await draft.load(["notifications"]);
  updateUnseenRides(draft);
}
