// What a parent means by the time of a class: "4:30" is the afternoon. The API reads times as given.
import { LAST_MINUTE, toClock, toMinutes } from "../time/dates.js";
import { parseTime } from "./typedInput.js";

const HOUR = 60;
const NOON = 12 * HOUR;
const NAMES_ITS_HALF = /^\s*0|오전|오후|[ap]m/i;
const MIDNIGHT = /^\s*24(?:[:.]?00|시)?\s*$/;

const isBare = (typed) => !NAMES_ITS_HALF.test(typed.normalize("NFKC"));
const inHours = (minutes, from, to) => minutes >= from * HOUR && minutes < to * HOUR;

/** "HH:mm", or `typed` itself if it is no time. For an end, give the `start`. */
export function meantTime(typed, start) {
  const time = parseTime(typed);
  const minutes = toMinutes(time);
  if (!inHours(minutes, 1, 12) || !isBare(typed)) return time;
  const from = toMinutes(start);
  const isAfternoon = from >= NOON || (inHours(minutes, 1, 7) && !(from < minutes));
  return isAfternoon ? toClock(minutes + NOON) : time;
}

/** The time to offer instead of `time`, and why: "midnight", "dawn" or "evening". Else null. */
export function doubtAbout(time, typed) {
  if (MIDNIGHT.test(time)) return { why: "midnight", offer: toClock(LAST_MINUTE) };
  const minutes = toMinutes(time);
  const offer = toClock(minutes + NOON);
  if (inHours(minutes, 1, 6)) return { why: "dawn", offer };
  return inHours(minutes, 7, 10) && isBare(typed) ? { why: "evening", offer } : null;
}
