// Local notifications as Expo SDK 57's native code has them, as read from its source.
import { Platform } from "react-native";

const IS_IOS = Platform.OS === "ios";
const IOS_PENDING_LIMIT = 64;

export default class NotificationSystem {
  allowed = false;
  /** What the person answers when asked. */
  answer = true;
  /** Whether an alarm that is due fires only as the app is cancelling it. */
  firesLate = false;
  /** By identifier: `{ identifier, content, trigger, armed }`. */
  pending = new Map();
  /** Every banner so far: `{ id, title, body, data, at }`. */
  shown = [];
  /** The ids of those that are still on the lock screen. */
  tray = new Set();

  #phone;
  #channels = new Set();
  #handler = null;
  #tapListeners = new Set();
  #lastTap = null;

  constructor(phone) {
    this.#phone = phone;
  }

  async #show({ identifier, content }, at) {
    if (!this.allowed) return;
    const isInFront = this.#phone.appState === "active";
    if (isInFront && !(await this.#handler?.handleNotification())?.shouldShowBanner) return;
    this.shown.push({ id: identifier, ...content, at });
    this.tray.add(identifier);
  }

  fireDue(isLastMoment = false) {
    if (this.firesLate && !isLastMoment) return;
    for (const request of this.pending.values()) {
      if (!request.armed || request.trigger.date > Date.now()) continue;
      this.pending.delete(request.identifier);
      this.#show(request, request.trigger.date);
    }
  }

  /** A force-stop on Android cancels the alarms, though they are still listed as pending. */
  loseAlarms() {
    if (!IS_IOS) this.pending.forEach((request) => Object.assign(request, { armed: false }));
  }

  tap({ data }) {
    this.#lastTap = { notification: { request: { content: { data } } } };
    this.#tapListeners.forEach((listener) => listener(this.#lastTap));
  }

  async #schedule(request) {
    const { identifier, trigger } = request;
    // Without the type "date", a trigger that has a channel fires at once.
    if (trigger?.type !== "date") await this.#show(request, Date.now());
    else if (trigger.date > Date.now()) {
      this.pending.delete(identifier);
      this.pending.set(identifier, { ...request, armed: true });
      // iOS keeps those scheduled last, not those due soonest.
      const [oldest] = this.pending.keys();
      if (IS_IOS && this.pending.size > IOS_PENDING_LIMIT) this.pending.delete(oldest);
    } else if (IS_IOS) throw new Error("The trigger's date is in the past");
    return identifier;
  }

  /** The expo-notifications module for one process. */
  moduleFor(bridge) {
    this.#handler = null;
    this.#tapListeners.clear();
    return {
      AndroidImportance: { HIGH: 6 },
      SchedulableTriggerInputTypes: { DATE: "date" },
      setNotificationHandler: (handler) => {
        this.#handler = handler;
      },
      setNotificationChannelAsync: bridge((id) => this.#channels.add(id)),
      getPermissionsAsync: bridge(() => ({ granted: this.allowed })),
      requestPermissionsAsync: bridge(() => {
        // Android shows no prompt before there is a channel.
        if (IS_IOS || this.#channels.size > 0) this.allowed ||= this.answer;
        return { granted: this.allowed };
      }),
      scheduleNotificationAsync: bridge((request) => this.#schedule(request)),
      getAllScheduledNotificationsAsync: bridge(() => [...this.pending.values()]),
      cancelScheduledNotificationAsync: bridge((id) => {
        this.fireDue(true);
        this.pending.delete(id);
      }),
      getPresentedNotificationsAsync: bridge(() =>
        [...this.tray].map((identifier) => ({ request: { identifier } })),
      ),
      cancelAllScheduledNotificationsAsync: bridge(() => this.pending.clear()),
      dismissNotificationAsync: bridge((id) => void this.tray.delete(id)),
      dismissAllNotificationsAsync: bridge(() => this.tray.clear()),
      getLastNotificationResponse: () => this.#lastTap,
      clearLastNotificationResponse: () => {
        this.#lastTap = null;
      },
      addNotificationResponseReceivedListener: (listener) => {
        this.#tapListeners.add(listener);
        return { remove: () => this.#tapListeners.delete(listener) };
      },
    };
  }
}
