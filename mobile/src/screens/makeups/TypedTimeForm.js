import { clashesWith, formatSpan } from "@family-planner/core";
import { useWatch } from "react-hook-form";
import { itemTitle } from "@/components/day";
import { DateField, FieldPair, TimeField } from "@/components/form";
import { Banner, Button, Card } from "@/components/ui";
import { usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";

/** For a time that the academy has already named. It warns of a clash, and still books. */
export default function TypedTimeForm({ form, schema, lesson, onBook }) {
  const { t } = useText();
  const planner = usePlanner();
  const { control, handleSubmit } = form;
  const typed = schema.safeParse(useWatch({ control }));
  const clashes = typed.success ? clashesWith(planner, lesson.childId, typed.data) : [];
  return (
    <Card>
      <DateField control={control} name="date" label={t("common.date")} />
      <FieldPair>
        <TimeField control={control} name="start" label={t("makeups.start")} />
        <TimeField
          control={control}
          name="end"
          after="start"
          label={t("makeups.end")}
          placeholder={typed.data?.end ?? "--:--"}
        />
      </FieldPair>
      {clashes.length > 0 ? (
        <Banner
          tone="warning"
          title={t("makeups.clash")}
          message={clashes.map((item) => `${itemTitle(item, t)} ${formatSpan(item)}`).join(", ")}
        />
      ) : null}
      <Button title={t("makeups.book")} onPress={handleSubmit(onBook)} />
    </Card>
  );
}
