import { changeDay, recordSchemas } from "@family-planner/core";
import { FieldPair, TimeField, useCheckedForm } from "@/components/form";
import { Button, Sheet } from "@/components/ui";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

/** School's hours for one day, such as an early dismissal. An empty field keeps the usual time. */
export default function DayTimesSheet({ item: { eventId, start, end }, date, onClose }) {
  const { t } = useText();
  const { control, handleSubmit } = useCheckedForm(recordSchemas.exceptions, {
    eventId,
    date,
    start,
    end,
  });
  const handleSave = handleSubmit((_times, changed) => {
    saveWithUndo([changeDay(eventId, date, changed)], t("common.saved"));
    onClose();
  });
  return (
    <Sheet title={t("event.school.changeHours")} onClose={onClose}>
      <FieldPair>
        <TimeField control={control} name="start" morning label={t("event.start")} />
        <TimeField control={control} name="end" after="start" label={t("event.end")} />
      </FieldPair>
      <Button title={t("common.save")} onPress={handleSave} />
    </Sheet>
  );
}
