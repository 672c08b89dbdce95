// Most days are last week's over again, so what was worked out for one serves the next.
import { schoolItem } from "./dayItems.js";
import { isOnWeek } from "./series.js";

const isUsual = (index, { date, holiday, breaks, exceptions, absences, moves }) =>
  !holiday &&
  !index.once.has(date) &&
  breaks.length + exceptions.length + absences.length + moves.length === 0;

const samePatternsRun = ({ turns, skippingWeeks }, a, b) =>
  turns.every((turn) => turn <= a.rank === turn <= b.rank) &&
  skippingWeeks.every((event) => isOnWeek(event, a.date) === isOnWeek(event, b.date));

const sameHours = (a, b) =>
  a?.status === b?.status && a?.endMinute === b?.endMinute && a?.estimated === b?.estimated;

/** The items with this day's own school items, or null if a school's hours differ. */
function withSchoolsOf(index, day, items) {
  const own = [...items];
  for (const child of index.children) {
    if (!child.schoolCode) continue;
    const school = schoolItem(child, day);
    const place = items.findIndex(({ event, childId }) => !event && childId === child.id);
    if (!sameHours(school, items[place])) return null;
    if (school) own[place] = school;
  }
  return own;
}

/** Wraps `plan(day)`, which gives `{ items, ... }`, to skip it where a weekday only repeats. */
export function reusingUsualDays(index, plan) {
  const lastByWeekday = [];
  return (day) => {
    if (!isUsual(index, day)) return plan(day);
    const last = lastByWeekday[day.weekday];
    const repeats = last && samePatternsRun(index, last.day, day);
    const items = repeats && withSchoolsOf(index, day, last.planned.items);
    if (items) return { ...last.planned, items };
    const planned = plan(day);
    lastByWeekday[day.weekday] = { day, planned };
    return planned;
  };
}
