import { isDate } from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useToday } from "@/hooks/useNow";

/**
 * The day and the child on the clock. A chosen day lasts until Korean midnight; then it is today
 * again. A link to a day shows every child, since what it is about may be any child's.
 */
export default function useShownDay() {
  const today = useToday();
  const { date: linked } = useLocalSearchParams();
  const [choice, setChoice] = useState(null);
  const [childId, setChildId] = useState(null);
  const [seenLink, setSeenLink] = useState(undefined);
  const setDate = useCallback(
    (date) => isDate(date) && setChoice({ date, madeOn: today }),
    [today],
  );

  if (linked !== seenLink) {
    setSeenLink(linked);
    setDate(linked);
    if (linked) setChildId(null);
  }

  // The link is dropped on moving away from what it showed, so that following it again works.
  const date = choice?.madeOn === today ? choice.date : today;
  useEffect(() => {
    if (linked && (linked !== date || childId)) router.setParams({ date: undefined });
  }, [linked, date, childId]);

  return { date, today, setDate, childId, setChildId };
}
