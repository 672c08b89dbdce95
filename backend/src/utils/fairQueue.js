import pLimit from "p-limit";
import { refusal } from "./ApiError.js";

/**
 * Gives `inTurn(familyId, task)`, which runs tasks one at a time. A family holds one place in the
 * line, so no task waits for more than one of each other family's. A task is refused as `busy` if its
 * family already has `perFamily` of them here, or if there is no room among `most` in all.
 */
export function createFairQueue({ perFamily, most }) {
  const line = pLimit(1);
  const shares = new Map();
  let total = 0;

  return async function inTurn(familyId, task) {
    const share = shares.get(familyId) ?? { count: 0, ownLine: pLimit(1) };
    // Half of the room is kept for families that have nothing here yet.
    const room = share.count === 0 ? most : most / 2;
    if (share.count >= perFamily || total >= room) throw refusal("busy");
    shares.set(familyId, share);
    share.count += 1;
    total += 1;
    try {
      return await share.ownLine(line, task);
    } finally {
      share.count -= 1;
      total -= 1;
      if (share.count === 0) shares.delete(familyId);
    }
  };
}
