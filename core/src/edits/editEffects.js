// What an edit does to rides beyond what was asked, found by trying it on a second planner.
import { createPlanner } from "../planner/planner.js";
import { datesToCheck, tripOf } from "../planner/upcoming.js";
import { applyChanges } from "../records/records.js";
import { addDays, mondayOf, weekdayOf } from "../time/dates.js";
import { DRIVER_FIELDS, hasAny, rideWeekdays } from "./editValues.js";
import { editEvent, rangeOf } from "./eventEdits.js";
import { isInRange } from "./seriesEdits.js";
import { pairsOf } from "./weekdayEdits.js";

/** Where the edited class of a date is held afterwards, or null if its weekday is given up. */
function newDateOf(data, { fields, pairs }, lesson, date) {
  const weekday = weekdayOf(date);
  if (!fields.weekdays || fields.weekdays.includes(weekday)) return date;
  const paired = pairsOf(rideWeekdays(data, lesson.event, date), fields.weekdays, pairs);
  const heir = fields.weekdays.find((day) => paired[day] === weekday);
  return heir === undefined ? null : addDays(mondayOf(date), (heir + 6) % 7);
}

function effectOn(ride, date, { data, planner, after, edit }) {
  const { eventId } = edit.item;
  const isEdited = ride.eventId === eventId;
  const owner = (isEdited || ride.forEventId === eventId) && planner.item(eventId, date);
  const newDate = owner ? newDateOf(data, edit, owner, date) : date;
  if (!newDate) return isEdited ? null : { type: "rideDropped" };
  // With no class there, the person asked for that: a last day, a fortnight, a week already begun.
  if (owner && after.item(eventId, newDate)?.status !== "on") return null;

  const now = after.item(ride.eventId, newDate);
  if (now?.status !== "on") return { type: "rideDropped" };
  const car = tripOf(planner.day(date), ride);
  const wasAsked = hasAny(edit.fields, DRIVER_FIELDS) && car.some((it) => it.eventId === eventId);
  if (now.driverMemberId !== ride.driverMemberId && !wasAsked) {
    return { type: "driverChanged", driverMemberId: now.driverMemberId };
  }
  const splits = owner && tripOf(after.day(newDate), now).length < car.length;
  return splits && !("tripId" in edit.fields) ? { type: "carSplit" } : null;
}

/** `[{ type, ride, date, driverMemberId }]`, each type once for a ride, on its first date. */
export function editEffects(data, planner, edit) {
  // A class on a new date takes every ride and driver along.
  if (edit.fields.date) return [];
  const next = applyChanges(data, editEvent(data, planner, edit));
  const context = { data, planner, edit, after: createPlanner({ ...next, plus: planner.plus }) };
  const range = rangeOf(edit);
  const effects = new Map();
  for (const date of datesToCheck(data, range.from ?? edit.date)) {
    if (!isInRange(range, date)) break;
    for (const ride of planner.day(date).items) {
      const effect = ride.kind === "ride" && ride.status === "on" && effectOn(ride, date, context);
      const key = effect && `${effect.type} ${ride.eventId}`;
      if (effect && !effects.has(key)) effects.set(key, { ...effect, ride, date });
    }
  }
  return [...effects.values()];
}
