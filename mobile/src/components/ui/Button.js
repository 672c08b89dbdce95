import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, space, tones } from "@/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { color: colors.onSolid, tint: colors.primary },
  secondary: tones.info,
  danger: tones.danger,
  plain: { color: colors.primary, tint: "transparent" },
};

/** `variant` is primary, secondary, danger or plain. `label` replaces the title for screen readers. */
export default function Button({
  title,
  variant = "primary",
  icon,
  busy,
  disabled,
  style,
  ...props
}) {
  const { color, tint } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: tint }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : null}
      {icon && !busy ? <Icon name={icon} color={color} /> : null}
      <Text variant="heading" color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
