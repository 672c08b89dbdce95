import { addClass, isDate } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { itemTitle } from "@/components/day";
import { useCheckedForm, useLeaveGuard } from "@/components/form";
import { AfterFirstPaint, Button, dismissToast, Screen } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import DraftOverlap from "./DraftOverlap";
import EventFields from "./EventFields";
import { blankValues, eventFormSchema, remember, rideValues } from "./formValues";
import showFirstError from "./showFirstError";

function NewEventForm({ initialValues, link, from, onAddAnother }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const form = useCheckedForm(eventFormSchema, initialValues);
  const leave = useLeaveGuard(form.formState.isDirty);

  const draftChanges = useCallback(
    (fields, values) => {
      let count = 0;
      return addClass(
        data,
        planner,
        { childIds: values.childId, fields, link },
        () => `draft${count++}`,
      );
    },
    [data, planner, link],
  );
  const saveThen = (next) =>
    form.handleSubmit((fields) => {
      const values = form.getValues();
      saveWithUndo(
        addClass(data, planner, { childIds: values.childId, fields, link }, newId),
        t("event.saved", { title: fields.title }),
      );
      if (!link) remember(values);
      next({ ...values, title: "", academyId: null, location: null, start: fields.end, end: "" });
    }, showFirstError);

  return (
    <Screen
      back
      title={t(link ? `event.addRide.${link.anchor}` : "event.addTitle")}
      footer={
        <>
          <DraftOverlap control={form.control} changesFor={draftChanges} from={from} />
          <Button
            title={t("common.save")}
            busy={form.formState.isSubmitting}
            onPress={saveThen(() => leave())}
          />
        </>
      }
    >
      <EventFields isNew form={form} followed={link && itemTitle(link.lesson, t)} />
      {link ? null : (
        <AfterFirstPaint>
          <Button
            variant="secondary"
            title={t("common.saveAndAdd")}
            onPress={saveThen(onAddAnother)}
          />
        </AfterFirstPaint>
      )}
    </Screen>
  );
}

export default function EventAddScreen() {
  const { t } = useText();
  const params = useLocalSearchParams();
  const data = useFamilyData();
  const { member } = useMe();
  const today = useToday();
  const date = isDate(params.date) ? params.date : today;
  const lesson = usePlanner().item(params.forEventId, date);
  const anchor = params.anchor === "start" ? "start" : "end";
  const link = useMemo(() => lesson && { lesson, anchor, date }, [lesson, anchor, date]);

  const [round, setRound] = useState(() => ({
    number: 0,
    values: link
      ? rideValues(
          link,
          t(`event.rideTitle.${anchor}`, { title: itemTitle(lesson, t) }),
          { date, today },
          member.id,
        )
      : blankValues(params, { date, today }, data),
  }));

  // The last event's Undo would cover this form's overlap warning.
  useEffect(dismissToast, []);

  // A new key gives a fresh form, scrolled to the top.
  return (
    <NewEventForm
      key={round.number}
      initialValues={round.values}
      link={link}
      from={date < today ? date : today}
      onAddAnother={(values) => setRound({ number: round.number + 1, values })}
    />
  );
}
