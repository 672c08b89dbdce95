// The few words in the middle of the clock: my next ride, or what is on and what is next.
import {
  currentTrip,
  findRecord,
  formatDate,
  memberTrips,
  momentOf,
  subjectOf,
  takesTime,
  toClock,
} from "@family-planner/core";
import { itemTitle, rideText } from "@/components/day";
import { colors } from "@/theme";

function currentLine({ current, next }, t) {
  if (current.length === 0)
    return next ? t("today.centre.freeUntil", { time: next.start }) : t("today.centre.over");
  const titles = [...new Set(current.map((item) => subjectOf(itemTitle(item, t))))];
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

function childrenLines({ items, minute, data, namesChild, t }) {
  const moment = momentOf(items, minute ?? -1);
  const { next, nextRide } = moment;
  const count = items.filter(takesTime).length;
  const summary = count ? t("today.centre.count", { number: count }) : t("today.centre.empty");
  const first = minute !== null && count ? currentLine(moment, t) : summary;
  return [
    typeof first === "string" ? { text: first } : first,
    next && {
      text: `${next.start} ${itemTitle(next, t)}`,
      color: findRecord(data.children, next.childId).color,
      strong: true,
    },
    nextRide && rideLine(nextRide, { next, data, namesChild, t }),
  ].filter(Boolean);
}

function tripLines({ rides, startMinute }, { minute, data, t }) {
  const names = rides.map(({ childId }) => findRecord(data.children, childId).name);
  const when = minute === null ? "first" : minute < startMinute ? "next" : "now";
  return [
    { text: t(`today.centre.myRide.${when}`) },
    { text: `${rides[0].start} ${names.join(", ")}`, color: colors.text, strong: true },
    { text: rides[0].title, color: colors.textSoft },
  ];
}

/**
 * The whole family's clock is about the member's own next ride, while there is one. `minute` is
 * null on any day but today. Lines are `{ text, suffix, color, strong }`.
 */
export function centreLines({ day, date, minute, shownChildren, memberId, data, t, language }) {
  const items = day.items.filter((item) => shownChildren.some(({ id }) => id === item.childId));
  const namesChild = shownChildren.length > 1;
  const trip = namesChild && currentTrip(memberTrips(day, memberId), minute ?? -1);
  return {
    headline: minute === null ? formatDate(date, language, "weekdayShort") : toClock(minute),
    lines: trip
      ? tripLines(trip, { minute, data, t })
      : childrenLines({ items, minute, data, namesChild, t }),
  };
}
