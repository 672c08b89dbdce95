// The parts of the notification service that are the same on a phone and in a browser.
import { router } from "expo-router";

import { queueToast } from "@/components/ui";
import { i18n } from "@/i18n";
import api from "../api";

export function openDay(date) {
  const today = { pathname: "/", params: { date } };
  if (router.canDismiss()) router.dismissTo(today);
  else router.navigate(today);
}

export const showInApp = ({ body, date }) =>
  queueToast(body, { action: i18n.t("arrivals.notices.view"), onPress: () => openDay(date) });

/** Has the backend put `{ id, type }` in a member's inbox, worded as a test from this member. */
export const send = (memberId, notification) =>
  api.post("/notifications/test", { ...notification, memberId });
