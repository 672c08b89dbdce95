import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH_SIZE } from "@/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** Lays chips out in wrapping lines, or with `scroll` in one line that slides. */
export function Chips({ scroll, children }) {
  if (!scroll) return <View style={[styles.line, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

/** `color` adds a dot, as for a child. A `quiet` chip is a shortcut, never selected. */
export default function Chip({ title, selected = false, quiet, color, style, ...props }) {
  return (
    <Touchable
      {...(!quiet && { [SELECTED_STATE]: selected })}
      style={[styles.chip, selected && styles.selected, quiet && styles.quiet, style]}
      {...props}
    >
      {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
      <Text
        variant="label"
        numberOfLines={1}
        color={selected ? colors.onSolid : quiet ? colors.primary : colors.text}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { flexDirection: "row", gap: 6 },
  wrap: { flexWrap: "wrap" },
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 240,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  quiet: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1.5, borderColor: colors.surface },
  title: { flexShrink: 1 },
});
