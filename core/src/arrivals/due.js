// What is on at an academy around a moment.
import { MINUTE_MS, instantOf, koreanDate } from "../time/dates.js";

/** Someone is expected from this long before a class or ride starts or ends, to this long after. */
export const DUE_WINDOW_MS = 30 * MINUTE_MS;

/** An item with whichever of its `start` and `end` is nearer to the moment. */
export function momentOf(item, date, at) {
  const [toStart, toEnd] = [item.start, item.end].map((time) =>
    Math.abs(instantOf(date, time) - at),
  );
  return { item, date, edge: toEnd < toStart ? "end" : "start", gap: Math.min(toStart, toEnd) };
}

/** The classes and rides at these academies that start or end around `at`, nearest first. */
export function dueAround(planner, academyIds, at) {
  const dates = new Set([koreanDate(at - DUE_WINDOW_MS), koreanDate(at + DUE_WINDOW_MS)]);
  return [...dates]
    .flatMap((date) =>
      planner
        .day(date)
        .items.filter((item) => item.status === "on" && academyIds.includes(item.academyId))
        .map((item) => momentOf(item, date, at)),
    )
    .filter(({ gap }) => gap <= DUE_WINDOW_MS)
    .sort((a, b) => a.gap - b.gap);
}

/** Which academy of one building a parent has come to, and whether anything is on there. */
export function nearestDue(planner, academyIds, at) {
  const due = dueAround(planner, academyIds, at);
  // Rides to one building abut each other, so a class says more about which door is meant.
  const nearest = due.find(({ item }) => item.kind !== "ride") ?? due[0];
  return { academyId: nearest?.item.academyId ?? academyIds[0], isDue: Boolean(nearest) };
}
