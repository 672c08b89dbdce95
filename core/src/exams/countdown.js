import { daysBetween } from "../time/dates.js";

export function countdownLabel(daysLeft) {
  if (daysLeft === 0) return "D-day";
  return daysLeft > 0 ? `D-${daysLeft}` : `D+${-daysLeft}`;
}

/** Each exam with its `daysLeft`: the soonest first, then past ones from the most recent. */
export const examCountdown = (exams, today) =>
  exams
    .map((exam) => ({ ...exam, daysLeft: daysBetween(today, exam.date) }))
    .sort(
      (a, b) =>
        Number(a.daysLeft < 0) - Number(b.daysLeft < 0) ||
        Math.abs(a.daysLeft) - Math.abs(b.daysLeft) ||
        a.title.localeCompare(b.title),
    );
