// When the adults cannot drive.
import { LAST_MINUTE, toMinutes, weekdayOf } from "../time/dates.js";
import { holidayName } from "../time/holidays.js";

export const isWeeklyBusyTime = ({ weekdays }) => weekdays?.length > 0;

/** Whether it falls on the date, before any date is freed. */
export function busyTimeFallsOn(busyTime, date) {
  const { from, to, weekdays, onHolidays } = busyTime;
  if ((from && date < from) || (to && to < date)) return false;
  if (!isWeeklyBusyTime(busyTime)) return true;
  return weekdays.includes(weekdayOf(date)) && Boolean(onHolidays || !holidayName(date));
}

export const busySpansOn = (busyTimes, date) =>
  busyTimes
    .filter((busyTime) => busyTimeFallsOn(busyTime, date) && !busyTime.freeDates?.includes(date))
    .map((busyTime) => ({
      memberId: busyTime.memberId,
      startMinute: toMinutes(busyTime.start) ?? 0,
      endMinute: toMinutes(busyTime.end) ?? LAST_MINUTE,
      busyTime,
    }));

/** The span that keeps the member from this ride, if any does. */
export function busySpanDuring(spans, memberId, { startMinute, endMinute }) {
  for (const span of spans) {
    const meets = span.startMinute < endMinute && startMinute < span.endMinute;
    if (meets && span.memberId === memberId) return span;
  }
  return undefined;
}
