import { toClock, toMinutes } from "@family-planner/core";
import { router } from "expo-router";

const USUAL_MINUTES = 60;

/** Opens the event form at the start of a gap. */
export default function addEventIn(gap, childId, date) {
  const end = toClock(Math.min(toMinutes(gap.start) + USUAL_MINUTES, toMinutes(gap.end)));
  router.push({ pathname: "/event/add", params: { childId, date, start: gap.start, end } });
}
