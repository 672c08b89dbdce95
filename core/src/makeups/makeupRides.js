import { LAST_MINUTE, toClock } from "../time/dates.js";
import { replaceEvent } from "./makeups.js";

function rideLike(ride, lesson, held) {
  const anchor = ride.event.anchor ?? (ride.startMinute < lesson.endMinute ? "start" : "end");
  const offsetMinutes = ride.startMinute - lesson[`${anchor}Minute`];
  const from = Math.min(Math.max(held[`${anchor}Minute`] + offsetMinutes, 0), LAST_MINUTE - 1);
  const to = Math.min(from + ride.endMinute - ride.startMinute, LAST_MINUTE);
  const { kind, title, mode, driverMemberId, travelMinutes } = ride;
  return {
    ...{ kind, title, mode, driverMemberId, travelMinutes, anchor, offsetMinutes },
    ...{ childId: held.childId, forEventId: held.eventId, date: held.event.date },
    ...{ start: toClock(from), end: toClock(to) },
  };
}

/** The changes that give a make-up the missed day's rides and drivers; none once it has a ride. */
export function addClassRides(planner, absence, makeup) {
  const ridesOf = (eventId, date) =>
    planner.day(date).items.filter(({ forEventId }) => forEventId === eventId);
  const lesson = planner.item(absence.eventId, absence.date);
  const held = makeup.date && planner.item(makeup.id, makeup.date);
  if (!lesson || !held || ridesOf(makeup.id, makeup.date).length > 0) return [];
  // Both parents' phones reach the same ids.
  return ridesOf(absence.eventId, absence.date).map((ride, index) =>
    replaceEvent(`ride${index + 1}:${makeup.id}`, rideLike(ride, lesson, held)),
  );
}
