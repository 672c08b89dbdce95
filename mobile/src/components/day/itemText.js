// How a planner item is named and flagged, the same in every list and on the clock.
import { findRecord, formatDate, koreanTime, tripOf } from "@family-planner/core";
import { problemBadges } from "./problemMarks";

const KIND_ICONS = { school: "school", academy: "book", makeup: "refresh", other: "star" };
const MODE_ICONS = { car: "car", walk: "walk", shuttle: "bus", other: "navigate" };
const OFF_TEXTS = { closed: "closed", break: "onBreak", holiday: "holiday" };

export const itemIcon = (item) => MODE_ICONS[item.mode] ?? KIND_ICONS[item.kind];

/** The school day itself has no event, and is just called "School". */
export const itemTitle = (item, t) => (item.event ? item.title : t("common.kind.school"));

export const itemLink = (item, date) => ({
  pathname: "/event/[id]",
  params: { id: item.eventId, date },
});

/** "Mom drives", "Shuttle", or nothing. */
export function rideText(item, members, t) {
  if (item.kind !== "ride") return null;
  const name = findRecord(members, item.driverMemberId)?.displayName;
  if (item.mode === "car") return name ? t("common.item.drives", { name }) : null;
  const mode = t(`common.mode.${item.mode}`);
  return name ? `${mode} · ${t("common.item.goesWith", { name })}` : mode;
}

export function itemBadges({ item, day, problems, date, data, me, t, language }) {
  const badge = (key, tone, values) => ({ title: t(`common.item.${key}`, values), tone });
  if (item.status === "absent") return [badge("absent", "warning")];
  if (item.movedTo) return [badge("movedTo", "info", { date: formatDate(item.movedTo, language) })];
  if (item.status === "cancelled") return [badge(OFF_TEXTS[item.offBecause] ?? "cancelled")];

  const driver = findRecord(data.members, item.driverMemberId);
  const isUnseen = driver?.id !== me?.id && driver?.unseenRideIds?.includes(item.eventId);
  const movedFrom = item.kind !== "ride" && item.event?.movedFromDate;
  const isShared = item.tripId && tripOf(day, item).length > 1;
  const arrivals = data.arrivals.filter(
    (arrival) => arrival.date === date && arrival.eventIds?.includes(item.eventId),
  );
  return [
    ...problemBadges(problems, t),
    item.kind === "makeup" && { title: t("common.kind.makeup"), tone: "info" },
    movedFrom && badge("movedFrom", "info", { date: formatDate(movedFrom, language) }),
    item.status === "unknown" && item.schoolDay && badge("unknown", "warning"),
    isUnseen && badge("notSeen", "warning"),
    isShared && badge(item.mode === "car" ? "sharedCar" : "together", "info"),
    item.doneAt && badge("done", "success"),
    ...arrivals.map(({ memberId, arrivedAt }) =>
      badge("arrived", "success", {
        name: findRecord(data.members, memberId)?.displayName ?? "",
        time: koreanTime(Date.parse(arrivedAt)),
      }),
    ),
    item.estimated && !item.event && badge("estimated"),
    item.schoolDay?.sample && badge("sample"),
  ].filter(Boolean);
}
