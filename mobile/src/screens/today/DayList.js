import { formatDuration, formatSpan, toMinutes } from "@family-planner/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ItemRow, listedItems } from "@/components/day";
import { Card, Icon, Text } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";
import addEventIn from "./addEventIn";

function GapRow({ gap, childId, date }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const length = formatDuration(toMinutes(gap.end) - toMinutes(gap.start), language);
  return (
    <Card style={styles.gap} onPress={isParent ? () => addEventIn(gap, childId, date) : undefined}>
      <Text variant="caption" style={styles.gapText}>
        {t("today.freeFor", { length })} · {formatSpan(gap)}
      </Text>
      {isParent ? <Icon name="add" color={colors.primary} /> : null}
    </Card>
  );
}

/** The clock's day in words. One child's list also has the free time. */
export default memo(function DayList({ date, childId }) {
  const day = usePlanner().day(date);
  const { t } = useText();
  const items = listedItems(day).filter((item) => !childId || item.childId === childId);
  const rows = [...items, ...(day.gaps[childId] ?? [])].sort(
    (a, b) => toMinutes(a.start) - toMinutes(b.start),
  );
  return (
    <View testID="day-list" style={styles.list}>
      {rows.map((row) =>
        row.eventId ? (
          <ItemRow key={row.eventId} item={row} date={date} />
        ) : (
          <GapRow key={row.start} gap={row} childId={childId} date={date} />
        ),
      )}
      {rows.length === 0 ? <Text style={styles.nothing}>{t("today.nothing")}</Text> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.sm },
  gap: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.xs,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    backgroundColor: "transparent",
  },
  gapText: { flex: 1 },
  nothing: { padding: space.md, textAlign: "center" },
});
