import { koreanDate, plannerFor, schoolEventId, seriesIdOf, weekdayOf, WEEKDAYS } from "#core";
import { outlinedSchoolDays } from "../school/outline.js";

// Pairs grow with the square of a day's rides. No family has this many, and one that made them up
// must not hold up the server for the others.
const MOST_RIDES_A_DAY = 100;

function isCrowded(events) {
  const seriesByDay = new Map();
  for (const event of events) {
    for (const day of event.date ? [event.date] : (event.weekdays ?? WEEKDAYS)) {
      seriesByDay.set(day, (seriesByDay.get(day) ?? new Set()).add(seriesIdOf(event)));
    }
  }
  const count = (day) => seriesByDay.get(day)?.size ?? 0;
  return [...seriesByDay.keys()].some(
    (day) => count(day) + (typeof day === "string" ? count(weekdayOf(day)) : 0) > MOST_RIDES_A_DAY,
  );
}

/** `{ data, planner }` for only the wanted rides still to come, and the classes that they follow. */
export function rideScheduleOf(data, nowMs, isWanted = () => true) {
  const today = koreanDate(nowMs);
  const isAhead = (event) => (event.date ?? event.endsOn ?? today) >= today;
  const rides = data.events.filter(
    (event) => event.kind === "ride" && isAhead(event) && isWanted(event),
  );
  const seriesIds = new Set(rides.flatMap((ride) => [seriesIdOf(ride), ride.forEventId]));
  const events = data.events.filter((event) => seriesIds.has(seriesIdOf(event)));
  const concernsRides = (record) => record.date >= today && seriesIds.has(record.eventId);
  const schoolRuns = data.children
    .map(({ id }) => id)
    .filter((id) => seriesIds.has(schoolEventId(id)));

  const rideData = {
    ...data,
    // A child with no school has no school day to plan.
    children: data.children.map((child) =>
      schoolRuns.includes(child.id) ? child : { id: child.id, name: child.name },
    ),
    events: isCrowded(events.filter(isAhead)) ? [] : events,
    exceptions: data.exceptions.filter(concernsRides),
    absences: data.absences.filter(concernsRides),
    schoolDays: outlinedSchoolDays(data, schoolRuns, today),
  };
  return { data: rideData, planner: plannerFor(rideData, nowMs) };
}
