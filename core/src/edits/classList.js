import { groupSeries, resolveSeries, standingOn } from "../planner/series.js";
import { rideWeekdays } from "./editValues.js";
import { endSeries } from "./seriesEdits.js";

const mondayFirst = ({ weekdays }) => Math.min(...weekdays.map((weekday) => (weekday + 6) % 7));

/** A child's weekly events that run on or after a date, with their rides, in the week's order. */
export function weeklyClasses(data, childId, date) {
  const running = [...groupSeries(data.events)].flatMap(([eventId, records]) => {
    const segments = resolveSeries(records);
    const event = standingOn(segments, date);
    return !event || event.date || segments.at(-1).endsOn < date ? [] : [{ eventId, event }];
  });
  const ridesOf = (eventId) =>
    running
      .map(({ event }) => event)
      .filter((ride) => ride.forEventId === eventId && rideWeekdays(data, ride, date).length > 0);
  return running
    .filter(({ event }) => event.childId === childId && event.kind !== "ride")
    .sort(
      ({ event: a }, { event: b }) =>
        mondayFirst(a) - mondayFirst(b) || a.start.localeCompare(b.start),
    )
    .map((entry) => ({ ...entry, rides: ridesOf(entry.eventId) }));
}

export const endClasses = (data, eventIds, date) =>
  eventIds.flatMap((eventId) => endSeries(data, eventId, date));
