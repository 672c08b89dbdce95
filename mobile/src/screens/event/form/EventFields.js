import { memo } from "react";
import { useController, useWatch } from "react-hook-form";
import { ChoiceField, DateField, TextField } from "@/components/form";
import LocationField from "@/components/map/LocationField";
import { AfterFirstPaint, Card } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import AcademyFields from "./AcademyFields";
import ClassRideFields from "./ClassRideFields";
import { ANCHORS } from "./classRides";
import { hasAcademy, ONCE } from "./formValues";
import RideFields from "./RideFields";
import WhenCard from "./WhenCard";

const KINDS = ["academy", "ride", "school", "other"];

function WhatCard({ form, isNew, lesson }) {
  const { t } = useText();
  const { control, setValue } = form;
  const children = useRecords("children");
  const [kind, childIds, academyName] = useWatch({
    control,
    name: ["kind", "childId", "academyName"],
  });
  const keepOnlyLast = (ids) =>
    isNew || setValue("childId", ids.length ? ids.slice(-1) : childIds, { shouldDirty: true });

  return (
    <Card>
      {lesson && !isNew ? null : (
        <ChoiceField
          multiple
          control={control}
          name="childId"
          label={t("event.child")}
          hint={
            childIds.length > 1 ? t(kind === "ride" ? "event.oneCar" : "event.forEach") : undefined
          }
          options={children.map(({ id, name, color }) => ({ value: id, title: name, color }))}
          onChosen={keepOnlyLast}
        />
      )}
      {lesson || kind === "makeup" ? null : (
        <ChoiceField
          control={control}
          name="kind"
          label={t("event.kind")}
          options={KINDS.map((value) => ({ value, title: t(`common.kind.${value}`) }))}
        />
      )}
      {!lesson && hasAcademy(kind) ? (
        <AcademyFields form={form} mayAdd={kind === "academy"} />
      ) : null}
      <TextField
        control={control}
        name="title"
        label={t("event.title")}
        placeholder={(kind === "academy" && academyName.trim()) || t(`event.example.${kind}`)}
      />
    </Card>
  );
}

function MoreCard({ control, hasFirstDay }) {
  const { t } = useText();
  const repeats = useWatch({ control, name: "repeat" }) !== ONCE;
  const { field, fieldState } = useController({ control, name: "location" });
  return (
    <Card>
      <TextField
        control={control}
        name="memo"
        label={t("event.memo")}
        placeholder={t("event.memoExample")}
      />
      {repeats && hasFirstDay ? (
        <DateField control={control} name="startsOn" label={t("event.startsOn")} />
      ) : null}
      {repeats ? (
        <DateField control={control} name="endsOn" upcoming label={t("event.endsOn")} />
      ) : null}
      <LocationField
        label={t("event.location")}
        value={field.value}
        error={fieldState.error}
        onChange={field.onChange}
      />
    </Card>
  );
}

/**
 * `lesson` (`{ title, weekdays, isOnce }`) is the class that a ride belongs to, and `from` the date
 * from which drivers' busy times are looked up.
 */
export default memo(function EventFields({ form, isNew, lesson, from, hasFirstDay = true }) {
  const kind = useWatch({ control: form.control, name: "kind" });
  return (
    <>
      <WhatCard form={form} isNew={isNew} lesson={lesson} />
      <WhenCard form={form} isNew={isNew} lesson={lesson} />
      {kind === "ride" ? <RideFields form={form} lesson={lesson} from={from} /> : null}
      <AfterFirstPaint>
        {isNew && kind !== "ride"
          ? ANCHORS.map((anchor) => (
              <ClassRideFields key={anchor} form={form} anchor={anchor} from={from} />
            ))
          : null}
        <MoreCard control={form.control} hasFirstDay={hasFirstDay} />
      </AfterFirstPaint>
    </>
  );
});
