import { parseTime, toClock, toMinutes } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { ChoiceField, DateField, FieldPair, TimeField, WeekdaysField } from "@/components/form";
import { Banner, Card, Text } from "@/components/ui";
import { useText } from "@/i18n";

const DAWN = 6 * 60;
const HALF_DAY = 12 * 60;

/** `fixedRepeat` hides the choice of weekly or once, and `fixedStart` the first day. */
export default function WhenCard({ control, fixedRepeat, fixedStart, note }) {
  const { t } = useText();
  const [repeat, start, end] = useWatch({ control, name: ["repeat", "start", "end"] });
  // "330" is read as 03:30, which is rarely what a parent means. Asked once the start is typed out.
  const from = toMinutes(parseTime(start));
  const beforeDawn = from < DAWN && (start.includes(":") || end !== "");
  const repeats = ["weekly", "once"].map((value) => ({ value, title: t(`event.${value}`) }));
  return (
    <Card>
      <FieldPair>
        <TimeField control={control} name="start" label={t("event.start")} />
        <TimeField control={control} name="end" label={t("event.end")} />
      </FieldPair>
      {beforeDawn ? (
        <Banner
          tone="warning"
          title={t("event.beforeDawn", {
            time: toClock(from),
            afternoon: toClock(from + HALF_DAY),
          })}
        />
      ) : null}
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
