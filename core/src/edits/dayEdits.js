// Changes that touch one date. Like every edit here they return changes and write nothing.
import { tripOf } from "../planner/upcoming.js";
import { derivedId } from "../records/records.js";
import { NONE } from "../records/kinds/index.js";

/** Creates or updates a record whose id follows from its fields. */
export const putDerived = (collection, fields) => ({
  collection,
  id: derivedId(collection, fields),
  fields: { ...fields, deleted: false },
});

export const removeRecord = (collection, id) => ({ collection, id, fields: { deleted: true } });

export const changeDay = (eventId, date, fields) =>
  putDerived("exceptions", { eventId, date, ...fields });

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

/** Puts a cancelled day back on, with the rides to it that a break had stopped. */
export function restoreDay(planner, item, date) {
  const rides = planner
    .day(date)
    .items.filter((ride) => ride.forEventId === item.eventId && ride.offBecause === "break");
  return [item, ...rides].map(({ eventId }) => changeDay(eventId, date, { cancelled: false }));
}
