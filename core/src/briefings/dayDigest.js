// What the morning briefing and the evening radar say about a day, as notice params.
import { problemParams } from "../notices/problem.js";
import { takesTime } from "../planner/dayItems.js";
import { isUncovered, problemsOn } from "../planner/problems.js";
import { tripOf } from "../planner/upcoming.js";
import { findRecord } from "../records/records.js";

function noteOn({ kind, status, schoolDay }) {
  if (schoolDay?.sample) return "sample";
  if (status === "unknown") return "unconfirmed";
  return kind === "makeup" ? "makeup" : null;
}

function firstEventOf(child, items) {
  const own = items.filter((item) => item.childId === child.id && takesTime(item));
  // Rides have their own lines, so the first event is what the first ride leads to.
  const first = own.find(({ kind }) => kind !== "ride") ?? own[0];
  if (!first) return { name: child.name };
  const { start, title } = first;
  return { name: child.name, start, title, note: noteOn(first) };
}

function ridesOn(data, day) {
  const trips = day.items
    .filter(({ kind, status }) => kind === "ride" && status === "on")
    .map((ride) => ({ ride, trip: tripOf(day, ride) }))
    .filter(({ ride, trip }) => ride === trip[0]);
  return trips.map(({ ride, trip }) => ({
    start: ride.start,
    title: ride.title,
    names: [...new Set(trip.map(({ childId }) => findRecord(data.children, childId).name))],
    driver: findRecord(data.members, ride.driverMemberId)?.displayName ?? null,
    mode: ride.mode,
  }));
}

// A notice has room for no more, and the clock shows them all.
const MOST_WARNINGS = 20;
// About 60 ordinary rides.
const MOST_RIDE_CHARACTERS = 5000;

function listed(rides) {
  let characters = 0;
  const first = rides.filter(
    (ride) => (characters += JSON.stringify(ride).length) <= MOST_RIDE_CHARACTERS,
  );
  const moreRides = rides.length - first.length;
  return moreRides > 0 ? { rides: first, moreRides } : { rides };
}

function warningOf(data, problem) {
  const { kind, who, start, end, minutes } = problemParams(data, problem);
  return { kind, who, start, end, minutes };
}

function breaksOn(data, date) {
  const names = data.breaks
    .filter(({ title, from, to }) => title && from <= date && date <= to)
    .map(({ title, childId }) =>
      [findRecord(data.children, childId)?.name, title].filter(Boolean).join(" "),
    );
  return [...new Set(names)].slice(0, MOST_WARNINGS);
}

export function radarParams(data, planner, date) {
  const problems = problemsOn(planner, date).slice(0, MOST_WARNINGS);
  const warnings = (wanted) => problems.filter(wanted).map((problem) => warningOf(data, problem));
  return {
    date,
    breaks: breaksOn(data, date),
    ...listed(ridesOn(data, planner.day(date))),
    uncovered: warnings(isUncovered),
    overlaps: warnings((problem) => !isUncovered(problem)),
  };
}

export const briefingParams = (data, planner, date) => ({
  ...radarParams(data, planner, date),
  children: data.children.map((child) => firstEventOf(child, planner.day(date).items)),
});
