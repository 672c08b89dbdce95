import { isPlusActive } from "../records/records.js";
import { itemsOn } from "./dayItems.js";
import { findGaps } from "./gaps.js";
import { findOverlaps } from "./overlaps.js";
import { indexRecords } from "./recordIndex.js";

/**
 * Plans any date from a family's records. Days are remembered, so treat them as read-only, and
 * make a new planner when the records change.
 */
export function createPlanner(records) {
  const index = indexRecords(records);
  const plus = Boolean(records.plus);
  const days = new Map();

  function day(date) {
    let planned = days.get(date);
    if (!planned) {
      const items = itemsOn(index, date);
      planned = {
        items,
        gaps: findGaps(index.children, items),
        overlaps: findOverlaps(items, plus),
      };
      days.set(date, planned);
    }
    return planned;
  }

  const item = (eventId, date) => day(date).items.find((entry) => entry.eventId === eventId);
  return { plus, day, item };
}

export const plannerFor = (data, nowMs) =>
  createPlanner({ ...data, plus: isPlusActive(data.family, nowMs) });
