// What the edit form opens with, and which scopes a change to it can have.
import { driverOn, segmentOn, segmentsOf, timesOn } from "../planner/series.js";
import { NONE } from "../records/kinds/index.js";
import { schoolChildId } from "../records/records.js";
import { isSameValue } from "../sync/merge.js";
import { weekdayOf } from "../time/dates.js";

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
export const TIME_FIELDS = ["start", "end", "timesByWeekday"];
export const DRIVER_FIELDS = ["driverMemberId", "driversByWeekday"];

export const pick = (fields, keep) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => keep(name)));
export const hasAny = (fields, names) => names.some((name) => name in fields);
export const isEmpty = (fields) => Object.keys(fields).length === 0;

/** The weekdays of a class, or of school, as of a date. */
export const classWeekdays = (data, eventId, date) =>
  schoolChildId(eventId) ? SCHOOL_DAYS : (segmentOn(data, eventId, date)?.weekdays ?? []);

/** The weekdays on which an event really runs: for a class's ride, some or all of the class's. */
export function rideWeekdays(data, event, date) {
  if (event.date) return [];
  if (!event.forEventId) return event.weekdays ?? [];
  const held = classWeekdays(data, event.forEventId, date);
  return held.filter((weekday) => event.weekdays?.includes(weekday) ?? true);
}

/** The weekdays on which a member usually drives a ride, as of a date. */
export function driverWeekdays(data, eventId, date, memberId) {
  const event = segmentOn(data, eventId, date);
  return rideWeekdays(data, event, date).filter((day) => driverOn(event, day) === memberId);
}

export const spanOf = ({ start, end }) => ({ start, end });
export const usualTimes = (event, weekday) => spanOf(timesOn(event, weekday));
export const usualDriver = (event, weekday) => driverOn(event, weekday) ?? NONE;

export const allAgree = (event, weekdays, valueOn) =>
  weekdays.every((day) => isSameValue(valueOn(event, day), valueOn(event, weekdays[0])));

/** An event's fields as they truly are on the item's date. */
export function editValues(data, item, date) {
  const { event } = item;
  const segments = segmentsOf(data, item.eventId);
  const weekdays = rideWeekdays(data, event, date);
  const byWeekday = (valueOn, thatDay) =>
    allAgree(event, weekdays, valueOn)
      ? null
      : Object.fromEntries(
          weekdays.map((day) => [day, day === weekdayOf(date) ? thatDay : valueOn(event, day)]),
        );
  const { childId, academyId, title, memo, start, end, driverMemberId, mode, travelMinutes } = item;
  return {
    ...event,
    ...{ childId, academyId, title, memo, start, end, driverMemberId, mode, travelMinutes },
    seriesId: null,
    ...(weekdays.length > 0
      ? { weekdays, startsOn: segments[0].startsOn ?? null, endsOn: segments.at(-1).endsOn ?? null }
      : { date, weekdays: null }),
    // A ride that follows its class has other times on other days without being told.
    timesByWeekday: event.anchor ? null : byWeekday(usualTimes, spanOf(item)),
    driversByWeekday: byWeekday(usualDriver, driverMemberId ?? NONE),
  };
}

/** Only what the person changed, so that the other parent's edits to other fields survive. */
export const changedFields = (before, after) =>
  pick(after, (name) => !isSameValue(before[name], after[name]));

/** Which scopes make sense for these changed fields. */
export function editScopes(event, fields) {
  if (event.date || "startsOn" in fields) return ["all"];
  if (fields.date) return "weekdays" in fields ? ["all"] : ["day"];
  if ("endsOn" in fields) return ["from", "all"];
  if (hasAny(fields, ["weekdays", "everyWeeks", "rhythmFrom"])) return ["between", "from", "all"];
  if (fields.timesByWeekday || fields.driversByWeekday) return ["day", "between", "from", "all"];
  const byWeekday = ["end", "driverMemberId", !event.startsAtDismissal && "start"];
  const suitsWeekday =
    event.weekdays?.length !== 1 && Object.keys(fields).every((name) => byWeekday.includes(name));
  return ["day", ...(suitsWeekday ? ["weekday"] : []), "between", "from", "all"];
}
