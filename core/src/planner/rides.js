// A ride takes what it can from its class, and shares a car only while the times meet.
import { NONE } from "../records/kinds/index.js";
import { toMinutes } from "../time/dates.js";
import { setTimes } from "./item.js";
import { driverOn, isOnWeek } from "./series.js";

/** Whether a class's ride goes on a date on which the class is held. */
export function goesWith(lesson, pattern, { date, rank, weekday }) {
  const { event } = pattern;
  if (rank < pattern.first || pattern.replaced <= rank) return false;
  if (lesson.event?.date) return true;
  if (event.date) return event.date === date;
  const onItsDays = !event.weekdays?.length || event.weekdays.includes(weekday);
  return onItsDays && rank < pattern.ended && isOnWeek(event, date);
}

export const anchorMinuteOf = (lesson, anchor) =>
  anchor === "end" ? lesson.endMinute : lesson.startMinute;

/** Only the length of `start` to `end` counts. */
export function followClass(ride, lesson, { start, end }, offsetMinutes) {
  const { anchor } = ride.event;
  const from = anchorMinuteOf(lesson, anchor) + offsetMinutes;
  setTimes(ride, from, from + toMinutes(end) - toMinutes(start));
  ride.estimated = lesson.estimated && anchor === "end";
}

export const rideTitle = ({ title, namedAfter }, classTitle) =>
  namedAfter ? title.replace(namedAfter, () => classTitle) : title;

export function takeFromClass(ride, lesson, weekday) {
  const { event } = ride;
  ride.childId = lesson.childId;
  ride.academyId = lesson.academyId ?? ride.academyId;
  ride.title = rideTitle(event, lesson.title);
  const own = event.timesByWeekday?.[weekday];
  const offset = own ? own.offsetMinutes : (event.offsetMinutes ?? 0);
  if (event.anchor && offset != null) followClass(ride, lesson, own ?? event, offset);
  else if (own) setTimes(ride, toMinutes(own.start), toMinutes(own.end));
}

export function completeRide(ride, exception, weekday, driverIds) {
  const { event } = ride;
  const driverId = exception?.driverMemberId ?? driverOn(event, weekday);
  const tripId = exception?.tripId ?? event.tripId ?? null;
  ride.driverMemberId = driverIds.has(driverId) ? driverId : null;
  ride.tripId = tripId === NONE ? null : tripId;
  ride.forEventId = event.forEventId ?? null;
  ride.mode = exception?.mode ?? event.mode ?? "car";
  ride.travelMinutes = exception?.travelMinutes ?? event.travelMinutes ?? 0;
  ride.needsDriver = ride.status === "on" && ride.mode === "car" && !ride.driverMemberId;
}

function splitTrip(tripId, rides) {
  const cars = [];
  let until = -1;
  for (const ride of rides) {
    if (ride.status !== "on") continue;
    if (ride.startMinute > until) cars.push([]);
    cars[cars.length - 1].push(ride);
    until = Math.max(until, ride.endMinute);
  }
  if (cars.length === 0) return;
  if (cars.length > 1) {
    cars.forEach((car, index) => {
      for (const ride of car) ride.tripId = car.length > 1 ? `${tripId}.${index}` : null;
    });
  }
  for (const ride of rides) {
    if (ride.status === "on") continue;
    const meets = (other) =>
      other.startMinute <= ride.endMinute && ride.startMinute <= other.endMinute;
    ride.tripId = cars.flat().find(meets)?.tripId ?? null;
  }
}

/** Leaves one `tripId` only on rides whose times intersect or touch. Items are in order of start. */
export function separateCars(items) {
  let trips;
  for (const item of items) {
    if (item.tripId === null) continue;
    trips ??= new Map();
    trips.set(item.tripId, [...(trips.get(item.tripId) ?? []), item]);
  }
  trips?.forEach((rides, tripId) => splitTrip(tripId, rides));
}
