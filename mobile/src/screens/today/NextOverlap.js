import { overlapsOn, upcomingOverlaps } from "@family-planner/core";
import { useMemo } from "react";
import { OverlapBanner } from "@/components/day";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";

/** The shown day's overlap, else the next one coming. */
export default function NextOverlap({ date, today }) {
  const data = useFamilyData();
  const planner = usePlanner();
  const onDay = overlapsOn(planner, date);
  const isClear = onDay.length === 0;
  const upcoming = useMemo(
    () => isClear && upcomingOverlaps(data, planner, today),
    [isClear, data, planner, today],
  );
  const overlaps = upcoming || onDay;
  if (overlaps.length === 0) return null;
  return <OverlapBanner overlap={overlaps[0]} shownDate={date} moreCount={overlaps.length - 1} />;
}
