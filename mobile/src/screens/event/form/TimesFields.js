import { weekdayName } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { FieldPair, SwitchField, TimeField } from "@/components/form";
import { mondayFirst } from "@/components/schedule/scheduleText";
import { useRecord } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { everyWeekday, ONCE } from "./formValues";

const TOUCHED = { shouldDirty: true };
const AFTER_LUNCH = "13:00";

function Span({ control, path = "", day = "", startHint }) {
  const { t } = useText();
  const label = (name) => `${day} ${t(`event.${name}`)}`.trim();
  return (
    <FieldPair>
      <TimeField control={control} name={`${path}start`} label={label("start")} hint={startHint} />
      <TimeField
        control={control}
        name={`${path}end`}
        after={`${path}start`}
        label={label("end")}
      />
    </FieldPair>
  );
}

/** A ride that `follows` a class gets its time on each weekday from the class. */
export default function TimesFields({
  form: { control, setValue, getValues, formState },
  follows,
}) {
  const { t, language } = useText();
  const [repeat, weekdays, timesDiffer, kind, childIds, atDismissal] = useWatch({
    control,
    name: ["repeat", "weekdays", "timesDiffer", "kind", "childId", "startsAtDismissal"],
  });
  const child = useRecord("children", childIds[0]);
  const mayDiffer = !follows && repeat !== ONCE && (weekdays.length > 1 || timesDiffer);
  const isAtSchool = kind === "school" && Boolean(child?.schoolCode);
  const startHint = isAtSchool && atDismissal ? t("event.startWithoutSchool") : undefined;

  const startFromUsual = (differ) => {
    if (!differ || formState.defaultValues.timesDiffer) return;
    const { start, end } = getValues();
    setValue(
      "timesByWeekday",
      everyWeekday(() => ({ start, end })),
      TOUCHED,
    );
  };
  const fillStart = () => getValues("start") || setValue("start", AFTER_LUNCH, TOUCHED);

  return (
    <>
      {isAtSchool ? (
        <SwitchField
          control={control}
          name="startsAtDismissal"
          label={t("event.startsAtDismissal")}
          onChosen={fillStart}
        />
      ) : null}
      {mayDiffer && timesDiffer ? (
        mondayFirst(weekdays).map((weekday) => (
          <Span
            key={weekday}
            control={control}
            path={`timesByWeekday.${weekday}.`}
            day={weekdayName(weekday, language, "long")}
            startHint={startHint}
          />
        ))
      ) : (
        <Span control={control} startHint={startHint} />
      )}
      {mayDiffer ? (
        <SwitchField
          control={control}
          name="timesDiffer"
          label={t("event.timesDiffer")}
          onChosen={startFromUsual}
        />
      ) : null}
    </>
  );
}
