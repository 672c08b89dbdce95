// Where a make-up fits in a child's coming free time.
import * as z from "zod";
import { breakCovers, takesTime } from "../planner/dayItems.js";
import * as field from "../records/fields.js";
import { findRecord } from "../records/records.js";
import {
  addDays,
  LAST_MINUTE,
  datesBetween,
  koreanDate,
  koreanMinutes,
  toClock,
  toMinutes,
} from "../time/dates.js";
import { holidayName } from "../time/holidays.js";

const DAYS_OFFERED = 14;
const DAYS_BEFORE_ABSENCE = 7;
const AFTER_SCHOOL = toMinutes("14:00");
const ACADEMIES_OPEN = "09:00";
const STEP_MINUTES = 10;

const without = (spans, { startMinute, endMinute }) =>
  spans.flatMap(([from, to]) => [
    [from, Math.min(to, startMinute)],
    [Math.max(from, endMinute), to],
  ]);

// The planner frees the hours of a missed class, but the child cannot come then.
function freeSpans({ gaps, items }, childId) {
  const spans = (gaps[childId] ?? []).map(({ start, end }) => [toMinutes(start), toMinutes(end)]);
  const missed = items.filter((item) => item.childId === childId && item.status === "absent");
  return missed.reduce(without, spans);
}

function slotIn(date, [from, to], minutes) {
  const start = Math.max(from, Math.min(AFTER_SCHOOL, to - minutes));
  const gap = { start: toClock(from), end: toClock(to) };
  return { date, start: toClock(start), end: toClock(start + minutes), gap };
}

/**
 * One `{ date, start, end, gap }` of the lesson's length for each coming gap that can hold it,
 * soonest first, with those before academies open at the end.
 */
export function makeupSlots(data, planner, lesson, nowMs) {
  const today = koreanDate(nowMs);
  const notBefore = Math.ceil((koreanMinutes(nowMs) + 1) / STEP_MINUTES) * STEP_MINUTES;
  const first = [today, addDays(lesson.date, -DAYS_BEFORE_ABSENCE)].sort().pop();
  // A holiday or a trip looks free, but the class is paused then.
  const pauses = data.breaks.filter((pause) => breakCovers(pause, lesson));
  const academy = findRecord(data.academies ?? [], lesson.academyId);
  const slots = datesBetween(first, addDays(first, DAYS_OFFERED - 1))
    .filter((date) => !pauses.some(({ from, to }) => from <= date && date <= to))
    .filter((date) => !(academy?.closedOnHolidays && holidayName(date)))
    .flatMap((date) =>
      freeSpans(planner.day(date), lesson.childId)
        .map(([from, to]) => [date === today ? Math.max(from, notBefore) : from, to])
        .filter(([from, to]) => to - from >= lesson.minutes)
        .map((span) => slotIn(date, span, lesson.minutes)),
    );
  const isEarly = ({ start }) => start < ACADEMIES_OPEN;
  return [...slots.filter((slot) => !isEarly(slot)), ...slots.filter(isEarly)];
}

/** A make-up may come ahead of a planned absence, but cannot have been held before the absence. */
export const earliestMakeupDate = (absenceDate, today) =>
  absenceDate < today ? absenceDate : today;

/** A typed `{ date, start, end }`. Without an end, the make-up is as long as the missed `lesson`. */
export const makeupTimeSchema = ({ date: missedOn, minutes }, today) =>
  z
    .object({
      date: field.date.refine(
        (date) => date >= earliestMakeupDate(missedOn, today),
        "beforeAbsence",
      ),
      start: field.time,
      end: field.optional(field.time),
    })
    .transform(({ date, start, end }) => ({
      date,
      start,
      end: end ?? toClock(Math.min(toMinutes(start) + minutes, LAST_MINUTE)),
    }))
    .refine(({ start, end }) => start < end, { path: ["end"], error: "endNotAfterStart" });

/** What the child already has on during a typed time. */
export const clashesWith = (planner, childId, { date, start, end }) =>
  planner
    .day(date)
    .items.filter(
      (item) => item.childId === childId && takesTime(item) && item.start < end && start < item.end,
    );
