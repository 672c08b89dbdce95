import { formatDuration, formatSpan, toMinutes } from "@family-planner/core";
import { memo, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ItemRow } from "@/components/day";
import { AfterFirstPaint, Card, Icon, Text } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useMinuteOn } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";
import addEventIn from "./addEventIn";
import FoldHeading from "./FoldHeading";

function GapRow({ gap, childId, date }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const minute = useMinuteOn(date);
  const [from, to] = [toMinutes(gap.start), toMinutes(gap.end)];
  const handleAdd = () =>
    addEventIn({ gap, minute: minute !== null && minute < to ? minute : from, childId, date });
  return (
    <Card style={styles.gap} onPress={isParent ? handleAdd : undefined}>
      <Text variant="caption" style={styles.gapText}>
        {t("today.freeFor", { length: formatDuration(to - from, language) })} · {formatSpan(gap)}
      </Text>
      {isParent ? <Icon name="add" color={colors.primary} /> : null}
    </Card>
  );
}

function rowsOf(day, childId) {
  const items = day.items.filter((item) => !childId || item.childId === childId);
  return [...items, ...(day.gaps[childId] ?? [])].sort(
    (a, b) => toMinutes(a.start) - toMinutes(b.start),
  );
}

const Rows = memo(function Rows({ date, childId }) {
  const { t } = useText();
  const all = rowsOf(usePlanner().day(date), childId);
  const minute = useMinuteOn(date);
  const [choice, setChoice] = useState(null);
  if (all.length === 0) return <Text style={styles.nothing}>{t("today.nothing")}</Text>;

  const left = all.filter(({ end }) => minute === null || minute < toMinutes(end));
  const pastCount = all.length - left.length;
  // With nothing left to come, a fold would hide the whole day.
  const unfolded = choice ?? !left.some(({ eventId }) => eventId);
  return (
    <>
      <FoldHeading
        title={t(pastCount && !unfolded ? "today.list.fromNow" : "today.list.title")}
        fold={pastCount > 0 && t("today.list.past", { number: pastCount })}
        open={unfolded}
        style={styles.heading}
        onToggle={() => setChoice(!unfolded)}
      />
      {(unfolded ? all : left).map((row) =>
        row.eventId ? (
          <ItemRow key={row.eventId} item={row} date={date} />
        ) : (
          <GapRow key={row.start} gap={row} childId={childId} date={date} />
        ),
      )}
    </>
  );
});

/**
 * The clock's day in words, today from now on. One child's list also has the free time. It mostly
 * lies below the fold, so the clock never waits for it.
 */
export default function DayList({ date, childId }) {
  const shown = { date: useDeferredValue(date), childId: useDeferredValue(childId) };
  const isBehind = shown.date !== date || shown.childId !== childId;
  return (
    <View testID="day-list" style={[styles.list, isBehind && styles.behind]}>
      <AfterFirstPaint>
        <Rows {...shown} />
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  // A tap would open the day that was shown before.
  behind: { pointerEvents: "none" },
  heading: { marginBottom: -space.xs, paddingHorizontal: space.xs },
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
