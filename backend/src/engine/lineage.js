// Revisions repeat after older files of the database are put back, so a revision alone does not say
// what a phone has seen. Each start of a server writes under a new era, and a family notes where
// each of its eras began. An era and a revision name one point of one history.
import { INTERNAL } from "./state.js";

export const LINEAGE_ID = "lineage";
// A phone that last synced before all of these reloads.
const KEPT_ERAS = 100;
const FIRST_ERA = "";

// `eras` is text, which costs next to nothing to load: `<era>:<first revision>`, oldest first.
const NO_LINEAGE = { start: 0, eras: `${FIRST_ERA}:0` };

const erasOf = ({ eras } = NO_LINEAGE) => eras.split(" ").map((entry) => entry.split(":"));

/** `start` numbers the database's starts, so servers that run side by side share the newest era. */
export function noteEra(draft, { era, start }) {
  const lineage = draft.get(INTERNAL, LINEAGE_ID) ?? NO_LINEAGE;
  if (lineage.start >= start) return;
  const eras = [...lineage.eras.split(" "), `${era}:${draft.baseRev + 1}`].slice(-KEPT_ERAS);
  draft.put(INTERNAL, LINEAGE_ID, { start, eras: eras.join(" ") });
}

export const newestEra = (lineage) => erasOf(lineage).at(-1)[0];

/** Whether a family that is now at `latestRev` has passed through this point. */
export function hasPassed(lineage, latestRev, { era = FIRST_ERA, rev }) {
  const eras = erasOf(lineage);
  const place = eras.findIndex(([name]) => name === era);
  return place >= 0 && rev <= latestRev && rev < Number(eras[place + 1]?.[1] ?? Infinity);
}
