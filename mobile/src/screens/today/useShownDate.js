import { isDate } from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useToday } from "@/hooks/useNow";

/** The day on the clock. A chosen day lasts until Korean midnight; then it is today again. */
export default function useShownDate() {
  const today = useToday();
  const { date: linked } = useLocalSearchParams();
  const [choice, setChoice] = useState(null);
  const [seenLink, setSeenLink] = useState(undefined);
  const setDate = (date) => isDate(date) && setChoice({ date, madeOn: today });

  if (linked !== seenLink) {
    setSeenLink(linked);
    setDate(linked);
  }

  // The link is dropped on moving away from its day, so that following it again works.
  const date = choice?.madeOn === today ? choice.date : today;
  useEffect(() => {
    if (linked && linked !== date) router.setParams({ date: undefined });
  }, [linked, date]);

  return { date, today, setDate };
}
