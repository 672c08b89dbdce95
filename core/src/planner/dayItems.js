// What is on for each child on one date.
import { schoolEventId } from "../records/records.js";
import { NONE } from "../records/kinds/index.js";
import { LAST_MINUTE, toClock, toMinutes, weekdayOf } from "../time/dates.js";
import { seriesIdOf } from "./recordIndex.js";
import { schoolHours } from "./schoolHours.js";

const NOTHING = [];

/** `offBecause` is "exception", "break", "closed" or "class" (a ride whose class is not on). */
function createItem(eventId, source, from, to) {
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
    academyId: source.academyId ?? null,
    forEventId: null,
    mode: null,
    tripId: null,
    travelMinutes: 0,
    needsDriver: false,
    doneAt: null,
    estimated: false,
    offBecause: null,
    event: null,
    schoolDay: null,
  };
}

function setTimes(item, from, to) {
  item.startMinute = Math.min(Math.max(from, 0), LAST_MINUTE - 1);
  item.endMinute = Math.min(Math.max(to, item.startMinute + 1), LAST_MINUTE);
  item.start = toClock(item.startMinute);
  item.end = toClock(item.endMinute);
}

function cancel(item, cause) {
  item.status = "cancelled";
  item.offBecause = cause;
}

export const breakCovers = (pause, item) =>
  (!pause.childId || pause.childId === item.childId) &&
  (!pause.academyId || pause.academyId === item.academyId) &&
  (!pause.eventId || pause.eventId === item.eventId);

function forEvent(records, eventId) {
  for (const record of records) if (record.eventId === eventId) return record;
  return null;
}

function applyExceptionTimes(item, exception) {
  const length = item.endMinute - item.startMinute;
  let from = toMinutes(exception.start) ?? item.startMinute;
  let to = toMinutes(exception.end) ?? item.endMinute;
  // One stored time can cross the other after the series moves; the length is then kept.
  if (to <= from && exception.start) to = from + length;
  else if (to <= from) from = to - length;
  setTimes(item, from, to);
  if (exception.end) item.estimated = false;
}

function applyDay(item, exception, day, repeats) {
  if (repeats) for (const pause of day.breaks) if (breakCovers(pause, item)) cancel(item, "break");
  if (exception) {
    if (exception.start || exception.end) applyExceptionTimes(item, exception);
    if (exception.cancelled) cancel(item, "exception");
    else if (exception.cancelled === false) Object.assign(item, { status: "on", offBecause: null });
    item.doneAt = exception.doneAt ?? null;
  }
  if (forEvent(day.absences, item.eventId)) item.status = "absent";
}

function schoolItem(child, day) {
  const eventId = schoolEventId(child.id);
  const schoolDay = day.schoolDays.find((entry) => entry.childId === child.id) ?? null;
  const state = schoolDay?.state ?? (schoolDay?.periods?.length ? "open" : "unknown");
  const exception = forEvent(day.exceptions, eventId);
  const weekend = day.weekday === 0 || day.weekday === 6;
  if (weekend && state !== "open" && exception?.cancelled !== false) return null;

  const { from, to, estimated } = schoolHours(child, day.weekday, schoolDay);
  const source = { childId: child.id, kind: "school", title: child.schoolName ?? "School" };
  const item = createItem(eventId, source, from, to);
  item.estimated = estimated;
  item.schoolDay = schoolDay;
  if (state === "unknown") item.status = "unknown";
  if (state === "closed") cancel(item, "closed");
  applyDay(item, exception, day, true);
  return item;
}

function eventItem({ event, from, to }) {
  const item = createItem(seriesIdOf(event), event, from, to);
  item.event = event;
  return item;
}

function followClass(ride, lesson) {
  const { anchor, offsetMinutes } = ride.event;
  if (!anchor) return;
  const from = (anchor === "end" ? lesson.endMinute : lesson.startMinute) + (offsetMinutes ?? 0);
  setTimes(ride, from, from + ride.endMinute - ride.startMinute);
  ride.estimated = lesson.estimated && anchor === "end";
}

function completeRide(ride, lessons, day, driverIds) {
  const { event } = ride;
  const exception = forEvent(day.exceptions, ride.eventId);
  const lesson = event.forEventId ? forEvent(lessons, event.forEventId) : null;
  if (lesson) followClass(ride, lesson);
  applyDay(ride, exception, day, !event.date);
  if (event.forEventId && ride.status === "on" && !(lesson && takesTime(lesson))) {
    cancel(ride, "class");
  }

  const driverId =
    exception?.driverMemberId ?? event.driversByWeekday?.[day.weekday] ?? event.driverMemberId;
  const tripId = exception?.tripId ?? event.tripId ?? null;
  ride.driverMemberId = driverIds.has(driverId) ? driverId : null;
  ride.tripId = tripId === NONE ? null : tripId;
  ride.forEventId = event.forEventId ?? null;
  ride.academyId ??= lesson?.academyId ?? null;
  ride.mode = event.mode ?? "car";
  ride.travelMinutes = event.travelMinutes ?? 0;
  ride.needsDriver = ride.status === "on" && ride.mode === "car" && !ride.driverMemberId;
}

/** On, or a school day that may be: either way the time is not free. */
export const takesTime = (item) => item.status === "on" || item.status === "unknown";

const comesAfter = (a, b) =>
  (a.startMinute - b.startMinute || a.endMinute - b.endMinute || (a.eventId > b.eventId ? 1 : -1)) >
  0;

// A day holds a few dozen items, for which inserting is several times quicker than Array.sort.
function insertInOrder(items, item) {
  let index = items.length;
  for (; index > 0 && comesAfter(items[index - 1], item); index--) items[index] = items[index - 1];
  items[index] = item;
}

export function itemsOn(index, date) {
  const day = {
    weekday: weekdayOf(date),
    breaks: index.breaks.filter((pause) => pause.from <= date && date <= pause.to),
    exceptions: index.exceptions.get(date) ?? NOTHING,
    absences: index.absences.get(date) ?? NOTHING,
    schoolDays: index.schoolDays.get(date) ?? NOTHING,
  };
  const items = [];
  const rides = [];
  const add = (pattern) => {
    const item = eventItem(pattern);
    if (item.kind === "ride") return rides.push(item);
    applyDay(item, forEvent(day.exceptions, item.eventId), day, !pattern.event.date);
    return insertInOrder(items, item);
  };

  for (const child of index.children) {
    const school = child.schoolCode && schoolItem(child, day);
    if (school) insertInOrder(items, school);
  }
  for (const pattern of index.weekly[day.weekday]) {
    if (date <= pattern.lastDate && date < pattern.replacedOn && pattern.firstDate <= date) {
      add(pattern);
    }
  }
  for (const pattern of index.once.get(date) ?? NOTHING)
    if (date < pattern.replacedOn) add(pattern);
  // Rides come last because they follow their class.
  for (const ride of rides) completeRide(ride, items, day, index.driverIds);
  for (const ride of rides) insertInOrder(items, ride);
  return items;
}
