import { findRecord } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { ChoiceField, TextField } from "@/components/form";
import { academyOptions } from "@/components/schedule/academyOptions";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";

/** One of the family's academies, or with `mayAdd` a new one by its name. */
export default function AcademyFields({
  form: { control, getValues, setValue, formState },
  mayAdd,
}) {
  const { t } = useText();
  const today = useToday();
  const academies = useRecords("academies");
  const chosenId = useWatch({ control, name: "academyId" });

  // An academy's name is the title until the person types their own.
  const nameAfter = (academyId) => {
    const title = getValues("title").trim();
    if (title && !academies.some(({ name }) => name === title)) return;
    const name = findRecord(academies, academyId)?.name ?? "";
    setValue("title", name, { shouldDirty: true, shouldValidate: Boolean(name) });
  };
  const options = academyOptions(academies, formState.defaultValues.academyId, today);

  return (
    <>
      {options.length > 0 ? (
        <ChoiceField
          scroll
          control={control}
          name="academyId"
          label={t("event.academy")}
          options={[
            { value: null, title: t(mayAdd ? "event.otherAcademy" : "event.noAcademy") },
            ...options,
          ]}
          onChosen={nameAfter}
        />
      ) : null}
      {mayAdd && !chosenId ? (
        <TextField
          control={control}
          name="academyName"
          label={t("event.academyName")}
          placeholder={t("academy.nameExample")}
        />
      ) : null}
    </>
  );
}
