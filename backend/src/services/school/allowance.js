import { LRUCache } from "lru-cache";
import { MINUTE_MS } from "#core";

// Every family draws on one key's daily cap. This is enough to fetch twelve children at once.
const REQUESTS = 60;
const WINDOW_MS = 5 * MINUTE_MS;

/** Returns `take(familyId, requests)`, which says whether the family's share still has that many. */
export function createAllowance(now) {
  const windows = new LRUCache({ max: 10_000 });
  return function take(familyId, requests) {
    const number = Math.floor(now() / WINDOW_MS);
    const last = windows.get(familyId);
    const used = requests + (last?.number === number ? last.used : 0);
    if (used <= REQUESTS) windows.set(familyId, { number, used });
    return used <= REQUESTS;
  };
}
