import { findRecord, takesTime } from "@family-planner/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Badge, Row, Text } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import useProblems from "@/hooks/useProblems";
import { useText } from "@/i18n";
import { colors, outlines, space } from "@/theme";
import { itemBadges, itemIcon, itemLink, itemTitle, rideText } from "./itemText";
import { problemsOf, toneOf } from "./problemMarks";

/** One planner item on `date`. It opens the item's detail, unless `linked` is false. */
export default function ItemRow({ item, date, linked = true }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const me = useMe().member;
  const day = usePlanner().day(date);
  const child = findRecord(data.children, item.childId);
  const active = takesTime(item);
  const problems = problemsOf(item, useProblems(date), day);
  const badges = itemBadges({ item, day, problems, date, data, me, t, language });
  const outline = outlines[toneOf(problems)];
  const subjects = active
    ? item.schoolDay?.periods?.map(({ subject }) => subject).filter(Boolean)
    : null;

  return (
    <Row
      testID={`item-${item.eventId}`}
      icon={itemIcon(item)}
      color={active && child ? child.color : colors.textMuted}
      title={itemTitle(item, t)}
      subtitle={[child?.name, rideText(item, data.members, t)].filter(Boolean).join(" · ")}
      style={[outline && { borderColor: outline }, !active && styles.off]}
      onPress={linked ? () => router.push(itemLink(item, date)) : undefined}
      right={
        <View style={styles.times}>
          <Text variant="heading" style={!active && styles.struck}>
            {item.start}
          </Text>
          <Text variant="caption" style={!active && styles.struck}>
            –{item.end}
          </Text>
        </View>
      }
    >
      {subjects?.length ? <Text variant="caption">{subjects.join(" · ")}</Text> : null}
      {item.memo && linked ? (
        <Text variant="caption" color={colors.textSoft} numberOfLines={2}>
          {item.memo}
        </Text>
      ) : null}
      {badges.length ? (
        <View style={styles.badges}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  off: { backgroundColor: colors.page },
  times: { alignItems: "flex-end" },
  struck: { color: colors.textMuted, textDecorationLine: "line-through" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 2 },
});
