// Which school days a family should hold, and when they are due to be fetched again.
import {
  DAY_MS,
  addDays,
  instantOf,
  koreanDate,
  schoolYearDates,
  schoolYearOf,
  weekdayOf,
} from "#core";

const WEEK_MS = 7 * DAY_MS;
const DAYS_BEFORE_MONDAY = 7;
// Six weeks are still ahead when a fetch made on Sunday is a week old.
const DAYS_AFTER_MONDAY = 55;
// Counted, not dated, so that a wrong clock cannot age them all away: those of a fetch, and 60 more.
const KEPT_DAYS = DAYS_BEFORE_MONDAY + DAYS_AFTER_MONDAY + 1 + 60;

const yearOf = (child, today) => child.schoolYear ?? schoolYearOf(today);

/** Names the class that a day was fetched for. Children in one class share it. */
export function sourceOf(child, today) {
  const { regionCode, schoolCode, grade, classNo, department } = child;
  return JSON.stringify([
    regionCode,
    schoolCode,
    yearOf(child, today),
    grade,
    `${classNo}`,
    department,
  ]);
}

/** A grade and class hold for one school year: outside it they would name another class. */
export function withinYear({ from, to }, year) {
  const limits = schoolYearDates(year);
  return { from: from > limits.from ? from : limits.from, to: to < limits.to ? to : limits.to };
}

export function keptRange(child, today) {
  const monday = addDays(today, -((weekdayOf(today) + 6) % 7));
  const range = {
    from: addDays(monday, -DAYS_BEFORE_MONDAY),
    to: addDays(monday, DAYS_AFTER_MONDAY),
  };
  return withinYear(range, yearOf(child, today));
}

/**
 * A week after the fetch, or daily while a weekday in the coming week has nothing entered. A day
 * that was kept through an empty reply counts as such, from that reply (`askedAt`).
 */
export function staleAt(days, nowMs) {
  return Math.min(
    ...days.map(({ date, state, fetchedAt, askedAt }) => {
      const asked = Date.parse(askedAt ?? fetchedAt);
      // The clock was ahead then.
      if (asked > nowMs + DAY_MS) return nowMs;
      const isEntered = state !== "unknown" && !askedAt;
      if (isEntered || date < koreanDate(asked)) return asked + WEEK_MS;
      return Math.min(asked + WEEK_MS, Math.max(asked + DAY_MS, instantOf(date) - WEEK_MS));
    }),
  );
}

export const canFetch = (child, today) =>
  Boolean(child.schoolCode) && yearOf(child, today) === schoolYearOf(today);

export function dueAt(data, child, nowMs) {
  const today = koreanDate(nowMs);
  const { from } = schoolYearDates(yearOf(child, today));
  if (!canFetch(child, today)) return from > today ? instantOf(from) : Infinity;
  const source = sourceOf(child, today);
  const { to } = keptRange(child, today);
  const coming = data.schoolDays.filter(
    (day) =>
      day.childId === child.id && today <= day.date && day.date <= to && day.source === source,
  );
  return coming.length ? staleAt(coming, nowMs) : nowMs;
}

/** A child's oldest days, a deleted child's, and those to come at a school or class now left. */
export function obsoleteDays(data, nowMs) {
  const today = koreanDate(nowMs);
  const kept = new Set(
    data.children.flatMap((child) => {
      const source = sourceOf(child, today);
      return data.schoolDays
        .filter((day) => day.childId === child.id && (day.date < today || day.source === source))
        .sort((a, b) => (a.date < b.date ? 1 : -1))
        .slice(0, KEPT_DAYS);
    }),
  );
  return data.schoolDays.filter((day) => !kept.has(day));
}
