import { useEffect, useSyncExternalStore } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, CONTENT_WIDTH, radius, space, TOUCH_SIZE } from "@/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 7000;
// Clears the tab bar and a form's Save button.
const BOTTOM_CLEARANCE = 76;

// The first is the one showing.
let toasts = [];
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setToasts(next) {
  toasts = next;
  listeners.forEach((listener) => listener());
}

/** Replaces the toast that is showing. `action` is the title of a button that calls `onPress`. */
export const showToast = (message, options) =>
  setToasts([{ message, ...options }, ...toasts.slice(1)]);

/** For news that nobody asked for, which waits its turn so that it never covers an Undo. */
export const queueToast = (message, options) => setToasts([...toasts, { message, ...options }]);

export const dismissToast = () => setToasts(toasts.slice(1));

export function ToastHost() {
  const toast = useSyncExternalStore(subscribe, () => toasts[0]);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const handleAction = () => {
    dismissToast();
    toast.onPress();
  };
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      <View role="status" testID="toast" style={styles.toast}>
        <Text color={colors.onSolid} style={styles.message}>
          {toast.message}
        </Text>
        {toast.action ? (
          <Touchable style={styles.action} onPress={handleAction}>
            <Text variant="heading" color={colors.primaryTint}>
              {toast.action}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: space.md, right: space.md, pointerEvents: "box-none" },
  toast: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: "box-none",
  },
  message: { flex: 1, padding: space.md, pointerEvents: "none" },
  action: { minHeight: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: space.card },
});
