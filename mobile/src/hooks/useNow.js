import { koreanDate, koreanMinutes } from "@family-planner/core";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** Calls back as each minute begins, and on return to the app, whose timers may have slept. */
function subscribe(onChange) {
  let timer;
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function tick() {
    wait();
    onChange();
  }
  wait();
  const subscription = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

const currentMinute = () => Date.now() - (Date.now() % MINUTE_MS);
const currentDate = () => koreanDate(Date.now());

/** Korean time to the minute. For a timestamp to store, use `Date.now()`. */
export function useNow() {
  const now = useSyncExternalStore(subscribe, currentMinute);
  return useMemo(() => ({ now, today: koreanDate(now), minutes: koreanMinutes(now) }), [now]);
}

/** Renders again only at Korean midnight. */
export const useToday = () => useSyncExternalStore(subscribe, currentDate);

/** The minute of the day now, or null when `date` is not today. */
export function useMinuteOn(date) {
  const { today, minutes } = useNow();
  return date === today ? minutes : null;
}
