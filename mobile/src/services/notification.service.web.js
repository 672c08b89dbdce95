// In a browser, notices are timers and banners inside the open page, which need no permission.
import { showInApp } from "./notices/inApp";
import { clearShown, loadShown, markShown, shownAt } from "./notices/shownNotices";
import { onSignOut } from "./session.service";
import { isOnScreen, isReady } from "./wakeup.service";

export { dropToasts as takeDown } from "@/components/ui";
export { send } from "./notices/inApp";

// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;
// A timer that slept with the computer is stale. The server's notice is in the inbox.
const LATEST_MS = 60_000;

const timers = new Map();

export const canNotify = async () => true;
export const askToNotify = canNotify;
export const scheduledIds = async () => [...timers.keys()];
export const followTaps = () => undefined;

export async function showOnce(notice) {
  await loadShown();
  if (shownAt(notice.id) || !isOnScreen()) return;
  showInApp(notice);
  await markShown(notice.id, Date.now());
}

export async function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export async function schedule(at, body, { id, title, link }) {
  const delay = at - Date.now();
  if (!isReady() || delay <= 0 || delay > LONGEST_TIMER_MS) return;
  function handleDue() {
    timers.delete(id);
    if (Date.now() - at <= LATEST_MS) showOnce({ id, title, body, link });
  }
  clearTimeout(timers.get(id));
  timers.set(id, setTimeout(handleDue, delay));
}

onSignOut(() => Promise.all([...[...timers.keys()].map(cancel), clearShown()]));
