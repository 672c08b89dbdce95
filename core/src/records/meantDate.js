// Parents leave the year out of a date. The API does not guess one.
import { isDate } from "../time/dates.js";
import { parseDate } from "./typedInput.js";

/** "YYYY-MM-DD", or `typed` itself if it is no date. "3/22" is the first from `earliest` on. */
export function meantDate(typed, earliest) {
  const year = Number(earliest.slice(0, 4));
  const guesses = [year, year + 1].flatMap((one) => [`${one}-${typed}`, `${one}${typed}`]);
  const guess = guesses.map(parseDate).find((date) => isDate(date) && date >= earliest);
  return guess ?? parseDate(typed);
}
