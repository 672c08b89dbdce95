import {
  academyNamed,
  earliestMakeupDate,
  editEvent,
  editValues,
  field,
  findRecord,
  formatDate,
  segmentsOf,
} from "@family-planner/core";
import { useCallback, useMemo, useState } from "react";
import { changedSince, useCheckedForm, useLeaveGuard } from "@/components/form";
import { Button, GoneScreen, ignoreSecondTap, Screen } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { nextQuestion, QuestionSheet } from "./EditQuestions";
import DraftProblem from "./form/DraftProblem";
import { editedFields } from "./form/editedFields";
import EventFields from "./form/EventFields";
import { eventFormSchema, ONCE, valuesOf } from "./form/formValues";
import showFirstError from "./form/showFirstError";
import useFollowedClass from "./form/useFollowedClass";
import useLinkedItem from "./useLinkedItem";

function schemaFor({ makeupOfAbsenceId, date: bookedOn }, { absences }, today) {
  const absence = findRecord(absences, makeupOfAbsenceId);
  if (!absence) return eventFormSchema;
  const earliest = earliestMakeupDate(absence.date, today);
  const isAllowed = ({ date }) => date === bookedOn || date >= earliest;
  return eventFormSchema.check(field.rule("date", "beforeAbsence", isAllowed));
}

function EditEventForm({ item, date }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const today = useToday();
  const stored = useMemo(
    () => valuesOf(editValues(data, item, date), { date, today }),
    [data, item, date, today],
  );
  const form = useCheckedForm(schemaFor(item.event, data, today), stored);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [asking, setAsking] = useState(null);
  const lesson = useFollowedClass(item.forEventId && planner.item(item.forEventId, date), date);

  const draftChanges = useCallback(
    (checked, values) => {
      const changed = changedSince(eventFormSchema, stored, checked);
      const fields = editedFields({ checked, changed, values }, date);
      return editEvent(data, planner, { item, date, scope: "all", fields });
    },
    [data, planner, item, date, stored],
  );

  /** Asks the next question, or saves. `added` makes a new academy, if one was named. */
  function proceed(answers, added) {
    const edit = { ...answers, item, date };
    const question = nextQuestion(data, planner, edit);
    ignoreSecondTap();
    setAsking(question && { question, edit, added });
    if (question) return;
    saveWithUndo([...added, ...editEvent(data, planner, edit)], t("common.saved"));
    leave();
  }
  const handleSave = form.handleSubmit((checked, changed) => {
    const fields = editedFields({ checked, changed, values: form.getValues() }, date);
    const academy = checked.academyName && academyNamed(data, checked.academyName, newId);
    if (academy) fields.academyId = academy.id;
    if (Object.keys(fields).length === 0) leave();
    else proceed({ fields, scope: stored.repeat === ONCE ? "all" : null }, academy?.changes ?? []);
  }, showFirstError);

  return (
    <Screen
      back
      title={t("event.editTitle")}
      subtitle={formatDate(date, language)}
      footer={
        <>
          <DraftProblem
            control={form.control}
            changesFor={draftChanges}
            eventId={item.eventId}
            from={date}
          />
          <Button title={t("common.save")} onPress={handleSave} />
        </>
      }
    >
      <EventFields
        form={form.stable}
        lesson={lesson}
        from={date}
        hasFirstDay={segmentsOf(data, item.eventId).length === 1}
      />
      {asking ? (
        <QuestionSheet
          question={asking.question}
          edit={asking.edit}
          onAnswer={(answer) => proceed({ ...asking.edit, ...answer }, asking.added)}
          onClose={() => setAsking(null)}
        />
      ) : null}
    </Screen>
  );
}

export default function EventEditScreen() {
  const { t } = useText();
  const { item, date } = useLinkedItem();
  return item?.event ? (
    <EditEventForm item={item} date={date} />
  ) : (
    <GoneScreen title={t("event.editTitle")} />
  );
}
