import {
  addClass,
  compareScan,
  eventsFromScan,
  findRecord,
  scanReviewSchema,
} from "@family-planner/core";
import { router } from "expo-router";
import { useFieldArray, useWatch } from "react-hook-form";
import { Image, StyleSheet } from "react-native";
import { ChoiceField, DateField, useCheckedForm, useLeaveGuard } from "@/components/form";
import { Banner, Button, Screen } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { colors, radius } from "@/theme";
import ScannedEvent from "./ScannedEvent";

const KINDS = ["academy", "school", "other"];
const BLANK_EVENT = { title: "", weekdays: [], start: "", end: "" };

export default function ScanReview({ subtitle, events, unread = [], photo }) {
  const { t } = useText();
  const today = useToday();
  const data = useFamilyData();
  const { children, academies } = data;
  const planner = usePlanner();
  const { control, formState, handleSubmit } = useCheckedForm(scanReviewSchema, {
    childId: children.length === 1 ? children[0].id : null,
    kind: "academy",
    academyId: null,
    startsOn: today,
    endsOn: "",
    events,
  });
  const { fields: rows, append, remove } = useFieldArray({ control, name: "events" });
  const values = useWatch({ control });
  const { kind, childId } = values;
  const findings = compareScan(planner, values);
  const total = findings.filter((found) => found?.newDays.length !== 0).length;
  const doublesSchool = kind === "school" && findRecord(children, childId)?.schoolCode;
  const leave = useLeaveGuard(true);

  const handleSave = handleSubmit((review) => {
    const changes = eventsFromScan(planner, review).flatMap((fields) =>
      addClass(data, planner, { childIds: [review.childId], fields }, newId),
    );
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
        title={t("scan.save", { total })}
        disabled={total === 0 || formState.isSubmitSuccessful}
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
      <DateField control={control} name="startsOn" label={t("scan.field.startsOn")} />
      <DateField control={control} name="endsOn" label={t("scan.field.endsOn")} />
      {unread.length > 0 ? (
        <Banner tone="warning" title={t("scan.unread")} message={unread.join("\n")} />
      ) : null}
      {rows.map((row, index) => (
        <ScannedEvent
          key={row.id}
          control={control}
          index={index}
          findings={findings[index]}
          onRemove={() => remove(index)}
        />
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
});
