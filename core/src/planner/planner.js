import { combined } from "../records/patches.js";
import { isPlusActive } from "../records/records.js";
import { setAcceptedAside } from "./accepted.js";
import { busySpansOn } from "./busy.js";
import { factsOn, itemsOn } from "./dayItems.js";
import { findGaps } from "./gaps.js";
import { findOverlaps } from "./overlaps.js";
import { indexRecords } from "./recordIndex.js";
import { uncoveredFinder } from "./uncovered.js";
import { reusingUsualDays } from "./usualDays.js";

const live = (records = []) => records.filter(({ deleted }) => !deleted);

/**
 * @typedef {object} Day
 * @property {import("./item.js").Item[]} items In order of start, those that are off included.
 * @property {string | null} holiday The public holiday's Korean name.
 * @property {object[]} breaks Those that include the date, whomever they pause.
 * @property {Record<string, { start: string, end: string }[]>} gaps Free time, by child.
 * @property {{ type: "child" | "driver" | "travel", eventIds: string[], minutes: number }[]} overlaps
 * @property {{ type: "noDriver" | "busy" | "noPickup", eventIds: string[] }[]} uncovered
 * @property {object[]} accepted What a parent said is fine, which the two lists above leave out.
 */

/**
 * Plans any date from a family's records. Days are remembered, so treat them as read-only, and
 * make a new planner when the records change. `keptDays` bounds how many it remembers.
 *
 * @param {import("../records/kinds/index.js").FamilyData & { plus?: boolean }} records
 */
export function createPlanner(records, { keptDays = Infinity } = {}) {
  const index = indexRecords(records);
  const plus = Boolean(records.plus);
  const findUncovered = uncoveredFinder(index.children, live(records.academies));
  const busyTimes = live(records.busyTimes);
  const acceptedProblems = live(records.acceptedProblems);
  const days = new Map();

  const busy = (date) => busySpansOn(busyTimes, date);

  const plan = reusingUsualDays(index, (facts) => {
    const items = itemsOn(index, facts);
    return { items, gaps: findGaps(index.children, items), overlaps: findOverlaps(items, plus) };
  });

  /** @returns {Day} */
  function day(date) {
    let planned = days.get(date);
    if (!planned) {
      const facts = factsOn(index, date);
      const { items, gaps, overlaps } = plan(facts);
      planned = {
        items,
        holiday: facts.holiday,
        breaks: facts.breaks,
        gaps,
        overlaps,
        uncovered: findUncovered(items, busy(date)),
        accepted: [],
      };
      if (acceptedProblems.length > 0) planned = setAcceptedAside(planned, date, acceptedProblems);
      if (days.size >= keptDays) days.clear();
      days.set(date, planned);
    }
    return planned;
  }

  const item = (eventId, date) => day(date).items.find((entry) => entry.eventId === eventId);
  // For a walk over years, which needs no problems and must not be remembered.
  const items = (date) => itemsOn(index, factsOn(index, date));
  return { plus, day, item, items, busy };
}

export const plannerFor = (data, nowMs, options) =>
  createPlanner(combined(data, { plus: isPlusActive(data.family, nowMs) }), options);
