// What is on for each child on one date.
import { schoolEventId } from "../records/records.js";
import { weekdayOf } from "../time/dates.js";
import { holidayName } from "../time/holidays.js";
import {
  applyException,
  applyOwnTimes,
  breakCovers,
  cancel,
  createItem,
  forEvent,
  setTimes,
  takesTime,
} from "./item.js";
import { dateRank } from "./recordIndex.js";
import { completeRide, followClass, goesWith, separateCars, takeFromClass } from "./rides.js";
import { schoolHours } from "./schoolHours.js";
import { isOnWeek } from "./series.js";

export { breakCovers, takesTime };

const NOTHING = [];

/** The records that bear on one date. */
export const factsOn = (index, date) => ({
  date,
  rank: dateRank(date),
  weekday: weekdayOf(date),
  holiday: holidayName(date),
  breaks: index.breaks.filter((pause) => pause.from <= date && date <= pause.to),
  exceptions: index.exceptions.get(date) ?? NOTHING,
  absences: index.absences.get(date) ?? NOTHING,
  schoolDays: index.schoolDays.get(date) ?? NOTHING,
  moves: index.moves.get(date) ?? NOTHING,
});

function applyBreaks(item, breaks) {
  for (const pause of breaks) if (breakCovers(pause, item)) cancel(item, "break");
}

function applyDay(item, exception, day) {
  if (exception) {
    if (exception.start || exception.end) applyOwnTimes(item, exception);
    applyException(item, exception);
  }
  if (forEvent(day.absences, item.eventId)) item.status = "absent";
}

export function schoolItem(child, day) {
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
  if (day.holiday && state !== "open") cancel(item, "holiday");
  else applyBreaks(item, day.breaks);
  applyDay(item, exception, day);
  return item;
}

function eventItem({ event, eventId, startMinute, endMinute }) {
  const item = createItem(eventId, event, startMinute, endMinute);
  item.event = event;
  return item;
}

const schoolOf = ({ childId }, items) => forEvent(items, schoolEventId(childId));

function startAtDismissal(item, school) {
  if (!school || !takesTime(school)) return;
  if (school.endMinute < item.endMinute) setTimes(item, school.endMinute, item.endMinute);
  else if (item.status === "on") cancel(item, "dismissal");
}

const closesOnHoliday = (item, items, index) =>
  item.kind === "school"
    ? schoolOf(item, items)?.status !== "on"
    : index.closedOnHolidays.has(item.academyId);

/** An event that stands on its own. `items` holds the day's school items. */
function ownItem(pattern, items, day, index) {
  const item = eventItem(pattern);
  const { event } = pattern;
  const exception = forEvent(day.exceptions, item.eventId);
  if (!event.date) {
    if (day.holiday && closesOnHoliday(item, items, index)) cancel(item, "holiday");
    else applyBreaks(item, day.breaks);
  }
  applyDay(item, exception, day);
  if (event.startsAtDismissal && !exception?.start) startAtDismissal(item, schoolOf(item, items));
  for (const moved of day.moves) {
    if (moved.movedFromId !== item.eventId) continue;
    item.movedTo = moved.date;
    if (item.status !== "absent") cancel(item, "moved");
  }
  if (item.kind === "ride") completeRide(item, exception, day.weekday, index.driverIds);
  return item;
}

function classRide(pattern, lesson, day, index) {
  const ride = eventItem(pattern);
  const { event } = pattern;
  const exception = forEvent(day.exceptions, ride.eventId);
  takeFromClass(ride, lesson, day.weekday);
  // Any wider break reaches a ride through its class.
  const ownBreaks = day.breaks.filter(({ eventId }) => eventId === ride.eventId);
  if (!event.date) applyBreaks(ride, ownBreaks);
  applyDay(ride, exception, day);
  if (event.anchor && exception?.offsetMinutes != null) {
    followClass(ride, lesson, exception, exception.offsetMinutes);
  }
  if (ride.status === "on" && !takesTime(lesson)) cancel(ride, "class");
  completeRide(ride, exception, day.weekday, index.driverIds);
  return ride;
}

const comesAfter = (a, b) =>
  (a.startMinute - b.startMinute || a.endMinute - b.endMinute || (a.eventId > b.eventId ? 1 : -1)) >
  0;

// A day holds a few dozen items, for which inserting is several times quicker than Array.sort.
function insertInOrder(items, item) {
  let index = items.length;
  for (; index > 0 && comesAfter(items[index - 1], item); index--) items[index] = items[index - 1];
  items[index] = item;
}

/** @returns {import("./item.js").Item[]} In order of start. */
export function itemsOn(index, day) {
  const { date, rank, weekday } = day;
  const items = [];
  const add = (item) => {
    insertInOrder(items, item);
    const rides = item.kind !== "ride" && index.ridesByClass.get(item.eventId);
    if (!rides) return;
    for (const pattern of rides) {
      if (goesWith(item, pattern, day)) add(classRide(pattern, item, day, index));
    }
  };

  for (const child of index.children) {
    const school = child.schoolCode && schoolItem(child, day);
    if (school) add(school);
  }
  for (const pattern of index.weekly[weekday]) {
    const runs = pattern.first <= rank && rank < pattern.ended && rank < pattern.replaced;
    if (runs && isOnWeek(pattern.event, date)) add(ownItem(pattern, items, day, index));
  }
  for (const pattern of index.once.get(date) ?? NOTHING) {
    // Each segment of a series that became a one-off has its date.
    const isPlanned = forEvent(items, pattern.eventId);
    if (!isPlanned && rank < pattern.replaced) add(ownItem(pattern, items, day, index));
  }
  separateCars(items);
  return items;
}
