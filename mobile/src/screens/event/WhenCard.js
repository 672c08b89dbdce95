import { useWatch } from "react-hook-form";
import { ChoiceField, DateField, FieldPair, TimeField, WeekdaysField } from "@/components/form";
import { Card, Text } from "@/components/ui";
import { useText } from "@/i18n";

/** `fixedRepeat` hides the choice of weekly or once, and `fixedStart` the first day. */
export default function WhenCard({ control, fixedRepeat, fixedStart, note }) {
  const { t } = useText();
  const repeat = useWatch({ control, name: "repeat" });
  const repeats = ["weekly", "once"].map((value) => ({ value, title: t(`event.${value}`) }));
  return (
    <Card>
      <FieldPair>
        <TimeField control={control} name="start" label={t("event.start")} />
        <TimeField control={control} name="end" after="start" label={t("event.end")} />
      </FieldPair>
      {note ? <Text variant="caption">{note}</Text> : null}
      {fixedRepeat ? null : (
        <ChoiceField control={control} name="repeat" label={t("event.repeat")} options={repeats} />
      )}
      {repeat === "weekly" ? (
        <>
          <WeekdaysField control={control} name="weekdays" label={t("event.weekdays")} />
          {fixedStart ? null : (
            <DateField control={control} name="startsOn" label={t("event.startsOn")} />
          )}
          <DateField control={control} name="endsOn" label={t("event.endsOn")} />
        </>
      ) : (
        <DateField control={control} name="date" label={t("event.date")} />
      )}
    </Card>
  );
}
