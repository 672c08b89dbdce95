import { formatDate, weekOf } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { dateColor, problemsOf, toneOf } from "@/components/day";
import { Card, Text, Touchable } from "@/components/ui";
import { usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, outlines, radius, space, tint, TOUCH_SIZE } from "@/theme";
import { dayButtonProps, dayMarks, dayName } from "./dayMarks";

const USUAL_HOURS = { from: 7 * 60, to: 22 * 60 };
const MARKED_HOURS = [9, 12, 15, 18, 21];
const DATE_WIDTH = 44;
const HOUR_WIDTH = 24;

/** Turns minutes into a share of the row: the usual hours, widened to whatever the week holds. */
function scaleFor(days) {
  const items = days.flatMap(({ marks }) => marks.lanes.flatMap((lane) => lane.items));
  const from = Math.min(USUAL_HOURS.from, ...items.map(({ startMinute }) => startMinute));
  const to = Math.max(USUAL_HOURS.to, ...items.map(({ endMinute }) => endMinute));
  const width = (minutes) => `${(100 * minutes) / (to - from)}%`;
  return { width, left: (minute) => width(minute - from) };
}

function barStyle(item, child, { day, problems }, scale) {
  const outline = outlines[toneOf(problemsOf(item, problems, day))];
  const strength = item.status === "unknown" ? 0.2 : item.kind === "school" ? 0.45 : 1;
  return [
    styles.bar,
    {
      left: scale.left(item.startMinute),
      width: scale.width(item.endMinute - item.startMinute),
      backgroundColor: tint(child.color, strength),
    },
    outline && [styles.outlined, { borderColor: outline, backgroundColor: tint(child.color, 0.3) }],
  ];
}

function DayName({ date, marks }) {
  const name = dayName({ date, marks, ...useText() });
  return name ? (
    <Text
      variant="caption"
      numberOfLines={1}
      color={marks.day.holiday ? colors.holiday : colors.success}
    >
      {name}
    </Text>
  ) : null;
}

export default function WeekBars({ selected, now, shown, onSelect }) {
  const { t, language } = useText();
  const planner = usePlanner();
  const days = weekOf(selected).map((date) => ({
    date,
    marks: dayMarks(planner, date, { shown, now }),
  }));
  const scale = scaleFor(days);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.hours}>
        {MARKED_HOURS.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            style={[styles.hour, { left: scale.left(hour * 60) }]}
          >
            {hour}
          </Text>
        ))}
      </View>
      {days.map(({ date, marks }) => (
        <Touchable
          key={date}
          style={[styles.day, date === selected && styles.selected]}
          onPress={() => onSelect(date)}
          {...dayButtonProps({ date, selected: date === selected, marks, t, language })}
        >
          <Text
            variant="label"
            color={date === now.today ? colors.primary : dateColor(date)}
            maxFontSizeMultiplier={1.3}
            style={styles.date}
          >
            {`${formatDate(date, language, "weekdayShort")}\n${Number(date.slice(8))}`}
          </Text>
          <View style={styles.lanes}>
            <DayName date={date} marks={marks} />
            {marks.lanes.map(({ child, items }) => (
              <View key={child.id} style={styles.lane}>
                {items.map((item) => (
                  <View key={item.eventId} style={barStyle(item, child, marks, scale)} />
                ))}
              </View>
            ))}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs },
  hours: { height: 22, marginLeft: DATE_WIDTH, marginRight: space.sm },
  hour: {
    position: "absolute",
    top: 2,
    width: HOUR_WIDTH,
    marginLeft: -HOUR_WIDTH / 2,
    textAlign: "center",
  },
  day: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 6,
    paddingRight: space.sm,
    borderRadius: radius.banner,
  },
  selected: { backgroundColor: colors.primaryTint },
  date: { width: DATE_WIDTH, textAlign: "center" },
  lanes: { flex: 1, gap: 3 },
  lane: { height: 10, borderRadius: 3, backgroundColor: colors.fill },
  bar: { position: "absolute", top: 0, bottom: 0, minWidth: 3, borderRadius: 3 },
  outlined: { top: -1, bottom: -1, minWidth: 8, zIndex: 1, borderWidth: 2 },
});
