import { NONE } from "../records/kinds/index.js";
import { schoolEventId } from "../records/records.js";
import { LAST_MINUTE, toClock, toMinutes } from "../time/dates.js";

/**
 * One thing in one child's day, with that day's own values applied.
 *
 * @typedef {object} Item
 * @property {string} eventId The series' id, or `school:<childId>`.
 * @property {string} childId
 * @property {"school" | "academy" | "ride" | "makeup" | "other"} kind
 * @property {string} title
 * @property {string | null} memo
 * @property {string} start With `end`, `startMinute` and `endMinute`: a half-open span.
 * @property {boolean} estimated Its end rests on a bell that no parent has confirmed.
 * @property {"on" | "absent" | "cancelled" | "unknown"} status Only school can be unknown.
 * @property {"exception" | "break" | "holiday" | "closed" | "moved" | "class" | "dismissal" | null}
 *   offBecause "class" is a ride whose class is off, and "dismissal" care that school outlasts.
 * @property {string | null} movedTo The date to which this day's class was moved.
 * @property {string | null} academyId
 * @property {string | null} forEventId A ride's class.
 * @property {"car" | "walk" | "shuttle" | "other" | null} mode
 * @property {string | null} driverMemberId An active member.
 * @property {boolean} needsDriver A car ride that is on and has nobody.
 * @property {string | null} tripId Equal for the rides that are one car on this date.
 * @property {number} travelMinutes
 * @property {string | null} doneAt
 * @property {object | null} event The whole event that stands on this date; null for school.
 * @property {object | null} schoolDay What the school service gave, for school.
 */

/** @returns {Item} */
export function createItem(eventId, source, from, to) {
  return {
    eventId,
    childId: source.childId,
    kind: source.kind,
    title: source.title,
    start: toClock(from),
    end: toClock(to),
    driverMemberId: null,
    status: "on",
    startMinute: from,
    endMinute: to,
    memo: source.memo ?? null,
    academyId: source.academyId ?? null,
    forEventId: null,
    mode: null,
    tripId: null,
    travelMinutes: 0,
    needsDriver: false,
    doneAt: null,
    estimated: false,
    offBecause: null,
    movedTo: null,
    event: null,
    schoolDay: null,
  };
}

/** On, or a school day that may be: either way the time is not free. */
export const takesTime = (item) => item.status === "on" || item.status === "unknown";

export function setTimes(item, from, to) {
  item.startMinute = Math.min(Math.max(from, 0), LAST_MINUTE - 1);
  item.endMinute = Math.min(Math.max(to, item.startMinute + 1), LAST_MINUTE);
  item.start = toClock(item.startMinute);
  item.end = toClock(item.endMinute);
}

export function cancel(item, cause) {
  item.status = "cancelled";
  item.offBecause = cause;
}

export function forEvent(records, eventId) {
  for (const record of records) if (record.eventId === eventId) return record;
  return null;
}

const isAtItsSchool = (pause, item) =>
  item.kind === "school" && pause.eventId === schoolEventId(item.childId);

export const breakCovers = (pause, item) =>
  (!pause.childId || pause.childId === item.childId) &&
  (!pause.academyId || pause.academyId === item.academyId) &&
  (!pause.eventId ||
    pause.eventId === item.eventId ||
    (Boolean(pause.withSchoolEvents) && isAtItsSchool(pause, item))) &&
  !item.event?.outsideBreakIds?.includes(pause.id);

/** A span with a new start or end. One that crosses the other takes the length along. */
export function retimed([from, to], start = from, end = to) {
  if (start < end) return [start, end];
  return start === from ? [end - (to - from), end] : [start, start + (to - from)];
}

export function applyOwnTimes(item, { start, end }) {
  const span = [item.startMinute, item.endMinute];
  setTimes(item, ...retimed(span, toMinutes(start), toMinutes(end)));
  if (end) item.estimated = false;
}

/** Everything but the times. */
export function applyException(item, exception) {
  if (exception.cancelled) cancel(item, "exception");
  else if (exception.cancelled === false) Object.assign(item, { status: "on", offBecause: null });
  item.doneAt = exception.doneAt ?? null;
  item.title = exception.title ?? item.title;
  if (exception.memo) item.memo = exception.memo === NONE ? null : exception.memo;
}
