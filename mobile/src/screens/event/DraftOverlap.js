import {
  applyChanges,
  createPlanner,
  formatDate,
  overlapHeadline,
  overlapParams,
  seriesIdOf,
  upcomingOverlaps,
} from "@family-planner/core";
import { useDeferredValue, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { eventFormSchema } from "./formValues";

function firstOverlap(data, plus, changes, eventId, from) {
  const draft = applyChanges(data, changes);
  const changedIds = changes.map(
    ({ id, fields }) => fields.eventId ?? seriesIdOf({ id, ...fields }),
  );
  const ids = [eventId, ...changedIds];
  const overlap = upcomingOverlaps(draft, createPlanner({ ...draft, plus }), from).find(
    ({ items }) =>
      items.some((item) => ids.includes(item.eventId) || ids.includes(item.forEventId)),
  );
  return overlap && overlapParams(draft, overlap);
}

/** Warns while the form is being filled. `changesFor(fields, values)` is what Save would do. */
export default function DraftOverlap({ control, changesFor, eventId, from }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { plus } = useMe();
  const values = useDeferredValue(useWatch({ control }), null);

  const overlap = useMemo(() => {
    if (!values) return null;
    const title = values.title.trim() || t(`common.kind.${values.kind}`);
    const { data: fields } = eventFormSchema.safeParse({ ...values, title });
    return (
      fields && firstOverlap(data, plus, changesFor(fields, values), eventId, fields.date ?? from)
    );
  }, [values, data, plus, changesFor, eventId, from, t]);

  if (!overlap) return null;
  return (
    <Banner
      testID="draft-overlap"
      aria-live="polite"
      tone={overlap.kind === "estimated" ? "warning" : "danger"}
      title={overlapHeadline(overlap, language)}
      message={`${formatDate(overlap.date, language)} · ${t("event.canStillSave")}`}
    />
  );
}
