import {
  applyChanges,
  createPlanner,
  formatDate,
  problemHeadline,
  problemParams,
  seriesIdOf,
  upcomingProblems,
} from "@family-planner/core";
import { useDeferredValue, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { eventFormSchema } from "./formValues";

function firstProblem(data, plus, changes, eventId, from) {
  const draft = applyChanges(data, changes);
  const changedIds = changes.map(
    ({ id, fields }) => fields.eventId ?? seriesIdOf({ id, ...fields }),
  );
  const ids = [eventId, ...changedIds];
  const problem = upcomingProblems(draft, createPlanner({ ...draft, plus }), from).find(
    ({ items }) =>
      items.some((item) => ids.includes(item.eventId) || ids.includes(item.forEventId)),
  );
  return problem && { ...problemParams(draft, problem), estimated: problem.estimated };
}

/** Warns while the form is being filled. `changesFor(checked, values)` is what Save would do. */
export default function DraftProblem({ control, changesFor, eventId, from }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { plus } = useMe();
  const values = useDeferredValue(useWatch({ control }));

  const problem = useMemo(() => {
    const title =
      values.title.trim() || values.academyName.trim() || t(`common.kind.${values.kind}`);
    const { data: checked } = eventFormSchema.safeParse({ ...values, title });
    return (
      checked &&
      firstProblem(data, plus, changesFor(checked, values), eventId, checked.date ?? from)
    );
  }, [values, data, plus, changesFor, eventId, from, t]);

  if (!problem) return null;
  return (
    <Banner
      testID="draft-overlap"
      aria-live="polite"
      tone={problem.estimated ? "warning" : "danger"}
      title={problemHeadline(problem, language)}
      message={`${formatDate(problem.date, language)} · ${t("event.canStillSave")}`}
    />
  );
}
