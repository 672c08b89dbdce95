import { addDays, endClasses, field } from "@family-planner/core";
import * as z from "zod";
import { DateField, useCheckedForm } from "@/components/form";
import { Button, Sheet, Text } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

const schema = z.object({ lastDay: field.date });

export default function EndClassesSheet({ classes, onEnded, onClose }) {
  const { t } = useText();
  const data = useFamilyData();
  const { control, handleSubmit } = useCheckedForm(schema, { lastDay: useToday() });
  const handleEnd = handleSubmit(({ lastDay }) => {
    const eventIds = classes.map(({ eventId }) => eventId);
    saveWithUndo(endClasses(data, eventIds, addDays(lastDay, 1)), t("classes.end.done"));
    onEnded();
  });
  return (
    <Sheet title={t("classes.end.title")} onClose={onClose}>
      <Text>{classes.map(({ event }) => event.title).join(", ")}</Text>
      <DateField
        control={control}
        name="lastDay"
        label={t("classes.end.lastDay")}
        hint={t("classes.end.hint")}
      />
      {classes.some(({ event }) => event.academyId) ? (
        <Text variant="caption">{t("classes.end.tuition")}</Text>
      ) : null}
      <Button variant="danger" title={t("classes.end.confirm")} onPress={handleEnd} />
    </Sheet>
  );
}
