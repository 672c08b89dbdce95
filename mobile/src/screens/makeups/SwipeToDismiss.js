import { useMemo, useState } from "react";
import { Animated, PanResponder, Platform, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { colors, radius, space } from "@/theme";

const SWIPE_STARTS = 12;
const SWIPE_DISMISSES = 96;

/** Slides its child left to uncover `title`. Offer a button too: a screen reader cannot swipe. */
export default function SwipeToDismiss({ title, onDismiss, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() => {
    const settle = () =>
      Animated.spring(offset, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: Platform.OS !== "web",
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        -dx > Math.max(SWIPE_STARTS, 2 * Math.abs(dy)),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(dx, 0)),
      onPanResponderRelease: (_, { dx }) => (-dx > SWIPE_DISMISSES ? onDismiss() : settle()),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
    });
  }, [offset, onDismiss]);

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.behind}>
        <Text variant="label" color={colors.danger}>
          {title}
        </Text>
      </View>
      <Animated.View style={{ transform: [{ translateX: offset }] }} {...panHandlers}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser, a drag would otherwise select text or scroll the page sideways.
  frame: Platform.select({ web: { touchAction: "pan-y", userSelect: "none" }, default: {} }),
  behind: {
    position: "absolute",
    inset: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.dangerTint,
  },
});
