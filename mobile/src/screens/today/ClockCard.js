import { addDays, takesTime } from "@family-planner/core";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import DayClock from "@/components/clock/DayClock";
import { MOST_RINGS } from "@/components/clock/dialLayout";
import Legend from "@/components/clock/Legend";
import { itemLink } from "@/components/day";
import { AfterFirstPaint, Button, Card, Chip, Chips, IconButton } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";
import addEventIn from "./addEventIn";

const LARGEST_CLOCK = 440;
// The screen's padding and the card's border, on both sides, and a little air.
const AROUND_CLOCK = 2 * space.md + 6;

/** Even pages: six children are three and three, not five and one. */
function inPages(children) {
  const count = Math.ceil(children.length / MOST_RINGS);
  const each = Math.ceil(children.length / count);
  return Array.from({ length: count }, (_, page) => children.slice(page * each, (page + 1) * each));
}

export default function ClockCard({ date, today, day, shownChildren, onDateChange }) {
  const { t } = useText();
  const { isParent } = useMe();
  const size = Math.min(useWindowDimensions().width - AROUND_CLOCK, LARGEST_CLOCK);
  const pages = useMemo(() => inPages(shownChildren), [shownChildren]);
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex] ?? pages[0];
  const kinds = day.items
    .filter((item) => takesTime(item) && page.some(({ id }) => id === item.childId))
    .map(({ kind }) => kind);

  const handleStep = (days) => onDateChange(addDays(date, days));
  const handlePick = ({ child, item, gap }) => {
    if (item) router.push(itemLink(item, date));
    else if (isParent) addEventIn(gap, child.id, date);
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
      <AfterFirstPaint>
        <Legend
          kinds={[...new Set(kinds)].sort().join()}
          color={page.length === 1 ? page[0].color : colors.primary}
        />
      </AfterFirstPaint>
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
  card: { gap: 6, paddingHorizontal: 0, paddingTop: space.xs, paddingBottom: 10 },
  corner: { position: "absolute", top: 0 },
  left: { left: 0 },
  right: { right: 0 },
  backToToday: { position: "absolute", right: 0, paddingHorizontal: 10 },
  pages: { alignItems: "center", paddingHorizontal: space.sm },
});
