// What saving the event form changes, including the rides and siblings that go with the event.
import { segmentOn, seriesIdOf } from "../planner/series.js";
import { tripOf } from "../planner/upcoming.js";
import { derivedId, findRecord } from "../records/records.js";
import { NONE } from "../records/kinds/index.js";
import { isSameValue } from "../sync/merge.js";
import { toMinutes, weekdayOf } from "../time/dates.js";
import { changeDay, swapDriver } from "./dayEdits.js";
import { changeAll, changeFrom, changeOnly, rideIdsFor } from "./seriesEdits.js";

const DRIVER_FIELDS = ["driverMemberId", "driversByWeekday"];
const EXCEPTION_FIELDS = ["start", "end", "tripId", ...DRIVER_FIELDS];
const REPEAT_FIELDS = ["date", "weekdays", "startsOn", "endsOn"];
const RIDE_FOLLOWS = [...REPEAT_FIELDS, "childId", "academyId"];

const pick = (fields, keep) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => keep(name)));
const hasAny = (fields, names) => names.some((name) => name in fields);
const isEmpty = (fields) => Object.keys(fields).length === 0;

/** Only what the person changed, so that the other parent's edits to other fields survive. */
export function changedFields(before, after) {
  const fields = pick(after, (name) => !isSameValue(before[name], after[name]));
  return hasAny(fields, ["start", "end"])
    ? { ...fields, start: after.start, end: after.end }
    : fields;
}

/** Which of "day", "from" and "all" make sense for these changed fields. */
export function editScopes(event, fields) {
  if (event.date || "startsOn" in fields) return ["all"];
  return hasAny(fields, REPEAT_FIELDS) ? ["from", "all"] : ["day", "from", "all"];
}

export const offsetFrom = (lesson, anchor, start) => toMinutes(start) - toMinutes(lesson[anchor]);

/** Drops a day's own values, which would hide a change to the series on the day it was made. */
export function clearDay(data, eventId, date, names) {
  const exception = findRecord(data.exceptions, derivedId("exceptions", { eventId, date }));
  if (!names.some((name) => exception?.[name] != null)) return [];
  return [changeDay(eventId, date, Object.fromEntries(names.map((name) => [name, null])))];
}

/** Series ids of the rides that usually share this ride's car, its own included. */
export function usualTripIds(data, ride, date) {
  const { tripId } = ride.event;
  if (!tripId) return [ride.eventId];
  const ids = new Set(data.events.filter((event) => event.tripId === tripId).map(seriesIdOf));
  return [...ids].filter((id) => segmentOn(data, id, date).tripId === tripId);
}

function driverOn(event, date) {
  return event.driversByWeekday?.[weekdayOf(date)] ?? event.driverMemberId;
}

function editDay(data, planner, item, date, fields) {
  const { eventId, event } = item;
  const others = pick(fields, (name) => !EXCEPTION_FIELDS.includes(name));
  const own = {
    ...pick(fields, (name) => name === "start" || name === "end"),
    ...("tripId" in fields && { tripId: fields.tripId ?? NONE }),
  };
  const ride = "tripId" in fields ? { ...item, tripId: null } : item;
  return [
    ...(isEmpty(others) ? [] : changeOnly(data, eventId, date, others)),
    ...(isEmpty(own) ? [] : [changeDay(eventId, date, own)]),
    ...(hasAny(fields, DRIVER_FIELDS)
      ? swapDriver(planner, ride, date, driverOn({ ...event, ...fields }, date))
      : []),
  ];
}

/** Siblings in the same car change driver together, also those who join it for this day alone. */
function changeTripDriver(data, planner, item, date, fields, change) {
  const together = "tripId" in fields ? [] : tripOf(planner.day(date), item);
  const usualIds = "tripId" in fields ? [item.eventId] : usualTripIds(data, item, date);
  const drivers = pick(fields, (name) => DRIVER_FIELDS.includes(name));
  const driverMemberId = driverOn({ ...item.event, ...fields }, date) ?? NONE;
  return [
    ...usualIds.filter((id) => id !== item.eventId).flatMap((id) => change(id, drivers)),
    ...usualIds.flatMap((id) => clearDay(data, id, date, ["driverMemberId"])),
    ...together
      .filter(({ eventId }) => !usualIds.includes(eventId))
      .map(({ eventId }) => changeDay(eventId, date, { driverMemberId })),
  ];
}

/** Without this, moving a class to Tuesday would leave its rides behind on Monday. */
function moveRidesAlong(data, item, date, fields, change) {
  return rideIdsFor(data, item.eventId).flatMap((rideId) => {
    const ride = segmentOn(data, rideId, date);
    const follows = (name) =>
      RIDE_FOLLOWS.includes(name) && isSameValue(ride[name], item.event[name]);
    const moved = pick(fields, follows);
    // A ride on some of the class's weekdays keeps those that remain.
    const remaining = ride.weekdays?.filter((weekday) => fields.weekdays?.includes(weekday));
    if (!moved.weekdays && remaining?.length) moved.weekdays = remaining;
    return isEmpty(moved) || Boolean(ride.date) !== Boolean(item.event.date)
      ? []
      : change(rideId, moved);
  });
}

/** The changes for editing a planner `item` of `date`, with `scope` one of `editScopes`. */
export function editEvent(data, planner, { item, date, scope, fields }) {
  if (isEmpty(fields)) return [];
  if (scope === "day") return editDay(data, planner, item, date, fields);

  const change = (eventId, values) =>
    scope === "all"
      ? changeAll(data, eventId, values)
      : changeFrom(data, eventId, date, () => values);
  const { anchor } = item.event;
  const lesson = anchor && fields.start && planner.item(item.forEventId, date);
  const offset = lesson ? { offsetMinutes: offsetFrom(lesson, anchor, fields.start) } : {};
  return [
    ...change(item.eventId, { ...fields, ...offset }),
    ...(fields.start ? clearDay(data, item.eventId, date, ["start", "end"]) : []),
    ...("tripId" in fields ? clearDay(data, item.eventId, date, ["tripId"]) : []),
    ...(hasAny(fields, DRIVER_FIELDS)
      ? changeTripDriver(data, planner, item, date, fields, change)
      : []),
    ...moveRidesAlong(data, item, date, fields, change),
  ];
}

/** The child's own class at the same place as `lesson`, for a sibling who joins the ride. */
function lessonOf(planner, date, lesson, childId) {
  if (childId === lesson.childId) return lesson;
  const samePlace = (item) =>
    lesson.event
      ? lesson.academyId && item.academyId === lesson.academyId
      : !item.event && item.title === lesson.title;
  return planner
    .day(date)
    .items.find((item) => item.childId === childId && item.kind !== "ride" && samePlace(item));
}

/**
 * One new event for each child; their rides share a car. With `link` ({ lesson, anchor, date }),
 * each ride follows that class.
 */
export function addEvents(planner, { childIds, fields, link }, newId) {
  const tripId = fields.kind === "ride" && childIds.length > 1 ? newId() : null;
  return childIds.map((childId) => {
    const lesson = link && lessonOf(planner, link.date, link.lesson, childId);
    const follows = lesson && {
      forEventId: lesson.eventId,
      anchor: link.anchor,
      offsetMinutes: offsetFrom(lesson, link.anchor, fields.start),
    };
    return {
      collection: "events",
      id: newId(),
      fields: { ...fields, childId, tripId, ...follows },
    };
  });
}
