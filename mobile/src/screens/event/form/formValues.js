// Between the event form's values and an event's fields.
import { field, NONE, recordSchemas, weekdayOf } from "@family-planner/core";
import * as z from "zod";
import { NO_RIDES } from "./classRides";

export const ONCE = "once";

const NOT_A_RIDE = { mode: null, driverMemberId: null, driversByWeekday: null, travelMinutes: 0 };

const mapOf = (weekdays, valueOn) =>
  Object.fromEntries(weekdays.map((weekday) => [weekday, valueOn(weekday)]));

/** A row for every weekday, so that one chosen later already has its value. */
export const everyWeekday = (valueOn) => mapOf([0, 1, 2, 3, 4, 5, 6], valueOn);

export const hasAcademy = (kind) => kind !== "school" && kind !== "other";

function whenFields({ repeat, weekdays, startsOn, endsOn, date }) {
  // An empty date must fail at its own field, not as a missing weekday.
  if (repeat === ONCE) {
    return { date: date || "?", weekdays: null, startsOn: null, endsOn: null, everyWeeks: null };
  }
  return { date: null, weekdays, startsOn, endsOn, everyWeeks: repeat > 1 ? repeat : null };
}

function timeFields({ repeat, weekdays, timesDiffer, timesByWeekday }) {
  if (repeat === ONCE || !timesDiffer || weekdays.length === 0) return { timesByWeekday: null };
  const rows = mapOf(weekdays, (weekday) => timesByWeekday[weekday]);
  return { ...rows[weekdays[0]], timesByWeekday: rows };
}

function driverFields({ kind, repeat, weekdays, driversDiffer, driversByWeekday }) {
  if (kind !== "ride") return NOT_A_RIDE;
  const differ = repeat !== ONCE && driversDiffer;
  return { driversByWeekday: differ ? mapOf(weekdays, (day) => driversByWeekday[day]) : null };
}

/** Hidden fields are left out, so that they can neither be saved nor fail the check. */
function toFields(values) {
  const { kind, rides } = values;
  const academyId = hasAcademy(kind) ? values.academyId : null;
  const academyName = kind === "academy" && !academyId ? values.academyName : null;
  const minutesOf = ({ by, differs, minutes }) => ({
    minutes: kind !== "ride" && (by || differs) ? minutes : 1,
  });
  return {
    ...values,
    ...whenFields(values),
    ...timeFields(values),
    ...driverFields(values),
    childId: values.childId[0],
    academyId,
    academyName,
    title: values.title.trim() || academyName,
    startsAtDismissal: (kind === "school" && values.startsAtDismissal) || null,
    tripId: values.sharesCar && kind === "ride" ? values.tripId : null,
    rides: { start: minutesOf(rides.start), end: minutesOf(rides.end) },
  };
}

const rideLength = z.object({ minutes: field.whole(1, 180) });

export const eventFormSchema = z.preprocess(
  toFields,
  recordSchemas.events.safeExtend({
    academyName: field.optional(field.text),
    rides: z.object({ start: rideLength, end: rideLength }),
  }),
);

export function valuesOf(event, { date, today }) {
  const times = { start: event.start ?? "", end: event.end ?? "" };
  return {
    childId: event.childId ? [event.childId] : [],
    kind: event.kind ?? "academy",
    title: event.title ?? "",
    memo: event.memo ?? "",
    academyId: event.academyId ?? null,
    academyName: "",
    repeat: event.date ? ONCE : (event.everyWeeks ?? 1),
    shiftsWeek: false,
    weekdays: event.weekdays ?? [weekdayOf(date)],
    date: event.date ?? date,
    startsOn: event.weekdays ? (event.startsOn ?? "") : date < today ? date : today,
    endsOn: event.endsOn ?? "",
    ...times,
    timesDiffer: Boolean(event.timesByWeekday),
    timesByWeekday: everyWeekday((weekday) => ({ ...(event.timesByWeekday?.[weekday] ?? times) })),
    startsAtDismissal: Boolean(event.startsAtDismissal),
    mode: event.mode ?? "car",
    driverMemberId: event.driverMemberId ?? null,
    driversDiffer: Boolean(event.driversByWeekday),
    driversByWeekday: everyWeekday(
      (weekday) => event.driversByWeekday?.[weekday] ?? event.driverMemberId ?? NONE,
    ),
    travelMinutes: event.travelMinutes || "",
    tripId: event.tripId ?? null,
    sharesCar: Boolean(event.tripId),
    location: event.location ?? null,
    rides: NO_RIDES,
  };
}
