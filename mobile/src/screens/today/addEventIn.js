import { toClock, toMinutes } from "@family-planner/core";
import { router } from "expo-router";

const USUAL_MINUTES = 60;
// A thumb covers more than this of the clock, and classes start on round times.
const STEP_MINUTES = 10;

/** Opens the event form at the time in a gap that is nearest to `minute`. */
export default function addEventIn({ gap, minute, childId, date }) {
  const [from, to] = [toMinutes(gap.start), toMinutes(gap.end)];
  const rounded = Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
  const start = Math.max(from, Math.min(rounded, to - STEP_MINUTES));
  const end = Math.min(start + USUAL_MINUTES, to);
  router.push({
    pathname: "/event/add",
    params: { childId, date, start: toClock(start), end: toClock(end) },
  });
}
