// Most Mondays are like the last one. A walk over many weeks need plan only one of them.
import { mondayOf, weekdayOf, weeksBetween } from "../time/dates.js";
import { holidayName } from "../time/holidays.js";

// Rhythms of one to four weeks all come round in this many.
const RHYTHM_WEEKS = 12;
const COLLECTIONS = ["events", "exceptions", "absences", "breaks", "busyTimes", "acceptedProblems"];

/** The dates that records single out, and those on which something begins or ends. */
function landmarksOf(versions) {
  const marks = { single: new Set(), firsts: new Set(), lasts: new Set(), hasRhythm: false };
  const lists = new Set(versions.flatMap((records) => COLLECTIONS.map((name) => records[name])));
  for (const list of lists) {
    for (const record of list ?? []) {
      marks.single.add(record.date).add(record.movedFromDate);
      record.freeDates?.forEach((date) => marks.single.add(date));
      marks.firsts.add(record.startsOn ?? record.from);
      marks.lasts.add(record.endsOn ?? record.to);
      marks.hasRhythm ||= record.everyWeeks > 1;
    }
  }
  return marks;
}

const schoolKinds = new WeakMap();

/** A number for each date, equal where all that decides the school hours is. */
function schoolByDate(days = []) {
  if (!schoolKinds.has(days)) {
    const texts = new Map();
    for (const { date, childId, state, periods, meals } of days) {
      const last = periods?.reduce((most, { period }) => Math.max(most, period), 0);
      texts.set(date, `${texts.get(date) ?? ""} ${childId} ${state} ${last} ${meals?.length > 0}`);
    }
    const kinds = [...new Set(texts.values())];
    schoolKinds.set(days, new Map([...texts].map(([date, text]) => [date, kinds.indexOf(text)])));
  }
  return schoolKinds.get(days);
}

/** For each of the sorted `dates`, the first of them that every version of the records plans alike. */
export function firstAlikeDates(dates, versions) {
  const { single, firsts, lasts, hasRhythm } = landmarksOf(versions);
  const schools = [...new Set(versions.map(({ schoolDays }) => schoolDays))].map(schoolByDate);
  const [toBegin, toEnd] = [firsts, lasts].map((set) => [...set].filter(Boolean).sort().reverse());
  const firstByLook = new Map();
  return dates.map((date) => {
    if (single.has(date) || holidayName(date)) return date;
    while (toBegin.at(-1) <= date) toBegin.pop();
    while (toEnd.at(-1) < date) toEnd.pop();
    const week = hasRhythm && weeksBetween(mondayOf(dates[0]), mondayOf(date)) % RHYTHM_WEEKS;
    const school = schools.map((kinds) => kinds.get(date));
    const look = `${weekdayOf(date)} ${week} ${toBegin.length + toEnd.length} ${school}`;
    if (!firstByLook.has(look)) firstByLook.set(look, date);
    return firstByLook.get(look);
  });
}
