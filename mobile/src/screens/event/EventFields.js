import { findRecord } from "@family-planner/core";
import { router } from "expo-router";
import { memo, useEffect, useRef } from "react";
import { useController, useWatch } from "react-hook-form";
import { ChoiceField, TextField } from "@/components/form";
import LocationField from "@/components/map/LocationField";
import { AfterFirstPaint, Card, Chip } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import RideFields from "./RideFields";
import WhenCard from "./WhenCard";

const KINDS = ["academy", "ride", "school", "other"];

function AcademyChoice({ form }) {
  const { t } = useText();
  const today = useToday();
  const academies = useRecords("academies");
  const chosenId = useWatch({ control: form.control, name: "academyId" });
  const knownBeforeAdding = useRef(null);

  // An academy's name is the title until the person types their own.
  const nameAfter = (academyId) => {
    const title = form.getValues("title").trim();
    const academy = findRecord(academies, academyId);
    if (academy && (!title || academies.some(({ name }) => name === title))) {
      form.setValue("title", academy.name, { shouldDirty: true, shouldValidate: true });
    }
  };
  const handleAdd = () => {
    knownBeforeAdding.current = academies;
    router.push("/academy/add");
  };
  useEffect(() => {
    const known = knownBeforeAdding.current;
    const added = known && academies.find(({ id }) => !findRecord(known, id));
    if (!added) return;
    knownBeforeAdding.current = null;
    form.setValue("academyId", added.id, { shouldDirty: true });
    nameAfter(added.id);
  });

  const options = academies
    .filter(({ id, leftOn }) => id === chosenId || !(leftOn && leftOn <= today))
    .map(({ id, name }) => ({ value: id, title: name }));
  return (
    <ChoiceField
      control={form.control}
      name="academyId"
      label={t("event.academy")}
      options={options.length ? [...options, { value: null, title: t("event.noAcademy") }] : []}
      onChosen={nameAfter}
    >
      <Chip title={`+ ${t("event.addAcademy")}`} onPress={handleAdd} />
    </ChoiceField>
  );
}

function Location({ control }) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name: "location" });
  return (
    <Card>
      <LocationField
        label={t("event.location")}
        value={field.value}
        error={fieldState.error}
        onChange={field.onChange}
      />
    </Card>
  );
}

/** `followed` names the class that a ride belongs to. Other props go to WhenCard. */
export default memo(function EventFields({ form, isNew, followed, ...when }) {
  const { t } = useText();
  const { control } = form;
  const children = useRecords("children");
  const [kind, childIds] = useWatch({ control, name: ["kind", "childId"] });
  const sharesCar = kind === "ride" && childIds.length > 1;
  const keepOnlyLast = (ids) =>
    isNew || form.setValue("childId", ids.length ? ids.slice(-1) : childIds);

  return (
    <>
      <Card>
        <ChoiceField
          multiple
          control={control}
          name="childId"
          label={t("event.child")}
          hint={sharesCar ? t("event.oneCar") : undefined}
          options={children.map(({ id, name, color }) => ({ value: id, title: name, color }))}
          onChosen={keepOnlyLast}
        />
        {followed || kind === "makeup" ? null : (
          <ChoiceField
            control={control}
            name="kind"
            label={t("event.kind")}
            options={KINDS.map((value) => ({ value, title: t(`common.kind.${value}`) }))}
          />
        )}
        {followed || kind === "school" || kind === "other" ? null : <AcademyChoice form={form} />}
        <TextField
          control={control}
          name="title"
          label={t("event.title")}
          placeholder={t(`event.example.${kind}`)}
        />
      </Card>
      <AfterFirstPaint>
        <WhenCard
          control={control}
          note={followed && t("event.follows", { title: followed })}
          {...when}
        />
        {kind === "ride" ? <RideFields control={control} /> : null}
        <Location control={control} />
      </AfterFirstPaint>
    </>
  );
});
