// The ids of the notices that this phone has shown, or has left for the system to show.
import { DAY_MS } from "@family-planner/core";

import { createMemberValue } from "../background/memberValue";

// Far longer than a notice stays new enough for a banner.
const REMEMBERED_MS = 2 * DAY_MS;

const ledger = createMemberValue("notices/shown", { shownAt: {} });

export const { load: loadShown, clear: clearShown } = ledger;

/** When it was or will be shown; undefined if neither. */
export const shownAt = (id) => ledger.get().shownAt[id];

const recentExcept = (id) =>
  Object.entries(ledger.get().shownAt).filter(
    ([other, at]) => other !== id && at > Date.now() - REMEMBERED_MS,
  );

export const markShown = (id, at) =>
  ledger.update({ shownAt: Object.fromEntries([...recentExcept(id), [id, at]]) });

export const unmarkShown = (id) => ledger.update({ shownAt: Object.fromEntries(recentExcept(id)) });
