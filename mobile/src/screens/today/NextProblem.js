import { upcomingProblems } from "@family-planner/core";
import { memo, useMemo } from "react";
import { ProblemBanner } from "@/components/day";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import useShownProblems from "@/hooks/useShownProblems";

/**
 * The worst of the shown day's `problems`, else the next one coming, with a count of all the others.
 * A guardian can fix none, and is warned only about their own rides.
 */
export default memo(function NextProblem({ date, problems }) {
  const data = useFamilyData();
  const planner = usePlanner();
  const { isParent, member } = useMe();
  const { today, minutes } = useNow();
  const upcoming = useMemo(
    () => upcomingProblems(data, planner, today, minutes),
    [data, planner, today, minutes],
  );
  const all = [...problems, ...upcoming].filter(
    ({ memberId }) => isParent || memberId === member?.id,
  );
  const keys = [...new Set(all.map(({ key }) => key))];
  useShownProblems(keys);
  if (all.length === 0) return null;
  return <ProblemBanner problem={all[0]} shownDate={date} moreCount={keys.length - 1} />;
});
