import {
  activeMembers,
  applyChanges,
  createPlanner,
  findRecord,
  firstRideDuring,
  isDate,
  isWeeklyBusyTime,
  removeRecord,
} from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { ChoiceField, TextField, useCheckedForm, useLeaveGuard } from "@/components/form";
import { Button, GoneScreen, Screen } from "@/components/ui";
import { useFamilyData, useMe, useRecord } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { problemLink, sortOutLink } from "../overlap/links";
import { AwayFields, FreeDates, WeeklyFields } from "./BusyFields";
import { busyFormSchema, busyValues } from "./busyForm";

/** Where to go when the saved busy times cost rides their driver. */
function fixLinkAfter(data, plus, changes) {
  const next = applyChanges(data, changes);
  const saved = changes.map(({ id }) => findRecord(next.busyTimes, id));
  const problem = firstRideDuring(next, createPlanner({ ...next, plus }), saved, Date.now());
  if (!problem) return null;
  if (isWeeklyBusyTime(saved[0])) return problemLink(problem);
  return sortOutLink(problem.date, saved.at(-1).to ?? problem.date);
}

function BusyForm({ busyTime, params }) {
  const { t } = useText();
  const data = useFamilyData();
  const { member, plus } = useMe();
  const today = useToday();
  const date = isDate(params.date) && params.date > today ? params.date : today;
  const members = activeMembers(data.members, plus);
  const form = useCheckedForm(
    busyFormSchema(members.map(({ id }) => id)),
    busyValues(busyTime, { memberId: params.memberId ?? member.id, kind: params.kind }),
  );
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const kind = useWatch({ control, name: "kind" });

  const handleSave = form.handleSubmit((values, changed) => {
    const { morning, ...fields } = busyTime ? changed : values;
    if (fields.freeDates) fields.freeDates = fields.freeDates.filter((day) => day >= today).sort();
    const changes = [
      { collection: "busyTimes", id: busyTime?.id ?? newId(), fields },
      ...(morning ? [{ collection: "busyTimes", id: newId(), fields: morning }] : []),
    ];
    const link = fixLinkAfter(data, plus, changes);
    saveWithUndo(changes, t("common.saved"));
    leave(link ? () => router.replace(link) : undefined);
  });
  const handleDelete = () => {
    leave();
    saveWithUndo([removeRecord("busyTimes", busyTime.id)], t("busy.deleted"));
  };

  const When = kind === "weekly" ? WeeklyFields : AwayFields;
  return (
    <Screen
      back
      title={t(`busy.kind.${kind}`)}
      footer={<Button title={t("common.save")} onPress={handleSave} />}
    >
      <ChoiceField
        control={control}
        name="memberId"
        label={t("busy.who")}
        options={members.map(({ id, displayName }) => ({ value: id, title: displayName }))}
      />
      <When form={form} date={busyTime?.from > date ? busyTime.from : date} />
      {busyTime ? <FreeDates control={control} busyTime={busyTime} date={date} /> : null}
      <TextField
        control={control}
        name="title"
        label={t("busy.name")}
        placeholder={t(`busy.example.${kind}`)}
        hint={t("busy.nameHint")}
      />
      {busyTime ? (
        <Button variant="danger" title={t("common.delete")} onPress={handleDelete} />
      ) : null}
    </Screen>
  );
}

export default function BusyEditScreen() {
  const { t } = useText();
  const params = useLocalSearchParams();
  const busyTime = useRecord("busyTimes", params.id);
  if (params.id && !busyTime) return <GoneScreen title={t("busy.title")} />;
  return <BusyForm busyTime={busyTime} params={params} />;
}
