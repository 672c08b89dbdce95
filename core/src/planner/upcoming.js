import { addDays, datesBetween } from "../time/dates.js";

const DAYS_AHEAD = 42;
// The soonest ones. Any others are checked as they come nearer.
const MOST_LATER_DATES = 400;

const sorted = (dates) => [...new Set(dates)].sort();

// The six weeks are the same for every family all day.
let sixWeeks = [];

/** Six weeks from `from`, then the later dates that a record of `data` or `more` names, in order. */
export function datesToCheck(data, from, more = {}) {
  if (sixWeeks[0] !== from) sixWeeks = datesBetween(from, addDays(from, DAYS_AHEAD - 1));
  const horizon = sixWeeks.at(-1);
  const valuesOf = (collection, name) =>
    [...(data[collection] ?? []), ...(more[collection] ?? [])].map((record) => record[name]);
  const later = new Set(
    [
      ...["events", "exceptions", "absences"].flatMap((collection) => valuesOf(collection, "date")),
      ...valuesOf("events", "endsOn"),
    ].filter((date) => date > horizon),
  );
  // A weekly pattern that begins or resumes on a date has shown all its days two weeks later.
  const nameWeeks = (first) => {
    for (const date of datesBetween(first, addDays(first, 14))) if (date > horizon) later.add(date);
  };
  const beginnings = [...valuesOf("events", "startsOn"), ...valuesOf("busyTimes", "from")];
  const reaches = (date) => date > sixWeeks.at(-15);
  sorted(beginnings.filter(reaches)).slice(0, MOST_LATER_DATES).forEach(nameWeeks);

  // A break hides what is on only from the dates that are checked. One that pauses a single event
  // may pause a pickup, and so uncover its class.
  const breaks = [...data.breaks, ...(more.breaks ?? [])].filter(({ to }) => reaches(to));
  for (const pause of breaks
    .sort((a, b) => (a.from < b.from ? -1 : 1))
    .slice(0, MOST_LATER_DATES)) {
    const hides =
      pause.from <= horizon || [...later].some((date) => pause.from <= date && date <= pause.to);
    if (hides) nameWeeks(pause.to);
    if (pause.eventId && pause.from > horizon) nameWeeks(pause.from);
  }
  return [...sixWeeks, ...sorted(later).slice(0, MOST_LATER_DATES)];
}

/** Everyone in the same car as this ride on its day, the ride included. */
export const tripOf = (day, ride) =>
  day.items.filter(
    (item) =>
      item.eventId === ride.eventId ||
      (ride.tripId && item.tripId === ride.tripId && item.status === "on"),
  );
