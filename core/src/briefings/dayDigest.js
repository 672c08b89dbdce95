// What the morning briefing and the evening radar say about a day, as notice params.
import { overlapParams } from "../notices/overlap.js";
import { takesTime } from "../planner/dayItems.js";
import { overlapsOn, tripOf } from "../planner/upcoming.js";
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

const overlapsFor = (data, planner, date) =>
  overlapsOn(planner, date).map((overlap) => {
    const { kind, who, start, end, minutes } = overlapParams(data, overlap);
    return { kind, who, start, end, minutes };
  });

export const radarParams = (data, planner, date) => ({
  date,
  rides: ridesOn(data, planner.day(date)),
  overlaps: overlapsFor(data, planner, date),
});

export const briefingParams = (data, planner, date) => ({
  ...radarParams(data, planner, date),
  children: data.children.map((child) => firstEventOf(child, planner.day(date).items)),
});
