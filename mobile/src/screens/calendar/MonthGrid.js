import { formatDate, monthOf, weeksOf } from "@family-planner/core";
import { memo, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { dateColor } from "@/components/day";
import { Text, Touchable } from "@/components/ui";
import { usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, outlines, radius, space, TOUCH_SIZE } from "@/theme";
import { dayButtonProps, dayMarks, dayName } from "./dayMarks";

// A hollow dot is a school day that the school service has not confirmed, and nothing else.
const dotColors = ({ child, items }) =>
  items.some(({ status }) => status === "on")
    ? { backgroundColor: child.color }
    : { borderWidth: 1.5, borderColor: child.color };

function DayCell({ date, marks, selected, isToday, inMonth, t, language, onSelect }) {
  const name = dayName({ date, marks, t, language });
  return (
    <Touchable
      style={[styles.cell, selected && styles.selected, marks.tone && styles[marks.tone]]}
      onPress={() => onSelect(date)}
      {...dayButtonProps({ date, selected, marks, t, language })}
    >
      <Text
        variant={inMonth ? "label" : "caption"}
        color={dateColor(date)}
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isToday && styles.today]}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.dots}>
        {marks.lanes
          .filter(({ items }) => items.length > 0)
          .map((lane) => (
            <View key={lane.child.id} style={[styles.dot, dotColors(lane)]} />
          ))}
      </View>
      {name ? (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.name, marks.day.holiday ? styles.holiday : styles.break]}
        >
          {name}
        </Text>
      ) : null}
    </Touchable>
  );
}

const MemoDayCell = memo(DayCell);

export default function MonthGrid({ selected, now, shown, onSelect }) {
  const { t, language } = useText();
  // Edits are made on other screens, which should not wait for this one.
  const planner = useDeferredValue(usePlanner());
  const month = monthOf(selected);
  const weeks = useMemo(
    () =>
      weeksOf(month).map((week) =>
        week.map((date) => ({ date, marks: dayMarks(planner, date, { shown, now }) })),
      ),
    [month, planner, shown, now],
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ date }, weekday) => (
          <Text
            key={date}
            variant="caption"
            color={weekday === 0 ? colors.holiday : undefined}
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(date, language, "weekdayShort")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].date} style={styles.week}>
          {week.map(({ date, marks }) => (
            <MemoDayCell
              key={date}
              selected={date === selected}
              isToday={date === now.today}
              inMonth={monthOf(date) === month}
              {...{ date, marks, t, language, onSelect }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Edge to edge, so that a day is still 44 points wide on a 320-point phone.
  grid: {
    gap: 2,
    marginHorizontal: -space.md,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  week: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center" },
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    gap: 3,
    paddingVertical: 3,
    borderRadius: radius.banner,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  danger: { borderColor: outlines.danger },
  warning: { borderColor: outlines.warning },
  selected: { backgroundColor: colors.primaryTint },
  number: { minWidth: 26, lineHeight: 22, textAlign: "center" },
  today: {
    color: colors.onSolid,
    overflow: "hidden",
    borderRadius: 11,
    backgroundColor: colors.primary,
  },
  name: { alignSelf: "stretch", fontSize: 10, lineHeight: 13, textAlign: "center" },
  holiday: { color: colors.holiday },
  break: { color: colors.success },
  dots: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 2 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
