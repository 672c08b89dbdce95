import {
  activeMembers,
  addDays,
  busySpanDuring,
  isDate,
  toMinutes,
  weekdayOf,
} from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { usePlanner, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { ONCE } from "./formValues";

/** The event's next time on each of its weekdays, as far as the form has been filled. */
function nextTimes(values, from) {
  const first = [from, values.startsOn].filter(isDate).sort().pop();
  const dates =
    values.repeat === ONCE
      ? [values.date].filter(isDate)
      : values.weekdays.map((weekday) => addDays(first, (weekday - weekdayOf(first) + 7) % 7));
  return dates.map((date) => {
    const byWeekday = values.timesDiffer && values.repeat !== ONCE;
    const { start, end } = byWeekday ? values.timesByWeekday[weekdayOf(date)] : values;
    return { date, startMinute: toMinutes(start), endMinute: toMinutes(end) };
  });
}

/**
 * Returns `driversOn(weekday?)`: each `{ id, name, mark }`, where `mark(title)` adds "busy" for a
 * member who is. `spanOf(times)` gives the ride's minutes from the event's.
 */
export default function useDrivers(control, from, spanOf = (times) => times) {
  const { t } = useText();
  const planner = usePlanner();
  const members = activeMembers(useRecords("members"), planner.plus);
  const times = nextTimes(useWatch({ control }), from);

  return (weekday) =>
    members.map(({ id, displayName }) => {
      const isBusy = times
        .filter(({ date }) => weekday === undefined || weekdayOf(date) === weekday)
        .some((time) => busySpanDuring(planner.busy(time.date), id, spanOf(time)));
      const mark = (title) => (isBusy ? t("event.unavailable.busy", { title }) : title);
      return { id, name: displayName, mark };
    });
}
