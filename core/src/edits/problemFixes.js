// Ways out of a problem. Each is tried on the planner before it is offered.
import { createPlanner } from "../planner/planner.js";
import { isUncovered, recurrencesOf, usualWeekdays } from "../planner/problems.js";
import { datesToCheck, tripOf } from "../planner/upcoming.js";
import { applyChanges } from "../records/records.js";
import { weekdayOf } from "../time/dates.js";
import { dismissalFix, driverFixes, earlierFix, sharedCarFix } from "./overlapFixes.js";
import { pickupFixes, soonerFix } from "./pickupFixes.js";

const RIDE_FINDERS = [driverFixes, earlierFix, sharedCarFix];
const FINDERS = {
  noDriver: [driverFixes],
  busy: [driverFixes],
  noPickup: [soonerFix, pickupFixes],
  driver: RIDE_FINDERS,
  travel: RIDE_FINDERS,
  child: [dismissalFix, earlierFix],
};

function remains({ planner, problem }, after) {
  const { overlaps, uncovered } = after.day(problem.date);
  if (isUncovered(problem)) {
    return uncovered.some(({ eventIds }) => problem.eventIds.includes(eventIds[0]));
  }
  const cars = problem.items.map((item) => tripOf(planner.day(problem.date), item));
  return overlaps.some(({ eventIds }) =>
    cars.every((car) => car.some(({ eventId }) => eventIds.includes(eventId))),
  );
}

/** How bad each thing on the day is. Another busy driver is another problem. */
function troubleOn(planner, date) {
  const { overlaps, uncovered } = planner.day(date);
  const name = ({ type, eventIds }) => {
    const driverId = type === "busy" ? planner.item(eventIds[0], date).driverMemberId : "";
    return [type, driverId, ...[...eventIds].sort()].join("|");
  };
  return new Map([...overlaps, ...uncovered].map((found) => [name(found), found.minutes ?? 0]));
}

/** True when the changes clear the problem, and none of the dates gets a new or longer one. */
function isSafe(context, changes, repeats) {
  const { data, planner, problem } = context;
  const next = applyChanges(data, changes);
  const after = createPlanner({ ...next, plus: planner.plus });
  if (remains(context, after)) return false;
  return (repeats ? datesToCheck(next, problem.date) : [problem.date]).every((date) => {
    const before = troubleOn(planner, date);
    return [...troubleOn(after, date)].every(([name, minutes]) => before.get(name) >= minutes);
  });
}

// A ride that lacks someone all week is covered for the whole week, where one member can do that.
function weekdayChoicesFor(problem, usual) {
  const weekday = weekdayOf(problem.date);
  if (!usual.includes(weekday)) return [];
  return isUncovered(problem) && usual.length > 1 ? [usual, [weekday]] : [[weekday]];
}

/**
 * Fixes for an entry of `problemsOn`: `{ type, item, day, weekly, weekdays, ... }`. `day` and
 * `weekly` are the changes for this date or for every week (on `weekdays`, if given), or null where
 * that would not be safe. A missing pickup needs `newRide`: `{ newId, title }`.
 */
export function findFixes(data, planner, problem, newRide) {
  const usual = usualWeekdays(recurrencesOf(data, planner, problem), problem.date);
  const weekdayChoices = weekdayChoicesFor(problem, usual);
  const context = { data, planner, problem, newRide, repeatsOn: new Set(usual), weekdayChoices };
  return FINDERS[problem.type]
    .flatMap((find) => find(context))
    .map(({ day, weeklies, ...fix }) => {
      const weekly = weeklies.find(({ changes }) => isSafe(context, changes, true));
      return {
        ...fix,
        day: isSafe(context, day, false) ? day : null,
        weekly: weekly?.changes ?? null,
        weekdays: weekly?.weekdays,
      };
    })
    .filter((fix) => fix.day || fix.weekly);
}

/** Whether the problem comes back on the same weekday. */
export const problemRepeats = (data, planner, problem) =>
  usualWeekdays(recurrencesOf(data, planner, problem), problem.date).includes(
    weekdayOf(problem.date),
  );
