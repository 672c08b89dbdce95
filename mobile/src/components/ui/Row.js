import { StyleSheet, View } from "react-native";
import { colors, tint } from "@/theme";
import Card from "./Card";
import Icon from "./Icon";
import { IconTile } from "./IconButton";
import Text from "./Text";

/**
 * A card in a list: icon tile, title, subtitle, then `children` beneath and `right` beside them.
 * With `onPress` the whole row is one button, so put no other button inside it.
 */
export default function Row({
  icon,
  color = colors.primary,
  title,
  subtitle,
  right,
  children,
  style,
  ...props
}) {
  const chevron = props.onPress ? <Icon name="chevron-forward" color={colors.textMuted} /> : null;
  return (
    <Card style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} color={color} fill={tint(color, 0.12)} /> : null}
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {right === undefined ? chevron : right}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
