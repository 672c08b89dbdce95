import { toClock } from "../time/dates.js";
import { takesTime } from "./dayItems.js";

const DAY_STARTS = 7 * 60;
const DAY_ENDS = 22 * 60;
const SHORTEST_GAP = 30;

function addGap(gaps, from, to) {
  if (to - from >= SHORTEST_GAP) gaps.push({ start: toClock(from), end: toClock(to) });
}

/** Each child's free time, from items in order of start. */
export function findGaps(children, items) {
  const gapsByChild = {};
  for (const { id } of children) {
    const gaps = [];
    let freeFrom = DAY_STARTS;
    for (const item of items) {
      if (item.childId !== id || !takesTime(item)) continue;
      addGap(gaps, freeFrom, Math.min(item.startMinute, DAY_ENDS));
      freeFrom = Math.max(freeFrom, item.endMinute);
    }
    addGap(gaps, freeFrom, DAY_ENDS);
    gapsByChild[id] = gaps;
  }
  return gapsByChild;
}
