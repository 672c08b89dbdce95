import { groupSeries, resolveSeries, seriesIdOf } from "./series.js";

const FIRST_YEAR = 2000;

const yearOf = (date) => Number(date.slice(0, 4));

/** The years up to today's in which a series repeats. */
function yearsOf(segments, today) {
  const weekly = segments.filter(({ date }) => !date);
  if (weekly.length === 0) return [];
  const first = weekly[0].startsOn ? yearOf(weekly[0].startsOn) : FIRST_YEAR;
  const last = Math.max(...weekly.map(({ endsOn }) => yearOf(endsOn < today ? endsOn : today)));
  return Array.from({ length: last - first + 1 }, (_, n) => first + n);
}

/**
 * The counts of series that bound the items of a day, by key: `weekly` for those that have not
 * ended, `year <year>` for all that repeated then, and `date <date>` for one-offs. A class's ride
 * counts as its class does.
 */
export function crowdingOf(events, today) {
  const series = new Map();
  for (const [id, records] of groupSeries(events)) series.set(id, resolveSeries(records));
  const isWeekly = (event) => !event.date && !(event.endsOn < today);
  const counts = new Map();
  const count = (key) => counts.set(key, (counts.get(key) ?? 0) + 1);

  for (const segments of series.values()) {
    const last = segments.at(-1);
    if (!last) continue;
    const lesson = last.kind === "ride" && isWeekly(last) && series.get(last.forEventId);
    const when = lesson?.length ? lesson : segments;
    const isRunning = (event, index) => isWeekly(event) && !(when[index + 1]?.startsOn <= today);
    if (when.some(isRunning)) count("weekly");
    for (const year of yearsOf(when, today)) count(`year ${year}`);
    for (const date of new Set(when.map((event) => event.date))) if (date) count(`date ${date}`);
  }
  return counts;
}

/** What saving `record` adds to each of those counts. Only its series, class and rides are counted. */
export function crowdingAddedBy(record, events, today) {
  const id = seriesIdOf(record);
  const linked = new Set([id, record.forEventId]);
  for (const event of events) {
    if (event.forEventId === id) linked.add(seriesIdOf(event));
    if (seriesIdOf(event) === id) linked.add(event.forEventId);
  }
  const before = events.filter((event) => linked.has(seriesIdOf(event)));
  const added = crowdingOf([...before.filter((event) => event.id !== record.id), record], today);
  for (const [key, was] of crowdingOf(before, today)) added.set(key, (added.get(key) ?? 0) - was);
  return added;
}
