import { field, moveClass } from "@family-planner/core";
import * as z from "zod";
import { DateField, FieldPair, TimeField, useCheckedForm } from "@/components/form";
import { Button, Sheet } from "@/components/ui";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

const schema = z
  .object({ date: field.date, start: field.time, end: field.time })
  .check(field.endsAfterStart);

/** Moves one class of a series, with its rides and that day's drivers. */
export default function MoveSheet({ item, date, onClose }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const { control, handleSubmit } = useCheckedForm(
    schema.check(field.rule("date", t("event.move.sameDay"), (moved) => moved.date !== date)),
    { date: "", start: item.start, end: item.end },
  );
  const handleMove = handleSubmit((moved) => {
    saveWithUndo(moveClass(data, planner, item, date, moved), t("event.move.done"));
    onClose();
  });
  return (
    <Sheet title={t("event.action.move")} onClose={onClose}>
      <DateField
        control={control}
        name="date"
        label={t("event.move.date")}
        hint={t("event.actionHint.move")}
      />
      <FieldPair>
        <TimeField control={control} name="start" label={t("event.start")} />
        <TimeField control={control} name="end" after="start" label={t("event.end")} />
      </FieldPair>
      <Button title={t("event.move.confirm")} onPress={handleMove} />
    </Sheet>
  );
}
