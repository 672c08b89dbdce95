import { activeMembers, NONE, RIDE_MODES, weekdayName } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { ChoiceField, MONDAY_FIRST, SwitchField, TextField } from "@/components/form";
import { Card } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";

export default function RideFields({ control }) {
  const { t, language } = useText();
  const { plus } = useMe();
  const drivers = activeMembers(useRecords("members"), plus).map(({ id, displayName }) => ({
    value: id,
    title: displayName,
  }));
  const [mode, repeat, weekdays, driversDiffer, tripId] = useWatch({
    control,
    name: ["mode", "repeat", "weekdays", "driversDiffer", "tripId"],
  });
  const mayDiffer = repeat === "weekly" && (weekdays.length > 1 || driversDiffer);
  const nobody = t("event.nobody");

  return (
    <Card>
      <ChoiceField
        control={control}
        name="mode"
        label={t("event.mode")}
        options={RIDE_MODES.map((value) => ({ value, title: t(`common.mode.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="driverMemberId"
        label={t(mode === "car" ? "event.driver" : "event.escort")}
        options={[...drivers, { value: null, title: nobody }]}
      />
      {mayDiffer ? (
        <SwitchField control={control} name="driversDiffer" label={t("event.driversDiffer")} />
      ) : null}
      {MONDAY_FIRST.filter(
        (weekday) => mayDiffer && driversDiffer && weekdays.includes(weekday),
      ).map((weekday) => (
        <ChoiceField
          key={weekday}
          control={control}
          name={`driverOn.${weekday}`}
          label={weekdayName(weekday, language, "long")}
          options={[
            { value: null, title: t("event.usualDriver") },
            ...drivers,
            { value: NONE, title: nobody },
          ]}
        />
      ))}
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
