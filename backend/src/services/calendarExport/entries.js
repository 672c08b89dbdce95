// Restates the planner's days as calendar entries, so that no scheduling rule is written twice.
// An entry is `{ id, date, item }`, with `repeat: { weekdays, until, skipped }` when it is weekly.
import { addDays, datesBetween, resolvedEvents, schoolChildId, seriesIdOf, weekdayOf } from "#core";

// Cancelled and changed days are listed this far ahead; after that a repeat runs as it usually does.
const DETAILED_DAYS = 2 * 365;
const STILL_RUNNING_DAYS = 12 * 7;

const shapeOf = ({ start, end, driverMemberId }) => [start, end, driverMemberId].join();

function groupBy(values, keyOf) {
  const groups = new Map();
  for (const value of values) {
    const key = keyOf(value);
    if (groups.has(key)) groups.get(key).push(value);
    else groups.set(key, [value]);
  }
  return [...groups.values()];
}

function commonestShape(days) {
  const [commonest] = groupBy(days, ({ item }) => shapeOf(item)).sort(
    (a, b) => b.length - a.length,
  );
  return shapeOf(commonest[0].item);
}

/** The last day of a weekly event, which the next segment of its series may cut short. */
function lastDateOf(event, segments) {
  const cuts = segments
    .filter(({ startsOn, seriesId }) => seriesId && startsOn > (event.startsOn ?? ""))
    .map(({ startsOn }) => addDays(startsOn, -1));
  return [event.endsOn, ...cuts].filter(Boolean).sort()[0];
}

const happensOnce = (planner, item, date) =>
  Boolean(item.event?.date || (item.forEventId && planner.item(item.forEventId, date).event?.date));

function weeklyEntries(event, lastDate, planner, today) {
  // An event with no first day has always run; the file starts it in January of last year.
  const from = event.startsOn ?? `${today.slice(0, 4) - 1}-01-01`;
  const horizon = addDays(from > today ? from : today, DETAILED_DAYS);
  const to = lastDate < horizon ? lastDate : horizon;
  const dates = datesBetween(from, to).filter(
    (date) => event.weekdays?.includes(weekdayOf(date)) ?? true,
  );
  const days = dates
    .map((date) => ({ date, item: planner.item(seriesIdOf(event), date) }))
    .filter(({ item }) => item?.event.id === event.id && item.status === "on")
    .filter(({ item, date }) => !happensOnce(planner, item, date));

  // Times and drivers can differ by weekday, so each weekday has its own usual shape.
  const usualDays = groupBy(days, ({ date }) => weekdayOf(date)).flatMap((sameWeekday) => {
    const latest = sameWeekday.filter(({ date }) => date > addDays(horizon, -STILL_RUNNING_DAYS));
    const usual = commonestShape(latest.length ? latest : sameWeekday);
    return sameWeekday.filter(({ item }) => shapeOf(item) === usual);
  });
  const repeats = groupBy(usualDays, ({ item }) => shapeOf(item)).map((group, index) => {
    const kept = new Set(group.map(({ date }) => date).sort());
    const weekdays = [...new Set([...kept].map(weekdayOf))].sort();
    const [first, last] = [[...kept][0], [...kept].at(-1)];
    const until = last > addDays(horizon, -STILL_RUNNING_DAYS) ? lastDate : last;
    const skipped = dates.filter(
      (date) =>
        date > first && !(date > until) && weekdays.includes(weekdayOf(date)) && !kept.has(date),
    );
    const repeat = { weekdays, until, skipped };
    const id = index === 0 ? event.id : `${event.id}:weekday-${weekdays[0]}`;
    return { id, date: first, item: group[0].item, repeat };
  });

  // A changed day is an entry of its own, since not every calendar imports RECURRENCE-ID.
  const repeated = new Set(usualDays);
  return [...repeats, ...days.filter((day) => !repeated.has(day)).map(singleEntry)];
}

const singleEntry = ({ date, item }) => ({ id: `${item.eventId}:${date}`, date, item });

/** One-off events, and school days that the service or a parent has said are on. */
function singleEntries(data, planner) {
  const schoolExceptions = data.exceptions.filter(({ eventId }) => schoolChildId(eventId));
  const named = [...data.events, ...data.schoolDays, ...schoolExceptions].map(({ date }) => date);
  return [...new Set(named.filter(Boolean))]
    .flatMap((date) => planner.day(date).items.map((item) => ({ date, item })))
    .filter(({ item }) => item.status === "on")
    .filter(({ item, date }) => !item.event || happensOnce(planner, item, date))
    .map(singleEntry);
}

export function calendarEntries(data, planner, today) {
  const weekly = groupBy(resolvedEvents(data.events), seriesIdOf).flatMap((segments) =>
    segments
      .filter((event) => !event.date)
      .flatMap((event) => weeklyEntries(event, lastDateOf(event, segments), planner, today)),
  );
  return [...weekly, ...singleEntries(data, planner)];
}
