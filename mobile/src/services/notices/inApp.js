// The parts of the notification service that are the same on a phone and in a browser.
import { router } from "expo-router";

import { queueToast } from "@/components/ui";
import { i18n } from "@/i18n";
import api from "../api";

const RECORD_ROUTES = {
  children: (id) => `/child/${id}`,
  academies: (id) => `/academy/${id}`,
  exams: (id) => `/exam/${id}`,
  busyTimes: (id) => `/busy/${id}`,
  breaks: () => "/breaks",
  absences: () => "/makeups",
  payments: () => "/tuition",
  settings: () => "/settings",
  family: () => "/settings",
  members: () => "/account",
};

function targetOf({ type, params = {} }) {
  if (type === "overlap" || type === "uncovered") return { pair: params.key };
  if (type === "joined") return { route: "/members" };
  if (type === "ntfyChanged") return { route: "/closed-phone" };
  if (type === "ride")
    return params.change === "taken" || params.more > 0 ? {} : { rideId: params.eventIds[0] };
  if (type !== "lostEdit") return { rideId: params.rideId };
  if (params.deleted) return {};
  const route = RECORD_ROUTES[params.collection]?.(encodeURIComponent(params.id));
  return route ? { route } : { rideId: params.eventId };
}

/** What a tap on a notice needs. It is plain data, which the system keeps with a notification. */
export const linkOf = (notice) => ({
  type: notice.type,
  date: notice.date,
  ...(!notice.withdrawn && targetOf(notice)),
});

export function openLink({ type, date, pair, rideId, route }) {
  if (route) return router.navigate(route);
  if (rideId) return router.push({ pathname: "/event/[id]", params: { id: rideId, date } });
  if (pair) return router.push({ pathname: "/overlap", params: { date, pair } });
  if (type === "exam") return router.push("/exam");
  const tab = type === "tuition" ? "/tuition" : { pathname: "/", params: { date } };
  return router.canDismiss() ? router.dismissTo(tab) : router.navigate(tab);
}

export const showInApp = ({ id, body, link }) =>
  queueToast(body, { id, action: i18n.t("notices.view"), onPress: () => openLink(link) });

/** Has the backend put `{ id, type }` in a member's inbox, worded as a test from this member. */
export const send = (memberId, notification) =>
  api.post("/notifications/test", { ...notification, memberId });
