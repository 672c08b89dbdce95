// The NotificationService: local notifications only, since there is no push vendor.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { dropToasts } from "@/components/ui";
import { i18n } from "@/i18n";
import { openLink, showInApp } from "./notices/inApp";
import { clearShown, loadShown, markShown, shownAt, unmarkShown } from "./notices/shownNotices";
import { onSignOut } from "./session.service";
import { isOnScreen, isReady } from "./wakeup.service";

export { send } from "./notices/inApp";

const LOUD = { id: "family", name: "notices.channel", importance: "HIGH" };
const SILENT = { id: "relayed", name: "notices.silentChannel", importance: "LOW" };

const createChannel = ({ id, name, importance }) =>
  Notifications.setNotificationChannelAsync(id, {
    name: i18n.t(name),
    importance: Notifications.AndroidImportance[importance],
  });

async function handToSystem({ id, title, body, link, relayed }, trigger) {
  // ntfy has rung for a relayed notice, but gives no receipt, and does not reach an iPhone.
  const channel = relayed && Platform.OS === "android" ? SILENT : LOUD;
  await createChannel(channel);
  // A sign-out cancels everything, and must not be followed by a chore that was under way.
  if (!isReady()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: channel === LOUD, data: link },
    trigger: { ...trigger, channelId: channel.id },
  });
}

async function pendingIds() {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  return pending.map(({ identifier }) => identifier);
}

export const canNotify = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify() {
  // Android shows no prompt before there is a channel.
  await createChannel(LOUD);
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * Shows `body` at the instant `at`, app closed or not. The same id replaces it. Give it the id of
 * the server's notice, which then gets no second banner.
 */
export async function schedule(at, body, { id, title, link }) {
  const [allowed] = await Promise.all([canNotify(), loadShown()]);
  if (!allowed || at <= Date.now() || shownAt(id) <= Date.now()) return;
  const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
  await handToSystem({ id, title, body, link }, trigger);
  await markShown(id, at);
}

export async function cancel(id) {
  await Promise.all([Notifications.cancelScheduledNotificationAsync(id), loadShown()]);
  if (shownAt(id) > Date.now()) await unmarkShown(id);
}

/** Those still to come. One that Android is late with is left out, so that it is not cancelled. */
export async function scheduledIds() {
  const [ids] = await Promise.all([pendingIds(), loadShown()]);
  return ids.filter((id) => !(shownAt(id) <= Date.now()));
}

async function presentedIds() {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.map(({ request }) => request.identifier);
}

/** Takes these notices off the screen and out of the system's tray. */
export async function takeDown(ids) {
  dropToasts(ids);
  const inTray = (await presentedIds()).filter((id) => ids.includes(id));
  await Promise.all(inTray.map((id) => Notifications.dismissNotificationAsync(id)));
}

/** The server writes its copy at the very minute that the alarm is set for, so either may win. */
async function cancelInTime(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  return !(await presentedIds()).includes(id);
}

/** Shows `{ id, title, body, link, relayed }` now, once. Hidden and refused, it waits. */
export async function showOnce(notice) {
  const [allowed, pending] = await Promise.all([canNotify(), pendingIds(), loadShown()]);
  const isPending = pending.includes(notice.id);
  if ((shownAt(notice.id) && !isPending) || !(allowed || isOnScreen())) return;
  if (isPending && !(await cancelInTime(notice.id))) return;
  if (allowed) await handToSystem(notice);
  else showInApp(notice);
  await markShown(notice.id, Date.now());
}

/** Follows a tapped notification, also one that started the app. Returns how to stop. */
export function followTaps() {
  function handleTap(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    openLink(response.notification.request.content.data);
  }
  handleTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  return () => subscription.remove();
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSignOut(() =>
  Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
    clearShown(),
  ]),
);
