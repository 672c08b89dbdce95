import { addDays, addMonths, findRecord, formatDate, monthOf, weekOf } from "@family-planner/core";
import { router } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import NoChildren from "@/components/NoChildren";
import { ChildChips } from "@/components/day";
import SyncStatus from "@/components/SyncStatus";
import { Chip, IconButton, Screen, Text } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { space } from "@/theme";
import DayAgenda from "./DayAgenda";
import MonthGrid from "./MonthGrid";
import WeekBars from "./WeekBars";

const VIEWS = {
  month: {
    Days: MonthGrid,
    step: (date, count) => `${addMonths(monthOf(date), count)}-01`,
    title: (date, language) => formatDate(date, language, "month"),
  },
  week: {
    Days: WeekBars,
    step: (date, count) => addDays(date, 7 * count),
    title: (date, language) =>
      [0, 6].map((weekday) => formatDate(weekOf(date)[weekday], language, "day")).join(" – "),
  },
};

export default function CalendarScreen() {
  const { t, language } = useText();
  const { isParent } = useMe();
  const now = useNow();
  const { today } = now;
  const children = useRecords("children");
  const [view, setView] = useState("month");
  const [childId, setChildId] = useState(null);
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const child = findRecord(children, childId);
  const shown = useMemo(() => (child ? [child] : children), [child, children]);
  const handleSelect = useCallback((next) => setChosenDate(next === today ? null : next), [today]);

  if (children.length === 0) {
    return (
      <Screen title={t("calendar.title")}>
        <NoChildren />
      </Screen>
    );
  }

  const date = chosenDate ?? today;
  const { Days, step, title } = VIEWS[view];
  const handleStep = (count) => {
    const next = step(date, count);
    handleSelect(view === "month" && monthOf(next) === monthOf(today) ? today : next);
  };
  const handleAdd = () =>
    router.push({ pathname: "/event/add", params: { date, ...(child && { childId }) } });

  return (
    <Screen
      title={t("calendar.title")}
      onRefresh={refreshAll}
      actions={
        <View style={styles.line}>
          {Object.keys(VIEWS).map((name) => (
            <Chip
              key={name}
              title={t(`calendar.${name}.name`)}
              selected={view === name}
              onPress={() => setView(name)}
            />
          ))}
        </View>
      }
    >
      <SyncStatus />
      <ChildChips options={children} value={child?.id} onChange={setChildId} />
      <View style={styles.line}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.period}>
          {title(date, language)}
        </Text>
        {date === today ? null : (
          <Chip title={t("calendar.today")} onPress={() => setChosenDate(null)} />
        )}
        <IconButton
          icon="chevron-back"
          label={t(`calendar.${view}.previous`)}
          onPress={() => handleStep(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`calendar.${view}.next`)}
          onPress={() => handleStep(1)}
        />
      </View>
      <Days selected={date} now={now} shown={shown} onSelect={handleSelect} />
      <DayAgenda date={date} shown={shown} onAdd={isParent ? handleAdd : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  period: { flex: 1, marginLeft: space.xs },
});
