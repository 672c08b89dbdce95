// The few words in the middle of the clock: what is on, what is next, and who drives.
import { findRecord, formatDate, momentOf, takesTime, toClock } from "@family-planner/core";
import { itemTitle, rideText } from "@/components/day";
import { colors } from "@/theme";

function currentLine({ current, next }, t) {
  if (current.length === 0)
    return next ? t("today.centre.freeUntil", { time: next.start }) : t("today.centre.over");
  const titles = [...new Set(current.map((item) => itemTitle(item, t)))];
  if (current.length > 1) return t("today.centre.now", { titles: titles.join(", ") });
  // A long title is cut short, but never the time.
  return { text: titles[0], suffix: t("today.centre.until", { time: current[0].end }) };
}

function rideLine(ride, { next, data, namesChild, t }) {
  const who = ride.needsDriver ? t("common.item.needsDriver") : rideText(ride, data.members, t);
  const color = ride.needsDriver ? colors.warning : colors.textSoft;
  if (ride !== next) return { text: `${ride.start} ${who}`, color };
  const { name } = findRecord(data.children, ride.childId);
  return { text: namesChild ? `${name} · ${who}` : who, color };
}

/** `minute` is null on any day but today. Lines are `{ text, suffix, color, strong }`. */
export function centreLines({ items, date, minute, data, namesChild, t, language }) {
  const isToday = minute !== null;
  const moment = momentOf(items, minute ?? -1);
  const { next, nextRide } = moment;
  const count = items.filter(takesTime).length;
  const summary = count ? t("today.centre.count", { number: count }) : t("today.centre.empty");
  const first = isToday && count ? currentLine(moment, t) : summary;
  const lines = [
    typeof first === "string" ? { text: first } : first,
    next && {
      text: `${next.start} ${itemTitle(next, t)}`,
      color: findRecord(data.children, next.childId).color,
      strong: true,
    },
    nextRide && rideLine(nextRide, { next, data, namesChild, t }),
  ];
  return {
    headline: isToday ? toClock(minute) : formatDate(date, language, "weekdayShort"),
    lines: lines.filter(Boolean),
  };
}
