// Sorts a family's records once, so that planning a day reads only that day's.
import { activeMembers } from "../records/records.js";
import { toMinutes } from "../time/dates.js";

const NEVER = "9999";

export const seriesIdOf = (event) => event.seriesId ?? event.id;

/** Earliest first; a segment follows a first event that starts on the same date. */
export function bySegmentOrder(a, b) {
  const [first, second] = [a.startsOn ?? "", b.startsOn ?? ""];
  if (first === second) return a.seriesId ? 1 : -1;
  return first < second ? -1 : 1;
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

function indexEvents(events, childIds) {
  const weekly = [[], [], [], [], [], [], []];
  const once = new Map();
  const laterSegments = new Map();
  const add = (event, replacedOn) => {
    if (!childIds.has(event.childId)) return;
    const pattern = {
      event,
      from: toMinutes(event.start),
      to: toMinutes(event.end),
      firstDate: event.startsOn ?? "",
      lastDate: event.endsOn ?? NEVER,
      replacedOn,
    };
    if (event.date) append(once, event.date, pattern);
    else for (const weekday of event.weekdays ?? []) weekly[weekday].push(pattern);
  };

  for (const event of events) {
    if (event.seriesId && event.seriesId !== event.id && !event.deleted) {
      append(laterSegments, event.seriesId, event);
    }
  }
  // Segments are reached through their first event, so deleting that one also ends a segment that
  // the other parent added offline.
  for (const event of events) {
    if (event.deleted || seriesIdOf(event) !== event.id) continue;
    const later = laterSegments.get(event.id);
    if (!later) add(event, NEVER);
    else {
      const segments = [event, ...later].sort(bySegmentOrder);
      segments.forEach((segment, index) => add(segment, segments[index + 1]?.startsOn ?? NEVER));
    }
  }
  return { weekly, once };
}

export function indexRecords(records) {
  const children = (records.children ?? []).filter((child) => !child.deleted);
  return {
    children,
    driverIds: new Set(activeMembers(records.members ?? [], records.plus).map(({ id }) => id)),
    ...indexEvents(records.events ?? [], new Set(children.map(({ id }) => id))),
    breaks: (records.breaks ?? []).filter((pause) => !pause.deleted),
    exceptions: byDate(records.exceptions),
    absences: byDate(records.absences),
    schoolDays: byDate(records.schoolDays),
  };
}
