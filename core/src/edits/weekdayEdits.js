// When one weekday replaces another, that day's times, rides and drivers go along.
import { segmentOn } from "../planner/series.js";
import { weekdayKey } from "../records/patches.js";
import { isSameValue } from "../sync/merge.js";
import { rideWeekdays } from "./editValues.js";
import { rideIdsFor } from "./seriesEdits.js";

const without = (days, others) => days.filter((day) => !others.includes(day));

/** For each added weekday, the removed one that it replaces or null: as `given`, else in order. */
export function pairsOf(before, after, given = {}) {
  const [removed, added] = [without(before, after), without(after, before)];
  const isAnswered = (day) => given[day] === null || removed.includes(given[day]);
  const free = without(
    removed,
    added.filter(isAnswered).map((day) => given[day]),
  );
  return Object.fromEntries(
    added.map((day) => [day, isAnswered(day) ? given[day] : (free.shift() ?? null)]),
  );
}

/** The event's per-weekday values, moved from the weekdays `before` to those `after`. */
export function movedByWeekday(event, before, after, given) {
  const sources = [
    ...without(before, after).map((day) => [day, null]),
    ...Object.entries(pairsOf(before, after, given)),
  ];
  const entries = ["timesByWeekday", "driversByWeekday"].flatMap((name) =>
    sources.map(([day, source]) => [weekdayKey(name, day), event[name]?.[source] ?? null]),
  );
  return Object.fromEntries(entries);
}

/** A class's ride after its class has changed from the weekdays `before` to those `after`. */
export function rideAfterMove(ride, before, after, given) {
  if (ride.date) return {};
  const moved = movedByWeekday(ride, before, after, given);
  if (without(before, ride.weekdays ?? before).length === 0) return { ...moved, weekdays: null };
  const pairs = pairsOf(before, after, given);
  const kept = after.filter((day) => ride.weekdays.includes(pairs[day] ?? day));
  // With no day left, it names only days without a class.
  const weekdays = kept.length > 0 ? kept : without([...ride.weekdays, ...before], after);
  return { ...moved, weekdays: [...new Set(weekdays)].sort() };
}

/** `{ removed, added, pairs }` when the result depends on which weekday replaces which, else null. */
export function weekdayQuestion(data, { item, date, fields }) {
  const before = rideWeekdays(data, item.event, date);
  const after = fields.weekdays ?? before;
  const [removed, added] = [without(before, after), without(after, before)];
  if (removed.length === 0 || added.length === 0 || removed.length + added.length === 2)
    return null;

  const rides = rideIdsFor(data, item.eventId).map((id) => segmentOn(data, id, date));
  const arrangedOn = (day) =>
    [item.event, ...rides].map((event) => {
      const isPartial = without(before, event.weekdays ?? before).length > 0;
      const drivers = event.driversByWeekday?.[day];
      return [isPartial && event.weekdays.includes(day), drivers, event.timesByWeekday?.[day]];
    });
  // A new weekday that replaces none has nothing of its own.
  const choices = [...removed, ...(added.length > removed.length ? [null] : [])];
  const matters = choices.some((day) => !isSameValue(arrangedOn(day), arrangedOn(choices[0])));
  return matters ? { removed, added, pairs: pairsOf(before, after) } : null;
}
