import { addClass, isDate } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { itemTitle } from "@/components/day";
import { useCheckedForm, useLeaveGuard } from "@/components/form";
import { Button, dismissToast, Screen } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import { ridesOf, rideTitle } from "./form/classRides";
import DraftProblem from "./form/DraftProblem";
import EventFields from "./form/EventFields";
import { eventFormSchema } from "./form/formValues";
import showFirstError from "./form/showFirstError";
import { blankValues, nextValues, rideValues } from "./form/startingValues";
import useFollowedClass from "./form/useFollowedClass";

function NewEventForm({ initialValues, link, from, onAddAnother }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const form = useCheckedForm(eventFormSchema, initialValues);
  const leave = useLeaveGuard(form.formState.isDirty);
  const lesson = useFollowedClass(link?.lesson, link?.date);

  const changesFor = useCallback(
    (checked, values, makeId = draftIds()) => {
      const { academyName, rides: _lengths, ...fields } = checked;
      const rides = fields.kind === "ride" ? [] : ridesOf(values.rides, checked, t);
      const entry = { childIds: values.childId, fields, academyName, rides, link };
      return addClass(data, planner, entry, makeId);
    },
    [data, planner, link, t],
  );
  const saveThen = (next) =>
    form.handleSubmit((checked) => {
      const values = form.getValues();
      saveWithUndo(changesFor(checked, values, newId), t("event.saved", checked));
      next(nextValues(values, checked));
    }, showFirstError);

  return (
    <Screen
      back
      title={t(link ? `event.addRide.${link.anchor}` : "event.addTitle")}
      footer={
        <>
          <DraftProblem control={form.control} changesFor={changesFor} from={from} />
          <Button title={t("common.save")} onPress={saveThen(() => leave())} />
        </>
      }
    >
      <EventFields isNew form={form.stable} lesson={lesson} from={from} />
      {link ? null : (
        <Button
          variant="secondary"
          title={t("common.saveAndAdd")}
          onPress={saveThen(onAddAnother)}
        />
      )}
    </Screen>
  );
}

function draftIds() {
  let count = 0;
  return () => `draft${count++}`;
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

  function firstValues() {
    if (!link) return blankValues(params, { date, today }, data);
    const title = itemTitle(lesson, t);
    const ride = {
      title: rideTitle({ anchor, mode: "car" }, title, t),
      driverMemberId: member.id,
    };
    return rideValues(data, link, ride, { date, today });
  }
  const [round, setRound] = useState(() => ({ number: 0, values: firstValues() }));

  // The last event's Undo would cover this form's warning.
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
