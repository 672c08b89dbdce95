// How rides and busy times are worded wherever the adults' day is shown.
import {
  findRecord,
  formatDate,
  formatSpan,
  isWeeklyBusyTime,
  weekdayName,
} from "@family-planner/core";
import { MONDAY_FIRST } from "@/components/form";

export const memberName = (members, id) => findRecord(members, id)?.displayName;

export const childNames = (children, childIds) =>
  [...new Set(childIds)].map((id) => findRecord(children, id).name).join(", ");

export const riderNames = (children, rides) =>
  childNames(
    children,
    rides.map(({ childId }) => childId),
  );

/** "Wednesday", "Mon, Wed" or "Mon–Fri". */
export function weekdaysText(weekdays, language) {
  if (weekdays.length === 1) return weekdayName(weekdays[0], language, "long");
  const inOrder = MONDAY_FIRST.filter((weekday) => weekdays.includes(weekday));
  const names = inOrder.map((weekday) => weekdayName(weekday, language));
  const isRun = names.length > 2 && MONDAY_FIRST.join().includes(inOrder.join());
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

export function datesText({ from, to }, language) {
  const [first, last] = [from, to].map((date) => (date ? formatDate(date, language) : ""));
  return first === last ? first : `${first} – ${last}`.trim();
}

export const busyTitle = (busyTime, t) =>
  busyTime.title ?? t(isWeeklyBusyTime(busyTime) || busyTime.start ? "busy.busy" : "busy.away");

export const busyHours = (busyTime, t) =>
  busyTime.start ? formatSpan(busyTime) : t("busy.allDay");

export const busyWhen = (busyTime, { t, language }) =>
  [
    isWeeklyBusyTime(busyTime) && weekdaysText(busyTime.weekdays, language),
    datesText(busyTime, language),
    (busyTime.start || isWeeklyBusyTime(busyTime)) && busyHours(busyTime, t),
  ]
    .filter(Boolean)
    .join(" · ");
