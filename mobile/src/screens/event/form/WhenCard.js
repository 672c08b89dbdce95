import { useWatch } from "react-hook-form";
import { weekdaysText } from "@/components/adults/adultText";
import { ChoiceField, DateField, SwitchField, WeekdaysField } from "@/components/form";
import { Card, Chip, Chips, Text } from "@/components/ui";
import { useText } from "@/i18n";
import { ONCE } from "./formValues";
import TimesFields from "./TimesFields";

// Most academies run on one of these.
const USUAL_WEEKDAYS = [
  [1, 3, 5],
  [2, 4],
  [1, 2, 3, 4, 5],
  [1, 3],
  [1, 4],
  [2, 5],
];

function UsualWeekdays({ setValue }) {
  const { language } = useText();
  return (
    <Chips scroll>
      {USUAL_WEEKDAYS.map((weekdays) => (
        <Chip
          key={weekdays.join()}
          quiet
          title={weekdaysText(weekdays, language)}
          onPress={() =>
            setValue("weekdays", weekdays, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </Chips>
  );
}

/** Which repeats a form offers. A series cannot become a single day, nor a make-up a series. */
function repeatsFor({ repeat, kind }, { isNew, lesson }) {
  if (kind === "makeup" || (lesson && (!isNew || lesson.isOnce))) return [];
  if (lesson) return [1, ONCE];
  return [...new Set([1, 2, repeat, ...(isNew ? [ONCE] : [])])];
}

/** `lesson` is the class that a ride follows, with the `weekdays` on which it meets. */
export default function WhenCard({ form, isNew, lesson }) {
  const { t } = useText();
  const { control, getValues, setValue, formState } = form;
  const repeat = useWatch({ control, name: "repeat" });
  const repeats = repeatsFor(formState.defaultValues, { isNew, lesson }).map((value) => ({
    value,
    title: t(`event.repeats.${value === ONCE ? ONCE : Math.min(value, 3)}`, { weeks: value }),
  }));

  // When one weekday replaces another, its row of times or its driver goes along.
  const carryRows = (weekdays) => {
    const before = formState.defaultValues.weekdays;
    const removed = before.filter((weekday) => !weekdays.includes(weekday));
    const added = weekdays.filter((weekday) => !before.includes(weekday));
    if (isNew || removed.length !== 1 || added.length !== 1) return;
    for (const rows of ["timesByWeekday", "driversByWeekday"]) {
      setValue(`${rows}.${added[0]}`, getValues(`${rows}.${removed[0]}`), { shouldDirty: true });
    }
  };

  return (
    <Card>
      {repeats.length > 0 ? (
        <ChoiceField
          control={control}
          name="repeat"
          label={t("event.repeat")}
          hint={
            repeat > 1 && !lesson ? t(isNew ? "event.rhythmNew" : "event.rhythmEdit") : undefined
          }
          options={repeats}
        />
      ) : null}
      {!isNew && !lesson && repeat > 1 ? (
        <SwitchField control={control} name="shiftsWeek" label={t("event.shiftsWeek")} />
      ) : null}
      {repeat === ONCE && !lesson?.isOnce ? (
        <DateField control={control} name="date" label={t("event.date")} />
      ) : null}
      {repeat === ONCE ? null : (
        <WeekdaysField
          control={control}
          name="weekdays"
          label={t("event.weekdays")}
          among={lesson?.weekdays}
          onChosen={carryRows}
        />
      )}
      {isNew && !lesson && repeat !== ONCE ? <UsualWeekdays setValue={setValue} /> : null}
      <TimesFields form={form} follows={Boolean(lesson)} />
      {lesson ? <Text variant="caption">{t("event.follows", lesson)}</Text> : null}
    </Card>
  );
}
