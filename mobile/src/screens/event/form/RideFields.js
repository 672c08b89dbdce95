import { NONE, RIDE_MODES, weekdayName } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { ChoiceField, SwitchField, TextField } from "@/components/form";
import { mondayFirst } from "@/components/schedule/scheduleText";
import { Card } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { ANCHORS, rideTitle } from "./classRides";
import { everyWeekday, ONCE } from "./formValues";
import useDrivers from "./useDrivers";

const TOUCHED = { shouldDirty: true };

export default function RideFields({
  form: { control, setValue, getValues, formState },
  lesson,
  from,
}) {
  const { t, language } = useText();
  const { plus } = useMe();
  const driversOn = useDrivers(control, from);
  const [mode, repeat, weekdays, driversDiffer, tripId] = useWatch({
    control,
    name: ["mode", "repeat", "weekdays", "driversDiffer", "tripId"],
  });
  const mayDiffer = repeat !== ONCE && (weekdays.length > 1 || driversDiffer);
  const role = mode === "car" ? "driver" : "escort";
  const optionsOn = (weekday, nobody) => [
    ...driversOn(weekday).map(({ id, name, mark }) => ({ value: id, title: mark(name) })),
    { value: nobody, title: t("event.nobody") },
  ];

  // A shuttle or a walk needs no adult, so the driver does not become an escort unasked.
  const handleMode = (chosen) => {
    if (chosen === mode || ![chosen, mode].includes("car")) return;
    const titleBy = (way, anchor) => lesson && rideTitle({ anchor, mode: way }, lesson.title, t);
    const anchor = ANCHORS.find((end) => titleBy(mode, end) === getValues("title"));
    if (anchor) setValue("title", titleBy(chosen, anchor), TOUCHED);
    const before = formState.defaultValues;
    const isBack = (chosen === "car") === (before.mode === "car");
    setValue("driverMemberId", isBack ? before.driverMemberId : null, TOUCHED);
    setValue("driversDiffer", isBack && before.driversDiffer, TOUCHED);
  };
  const startFromUsual = (differ) => {
    if (!differ || formState.defaultValues.driversDiffer) return;
    const usual = getValues("driverMemberId") ?? NONE;
    setValue(
      "driversByWeekday",
      everyWeekday(() => usual),
      TOUCHED,
    );
  };

  return (
    <Card>
      <ChoiceField
        control={control}
        name="mode"
        label={t("event.mode")}
        options={RIDE_MODES.map((value) => ({ value, title: t(`common.mode.${value}`) }))}
        onChosen={handleMode}
      />
      {mayDiffer && driversDiffer ? (
        mondayFirst(weekdays).map((weekday) => (
          <ChoiceField
            key={weekday}
            control={control}
            name={`driversByWeekday.${weekday}`}
            label={weekdayName(weekday, language, "long")}
            options={optionsOn(weekday, NONE)}
          />
        ))
      ) : (
        <ChoiceField
          control={control}
          name="driverMemberId"
          label={t(`event.${role}`)}
          options={optionsOn(undefined, null)}
        />
      )}
      {mayDiffer ? (
        <SwitchField
          control={control}
          name="driversDiffer"
          label={t("event.driversDiffer")}
          onChosen={startFromUsual}
        />
      ) : null}
      {tripId ? (
        <SwitchField control={control} name="sharesCar" label={t("event.sharesCar")} />
      ) : null}
      <TextField
        control={control}
        name="travelMinutes"
        label={t("event.travel")}
        hint={t(plus ? "event.travelHint" : "event.travelHintFree")}
        placeholder="0"
        inputMode="numeric"
      />
    </Card>
  );
}
