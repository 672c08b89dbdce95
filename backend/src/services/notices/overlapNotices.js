import { activeMembers, koreanDate, overlapParams, upcomingOverlaps } from "#core";
import { INTERNAL } from "../../engine/state.js";

const ANNOUNCED_ID = "overlaps";
// The soonest ones. Later pairs are announced as these are fixed or pass.
const MOST_PAIRS = 100;

const concerns = (member, overlap) =>
  member.role === "parent" || overlap.items[0].driverMemberId === member.id;

/**
 * Tells each member once of each pair of rides that clash. A pair is forgotten when it no longer
 * clashes, so it is announced again if it comes back.
 */
export function notifyOverlaps(draft, { data, planner }, { quiet = false } = {}) {
  const overlaps = upcomingOverlaps(data, planner, koreanDate(draft.now))
    .filter((overlap) => overlap.type !== "child")
    .slice(0, MOST_PAIRS);
  const known = new Set(draft.get(INTERNAL, ANNOUNCED_ID)?.announced);
  const announced = [];

  for (const member of activeMembers(data.members, planner.plus)) {
    for (const overlap of overlaps.filter((candidate) => concerns(member, candidate))) {
      const key = `${member.id}/${overlap.key}`;
      announced.push(key);
      if (known.has(key)) continue;
      const params = overlapParams(data, overlap);
      draft.notify({ memberId: member.id, type: "overlap", params, date: overlap.date, quiet });
    }
  }
  if (announced.length > 0 || known.size > 0) {
    draft.put(INTERNAL, ANNOUNCED_ID, { announced: announced.sort() });
  }
}
