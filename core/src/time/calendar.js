// Months are "YYYY-MM", and weeks run from Sunday, as on a Korean wall calendar.
import { addDays, datesBetween, weekdayOf } from "./dates.js";

export const monthOf = (date) => date.slice(0, 7);

export function addMonths(month, count) {
  const [year, number] = month.split("-").map(Number);
  return monthOf(new Date(Date.UTC(year, number - 1 + count)).toISOString());
}

export function weekOf(date) {
  const sunday = addDays(date, -weekdayOf(date));
  return datesBetween(sunday, addDays(sunday, 6));
}

/** The whole weeks that cover a month. */
export function weeksOf(month) {
  const weeks = [];
  let week = weekOf(`${month}-01`);
  for (; monthOf(week[0]) <= month; week = weekOf(addDays(week[0], 7))) weeks.push(week);
  return weeks;
}
