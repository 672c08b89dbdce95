import { changedFields, isSameValue } from "@family-planner/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo, useRef } from "react";
import { useForm } from "react-hook-form";
import { ignoreSecondTap } from "@/components/ui";

const KEEP_TYPING = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

/** Values that are not valid as they stand, such as a new record's, count as changed throughout. */
export function changedSince(schema, stored, checked) {
  const { data: before } = schema.safeParse(stored);
  return before ? changedFields(before, checked) : checked;
}

/**
 * Every form in the app, checked by a schema of core's, as on the server. Pass `stored` afresh on
 * each render: fields that the person has not touched follow it. `handleSubmit(save)` ignores a
 * second tap and calls `save(values, changed)`, where `changed` holds only what they changed.
 * The form renders its owner again right after mounting, which is why the fields are memoised.
 * Give a memoised group of them `stable`, the part of the form that seldom changes.
 */
export default function useCheckedForm(schema, stored) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: stored });
  const shown = useRef(stored);
  const submitting = useRef(false);

  useEffect(() => {
    if (isSameValue(shown.current, stored)) return;
    shown.current = stored;
    form.reset(stored, KEEP_TYPING);
  });

  const handleSubmit = (save, onInvalid) => async () => {
    if (submitting.current) return;
    submitting.current = true;
    const submit = form.handleSubmit((values) => {
      ignoreSecondTap();
      return save(values, changedSince(schema, shown.current, values));
    }, onInvalid);
    await submit().finally(() => (submitting.current = false));
  };

  const { control, getValues, setValue } = form;
  const { defaultValues, isSubmitted } = form.formState;
  const stable = useMemo(
    () => ({ control, getValues, setValue, formState: { defaultValues, isSubmitted } }),
    [control, getValues, setValue, defaultValues, isSubmitted],
  );

  return { ...form, handleSubmit, stable };
}
