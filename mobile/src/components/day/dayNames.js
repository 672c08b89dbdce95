// What makes a date special: a public holiday, a Sunday, a break.
import { findRecord, holidayName, schoolChildId, segmentOn, weekdayOf } from "@family-planner/core";
import { colors } from "@/theme";

/** Red for Sundays and public holidays, as on a Korean wall calendar. */
export const dateColor = (date) =>
  weekdayOf(date) === 0 || holidayName(date) ? colors.holiday : undefined;

/** A break's title, and who or what it pauses. */
export function breakName({ title, childId, academyId, eventId, from }, data, t) {
  const event =
    eventId &&
    (schoolChildId(eventId) ? t("common.kind.school") : segmentOn(data, eventId, from)?.title);
  const parts = [
    title,
    findRecord(data.children, childId)?.name,
    findRecord(data.academies, academyId)?.name,
    event,
    !childId && !academyId && !eventId && t("breaks.wholeFamily"),
  ];
  return parts.filter(Boolean).join(" · ") || t("breaks.title");
}

/** A day's breaks, without those of a child who is not `shown`. */
export const breaksFor = (day, shown) =>
  day.breaks.filter(({ childId }) => !childId || shown.some(({ id }) => id === childId));
