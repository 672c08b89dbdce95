// Overlaps as people count them: one for a pair, however many weeks or siblings it involves.
import { addDays, datesBetween } from "../time/dates.js";

const DAYS_AHEAD = 42;

/** Six weeks from `from`, then every later date that a record names, in order. */
export function datesToCheck(data, from) {
  const horizon = addDays(from, DAYS_AHEAD - 1);
  const later = new Set();
  const name = (date) => date > horizon && later.add(date);
  // A weekly pattern that begins or resumes on a date has shown all its days a week later.
  const nameWeek = (date) => date >= from && datesBetween(date, addDays(date, 7)).forEach(name);
  for (const { date, startsOn, endsOn } of data.events) {
    if (date) name(date);
    if (startsOn) nameWeek(startsOn);
    if (endsOn) name(endsOn);
  }
  for (const { date } of data.exceptions) name(date);
  for (const { to } of data.breaks) nameWeek(to);
  for (const { from: first } of data.busyTimes ?? []) if (first) nameWeek(first);
  return [...datesBetween(from, horizon), ...[...later].sort()];
}

/** Everyone in the same car as this ride on its day, the ride included. */
export const tripOf = (day, ride) =>
  day.items.filter(
    (item) =>
      item.eventId === ride.eventId ||
      (ride.tripId && item.tripId === ride.tripId && item.status === "on"),
  );

/**
 * One day's overlaps with each shared car counted once, driver trouble first. Each adds `date`,
 * its two `items`, and a `key` that is the same for that pair on every date.
 */
export function overlapsOn(planner, date) {
  const byKey = new Map();
  for (const overlap of planner.day(date).overlaps) {
    const items = overlap.eventIds.map((eventId) => planner.item(eventId, date));
    const unit = (item) => (overlap.type !== "child" && item.tripId) || item.eventId;
    const key = items.map(unit).sort().join("|");
    const known = byKey.get(key);
    if (!known || (known.type === "travel" && overlap.type === "driver")) {
      byKey.set(key, Object.assign({ key, date, items }, overlap));
    }
  }
  const rank = ({ type, estimated }) => Number(type === "child") + Number(Boolean(estimated));
  return [...byKey.values()].sort((a, b) => rank(a) - rank(b));
}

/** Each clashing pair once, on its next date, soonest first. */
export function upcomingOverlaps(data, planner, today) {
  const next = new Map();
  for (const date of datesToCheck(data, today)) {
    for (const overlap of overlapsOn(planner, date)) {
      // One child's two rides can clash over the child this week and over a driver the next.
      const kind = `${overlap.type === "child"}:${overlap.key}`;
      if (!next.has(kind)) next.set(kind, overlap);
    }
  }
  return [...next.values()];
}
