import { addDays, busyTimeFallsOn, datesBetween, formatDate } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import {
  ChoiceField,
  DateField,
  FieldPair,
  SwitchField,
  TimeField,
  WeekdaysField,
} from "@/components/form";
import { Card, Text } from "@/components/ui";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import DayRange from "./DayRange";

const FREEABLE_DATES = 10;
const FREEABLE_WITHIN_DAYS = 70;

export function Hours({ control }) {
  const { t } = useText();
  const [allDay, start, end, overnight] = useWatch({
    control,
    name: ["allDay", "start", "end", "overnight"],
  });
  const endsFirst = Boolean(end) && end < start;
  return (
    <>
      <SwitchField control={control} name="allDay" label={t("busy.allDayLabel")} />
      {allDay ? null : (
        <FieldPair>
          <TimeField control={control} name="start" label={t("busy.start")} />
          <TimeField
            control={control}
            name="end"
            after="start"
            literal={overnight}
            label={t("busy.end")}
          />
        </FieldPair>
      )}
      {!allDay && (endsFirst || overnight) ? (
        <SwitchField
          control={control}
          name="overnight"
          label={t("busy.overnight")}
          hint={t("busy.overnightHint")}
        />
      ) : null}
    </>
  );
}

export function AwayFields({ form, date }) {
  const { t, language } = useText();
  const { control } = form;
  return (
    <Card>
      <Text variant="caption">
        {t("busy.tapDays", { month: formatDate(date, language, "month") })}
      </Text>
      <DayRange form={form.stable} near={date} />
      <DateField control={control} name="from" label={t("busy.from")} />
      <DateField control={control} name="to" label={t("busy.to")} hint={t("busy.oneDay")} />
      <Hours control={control} />
    </Card>
  );
}

export function WeeklyFields({ form: { control } }) {
  const { t } = useText();
  return (
    <>
      <Card>
        <WeekdaysField control={control} name="weekdays" label={t("busy.weekdays")} />
        <Hours control={control} />
        <SwitchField control={control} name="onHolidays" label={t("busy.onHolidays")} />
      </Card>
      <Card>
        <DateField control={control} name="from" label={t("busy.optionalFrom")} />
        <DateField control={control} name="to" label={t("busy.optionalTo")} />
      </Card>
    </>
  );
}

/** The next dates of a stored busy time, from `date` on, and those already freed. */
export function FreeDates({ control, busyTime, date }) {
  const { t, language } = useText();
  const today = useToday();
  const first = busyTime.from > date ? busyTime.from : date;
  const next = datesBetween(first, addDays(first, FREEABLE_WITHIN_DAYS))
    .filter((day) => busyTimeFallsOn(busyTime, day))
    .slice(0, FREEABLE_DATES);
  const freed = (busyTime.freeDates ?? []).filter((day) => day >= today);
  const dates = [...new Set([...freed, ...next])].sort();
  if (dates.length < 2 && freed.length === 0) return null;
  return (
    <Card>
      <ChoiceField
        multiple
        control={control}
        name="freeDates"
        label={t("busy.freeDates")}
        options={dates.map((value) => ({ value, title: formatDate(value, language) }))}
      />
    </Card>
  );
}
