import { addDays, takesTime } from "@family-planner/core";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DayClock from "@/components/clock/DayClock";
import { lookOf, MOST_RINGS } from "@/components/clock/dialLayout";
import Legend, { EXPLAINED_LOOKS } from "@/components/clock/Legend";
import { DayNotes, itemLink } from "@/components/day";
import { Button, Card, Chip, Chips, IconButton } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { problemLink } from "@/screens/overlap/links";
import { colors, space } from "@/theme";
import addEventIn from "./addEventIn";

const LARGEST_CLOCK = 440;
const SMALLEST_CLOCK = 310;
// The header, chips, a banner, the legend, three of My rides and the tabs.
const BESIDE_CLOCK = 480;
// The screen's padding and the card's border, on both sides, and a little air.
const AROUND_CLOCK = 2 * space.md + 6;

/** As wide as the screen, unless that would push My rides off it. */
function useClockSize() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const tallest = Math.max(height - top - bottom - BESIDE_CLOCK, SMALLEST_CLOCK);
  return Math.min(width - AROUND_CLOCK, tallest, LARGEST_CLOCK);
}

/** Even pages: six children are three and three, not five and one. */
function inPages(children) {
  const count = Math.ceil(children.length / MOST_RINGS);
  const each = Math.ceil(children.length / count);
  return Array.from({ length: count }, (_, page) => children.slice(page * each, (page + 1) * each));
}

export default function ClockCard({ date, today, day, problems, shownChildren, onDateChange }) {
  const { t } = useText();
  const { isParent, member } = useMe();
  const size = useClockSize();
  const pages = useMemo(() => inPages(shownChildren), [shownChildren]);
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex] ?? pages[0];
  const looks = day.items
    .filter((item) => takesTime(item) && page.some(({ id }) => id === item.childId))
    .map((item) => lookOf(item, member?.id));

  const handleStep = (days) => onDateChange(addDays(date, days));
  const handlePick = ({ child, item, gap, problem, minute }) => {
    if (problem) router.push(problemLink(problem));
    else if (item) router.push(itemLink(item, date));
    else if (isParent) addEventIn({ gap, minute, childId: child.id, date });
  };
  const arrow = (days, icon, label, style) => (
    <View style={[styles.corner, style]}>
      <IconButton
        icon={icon}
        label={t(label)}
        color={colors.primary}
        fill="transparent"
        onPress={() => handleStep(days)}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <DayClock
        size={size}
        date={date}
        day={day}
        problems={problems}
        shownChildren={page}
        onPick={handlePick}
        onSwipe={handleStep}
      />
      {arrow(-1, "chevron-back", "today.previousDay", styles.left)}
      {arrow(1, "chevron-forward", "today.nextDay", styles.right)}
      {date === today ? null : (
        <Button
          variant="plain"
          title={t("today.title")}
          label={t("today.backToToday")}
          style={[styles.backToToday, { top: size - 36 }]}
          onPress={() => onDateChange(today)}
        />
      )}
      <DayNotes date={date} shown={shownChildren} style={styles.notes} />
      <Legend
        looks={EXPLAINED_LOOKS.filter((look) => look === "free" || looks.includes(look)).join()}
        color={page[0].color}
      />
      {pages.length > 1 ? (
        <View style={styles.pages}>
          <Chips>
            {pages.map((children, index) => (
              <Chip
                key={children[0].id}
                title={t("today.page", { name: children[0].name, number: children.length - 1 })}
                selected={children === page}
                onPress={() => setPageIndex(index)}
              />
            ))}
          </Chips>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 0, paddingTop: 2, paddingBottom: space.sm },
  corner: { position: "absolute", top: 0 },
  left: { left: 0 },
  right: { right: 0 },
  backToToday: { position: "absolute", right: 0, paddingHorizontal: 10 },
  notes: { justifyContent: "center", paddingHorizontal: space.sm, paddingVertical: 2 },
  pages: { alignItems: "center", paddingHorizontal: space.sm },
});
