// How a weekly event's days and times are worded.
import { formatSpan } from "@family-planner/core";
import { weekdaysText } from "@/components/adults/adultText";
import { MONDAY_FIRST } from "@/components/form";

export const mondayFirst = (weekdays) => MONDAY_FIRST.filter((day) => weekdays.includes(day));

/** `[[value, weekdays]]`: the weekdays that share each `valueOn(weekday)`, Monday's first. */
function groupWeekdays(weekdays, valueOn) {
  const groups = new Map();
  for (const weekday of mondayFirst(weekdays)) {
    groups.set(valueOn(weekday), [...(groups.get(valueOn(weekday)) ?? []), weekday]);
  }
  return [...groups];
}

export const rhythmText = (everyWeeks, days, t) =>
  t(`event.every.${Math.min(everyWeeks ?? 1, 3)}`, { days, weeks: everyWeeks });

/** "Every Mon, Fri 16:00–17:00 / Wed 15:00–16:00". */
export function scheduleText(event, { t, language }) {
  const spanOn = (weekday) => {
    const { start, end } = event.timesByWeekday?.[weekday] ?? event;
    return formatSpan({ start: event.startsAtDismissal ? t("event.dismissal") : start, end });
  };
  const parts = groupWeekdays(event.weekdays, spanOn).map(
    ([span, weekdays]) => `${weekdaysText(weekdays, language)} ${span}`,
  );
  return rhythmText(event.everyWeeks, parts.join(" / "), t);
}
