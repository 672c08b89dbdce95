// Dates are "YYYY-MM-DD" and times "HH:mm", always Korean time. Korea has no daylight saving, so a
// fixed offset is exact, and it needs no Intl, which a phone's engine may lack.
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const KOREA_OFFSET_MINUTES = 540;
export const LAST_MINUTE = 1439;

const KOREA_OFFSET_MS = KOREA_OFFSET_MINUTES * MINUTE_MS;
const twoDigits = (value) => String(value).padStart(2, "0");
const CLOCK_TIMES = Array.from(
  { length: LAST_MINUTE + 2 },
  (_, minute) => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`,
);
const MINUTE_OF = new Map(CLOCK_TIMES.map((time, minute) => [time, minute]));

// Several times quicker than toISOString, and every overlap check walks six weeks of dates.
function utcDate(ms) {
  const date = new Date(ms);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const toMinutes = (time) => MINUTE_OF.get(time);
export const toClock = (minutes) => CLOCK_TIMES[minutes];

export const koreanDate = (ms) => utcDate(ms + KOREA_OFFSET_MS);
export const koreanMinutes = (ms) => Math.floor(((ms + KOREA_OFFSET_MS) % DAY_MS) / MINUTE_MS);
export const koreanTime = (ms) => toClock(koreanMinutes(ms));
export const instantOf = (date, time = "00:00") =>
  Date.parse(date) + toMinutes(time) * MINUTE_MS - KOREA_OFFSET_MS;

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY_MS);
/** Positive when `to` is later. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const weeksBetween = (from, to) => daysBetween(from, to) / 7;
/** Both ends included. */
export function datesBetween(from, to) {
  const dates = [];
  for (let ms = Date.parse(from), last = Date.parse(to); ms <= last; ms += DAY_MS)
    dates.push(utcDate(ms));
  return dates;
}
/** 0 is Sunday. */
export const weekdayOf = (date) => (Date.parse(date) / DAY_MS + 4) % 7;
export const mondayOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));

export function isDate(text) {
  if (typeof text !== "string" || !/^20\d\d-\d\d-\d\d$/.test(text)) return false;
  const ms = Date.parse(text);
  return !Number.isNaN(ms) && utcDate(ms) === text;
}
