// Field types shared by every schema. A failed check's message is a key for errorText.
import * as z from "zod";
import { isDate } from "../time/dates.js";
import { LIMITS } from "./limits.js";
import { isWeekdayMap, weekdayKeys } from "./patches.js";
import { parseDate, parseNumber, parseTime } from "./typedInput.js";

const isBlank = (value) => value == null || (typeof value === "string" && value.trim() === "");
const requiredOr = (reason) => ({ error: ({ input }) => (isBlank(input) ? "required" : reason) });

/** May be missing, null or an empty form field; the last two are stored as null. */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();

export const withDefault = (field, fallback) =>
  z.preprocess((value) => (isBlank(value) ? fallback : value), field).default(fallback);

export const text = z
  .string(requiredOr("notText"))
  .trim()
  .normalize("NFC")
  .min(1, "required")
  .max(LIMITS.text, "tooLong");

export const recordId = z
  .string(requiredOr("badId"))
  .regex(/^\w[\w:@.-]{0,159}$/, requiredOr("badId"));

export const time = z.preprocess(
  parseTime,
  z.string(requiredOr("badTime")).regex(/^([01]\d|2[0-3]):[0-5]\d$/, requiredOr("badTime")),
);

export const date = z.preprocess(
  parseDate,
  z.string(requiredOr("badDate")).refine(isDate, requiredOr("badDate")),
);

export const month = z.string(requiredOr("badMonth")).regex(/^20\d\d-(0[1-9]|1[0-2])$/, "badMonth");
export const instant = z.iso.datetime({ offset: true, ...requiredOr("badInstant") });
export const flag = z.boolean(requiredOr("badFlag"));
export const color = z
  .string(requiredOr("badColor"))
  .trim()
  .regex(/^#[\da-f]{6}$/i, "badColor");
export const oneOf = (values) => z.enum(values, requiredOr("badChoice"));

export function whole(min, max, reason = `range:${min}:${max}`) {
  return z.preprocess(parseNumber, z.int(requiredOr(reason)).min(min, reason).max(max, reason));
}

export const offset = whole(-1439, 1439);

export const won = whole(0, 100_000_000, "badAmount");

const degrees = (limit) =>
  z.number(requiredOr("badPin")).min(-limit, "badPin").max(limit, "badPin");
export const latitude = degrees(90);
export const longitude = degrees(180);

export const weekdays = z
  .array(z.int("badWeekday").min(0, "badWeekday").max(6, "badWeekday"), "badWeekday")
  .transform((days) => [...new Set(days)].sort());

/** A list of field names, written as words. */
export const names = (words) => words.trim().split(/\s+/);

/** A check across fields that is reported at one of them. */
export const rule = (name, reason, holds) => z.refine(holds, { path: [name], error: reason });

export const endsAfterStart = rule(
  "end",
  "endNotAfterStart",
  (r) => !r.start || !r.end || r.start < r.end,
);

export const byWeekday = (field) =>
  z.partialRecord(z.enum([..."0123456"]), optional(field), "badWeekday");

/** For each weekday of each per-weekday map in a shape, its key and the type of its value. */
export function weekdayShape(shape) {
  const entries = Object.keys(shape)
    .filter(isWeekdayMap)
    .flatMap((name) => {
      const { valueType } = shape[name].unwrap().out.unwrap();
      return weekdayKeys(name).map((key) => [key, valueType]);
    });
  return Object.fromEntries(entries);
}
