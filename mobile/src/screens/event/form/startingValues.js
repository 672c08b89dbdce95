// What the form for a new event starts with.
import {
  classWeekdays,
  LAST_MINUTE,
  RIDE_MINUTES,
  rideIdsFor,
  rideWeekdays,
  segmentOn,
  toClock,
  weekdayOf,
} from "@family-planner/core";
import { NO_RIDES } from "./classRides";
import { ONCE, valuesOf } from "./formValues";

const REMEMBERED = ["childId", "kind", "mode", "driverMemberId", "travelMinutes"];

/** A week is entered in one sitting, so each new form starts from the last one saved. */
let lastSaved = {};

export function remember(values) {
  lastSaved = Object.fromEntries(REMEMBERED.map((name) => [name, values[name]]));
  if (values.repeat === ONCE) lastSaved.repeat = ONCE;
}

/** The last form's choices, under whatever the link gave. */
export function blankValues({ childId, start, end }, days, { children, members }) {
  const values = { ...valuesOf({ start, end }, days), ...lastSaved };
  const wanted = childId ? [childId] : values.childId;
  const known = children.filter(({ id }) => wanted.includes(id) || children.length === 1);
  const driver = members.find(({ id }) => id === values.driverMemberId);
  return { ...values, childId: known.map(({ id }) => id), driverMemberId: driver?.id ?? null };
}

/** The next event of the same days, which starts as the saved one ends. */
export const nextValues = (values, saved) => ({
  ...values,
  title: "",
  memo: "",
  academyId: null,
  academyName: "",
  location: null,
  start: saved.end,
  end: "",
  timesDiffer: false,
  startsAtDismissal: false,
  rides: NO_RIDES,
});

/** The class's weekdays on which it has no such ride yet. */
function weekdaysLacking(data, { lesson, anchor, date }) {
  const served = rideIdsFor(data, lesson.eventId)
    .map((id) => segmentOn(data, id, date))
    .filter((ride) => ride.anchor === anchor && !(ride.endsOn < date))
    .flatMap((ride) => rideWeekdays(data, ride, date));
  return classWeekdays(data, lesson.eventId, date).filter(
    (weekday) => weekday === weekdayOf(date) || !served.includes(weekday),
  );
}

/** A drop-off that ends as the class starts, or a pickup that starts as it ends. */
export function rideValues(data, link, ride, days) {
  const { lesson, anchor } = link;
  const from =
    anchor === "start" ? Math.max(lesson.startMinute - RIDE_MINUTES, 0) : lesson.endMinute;
  const times = { start: toClock(from), end: toClock(Math.min(from + RIDE_MINUTES, LAST_MINUTE)) };
  const startsOn = days.date < days.today ? days.date : days.today;
  const when = lesson.event?.date
    ? { date: link.date }
    : { weekdays: weekdaysLacking(data, link), startsOn };
  return valuesOf({ kind: "ride", childId: lesson.childId, ...when, ...times, ...ride }, days);
}
