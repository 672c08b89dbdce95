// How entries of `problemsOn` mark an item, the same on the clock, in lists and on the calendar.
import { tripOf } from "@family-planner/core";

const NAMES = { noDriver: "needsDriver", busy: "driverBusy", noPickup: "noPickup" };

/** "danger", or "warning" when all of them rest on estimated hours, or null for none. */
export function toneOf(problems) {
  if (problems.length === 0) return null;
  return problems.every(({ estimated }) => estimated) ? "warning" : "danger";
}

/** A problem of a driver names one ride of each car, and concerns everyone in it. */
export function problemsOf(item, problems, day) {
  if (problems.length === 0) return problems;
  const car = item.tripId ? tripOf(day, item) : [item];
  return problems.filter(({ eventIds, memberId }) =>
    (memberId ? car : [item]).some(({ eventId }) => eventIds.includes(eventId)),
  );
}

function nameOf({ type, estimated }) {
  return NAMES[type] ?? (estimated ? "checkDismissal" : "overlaps");
}

/** One badge for each kind of problem. */
export const problemBadges = (problems, t) =>
  [...new Set(problems.map(nameOf))].map((name) => ({
    title: t(`common.item.${name}`),
    tone: toneOf(problems.filter((problem) => nameOf(problem) === name)),
  }));
