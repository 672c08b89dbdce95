import {
  changedFields,
  editEvent,
  editScopes,
  formatDate,
  editValues,
  segmentsOf,
} from "@family-planner/core";
import { useCallback, useMemo, useState } from "react";
import { itemTitle } from "@/components/day";
import { useCheckedForm, useLeaveGuard } from "@/components/form";
import { Button, GoneScreen, Screen } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import DraftOverlap from "./DraftOverlap";
import EventFields from "./EventFields";
import { eventFormSchema, valuesOf } from "./formValues";
import ScopeSheet from "./ScopeSheet";
import showFirstError from "./showFirstError";
import useLinkedItem from "./useLinkedItem";

function EditEventForm({ item, date }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const today = useToday();
  const segments = segmentsOf(data, item.eventId);
  const opened = useMemo(() => {
    const values = valuesOf(editValues(data, item, date), { date, today });
    return { values, fields: eventFormSchema.parse(values) };
  }, [data, item, date, today]);
  const form = useCheckedForm(eventFormSchema, opened.values);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [asking, setAsking] = useState(null);
  const lesson = item.forEventId && planner.item(item.forEventId, date);

  const draftChanges = useCallback(
    (fields) =>
      editEvent(data, planner, {
        item,
        date,
        scope: "all",
        fields: changedFields(opened.fields, fields),
      }),
    [data, planner, item, date, opened],
  );
  const save = (scope, fields) => {
    setAsking(null);
    saveWithUndo(editEvent(data, planner, { item, date, scope, fields }), t("common.saved"));
    leave();
  };
  const handleSave = form.handleSubmit((entered) => {
    const fields = changedFields(opened.fields, entered);
    const scopes = editScopes(item.event, fields).filter((scope) =>
      ["day", "from", "all"].includes(scope),
    );
    if (Object.keys(fields).length === 0) leave();
    else if (item.event.date) save("all", fields);
    else setAsking({ scopes, fields });
  }, showFirstError);

  return (
    <Screen
      back
      title={t("event.editTitle")}
      subtitle={formatDate(date, language)}
      footer={
        <>
          <DraftOverlap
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
        form={form}
        followed={lesson && itemTitle(lesson, t)}
        fixedRepeat={!item.event.date || item.kind === "makeup"}
        fixedStart={segments.length > 1}
      />
      {asking ? (
        <ScopeSheet
          title={t("event.changeWhich")}
          date={date}
          scopes={asking.scopes}
          onChoose={(scope) => save(scope, asking.fields)}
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
