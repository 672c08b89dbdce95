// The parts of the notification service that are the same on a phone and in a browser.
import { router } from "expo-router";

import { queueToast } from "@/components/ui";
import { i18n } from "@/i18n";
import api from "../api";

/** What a tap on a notice needs. It is plain data, which the system keeps with a notification. */
export const linkOf = ({ type, date, params }) =>
  type === "overlap" ? { type, date, pair: params.key } : { type, date, rideId: params?.rideId };

export function openLink({ type, date, pair, rideId }) {
  if (rideId) return router.push({ pathname: "/event/[id]", params: { id: rideId, date } });
  if (type === "overlap") return router.push({ pathname: "/overlap", params: { date, pair } });
  if (type === "exam") return router.push("/exam");
  const tab = type === "tuition" ? "/tuition" : { pathname: "/", params: { date } };
  return router.canDismiss() ? router.dismissTo(tab) : router.navigate(tab);
}

export const showInApp = ({ body, link }) =>
  queueToast(body, { action: i18n.t("notices.view"), onPress: () => openLink(link) });

/** Has the backend put `{ id, type }` in a member's inbox, worded as a test from this member. */
export const send = (memberId, notification) =>
  api.post("/notifications/test", { ...notification, memberId });
