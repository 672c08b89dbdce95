import { StyleSheet, View } from "react-native";
import { memberName, riderNames } from "@/components/adults/adultText";
import { itemTitle } from "@/components/day";
import { Icon, Text, Touchable } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";

/** One car: when, who rides, and who had it and who gets it. */
export default function SortOutLine({ line, data, date, onPress }) {
  const { t } = useText();
  const { rides, memberId, started, pinned } = line;
  const [ride] = rides;
  const changes = line.changes.length > 0;
  const was = changes && memberName(data.members, ride.driverMemberId);
  const who = memberName(data.members, memberId) ?? t("sortOut.nobody");
  const color = !memberId ? colors.danger : changes ? colors.primary : colors.textSoft;
  const Box = started ? View : Touchable;
  return (
    <Box
      testID={`line-${date}-${ride.eventId}`}
      style={styles.line}
      onPress={started ? undefined : onPress}
    >
      <Text variant="heading">{ride.start}</Text>
      <View style={styles.what}>
        <Text variant="label" color={colors.text}>
          {riderNames(data.children, rides)}
        </Text>
        <Text variant="caption">{itemTitle(ride, t)}</Text>
      </View>
      <View style={styles.who}>
        <Text variant="heading" color={color} style={styles.right}>
          {who}
        </Text>
        {was || pinned || started ? (
          <Text variant="caption" style={styles.right}>
            {[
              was && t("sortOut.was", { name: was }),
              pinned && t("sortOut.pinned"),
              started && t("sortOut.started"),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        ) : null}
      </View>
      {started ? null : <Icon name="chevron-forward" size={16} color={colors.textMuted} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE + space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  what: { flex: 1 },
  who: { maxWidth: "42%" },
  right: { textAlign: "right" },
});
