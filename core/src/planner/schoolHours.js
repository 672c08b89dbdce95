// The school service gives period numbers and no clock times, so times come from a bell schedule.
import { LAST_MINUTE, toClock, toMinutes } from "../time/dates.js";

const USUAL = { breakMinutes: 10, lunchAfter: 4 };
const PRESETS = {
  elementary: { ...USUAL, firstPeriod: "09:00", lessonMinutes: 40, lunchMinutes: 50 },
  middle: { ...USUAL, firstPeriod: "09:00", lessonMinutes: 45, lunchMinutes: 50 },
  high: { ...USUAL, firstPeriod: "08:40", lessonMinutes: 50, lunchMinutes: 60 },
};
// Children who finish at lunch eat and leave without the recess that ends the lunch hour.
const RECESS_MINUTES = 10;

export const SPECIAL_SCHOOL = "특수학교";

/** A special school has every level, so there the child's course decides. */
export function schoolLevel({ schoolKind, department }) {
  const name = (schoolKind === SPECIAL_SCHOOL ? department : schoolKind) ?? "";
  if (/고|전공|^hi/i.test(name)) return "high";
  return /중|^mi/i.test(name) ? "middle" : "elementary";
}

export const bellOf = (child) => child.bell ?? PRESETS[schoolLevel(child)];

function periodStart(bell, period) {
  const lunch = period > bell.lunchAfter ? bell.lunchMinutes - bell.breakMinutes : 0;
  const earlier = (period - 1) * (bell.lessonMinutes + bell.breakMinutes);
  return toMinutes(bell.firstPeriod) + earlier + lunch;
}

/** The periods with their `start` and `end` on this child's bell. */
export function periodTimes(child, periods) {
  const bell = bellOf(child);
  const clock = (minute) => toClock(Math.min(minute, LAST_MINUTE));
  return periods.map((entry) => {
    const start = periodStart(bell, entry.period);
    return { ...entry, start: clock(start), end: clock(start + bell.lessonMinutes) };
  });
}

function usualLastPeriod(child) {
  const level = schoolLevel(child);
  if (level !== "elementary") return level === "high" ? 7 : 6;
  return child.grade <= 2 ? 5 : 6;
}

/** From first period to dismissal, in minutes. A day with no periods gets the usual hours. */
export function schoolHours(child, weekday, schoolDay) {
  const bell = bellOf(child);
  const from = toMinutes(bell.firstPeriod);
  const dismissal = toMinutes(child.dismissalByWeekday?.[weekday]);
  if (dismissal > from) return { from, to: dismissal, estimated: false };

  let last = 0;
  for (const { period } of schoolDay?.periods ?? []) last = Math.max(last, period);
  last ||= usualLastPeriod(child);
  const staysForLunch =
    last === bell.lunchAfter &&
    (schoolLevel(child) === "elementary" || schoolDay?.meals?.length > 0);
  const lunch = staysForLunch ? bell.lunchMinutes - RECESS_MINUTES : 0;
  const to = Math.min(periodStart(bell, last) + bell.lessonMinutes + lunch, LAST_MINUTE);
  return { from, to, estimated: !child.bell };
}
