import { changeDay, findRecord } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { Banner, Button } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import useIsSlow from "@/hooks/useIsSlow";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { colors, space } from "@/theme";

// A timetable that has not come by then is not about to, and the parent knows the answer.
const LOADING_MS = 20_000;

/** Asked when the school service has neither periods nor a closure for a weekday. */
export default function SchoolQuestion({ item, date }) {
  const { t } = useText();
  const today = useToday();
  const { name } = findRecord(useRecords("children"), item.childId);
  const isLoading = !useRecords("schoolDays").some(
    (day) => day.childId === item.childId && day.date >= today,
  );
  const isOverdue = useIsSlow(isLoading, LOADING_MS);
  if (isLoading && !isOverdue) {
    return <Banner tone="neutral" icon="time" title={t("today.school.loading", { name })} />;
  }

  const handleYes = () =>
    saveWithUndo([changeDay(item.eventId, date, { cancelled: false })], t("common.saved"));
  const handleNo = () => {
    const fields = { from: date, to: date, childId: item.childId, eventId: item.eventId };
    saveWithUndo([{ collection: "breaks", id: newId(), fields }], t("common.saved"));
  };
  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title={t("today.school.question", { name })}
      message={t("today.school.why")}
    >
      <View style={styles.answers}>
        <Button
          variant="plain"
          title={t("today.school.yes")}
          style={styles.answer}
          onPress={handleYes}
        />
        <Button
          variant="plain"
          title={t("today.school.no")}
          style={styles.answer}
          onPress={handleNo}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", gap: space.sm },
  answer: { flex: 1, backgroundColor: colors.surface },
});
