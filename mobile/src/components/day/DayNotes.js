import { holidayName, knowsHolidays } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { space } from "@/theme";
import { breakName, breaksFor } from "./dayNames";

/** Names a date's public holiday and the `shown` children's breaks. Nothing on an ordinary day. */
export default function DayNotes({ date, shown, style }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const holiday = holidayName(date, language);
  const breaks = breaksFor(usePlanner().day(date), shown);
  const notes = [
    holiday && { title: holiday, tone: "danger" },
    !knowsHolidays(date) && {
      title: t("calendar.noHolidays", { year: date.slice(0, 4) }),
      tone: "warning",
    },
    ...breaks.map((pause) => {
      const name = breakName(pause, data, t);
      return { title: pause.title ? name : `${t("calendar.break")} · ${name}`, tone: "success" };
    }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <View testID="day-notes" style={[styles.notes, style]}>
      {notes.map((note, index) => (
        <Badge key={index} {...note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
