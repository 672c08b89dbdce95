import { busySpansOf, upcomingProblems } from "../planner/problems.js";
import { addDays, koreanDate, koreanMinutes, LAST_MINUTE, toClock } from "../time/dates.js";

const MIDNIGHT = "00:00";

/** A span that runs past midnight, as the evening's busy time and the next morning's. */
export function splitOvernight(fields) {
  const { weekdays, from, to } = fields;
  const evening = { ...fields, end: toClock(LAST_MINUTE) };
  const morning = {
    ...fields,
    start: MIDNIGHT,
    weekdays: weekdays?.map((weekday) => (weekday + 1) % 7) ?? null,
    from: from ? addDays(from, 1) : null,
    to: to ? addDays(to, 1) : null,
  };
  return [evening, morning].filter((part) => part.start < part.end);
}

/** Frees one date of a busy time. Freed dates before `today` are let go. */
export function freeBusyDate({ id, freeDates }, date, today) {
  const kept = (freeDates ?? []).filter((other) => other >= today);
  return { collection: "busyTimes", id, fields: { freeDates: [...kept, date].sort() } };
}

/** The first problem from now on that one of these busy times causes. */
export function firstRideDuring(data, planner, busyTimes, nowMs) {
  const today = koreanDate(nowMs);
  const from = busyTimes[0].from > today ? busyTimes[0].from : today;
  return upcomingProblems(data, planner, from, from === today ? koreanMinutes(nowMs) : 0).find(
    (problem) => busySpansOf(planner, problem).some((span) => busyTimes.includes(span.busyTime)),
  );
}
