import {
  addDays,
  datesBetween,
  formatDate,
  isDate,
  weekdayName,
  weekOf,
} from "@family-planner/core";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { colors, radius, TOUCH_SIZE } from "@/theme";

const WEEKS = 4;

/** The coming weeks: one tap sets the form's `from`, and the next its `to`. */
export default memo(function DayRange({ form, near }) {
  const { language } = useText();
  const today = useToday();
  const [from, to] = useWatch({ control: form.control, name: ["from", "to"] });
  const [sunday] = weekOf(near);
  const last = isDate(to) ? to : from;

  const handlePress = (date) => {
    const isLast = isDate(from) && !to && from <= date;
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue("to", isLast ? date : "", options);
    if (!isLast) form.setValue("from", date, options);
  };
  const renderDay = (date) => {
    const chosen = isDate(from) && from <= date && date <= last;
    const day = Number(date.slice(8));
    return (
      <Touchable
        key={date}
        label={formatDate(date, language, "long")}
        disabled={date < today}
        style={[styles.cell, styles.day, chosen && styles.chosen]}
        onPress={() => handlePress(date)}
      >
        <Text
          variant={date === today || day === 1 ? "heading" : "body"}
          color={chosen ? colors.onSolid : undefined}
          maxFontSizeMultiplier={1.2}
        >
          {day === 1 ? `${Number(date.slice(5, 7))}/1` : day}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
        <View key={weekday} style={styles.cell} aria-hidden>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {weekdayName(weekday, language)}
          </Text>
        </View>
      ))}
      {datesBetween(sunday, addDays(sunday, WEEKS * 7 - 1)).map(renderDay)}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 2 },
  cell: { width: "14.28%", alignItems: "center", justifyContent: "center" },
  day: { minHeight: TOUCH_SIZE, borderRadius: radius.banner },
  chosen: { backgroundColor: colors.primary },
});
