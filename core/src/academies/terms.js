// A bill that has fallen due keeps its own terms. The server applies this to every edit of an
// academy, and a phone to those still in its outbox, so no screen or program has to remember it.
import { addMonths, monthOf } from "../time/calendar.js";

const dateIn = (month, dueDay) => `${month}-${String(dueDay).padStart(2, "0")}`;

/** The `{ monthlyFee, dueDay }` that a month is billed on. */
export const termsIn = ({ monthlyFee = 0, dueDay = 1, pastTerms }, month) => ({
  monthlyFee,
  dueDay,
  ...pastTerms?.[month],
});

export const dueDateIn = (academy, month) => dateIn(month, termsIn(academy, month).dueDay);

export const firstBilledMonth = (academy, today) =>
  academy.feesFrom ?? monthOf(academy.createdOn ?? today);

/** Every month from the first that can hold a bill to `lastMonth`. */
export function monthsUpTo(academy, lastMonth, today) {
  const months = [];
  let [month] = [
    firstBilledMonth(academy, today),
    ...Object.keys(academy.overdueFees ?? {}),
  ].sort();
  for (; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

function keptTerms(before, after, month, date) {
  const terms = termsIn(before, month);
  const dueDate = dateIn(month, terms.dueDay);
  if (month < monthOf(date) || "monthlyFee" in (before.pastTerms?.[month] ?? {})) return terms;
  // There is no bill yet, or only the guess from a form that was first filled in today.
  const isBeingSetUp = before.createdOn === date && !before.feesFrom && dueDate !== date;
  if (terms.monthlyFee === 0 || isBeingSetUp) return null;
  if (dueDate <= date) return terms;
  // Nor does a bill become late by an edit: a due day that has gone by starts next month.
  return dateIn(month, after.dueDay) <= date ? { dueDay: terms.dueDay } : null;
}

/** The academy `after` an edit made on `date`, with its `createdOn` and `pastTerms`. */
export function stampAcademy(before, after, date) {
  if (!before) return { createdOn: date, ...after };
  if (before.monthlyFee === after.monthlyFee && before.dueDay === after.dueDay) return after;
  const { [monthOf(date)]: _thisMonth, ...pastTerms } = before.pastTerms ?? {};
  for (const month of monthsUpTo(before, monthOf(date), date)) {
    const terms = keptTerms(before, after, month, date);
    if (terms) pastTerms[month] = terms;
  }
  return { ...after, pastTerms };
}
