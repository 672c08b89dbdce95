import { LAST_MINUTE, problemsOn } from "@family-planner/core";
import { useMemo } from "react";
import { usePlanner } from "./useFamily";
import { useNow } from "./useNow";

/** A date's problems that are still to come at `now`, a value of `useNow`. */
export function problemsAhead(planner, date, { today, minutes }) {
  if (date === today) return problemsOn(planner, date, minutes);
  return problemsOn(planner, date, date < today ? LAST_MINUTE : 0);
}

/** It renders again each minute, so a screen that is left open also sees the plan end. */
export default function useProblems(date) {
  const planner = usePlanner();
  const now = useNow();
  return useMemo(() => (date ? problemsAhead(planner, date, now) : []), [planner, date, now]);
}
