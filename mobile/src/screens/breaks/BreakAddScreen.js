import { isDate, recordSchemas, schoolEventId } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import {
  ChoiceField,
  DateField,
  TextField,
  useCheckedForm,
  useLeaveGuard,
} from "@/components/form";
import { Button, Card, Screen, Text } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";

// `what` is one of these or an academy's id.
const [EVERYTHING, SCHOOL, THIS_EVENT] = ["everything", "school", "event"];

function targetsOf(what, childId, { item, pupils }) {
  if (what === THIS_EVENT) return [{ childId: item.childId, eventId: item.eventId }];
  if (what === EVERYTHING) return [{ childId }];
  if (what !== SCHOOL) return [{ childId, academyId: what }];
  const childIds = childId ? [childId] : pupils.map(({ id }) => id);
  return childIds.map((id) => ({ childId: id, eventId: schoolEventId(id) }));
}

function BreakForm({ date, item, pupils, targets, people }) {
  const { t } = useText();
  const form = useCheckedForm(recordSchemas.breaks, {
    title: "",
    from: date,
    to: "",
    childId: item?.childId ?? null,
    what: item ? (item.event ? THIS_EVENT : SCHOOL) : EVERYTHING,
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const what = useWatch({ control, name: "what" });

  const handleSave = form.handleSubmit(({ childId, ...fields }) => {
    const changes = targetsOf(what, childId, { item, pupils }).map((target) => ({
      collection: "breaks",
      id: newId(),
      fields: { ...fields, ...target },
    }));
    saveWithUndo(changes, t("common.saved"));
    leave();
  });

  return (
    <Screen
      back
      title={t("breaks.add")}
      footer={<Button title={t("common.save")} onPress={handleSave} />}
    >
      <Text variant="caption">{t("breaks.about")}</Text>
      <Card>
        <DateField control={control} name="from" label={t("breaks.from")} />
        <DateField control={control} name="to" label={t("breaks.to")} />
        <ChoiceField control={control} name="what" label={t("breaks.what")} options={targets} />
        {what === THIS_EVENT ? null : (
          <ChoiceField control={control} name="childId" label={t("event.child")} options={people} />
        )}
        <TextField
          control={control}
          name="title"
          label={t("breaks.name")}
          placeholder={t("breaks.example")}
        />
      </Card>
    </Screen>
  );
}

export default function BreakAddScreen() {
  const { t } = useText();
  const params = useLocalSearchParams();
  const { children, academies } = useFamilyData();
  const today = useToday();
  const date = isDate(params.date) ? params.date : today;
  const item = usePlanner().item(params.eventId, date);
  const pupils = children.filter(({ schoolCode }) => schoolCode);

  const targets = [
    item?.event && { value: THIS_EVENT, title: t("breaks.only", { title: item.title }) },
    { value: EVERYTHING, title: t("breaks.everything") },
    pupils.length > 0 && { value: SCHOOL, title: t("common.kind.school") },
    ...academies
      .filter(({ leftOn }) => !(leftOn && leftOn <= today))
      .map(({ id, name }) => ({ value: id, title: name })),
  ].filter(Boolean);
  const people = [
    { value: null, title: t("common.all") },
    ...children.map(({ id, name, color }) => ({ value: id, title: name, color })),
  ];

  return <BreakForm {...{ date, item, pupils, targets, people }} />;
}
