// Tells the parents when someone else marks a ride done, and takes it back when they undo that.
import { findRecord, koreanDate, MINUTE_MS } from "#core";
import { breathe } from "../utils/breathe.js";
import { withdrawNotice } from "./notices/inbox.service.js";
import { plannerFrom } from "./school/outline.js";

/** A mark that waited longer on its phone goes to the inbox with no banner. */
const NEWS_FOR_MS = 60 * MINUTE_MS;

const doneAtOf = (row) => (row && !row.record.deleted && row.record.doneAt) || null;

/** The exceptions, as they are now, that the draft has marked done, and whether it unmarked any. */
function changedMarks(draft) {
  const changes = draft.changedRows
    .filter(({ collection }) => collection === "exceptions")
    .map((row) => ({ row, was: doneAtOf(draft.rowBefore("exceptions", row.id)) }));
  return {
    marked: changes.filter(({ row, was }) => doneAtOf(row) && !was).map(({ row }) => row.record),
    unmarked: changes.some(({ row, was }) => !doneAtOf(row) && was),
  };
}

/** Siblings in one car are marked together, and are one notice. */
function tellOfCar(draft, planner, marks) {
  const [{ date, doneAt }] = marks;
  const rides = marks
    .map(({ eventId }) => planner.item(eventId, date))
    .filter((item) => item?.kind === "ride");
  if (rides.length === 0) return;
  const { children, members } = draft.data;
  const at = Math.min(Date.parse(doneAt), draft.now);
  const params = {
    who: draft.author.displayName,
    title: [...new Set(rides.map(({ title }) => title))].join(", "),
    childNames: [...new Set(rides.map(({ childId }) => findRecord(children, childId).name))],
    doneAt: new Date(at).toISOString(),
    late: koreanDate(at) < koreanDate(draft.now),
    otherDate: date === koreanDate(at) ? null : date,
    rideId: rides[0].eventId,
    exceptionIds: marks.map(({ id }) => id),
  };
  const quiet = draft.now - at > NEWS_FOR_MS;
  for (const { id: memberId, role } of members) {
    if (role !== "parent" || memberId === draft.author.id) continue;
    draft.notify({ memberId, type: "done", params, date, quiet });
  }
}

async function withdrawUndone(draft) {
  await draft.load(["notifications"]);
  const isDone = (id) => draft.get("exceptions", id)?.doneAt;
  for (const { id, type, params } of draft.data.notifications) {
    if (type === "done" && !params.exceptionIds.some(isDone)) withdrawNotice(draft, id);
  }
}

export async function notifyDoneRides(draft) {
  if (!draft.author) return;
  const { marked, unmarked } = changedMarks(draft);
  if (unmarked) await withdrawUndone(draft);
  if (marked.length === 0) return;
  await breathe();
  const planner = plannerFrom(draft, marked.map(({ date }) => date).sort()[0], { keptDays: 1 });
  const keyOf = ({ date, doneAt }) => `${date} ${doneAt}`;
  for (const key of new Set(marked.map(keyOf))) {
    await breathe();
    const car = marked.filter((mark) => keyOf(mark) === key);
    tellOfCar(draft, planner, car);
  }
}
