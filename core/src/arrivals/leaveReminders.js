// "Time to leave", before each of a member's own rides. Only their phone schedules these.
import { tripOf } from "../planner/upcoming.js";
import { findRecord, isPlusActive } from "../records/records.js";
import { MINUTE_MS, addDays, datesBetween, instantOf, koreanDate } from "../time/dates.js";

const DAYS_AHEAD = 7;

/** Each car that the member takes on a date, as its rides that are not yet done. */
function carsOf(day, memberId) {
  const isOpen = (item) => item.driverMemberId === memberId && item.status === "on" && !item.doneAt;
  const rides = day.items.filter(isOpen);
  return rides
    .map((ride) => tripOf(day, ride).filter(isOpen))
    .filter(([first], index) => first === rides[index]);
}

/**
 * Each `{ id, type, date, at, params() }` of the coming week: the member's `leaveMinutes` before
 * the ride, and its travel time before that. None while `leaveMinutes` is not set.
 */
export function leaveRemindersAhead(data, planner, memberId, nowMs) {
  const leaveMinutes = findRecord(data.settings, memberId)?.leaveMinutes;
  if (leaveMinutes == null) return [];
  // A guardian's rides end with the plan, and their phone then stops syncing.
  const isParent = findRecord(data.members, memberId).role === "parent";
  const today = koreanDate(nowMs);
  const reminderFor = (date) => (rides) => {
    const [{ eventId: rideId, start, title, travelMinutes }] = rides;
    const names = new Set(rides.map(({ childId }) => findRecord(data.children, childId).name));
    return {
      // With the time, so that a ride put off after its reminder has shown gets another.
      id: `leave:${memberId}:${rideId}:${date}:${start}`,
      type: "leave",
      date,
      at: instantOf(date, start) - (leaveMinutes + travelMinutes) * MINUTE_MS,
      params: () => ({ rideId, start, title, childNames: [...names] }),
    };
  };
  return datesBetween(today, addDays(today, DAYS_AHEAD))
    .flatMap((date) => carsOf(planner.day(date), memberId).map(reminderFor(date)))
    .filter(({ at }) => at > nowMs && (isParent || isPlusActive(data.family, at)));
}
