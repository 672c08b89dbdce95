import {
  bellOf,
  formatSpan,
  periodTimes,
  recordSchemas,
  schoolLevel,
  weekdayName,
} from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import * as z from "zod";
import { FieldPair, TextField, TimeField, useCheckedForm, useLeaveGuard } from "@/components/form";
import { Banner, Button, Card, GoneScreen, Screen, Section, Text } from "@/components/ui";
import { useRecord } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { space } from "@/theme";

const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

function checkDismissals({ bell, dismissalByWeekday }, context) {
  for (const [weekday, time] of Object.entries(dismissalByWeekday)) {
    const path = ["dismissalByWeekday", weekday];
    if (time && time <= bell.firstPeriod) {
      context.addIssue({ code: "custom", path, message: "endNotAfterStart" });
    }
  }
}

const { bell: bellSchema, dismissalByWeekday: dismissalSchema } = recordSchemas.children.shape;
const hoursSchema = z
  .object({ bell: bellSchema, dismissalByWeekday: dismissalSchema })
  .superRefine(checkDismissals);

function PeriodPreview({ control, child }) {
  const { t } = useText();
  const { data: bell } = bellSchema.safeParse(useWatch({ control, name: "bell" }));
  if (!bell) return null;
  const length = schoolLevel(child) === "elementary" ? 6 : 7;
  const periods = Array.from({ length }, (_, index) => ({ period: index + 1 }));
  return (
    <Card style={styles.preview}>
      {periodTimes({ bell }, periods).map((period) => (
        <View key={period.period} style={styles.period}>
          <Text variant="caption">{t("child.bell.period", { period: period.period })}</Text>
          <Text variant="label">{formatSpan(period)}</Text>
        </View>
      ))}
    </Card>
  );
}

function BellForm({ child }) {
  const { t, language } = useText();
  const noDismissals = Object.fromEntries(SCHOOL_WEEKDAYS.map((weekday) => [weekday, ""]));
  const { control, formState, handleSubmit } = useCheckedForm(hoursSchema, {
    bell: bellOf(child),
    dismissalByWeekday: { ...noDismissals, ...child.dismissalByWeekday },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = (fields) => {
    saveWithUndo([{ collection: "children", id: child.id, fields }], t("common.saved"));
    leave();
  };
  const numberField = (name) => (
    <TextField
      control={control}
      name={`bell.${name}`}
      label={t(`child.bell.${name}`)}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
  const dismissalField = (weekday) => (
    <TimeField
      control={control}
      name={`dismissalByWeekday.${weekday}`}
      label={weekdayName(weekday, language, "long")}
    />
  );

  return (
    <Screen
      back
      title={t("child.bell.title")}
      subtitle={[child.name, child.schoolName].filter(Boolean).join(" · ")}
      footer={
        <Button
          title={t(child.bell ? "common.save" : "child.bell.confirm")}
          onPress={handleSubmit(({ bell }, changed) => save({ bell, ...changed }))}
        />
      }
    >
      {child.bell ? null : (
        <Banner tone="warning" title={t("common.item.estimated")} message={t("child.bell.why")} />
      )}
      <Section title={t("child.bell.periods")}>
        <TimeField
          control={control}
          name="bell.firstPeriod"
          morning
          label={t("child.bell.firstPeriod")}
        />
        <FieldPair>
          {numberField("lessonMinutes")}
          {numberField("breakMinutes")}
        </FieldPair>
        <FieldPair>
          {numberField("lunchAfter")}
          {numberField("lunchMinutes")}
        </FieldPair>
        <PeriodPreview control={control} child={child} />
      </Section>
      <Section title={t("child.bell.dismissal")}>
        <Text variant="caption">{t("child.bell.dismissalHint")}</Text>
        <FieldPair>{[dismissalField(1), dismissalField(2)]}</FieldPair>
        <FieldPair>{[dismissalField(3), dismissalField(4)]}</FieldPair>
        <FieldPair>{[dismissalField(5), null]}</FieldPair>
      </Section>
      {child.bell ? (
        <Button
          variant="plain"
          title={t("child.bell.reset")}
          onPress={() => save({ bell: null, dismissalByWeekday: null })}
        />
      ) : null}
    </Screen>
  );
}

export default function BellScreen() {
  const { t } = useText();
  const child = useRecord("children", useLocalSearchParams().childId);
  if (!child) return <GoneScreen title={t("child.bell.title")} />;
  return <BellForm child={child} />;
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm, columnGap: 0 },
  period: { width: "50%" },
});
