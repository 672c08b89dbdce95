import { parseNumber, weekdayName } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { ChoiceField, SwitchField, TextField } from "@/components/form";
import { mondayFirst } from "@/components/schedule/scheduleText";
import { Card } from "@/components/ui";
import { useText } from "@/i18n";
import { carOf } from "./classRides";
import { everyWeekday, ONCE } from "./formValues";
import useDrivers from "./useDrivers";

/** How the child gets to a new class (`anchor` "start") or back ("end"), in one tap. */
export default function ClassRideFields({ form: { control, setValue }, anchor, from }) {
  const { t, language } = useText();
  const name = `rides.${anchor}`;
  const [ride, repeat, weekdays] = useWatch({ control, name: [name, "repeat", "weekdays"] });
  const minutes = parseNumber(ride.minutes);
  const driversOn = useDrivers(control, from, ({ startMinute, endMinute }) =>
    anchor === "start"
      ? { startMinute: startMinute - minutes, endMinute: startMinute }
      : { startMinute: endMinute, endMinute: endMinute + minutes },
  );
  const optionsOn = (weekday) => [
    { value: null, title: t("event.noRide") },
    ...["shuttle", "walk"].map((value) => ({ value, title: t(`common.mode.${value}`) })),
    ...driversOn(weekday).map(({ id, name: driver, mark }) => ({
      value: carOf(id),
      title: mark(t("common.item.drives", { name: driver })),
    })),
    { value: "car", title: t("event.driverUndecided") },
  ];
  const label = t(`event.getting.${anchor}`);
  const mayDiffer = repeat !== ONCE && weekdays.length > 1;
  const differs = mayDiffer && ride.differs;

  return (
    <Card>
      {differs ? (
        mondayFirst(weekdays).map((weekday) => (
          <ChoiceField
            key={weekday}
            control={control}
            name={`${name}.byWeekday.${weekday}`}
            label={`${label} · ${weekdayName(weekday, language, "long")}`}
            options={optionsOn(weekday)}
          />
        ))
      ) : (
        <ChoiceField control={control} name={`${name}.by`} label={label} options={optionsOn()} />
      )}
      {(ride.by || differs) && mayDiffer ? (
        <SwitchField
          control={control}
          name={`${name}.differs`}
          label={t(`event.gettingDiffers.${anchor}`)}
          onChosen={() =>
            setValue(
              `${name}.byWeekday`,
              everyWeekday(() => ride.by),
              { shouldDirty: true },
            )
          }
        />
      ) : null}
      {ride.by || differs ? (
        <TextField
          control={control}
          name={`${name}.minutes`}
          label={t(`event.gettingMinutes.${anchor}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : null}
    </Card>
  );
}
