// What the form for a new event starts with.
import {
  addDays,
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
import { valuesOf } from "./formValues";

/**
 * What the link gave. A class added on a day of the coming week is already running. One added
 * further ahead, or inside a break, is a new term's or a vacation's, and starts on that day.
 */
export function blankValues({ childId, start, end }, days, { children, breaks }) {
  const { date, today } = days;
  const known = children.filter(({ id }) => id === childId || children.length === 1);
  const startsThen =
    date >= addDays(today, 7) || breaks.some(({ from, to }) => from <= date && date <= to);
  return {
    ...valuesOf({ start, end }, days),
    ...(startsThen && { startsOn: date }),
    childId: known.map(({ id }) => id),
  };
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
