import { StyleSheet, View } from "react-native";
import { radius, space, tones, TOUCH_SIZE } from "@/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const ICONS = {
  info: "information-circle",
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  danger: "warning",
};

/** With `onPress` it links to its fix, and `action` names that. Otherwise it may hold buttons. */
export default function Banner({
  tone = "info",
  icon,
  title,
  message,
  action,
  children,
  ...props
}) {
  const { color, tint } = tones[tone];
  const Box = props.onPress ? Touchable : View;
  return (
    <Box style={[styles.banner, { backgroundColor: tint }]} {...props}>
      <View style={styles.line}>
        <Icon name={icon ?? ICONS[tone]} color={color} />
        <View style={styles.text}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          ) : null}
        </View>
        {props.onPress ? (
          <View style={styles.action}>
            <Text variant="label" color={color}>
              {action}
            </Text>
            <Icon name="chevron-forward" size={16} color={color} />
          </View>
        ) : null}
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.banner,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flex: 1, gap: 1 },
  action: { flexDirection: "row", alignItems: "center" },
});
