// Changes that touch one date. Like every edit here they return changes and write nothing.
import { takesTime } from "../planner/item.js";
import { tripOf } from "../planner/upcoming.js";
import { derivedId, findRecord } from "../records/records.js";
import { NONE } from "../records/kinds/index.js";
import { valuesOf } from "../sync/merge.js";

/** Creates or updates a record whose id follows from its fields. */
export const putDerived = (collection, fields) => ({
  collection,
  id: derivedId(collection, fields),
  fields: { ...fields, deleted: false },
});

export const removeRecord = (collection, id) => ({ collection, id, fields: { deleted: true } });

export const exceptionOf = (data, eventId, date) =>
  findRecord(data.exceptions, derivedId("exceptions", { eventId, date }));

/** Times that come without an offset are clock times. */
export const withDayOffset = (fields) =>
  "start" in fields || "end" in fields ? { offsetMinutes: null, ...fields } : fields;

export const changeDay = (eventId, date, fields) =>
  putDerived("exceptions", { eventId, date, ...withDayOffset(fields) });

/** Drops a day's own values for these fields, if it has any. */
export function clearDay(data, eventId, date, names) {
  const own = names.filter((name) => exceptionOf(data, eventId, date)?.[name] != null);
  return own.length > 0 ? [changeDay(eventId, date, valuesOf({}, own))] : [];
}

export const markAbsent = ({ eventId, childId }, date) =>
  putDerived("absences", { eventId, childId, date, status: "pending" });

function changeTrip(planner, ride, date, fields) {
  return tripOf(planner.day(date), ride).map(({ eventId }) => changeDay(eventId, date, fields));
}

/** Gives the ride, and everyone in the same car, to a member (or to nobody) for one day. */
export const swapDriver = (planner, ride, date, memberId) =>
  changeTrip(planner, ride, date, { driverMemberId: memberId ?? NONE });

export const markRideDone = (planner, ride, date, doneAt) =>
  changeTrip(planner, ride, date, { doneAt });

/** Puts a cancelled day back on. A class that was moved to another day comes back from there. */
export function restoreDay(planner, { eventId, movedTo }, date) {
  if (!movedTo) return [changeDay(eventId, date, { cancelled: false })];
  const { items } = planner.day(movedTo);
  const moved = items.find(
    ({ event }) => event?.movedFromId === eventId && event.movedFromDate === date,
  );
  return items
    .filter((item) => item === moved || item.forEventId === moved.eventId)
    .map((item) => removeRecord("events", item.eventId));
}

/** Clears a child's day from a minute on. Academy classes are owed a make-up; rides follow. */
export function homeSick(planner, childId, date, fromMinute = 0) {
  return planner
    .day(date)
    .items.filter((item) => item.childId === childId && takesTime(item) && !item.forEventId)
    .filter((item) => item.endMinute > fromMinute && !item.doneAt)
    .map((item) =>
      item.kind === "academy" || item.kind === "makeup"
        ? markAbsent(item, date)
        : changeDay(item.eventId, date, { cancelled: true }),
    );
}
