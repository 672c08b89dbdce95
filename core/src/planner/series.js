// A series is its first event and later segments. On a date, the latest one begun stands for it.
import { combined, isSparse, overlaid } from "../records/patches.js";
import { addDays, mondayOf, weekdayOf, weeksBetween } from "../time/dates.js";

// What a whole segment holds even when it leaves it out.
export const WHOLE_SEGMENT = {
  academyId: null,
  date: null,
  weekdays: null,
  timesByWeekday: null,
  endsOn: null,
  location: null,
  makeupOfAbsenceId: null,
  mode: null,
  driverMemberId: null,
  driversByWeekday: null,
  tripId: null,
  forEventId: null,
  anchor: null,
  offsetMinutes: null,
};

// Where the weeks of a series with no first day are counted from.
const A_MONDAY = "2024-01-01";

export const seriesIdOf = (event) => event.seriesId ?? event.id;

/** Earliest first; a segment follows a first event that starts on the same date. */
export function bySegmentOrder(a, b) {
  const [first, second] = [a.startsOn ?? "", b.startsOn ?? ""];
  if (first === second) return a.seriesId ? 1 : -1;
  return first < second ? -1 : 1;
}

export function firstClassOf({ date, weekdays, startsOn }) {
  if (date) return date;
  const from = startsOn ?? A_MONDAY;
  const waits = weekdays?.map((weekday) => (weekday - weekdayOf(from) + 7) % 7) ?? [];
  return addDays(from, waits.length > 0 ? Math.min(...waits) : 0);
}

/** A date in a week that has classes. */
export const rhythmOf = (event) => event.rhythmFrom ?? firstClassOf(event);

export const isOnWeek = (event, date) =>
  !(event.everyWeeks > 1) ||
  weeksBetween(mondayOf(rhythmOf(event)), mondayOf(date)) % event.everyWeeks === 0;

export const timesOn = (event, weekday) => event.timesByWeekday?.[weekday] ?? event;

export const driverOn = (event, weekday) =>
  event.driversByWeekday?.[weekday] ?? event.driverMemberId ?? null;

export function inheriting(previous, segment, first) {
  const event = overlaid(previous, isSparse(segment) ? segment : combined(WHOLE_SEGMENT, segment));
  if (segment.date) event.weekdays = null;
  else if (segment.weekdays?.length) event.date = null;
  if (event.everyWeeks > 1) event.rhythmFrom ??= firstClassOf(first);
  return event;
}

/** One series' stored records as whole events, earliest first; none without its first event. */
export function resolveSeries(records) {
  const first = records.find((record) => seriesIdOf(record) === record.id);
  if (!first) return [];
  let previous = first;
  return [...records].sort(bySegmentOrder).map((record) => {
    previous = record === first ? first : inheriting(previous, record, first);
    return previous;
  });
}

/** The stored records of each series, by its id. */
export function groupSeries(events) {
  const series = new Map();
  for (const event of events) {
    if (event.deleted) continue;
    const records = series.get(seriesIdOf(event));
    if (records) records.push(event);
    else series.set(seriesIdOf(event), [event]);
  }
  return series;
}

/** Stored events, with each segment made whole. */
export const resolvedEvents = (events) => [...groupSeries(events).values()].flatMap(resolveSeries);

export const recordsOf = (data, eventId) =>
  data.events.filter((event) => seriesIdOf(event) === eventId).sort(bySegmentOrder);

/** A series as whole events, earliest first. */
export const segmentsOf = (data, eventId) => resolveSeries(recordsOf(data, eventId));

/** The segment that stands on a date, or the first one before any has begun. */
export const standingOn = (segments, date) =>
  segments.filter(({ startsOn }) => !startsOn || startsOn <= date).pop() ?? segments[0];

export const segmentOn = (data, eventId, date) => standingOn(segmentsOf(data, eventId), date);
