import {
  absenceStatus,
  bookMakeup,
  formatDate,
  formatSpan,
  makeupFor,
  makeupSlots,
  makeupTimeSchema,
} from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { useCheckedForm, useLeaveGuard } from "@/components/form";
import { CappedList, GoneScreen, Row, Screen, Section, Text } from "@/components/ui";
import { useFamilyData, usePlanner, useRecord } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { missedText, SettledCard } from "./AbsenceCards";
import TypedTimeForm from "./TypedTimeForm";
import useLesson from "./useLesson";

function Choices({ absence, lesson }) {
  const text = useText();
  const { t, language } = text;
  const data = useFamilyData();
  const { now, today } = useNow();
  const slots = makeupSlots(data, usePlanner(), lesson, now);
  const schema = makeupTimeSchema(lesson, today);
  const form = useCheckedForm(schema, {
    date: today,
    start: "",
    end: "",
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const handleBook = (slot) => {
    const when = `${formatDate(slot.date, language)} ${slot.start}`;
    saveWithUndo([bookMakeup(data, absence, lesson, slot)], t("makeups.booked", { when }));
    leave(() => router.dismissTo("/makeups"));
  };
  const renderSlot = (slot) => (
    <Row
      key={slot.date + slot.start}
      title={`${formatDate(slot.date, language)} ${formatSpan(slot)}`}
      subtitle={t("makeups.free", { span: formatSpan(slot.gap) })}
      onPress={() => handleBook(slot)}
    />
  );

  return (
    <>
      <Text>{missedText(lesson, text)}</Text>
      <Section title={t("makeups.suggested")}>
        {slots.length === 0 ? <Text>{t("makeups.noGaps")}</Text> : null}
        <CappedList items={slots} initial={6} renderItem={renderSlot} />
      </Section>
      <Section title={t("makeups.typed")}>
        <TypedTimeForm form={form} schema={schema} lesson={lesson} onBook={handleBook} />
      </Section>
    </>
  );
}

export default function ScheduleMakeupScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams();
  const data = useFamilyData();
  const { today } = useNow();
  const absence = useRecord("absences", id);
  const child = useRecord("children", absence?.childId);
  const lesson = useLesson(absence);
  const title = t("makeups.scheduleTitle");
  if (!lesson || !child) return <GoneScreen title={title} />;

  // The other parent may book it while this screen is open.
  const makeup = makeupFor(absence, data);
  return (
    <Screen back title={title} subtitle={`${child.name} · ${lesson.title}`}>
      {makeup ? (
        <SettledCard
          absence={absence}
          makeup={makeup}
          status={absenceStatus(absence, data, today)}
        />
      ) : (
        <Choices absence={absence} lesson={lesson} />
      )}
    </Screen>
  );
}
