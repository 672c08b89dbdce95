import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { colors, space, TOUCH_SIZE } from "@/theme";

/** A list's heading. `fold` names what is folded away, and is a button that shows or hides it. */
export default function FoldHeading({ title, fold, open, onToggle, style }) {
  return (
    <View style={[styles.line, style]}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {fold ? (
        <Touchable aria-expanded={open} style={styles.toggle} onPress={onToggle}>
          <Text variant="label" color={colors.primary}>
            {fold}
          </Text>
          <Icon name={open ? "chevron-up" : "chevron-down"} size={16} color={colors.primary} />
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  title: { paddingVertical: 6 },
  toggle: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 2 },
});
