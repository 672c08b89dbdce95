import { StyleSheet, View } from "react-native";
import { colors, radius, TOUCH_SIZE } from "@/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export function IconTile({ icon, color = colors.textSoft, fill = colors.fill }) {
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

/** `label` is required: it is all that a screen reader has. `badge` is a count. */
export default function IconButton({ icon, color, fill, badge, ...props }) {
  return (
    <Touchable style={styles.target} {...props}>
      <IconTile icon={icon} color={color} fill={fill} />
      {badge ? (
        <View style={styles.badge}>
          <Text color={colors.onSolid} maxFontSizeMultiplier={1} style={styles.count}>
            {badge > 99 ? "99+" : badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.alert,
  },
  count: { fontSize: 11, lineHeight: 18, fontWeight: "700", textAlign: "center" },
});
