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

// `reply` answers what the person just did. `news` is a queue, whose first is showing.
let toasts = { reply: null, news: [] };
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setToasts(changes) {
  toasts = { ...toasts, ...changes };
  listeners.forEach((listener) => listener());
}

/** Replaces the last reply. `action` is the title of a button that calls `onPress`. */
export const showToast = (message, options) => setToasts({ reply: { message, ...options } });

export const dismissToast = () => setToasts({ reply: null });

/** For news that nobody asked for. It shows above a reply, so it neither waits nor covers an Undo. */
export const queueToast = (message, options) =>
  setToasts({ news: [...toasts.news, { message, ...options }] });

/** Drops the news that was queued with one of these `id`s, showing or not. */
export const dropToasts = (ids) =>
  setToasts({ news: toasts.news.filter(({ id }) => !ids.includes(id)) });

const dismissNews = () => setToasts({ news: toasts.news.slice(1) });

function Toast({ toast, testID, onDismiss }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const handleAction = () => {
    onDismiss();
    toast.onPress();
  };
  return (
    <View role="status" testID={testID} style={styles.toast}>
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
  );
}

export function ToastHost() {
  const { reply, news } = useSyncExternalStore(subscribe, () => toasts);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      {news.length > 0 ? <Toast testID="news" toast={news[0]} onDismiss={dismissNews} /> : null}
      {reply ? <Toast testID="toast" toast={reply} onDismiss={dismissToast} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: "box-none",
  },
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
