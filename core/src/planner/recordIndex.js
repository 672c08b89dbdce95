// Sorts a family's records once, so that planning a day reads only that day's.
import { activeMembers } from "../records/records.js";
import { toMinutes } from "../time/dates.js";
import { groupSeries, resolveSeries, seriesIdOf, timesOn } from "./series.js";

export { seriesIdOf } from "./series.js";

const NEVER = 99_999_999;

/** 20270310 for "2027-03-10". Quicker than parsing, and enough to put dates in order. */
export function dateRank(date) {
  let rank = 0;
  for (let place = 0; place < date.length; place++) {
    const digit = date.charCodeAt(place) - 48;
    if (digit >= 0) rank = rank * 10 + digit;
  }
  return rank;
}

function append(lists, key, value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function byDate(records) {
  const lists = new Map();
  for (const record of records ?? []) if (!record.deleted) append(lists, record.date, record);
  return lists;
}

function patternOf(event, times, replacedOn) {
  return {
    event,
    eventId: seriesIdOf(event),
    startMinute: toMinutes(times.start),
    endMinute: toMinutes(times.end),
    // It stands from `first` until just before `ended` or `replaced`, each a `dateRank`.
    first: event.startsOn ? dateRank(event.startsOn) : 0,
    ended: event.endsOn ? dateRank(event.endsOn) + 1 : NEVER,
    replaced: replacedOn ? dateRank(replacedOn) : NEVER,
  };
}

/** What makes weeks differ: the `turns` at which a pattern begins or ends, and rhythms. */
function variationsOf(patternLists) {
  const [turns, skippingWeeks] = [new Set(), new Set()];
  for (const patterns of patternLists) {
    for (const { event, first, ended, replaced } of patterns) {
      turns.add(first).add(Math.min(ended, replaced));
      if (event.date) turns.add(dateRank(event.date)).add(dateRank(event.date) + 1);
      if (event.everyWeeks > 1) skippingWeeks.add(event);
    }
  }
  return { turns: [...turns], skippingWeeks: [...skippingWeeks] };
}

function indexEvents(events, childIds) {
  const weekly = [[], [], [], [], [], [], []];
  const once = new Map();
  const ridesByClass = new Map();
  const moves = new Map();
  const add = (event, replacedOn) => {
    if (event.kind === "ride" && event.forEventId) {
      append(ridesByClass, event.forEventId, patternOf(event, event, replacedOn));
    } else if (!childIds.has(event.childId)) {
      return;
    } else if (event.date) {
      append(once, event.date, patternOf(event, event, replacedOn));
      if (event.movedFromId) append(moves, event.movedFromDate, event);
    } else {
      for (const weekday of event.weekdays ?? []) {
        weekly[weekday].push(patternOf(event, timesOn(event, weekday), replacedOn));
      }
    }
  };

  for (const records of groupSeries(events).values()) {
    // Most series were never split.
    const segments =
      records.length === 1 && !records[0].seriesId ? records : resolveSeries(records);
    segments.forEach((segment, index) => add(segment, segments[index + 1]?.startsOn));
  }
  // A day's items are then made nearly in order.
  for (const patterns of weekly) patterns.sort((a, b) => a.startMinute - b.startMinute);
  const repeating = [...weekly, ...ridesByClass.values()];
  return { weekly, once, ridesByClass, moves, ...variationsOf(repeating) };
}

export function indexRecords(records) {
  const children = (records.children ?? []).filter((child) => !child.deleted);
  const closing = (records.academies ?? []).filter(
    ({ closedOnHolidays, deleted }) => closedOnHolidays && !deleted,
  );
  return {
    children,
    driverIds: new Set(activeMembers(records.members ?? [], records.plus).map(({ id }) => id)),
    closedOnHolidays: new Set(closing.map(({ id }) => id)),
    ...indexEvents(records.events ?? [], new Set(children.map(({ id }) => id))),
    breaks: (records.breaks ?? []).filter((pause) => !pause.deleted),
    exceptions: byDate(records.exceptions),
    absences: byDate(records.absences),
    schoolDays: byDate(records.schoolDays),
  };
}
