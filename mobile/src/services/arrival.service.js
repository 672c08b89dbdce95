// Arrival alerts on the sender's phone. The entry file imports this, so it works with no screen.
import { nearestDue, readSignal } from "@family-planner/core";

import { selectPlanner, store } from "@/store";
import { reconcileFences } from "./arrivals/fences";
import { retryWithBackoff, sendArrivals, withArrival, withUndo } from "./arrivals/outbox";
import { arrivalState } from "./arrivals/state";
import { saveMySettings } from "./edits.service";
import * as geofence from "./geofence.service";
import { askToNotify } from "./notification.service";
import { onSignOut } from "./session.service";
import { isOnScreen, isReady, onWakeUp, wakeUp } from "./wakeup.service";

const requestReconcile = onWakeUp(reconcileFences);
// The system calls for each fence without waiting, and an Exit must not overtake its Enter.
let signals = Promise.resolve();

const dueAt = (academyIds, at) => nearestDue(selectPlanner(store.getState()), academyIds, at);

async function record(signal, pendingFix) {
  const [fix] = await Promise.all([pendingFix, arrivalState.load()]);
  const known = arrivalState.get().presence;
  const { presence, arrival } = readSignal(known, { ...signal, fix }, dueAt);
  if (arrival) await arrivalState.update({ presence, unsent: withArrival(arrival) });
  else if (presence.some((place, index) => place !== known[index])) {
    await arrivalState.update({ presence });
  }
}

async function handleSignal(signal, at) {
  if (!isReady()) {
    // Fences that outlived a sign-out. Storage that could not be read proves no such thing.
    if (!store.getState().status.storageFailed) await geofence.stopFences();
    return;
  }
  if (!signal) {
    await requestReconcile("fence");
    return;
  }
  const fix = signal.type === "enter" ? geofence.recentFix() : null;
  const turn = () => record({ ...signal, at }, fix);
  signals = signals.then(turn, turn);
  await signals;
  await sendArrivals();
}

function handleFenceEvent(signal) {
  const at = Date.now();
  const work = () => handleSignal(signal, at);
  // On screen, the socket already keeps the phone up to date.
  return isOnScreen() && isReady() ? work() : wakeUp("fence", work);
}

/**
 * Asks for location in use, then, if `explainBackground()` gives true, for location always.
 * Whatever stands in the way is left in the state's `problem`, and the alerts stay off.
 */
export async function turnAlertsOn(explainBackground) {
  await arrivalState.load();
  let problem = (await geofence.askForPosition()) ?? (await geofence.fenceProblem());
  if (problem === "notAlways" && (await explainBackground())) {
    problem = await geofence.askForFences();
  }
  await arrivalState.update({ problem });
  if (problem) return;
  saveMySettings({ arrivalAlerts: true });
  await requestReconcile("data");
  await askToNotify();
}

export const leaveAlertsOff = () => arrivalState.update({ interrupted: false });

export const turnAlertsOff = () => saveMySettings({ arrivalAlerts: false });

/** "I've arrived" on a ride, with no permission needed. Gives "sent", "waiting" or "refused". */
export async function arriveByHand({ academyId, eventId }) {
  await arrivalState.load();
  const unsent = withArrival({ academyId, rideId: eventId, at: Date.now() });
  await arrivalState.update({ unsent });
  if (!(await sendArrivals())) return "waiting";
  return arrivalState.get().refused?.id === unsent[unsent.length - 1].id ? "refused" : "sent";
}

export async function undoArrival(arrival) {
  await arrivalState.update({ unsent: withUndo(arrival) });
  await sendArrivals();
}

/** While the app runs, sends again with backoff and as soon as the server is back. */
export function keepSending() {
  let wasOffline = store.getState().status.offline;
  const unsubscribe = store.subscribe(() => {
    const { offline } = store.getState().status;
    if (wasOffline && !offline) sendArrivals();
    wasOffline = offline;
  });
  retryWithBackoff(true);
  return () => {
    unsubscribe();
    retryWithBackoff(false);
  };
}

geofence.defineFenceTask(handleFenceEvent);
onWakeUp(sendArrivals);
onSignOut(() => Promise.all([geofence.stopFences(), arrivalState.clear()]));
