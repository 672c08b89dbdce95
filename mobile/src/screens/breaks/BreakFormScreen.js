import {
  findRecord,
  isDate,
  removeRecord,
  saveBreak,
  schoolEventsIn,
  segmentOn,
} from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import {
  ChoiceField,
  DateField,
  SwitchField,
  TextField,
  useCheckedForm,
  useLeaveGuard,
} from "@/components/form";
import { academyOptions } from "@/components/schedule/academyOptions";
import { Button, Card, GoneScreen, Screen, Text } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import {
  breakFormSchema,
  breakValues,
  EVERYTHING,
  ONE_EVENT,
  SCHOOL,
  targetsOf,
} from "./breakValues";

/** Care and clubs often run through a school vacation, so they stop only if the parent says so. */
function SchoolEventsOffer({ control, pupils }) {
  const { t } = useText();
  const data = useFamilyData();
  const values = useWatch({ control });
  const { from } = values;
  const to = isDate(values.to) ? values.to : from;
  if (!isDate(from)) return null;
  const titles = targetsOf(values, { pupils })
    .flatMap(({ eventId }) => schoolEventsIn(data, { eventId, from, to }))
    .map(({ title }) => title);
  return titles.length > 0 ? (
    <SwitchField
      control={control}
      name="withSchoolEvents"
      label={t("breaks.withSchoolEvents")}
      hint={[...new Set(titles)].join(", ")}
    />
  ) : null;
}

function BreakForm({ pause }) {
  const { t } = useText();
  const data = useFamilyData();
  const today = useToday();
  const form = useCheckedForm(breakFormSchema, breakValues(pause));
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const what = useWatch({ control, name: "what" });
  const pupils = data.children.filter(({ schoolCode }) => schoolCode);
  const event = pause.eventId && segmentOn(data, pause.eventId, pause.from);

  const targets = [
    event && { value: ONE_EVENT, title: t("breaks.only", { title: event.title }) },
    { value: EVERYTHING, title: t("breaks.everything") },
    pupils.length > 0 && { value: SCHOOL, title: t("common.kind.school") },
    ...academyOptions(data.academies, pause.academyId, today),
  ].filter(Boolean);
  const people = [
    { value: null, title: t("common.all") },
    ...(what === SCHOOL ? pupils : data.children).map(({ id, name, color }) => ({
      value: id,
      title: name,
      color,
    })),
  ];
  const keepPupilOnly = (chosen) => {
    const isListed = chosen !== SCHOOL || findRecord(pupils, form.getValues("childId"));
    if (!isListed) form.setValue("childId", null, { shouldDirty: true });
  };

  const handleSave = form.handleSubmit((values, changed) => {
    const keepsTarget = pause.id && !("what" in changed || "childId" in changed);
    const stopped = keepsTarget ? [{}] : targetsOf(values, { eventId: pause.eventId, pupils });
    const { title, from, to } = values;
    const withSchoolEvents = (values.what === SCHOOL && values.withSchoolEvents) || null;
    const changes = stopped.flatMap((target, index) => {
      const id = (index === 0 && pause.id) || newId();
      return saveBreak(data, id, { title, from, to, withSchoolEvents, ...target });
    });
    saveWithUndo(changes, t("common.saved"));
    leave();
  });
  const handleDelete = () => {
    leave();
    saveWithUndo([removeRecord("breaks", pause.id)], t("event.deleted"));
  };

  return (
    <Screen
      back
      title={t(pause.id ? "breaks.edit" : "breaks.add")}
      footer={<Button title={t("common.save")} onPress={handleSave} />}
    >
      <Text variant="caption">{t("breaks.about")}</Text>
      <Card>
        <DateField control={control} name="from" label={t("breaks.from")} />
        <DateField control={control} name="to" label={t("breaks.to")} />
        <ChoiceField
          scroll
          control={control}
          name="what"
          label={t("breaks.what")}
          options={targets}
          onChosen={keepPupilOnly}
        />
        {what === ONE_EVENT ? null : (
          <ChoiceField control={control} name="childId" label={t("event.child")} options={people} />
        )}
        {what === SCHOOL ? <SchoolEventsOffer control={control} pupils={pupils} /> : null}
        <TextField
          control={control}
          name="title"
          label={t("breaks.name")}
          placeholder={t("breaks.example")}
        />
      </Card>
      {pause.id ? (
        <Button variant="danger" title={t("common.delete")} onPress={handleDelete} />
      ) : null}
    </Screen>
  );
}

/** Edits the break `id`, or adds one from `date`, for `eventId` if given. */
export default function BreakFormScreen() {
  const { t } = useText();
  const { id, date, eventId } = useLocalSearchParams();
  const { breaks } = useFamilyData();
  const today = useToday();
  const pause = id ? findRecord(breaks, id) : { from: isDate(date) ? date : today, eventId };
  return pause ? <BreakForm pause={pause} /> : <GoneScreen title={t("breaks.edit")} />;
}
