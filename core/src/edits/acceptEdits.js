// Saying "That's fine" to a problem, and taking it back.
import { acceptedFields, signatureOf } from "../planner/accepted.js";
import { recurrencesOf, usualWeekdays } from "../planner/problems.js";
import { weekdayOf } from "../time/dates.js";
import { removeRecord } from "./dayEdits.js";

/**
 * `{ day, weekly, weekdays }`: the changes that accept a `child` or `noPickup` problem on its date,
 * and on each weekday at that weekday's usual times. `weekly` is null unless it recurs as it is.
 */
export function acceptProblem(data, planner, problem, newId) {
  const { date } = problem;
  const accept = ({ items }, when) => ({
    collection: "acceptedProblems",
    id: newId(),
    fields: { ...acceptedFields(items), ...when },
  });
  const timesOf = ({ items }) => signatureOf(acceptedFields(items));

  const byTimes = new Map([[timesOf(problem), []]]);
  for (const later of recurrencesOf(data, planner, problem)) {
    byTimes.set(timesOf(later), [...(byTimes.get(timesOf(later)) ?? []), later]);
  }
  const [own, ...others] = [...byTimes.values()];
  const ownWeekdays = usualWeekdays(own, date);
  const day = [accept(problem, { date })];
  if (!ownWeekdays.includes(weekdayOf(date))) return { day, weekly: null };

  const weekly = [accept(problem, { weekdays: ownWeekdays })];
  for (const [first, ...rest] of others) {
    const weekdays = usualWeekdays(rest, first.date);
    if (weekdays.length > 0) weekly.push(accept(first, { weekdays }));
  }
  const weekdays = [...new Set(weekly.flatMap(({ fields }) => fields.weekdays))].sort();
  return { day, weekly, weekdays };
}

/** Warns again of an entry of a day's `accepted`. */
export const takeBackAccepted = ({ records }) =>
  records.map(({ id }) => removeRecord("acceptedProblems", id));
