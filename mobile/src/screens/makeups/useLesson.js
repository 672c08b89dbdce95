import { missedLesson, schoolChildId } from "@family-planner/core";
import { useMemo } from "react";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";

/** What an absence missed, or null if either is gone. School is called "School", as in lists. */
export default function useLesson(absence) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  return useMemo(() => {
    const lesson = absence ? missedLesson(absence, data, planner) : null;
    const isSchool = lesson && schoolChildId(lesson.eventId);
    return isSchool ? { ...lesson, title: t("common.kind.school") } : lesson;
  }, [absence, data, planner, t]);
}
