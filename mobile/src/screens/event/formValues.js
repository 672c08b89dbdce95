// Between the event form's values and an event's fields.
import { LAST_MINUTE, recordSchemas, toClock, weekdayOf } from "@family-planner/core";
import * as z from "zod";

const RIDE_MINUTES = 20;
const NOT_A_RIDE = { mode: null, driverMemberId: null, driversByWeekday: null, travelMinutes: 0 };
const REMEMBERED = ["childId", "kind", "repeat", "mode", "driverMemberId", "travelMinutes"];

/** A week is entered in one sitting, so each new form starts from the last one saved. */
let lastSaved = {};

export function remember(values) {
  lastSaved = Object.fromEntries(REMEMBERED.map((name) => [name, values[name]]));
}

function weekdayDrivers({ repeat, weekdays, driversDiffer, driverOn }) {
  const chosen = weekdays.map((weekday) => [weekday, driverOn[weekday]]).filter(([, id]) => id);
  return repeat === "weekly" && driversDiffer && chosen.length ? Object.fromEntries(chosen) : null;
}

/** Hidden fields are left out, so that they can neither be saved nor fail the check. */
function toFields(values) {
  const { kind, repeat, weekdays, startsOn, endsOn, date } = values;
  const when =
    repeat === "weekly"
      ? { date: null, weekdays, startsOn, endsOn }
      : // An empty date must fail at its own field, not as a missing weekday.
        { date: date || "?", weekdays: null, startsOn: null, endsOn: null };
  return {
    ...values,
    ...when,
    childId: values.childId[0],
    academyId: kind === "school" || kind === "other" ? null : values.academyId,
    driversByWeekday: weekdayDrivers(values),
    tripId: values.sharesCar && kind === "ride" ? values.tripId : null,
    ...(kind === "ride" ? {} : NOT_A_RIDE),
  };
}

export const eventFormSchema = z.preprocess(toFields, recordSchemas.events);

export function valuesOf(event, { date, today }) {
  return {
    childId: event.childId ? [event.childId] : [],
    kind: event.kind ?? "academy",
    title: event.title ?? "",
    academyId: event.academyId ?? null,
    repeat: event.date ? "once" : "weekly",
    weekdays: event.weekdays ?? [weekdayOf(date)],
    date: event.date ?? date,
    startsOn: event.weekdays ? (event.startsOn ?? "") : date < today ? date : today,
    endsOn: event.endsOn ?? "",
    start: event.start ?? "",
    end: event.end ?? "",
    mode: event.mode ?? "car",
    driverMemberId: event.driverMemberId ?? null,
    driversDiffer: Object.values(event.driversByWeekday ?? {}).some(Boolean),
    driverOn: Array.from({ length: 7 }, (_, weekday) => event.driversByWeekday?.[weekday] ?? null),
    travelMinutes: event.travelMinutes || "",
    tripId: event.tripId ?? null,
    sharesCar: Boolean(event.tripId),
    location: event.location ?? null,
  };
}

/** A new event: the last form's choices, under whatever the link gave. */
export function blankValues({ childId, start, end }, days, { children, members }) {
  const values = { ...valuesOf({ start, end }, days), ...lastSaved };
  const wanted = childId ? [childId] : values.childId;
  const known = children.filter(({ id }) => wanted.includes(id) || children.length === 1);
  const driver = members.find(({ id }) => id === values.driverMemberId);
  return { ...values, childId: known.map(({ id }) => id), driverMemberId: driver?.id ?? null };
}

/** A drop-off that ends as the class starts, or a pickup that starts as it ends. */
export function rideValues({ lesson, anchor }, title, days, driverMemberId) {
  const from =
    anchor === "start" ? Math.max(lesson.startMinute - RIDE_MINUTES, 0) : lesson.endMinute;
  const { date, weekdays, startsOn, endsOn } = lesson.event ?? {
    weekdays: [1, 2, 3, 4, 5],
    startsOn: days.today,
  };
  const times = { start: toClock(from), end: toClock(Math.min(from + RIDE_MINUTES, LAST_MINUTE)) };
  const firstDay = [startsOn ?? "", days.date < days.today ? days.date : days.today].sort()[1];
  const ride = {
    kind: "ride",
    childId: lesson.childId,
    title,
    date,
    weekdays,
    startsOn: firstDay,
    endsOn,
  };
  return valuesOf({ ...ride, ...times, driverMemberId }, days);
}
