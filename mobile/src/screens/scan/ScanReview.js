import { findRecord, recordSchemas } from "@family-planner/core";
import { router } from "expo-router";
import { useFieldArray, useWatch } from "react-hook-form";
import { Image, StyleSheet, View } from "react-native";
import * as z from "zod";
import {
  ChoiceField,
  FieldPair,
  TextField,
  TimeField,
  useCheckedForm,
  useLeaveGuard,
  WeekdaysField,
} from "@/components/form";
import { Banner, Button, IconButton, Screen } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { colors, radius, space } from "@/theme";

const KINDS = ["academy", "school", "other"];
const BLANK_EVENT = { title: "", weekdays: [], start: "", end: "" };

// Each row is checked as the event that it will become.
const reviewSchema = z.preprocess(
  ({ events, childId, kind, academyId }) => ({
    childId,
    events: events.map((event) => ({
      ...event,
      childId,
      kind,
      academyId: kind === "academy" ? academyId : null,
      source: "scan",
    })),
  }),
  z.object({ childId: z.string("noChild"), events: z.array(recordSchemas.events) }),
);

function EventFields({ control, index, onRemove }) {
  const { t } = useText();
  const fieldOf = (name) => ({
    control,
    name: `events.${index}.${name}`,
    label: t(`scan.field.${name}`),
  });
  return (
    <View role="group" aria-label={t("scan.event", { number: index + 1 })} style={styles.event}>
      <View style={styles.head}>
        <View style={styles.title}>
          <TextField {...fieldOf("title")} />
        </View>
        <IconButton
          icon="trash-outline"
          label={t("scan.remove", { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      <WeekdaysField {...fieldOf("weekdays")} />
      <FieldPair>
        <TimeField {...fieldOf("start")} />
        <TimeField {...fieldOf("end")} />
      </FieldPair>
    </View>
  );
}

export default function ScanReview({ subtitle, events, photo }) {
  const { t } = useText();
  const today = useToday();
  const children = useRecords("children");
  const academies = useRecords("academies");
  const { control, formState, handleSubmit } = useCheckedForm(reviewSchema, {
    childId: children.length === 1 ? children[0].id : null,
    kind: "academy",
    academyId: null,
    events,
  });
  const { fields: rows, append, remove } = useFieldArray({ control, name: "events" });
  const [kind, childId] = useWatch({ control, name: ["kind", "childId"] });
  const doublesSchool = kind === "school" && findRecord(children, childId)?.schoolCode;
  const leave = useLeaveGuard(true);

  const handleSave = handleSubmit((review) => {
    const changes = review.events.map((event) => ({
      collection: "events",
      id: newId(),
      fields: { ...event, startsOn: today },
    }));
    saveWithUndo(changes, t("scan.saved", { total: changes.length }));
    leave(() => router.dismissTo("/"));
  });

  const asOption = ({ id, name, color }) => ({ value: id, title: name, color });
  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? (
        <Banner
          tone="danger"
          title={t(formState.errors.childId ? "scan.chooseChild" : "scan.fixErrors")}
        />
      ) : null}
      <Button
        title={t("scan.save", { total: rows.length })}
        disabled={rows.length === 0 || formState.isSubmitSuccessful}
        onPress={handleSave}
      />
    </>
  );
  return (
    <Screen back title={t("scan.review")} subtitle={subtitle} footer={footer}>
      <Banner title={t("scan.check")} message={t("scan.repeats")} />
      <Image
        source={{ uri: photo.uri }}
        alt={t("scan.photo")}
        resizeMode="contain"
        style={[styles.photo, { aspectRatio: photo.width / photo.height || 1 }]}
      />
      <ChoiceField
        control={control}
        name="childId"
        label={t("scan.field.child")}
        options={children.map(asOption)}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t("scan.field.kind")}
        hint={doublesSchool ? t("scan.doublesSchool") : null}
        options={KINDS.map((value) => ({ value, title: t(`common.kind.${value}`) }))}
      />
      {kind === "academy" && academies.length > 0 ? (
        <ChoiceField
          control={control}
          name="academyId"
          label={t("scan.field.academy")}
          options={[{ value: null, title: t("scan.noAcademy") }, ...academies.map(asOption)]}
        />
      ) : null}
      {rows.map((row, index) => (
        <EventFields key={row.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        title={t("scan.addMissed")}
        onPress={() => append(BLANK_EVENT)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", maxHeight: 360, borderRadius: radius.card, backgroundColor: colors.fill },
  event: {
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
  head: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  title: { flex: 1 },
});
