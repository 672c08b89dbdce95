import { formatDuration, formatSpan, toMinutes } from "@family-planner/core";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ItemRow } from "@/components/day";
import { AfterFirstPaint, Card, Icon, Text } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useMinuteOn } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";
import addEventIn from "./addEventIn";
import FoldHeading from "./FoldHeading";

// No more rows than this show under the clock until the screen is scrolled.
const TOP_ROWS = 3;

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

const Rows = memo(function Rows({ rows, date, childId }) {
  return rows.map((row) =>
    row.eventId ? (
      <ItemRow key={row.eventId} item={row} date={date} />
    ) : (
      <GapRow key={row.start} gap={row} childId={childId} date={date} />
    ),
  );
});

function rowsOf(day, childId) {
  const items = day.items.filter((item) => !childId || item.childId === childId);
  return [...items, ...(day.gaps[childId] ?? [])].sort(
    (a, b) => toMinutes(a.start) - toMinutes(b.start),
  );
}

/** The clock's day in words, today from now on. One child's list also has the free time. */
export default memo(function DayList({ date, childId }) {
  const { t } = useText();
  const day = usePlanner().day(date);
  const minute = useMinuteOn(date);
  const [choice, setChoice] = useState(null);
  const { top, rest, pastCount, unfolded } = useMemo(() => {
    const all = rowsOf(day, childId);
    const left = all.filter(({ end }) => minute === null || minute < toMinutes(end));
    // With nothing left to come, a fold would hide the whole day.
    const unfolded = choice ?? !left.some(({ eventId }) => eventId);
    const rows = unfolded ? all : left;
    return {
      top: rows.slice(0, TOP_ROWS),
      rest: { rows: rows.slice(TOP_ROWS), date, childId },
      pastCount: all.length - left.length,
      unfolded,
    };
  }, [day, date, childId, minute, choice]);
  const belowTheFold = useDeferredValue(rest);

  return (
    <View testID="day-list" style={styles.list}>
      {top.length + pastCount === 0 ? (
        <Text style={styles.nothing}>{t("today.nothing")}</Text>
      ) : (
        <FoldHeading
          title={t(pastCount && !unfolded ? "today.list.fromNow" : "today.list.title")}
          fold={pastCount > 0 && t("today.list.past", { number: pastCount })}
          open={unfolded}
          style={styles.heading}
          onToggle={() => setChoice(!unfolded)}
        />
      )}
      <Rows rows={top} date={date} childId={childId} />
      <AfterFirstPaint>
        <Rows {...belowTheFold} />
      </AfterFirstPaint>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.sm },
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
