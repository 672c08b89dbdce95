// Sorts a family's records once, so that planning a day reads only that day's.
import { activeMembers } from "../records/records.js";
import { toMinutes } from "../time/dates.js";
import { groupSeries, resolveSeries, seriesIdOf, timesOn } from "./series.js";

export { seriesIdOf } from "./series.js";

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
    firstDate: event.startsOn ?? null,
    lastDate: event.endsOn ?? null,
    replacedOn,
  };
}

// Most bounds are open, and comparing dates is the dearest step of planning a day.
export const isReplacedBy = ({ replacedOn }, date) => replacedOn !== null && replacedOn <= date;
export const hasBegunBy = ({ firstDate }, date) => firstDate === null || firstDate <= date;
export const hasEndedBefore = ({ lastDate }, date) => lastDate !== null && lastDate < date;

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
    segments.forEach((segment, index) => add(segment, segments[index + 1]?.startsOn ?? null));
  }
  // A day's items are then made nearly in order.
  for (const patterns of weekly) patterns.sort((a, b) => a.startMinute - b.startMinute);
  return { weekly, once, ridesByClass, moves };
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
