import { useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 400;

// Counts up while raised, so that raising it again starts the wait again.
let raised = 0;
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setRaised(value) {
  raised = value;
  listeners.forEach((listener) => listener());
}

/** Call when a tap replaces what is under the finger: its second half must not land on that. */
export const ignoreSecondTap = () => setRaised(raised + 1);

/** Covers the app, and each sheet, since a sheet is a window of its own. */
export function TapShield() {
  const count = useSyncExternalStore(subscribe, () => raised);
  useEffect(() => {
    if (count === 0) return undefined;
    const timer = setTimeout(() => setRaised(0), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count > 0 ? (
    <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
