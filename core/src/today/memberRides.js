// A day as one adult lives it: the cars that they drive, and the walks and shuttles that they join.
import { takesTime, tripOf } from "../planner/index.js";
import { addDays, datesBetween } from "../time/dates.js";

// Someone who is running late still needs the ride, to open it and say that they are there.
const LATE_MINUTES = 30;
const DAYS_AHEAD = 7;

function tripFrom(day, rides) {
  const [{ startMinute }] = rides;
  const comesNext = (item) =>
    item.kind !== "ride" &&
    takesTime(item) &&
    item.startMinute >= startMinute &&
    rides.some(({ childId }) => childId === item.childId);
  return {
    rides,
    startMinute,
    endMinute: Math.max(...rides.map(({ endMinute }) => endMinute)),
    done: rides.every(({ doneAt }) => doneAt),
    next: day.items.find(comesNext) ?? null,
  };
}

/**
 * A member's rides on a day, in order, with siblings who travel together as one trip:
 * `{ rides, startMinute, endMinute, done, next }`. `next` is what those children do after it.
 */
export function memberTrips(day, memberId) {
  const isTheirs = (item) => item.status === "on" && item.driverMemberId === memberId;
  return day.items
    .filter(isTheirs)
    .map((ride) => ({ ride, rides: tripOf(day, ride).filter(isTheirs) }))
    .filter(({ ride, rides }) => rides[0] === ride)
    .map(({ rides }) => tripFrom(day, rides));
}

export const isTripOver = ({ endMinute, done }, minute) =>
  minute >= endMinute + (done ? 0 : LATE_MINUTES);

/** The trip that is under way at `minute`, else the next to start. */
export const currentTrip = (trips, minute) =>
  trips.find(({ done, endMinute }) => !done && minute < endMinute) ?? null;

/** `{ date, trip }` of the member's first trip in the week after `date`, or null. */
export function firstTripAfter(planner, memberId, date) {
  for (const later of datesBetween(addDays(date, 1), addDays(date, DAYS_AHEAD))) {
    const [trip] = memberTrips(planner.day(later), memberId);
    if (trip) return { date: later, trip };
  }
  return null;
}
