import { crc32 } from "node:zlib";
import { addDays, instantOf, koreanDate, MINUTE_MS } from "#core";

// Families are spread over the two hours after this, so they do not all wake at once.
const FIRST_RUN = "03:00";
const SPREAD_MINUTES = 120;

/** When the family's nightly jobs next run. */
export function nextNightFor({ data, now }) {
  const delay = (crc32(data.family.id) % SPREAD_MINUTES) * MINUTE_MS;
  const runOn = (date) => instantOf(date, FIRST_RUN) + delay;
  const today = koreanDate(now);
  return runOn(today) > now ? runOn(today) : runOn(addDays(today, 1));
}
