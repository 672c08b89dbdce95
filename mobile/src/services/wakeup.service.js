// The moments at which the app can do its chores, on screen or not.
import { AppState } from "react-native";

import { selectFamilyData, selectStage, store } from "@/store";
import { within } from "./background/deadline";
import { definePeriodicTask, startPeriodicTask, stopPeriodicTask } from "./background/periodicTask";
import { takeTurns } from "./background/turns";
import { flushStore, onSignOut, openStore } from "./session.service";
import { syncNow } from "./sync.service";

// iOS ends a background wake-up after about 10 s, Android after 15 s with the start included.
const WAKE_UP_MS = 8000;
const SYNC_MS = 5000;

const chores = [];

export const isReady = () => selectStage(store.getState()) === "ready";
export const isOnScreen = () => AppState.currentState === "active";

/**
 * Runs `listener({ fresh, causes })` while signed in, never twice at once. A cause is "opened",
 * "periodic" or "fence", after which the system may have lost alarms and `fresh` is true; or
 * "data", when the family's data changed. Call it from a module that the entry file imports.
 */
export function onWakeUp(listener) {
  const waiting = new Set();
  const turns = takeTurns(async () => {
    const causes = [...waiting];
    waiting.clear();
    try {
      if (isReady()) await listener({ causes, fresh: causes.some((cause) => cause !== "data") });
    } catch (error) {
      console.error("A background chore failed", error);
    }
    return true;
  });
  function request(cause) {
    waiting.add(cause);
    return turns.request();
  }
  chores.push(request);
  return request;
}

export const runChores = (cause) => Promise.all(chores.map((request) => request(cause)));

async function catchUp(cause) {
  await within(SYNC_MS, syncNow());
  await Promise.all([runChores(cause), flushStore()]);
}

/** All of a wake-up with no screen. `urgentWork` starts as soon as the store is open. */
export function wakeUp(cause, urgentWork) {
  const work = openStore().then(() => Promise.all([urgentWork?.(), catchUp(cause)]));
  return within(WAKE_UP_MS, work);
}

/** Runs the chores for as long as the app is running with a screen. Returns how to stop. */
export function followWakeUps() {
  let seen = selectFamilyData(store.getState());
  const unsubscribe = store.subscribe(() => {
    const data = selectFamilyData(store.getState());
    if (data !== seen) runChores("data");
    seen = data;
  });
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") runChores("opened");
  });
  // iOS also mounts the screens, unseen, when it starts the app for a fence.
  runChores(isOnScreen() ? "opened" : "data");
  return () => {
    unsubscribe();
    appState.remove();
  };
}

definePeriodicTask(() => wakeUp("periodic"));
onWakeUp(({ causes }) => causes.includes("opened") && startPeriodicTask());
onSignOut(stopPeriodicTask);
