// Folds the dates on which an event takes place into weekly rules.
import { addDays, daysBetween, mondayOf, weekdayOf } from "#core";

const STILL_RUNNING_DAYS = 12 * 7;
const SHOWN = ["start", "end", "title", "childId", "academyId", "driverMemberId", "estimated"];

export const looksAlike = (a, b) => SHOWN.every((name) => a[name] === b[name]);

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b));

/** A weekday's usual `{ item, dates }`: the commonest lately or, if it has ended, overall. */
function usualOf(shapes, lately) {
  const recent = ({ dates }) => dates.filter((date) => date > lately).length;
  const [usual] = shapes.toSorted(
    (a, b) => recent(b) - recent(a) || b.dates.length - a.dates.length,
  );
  return { ...usual, isOpen: usual.dates.at(-1) > lately };
}

function repeatOf(group, lastDate, horizon) {
  const dates = group.flatMap((usual) => usual.dates).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const monday = mondayOf(first);
  const weekOf = (date) => Math.floor(daysBetween(monday, date) / 7);
  const everyWeeks =
    dates.reduce((weeks, date) => (weeks === 1 ? 1 : commonDivisor(weeks, weekOf(date))), 0) || 1;
  const weekdays = group.map((usual) => weekdayOf(usual.dates[0]));
  const until = group[0].isOpen ? lastDate : last;
  const listedTo = until < horizon ? until : horizon;

  const held = new Set(dates);
  const skipped = weekdays.flatMap((weekday) => {
    const missing = [];
    let date = addDays(monday, (weekday + 6) % 7);
    for (; date <= listedTo; date = addDays(date, 7 * everyWeeks)) {
      if (date > first && !held.has(date)) missing.push(date);
    }
    return missing;
  });
  return { date: first, repeat: { weekdays, everyWeeks, until, skipped: skipped.sort() } };
}

/**
 * A run's entries with a `repeat: { weekdays, everyWeeks, until, skipped }`, and the `changed` days
 * that fit none. `byWeekday` holds `{ item, dates }` for each way that a weekday looks.
 */
export function repeatsOf({ id, lastDate, byWeekday }, horizon) {
  const lately = addDays(horizon, -STILL_RUNNING_DAYS);
  const usuals = byWeekday
    .filter((shapes) => shapes.length > 0)
    .map((shapes) => usualOf(shapes, lately));
  const groups = [];
  for (const usual of usuals) {
    const group = groups.find(
      ([known]) => known.isOpen === usual.isOpen && looksAlike(known.item, usual.item),
    );
    if (group) group.push(usual);
    else groups.push([usual]);
  }
  return {
    repeats: groups.map((group, index) => ({
      id: index === 0 ? id : `${id}:weekday-${weekdayOf(group[0].dates[0])}`,
      item: group[0].item,
      ...repeatOf(group, lastDate, horizon),
    })),
    changed: byWeekday.flat().filter(({ item }) => !usuals.some((usual) => usual.item === item)),
  };
}
