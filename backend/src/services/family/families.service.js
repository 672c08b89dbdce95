// What the transaction engine is told about families: who is in one, and what follows from an edit.
import { LRUCache } from "lru-cache";
import { emptyState, INTERNAL, ROSTER, withRows } from "../../engine/state.js";
import { createTransactions } from "../../engine/transactions.js";
import { writeFollowUpNotices } from "../notices/followUp.js";
import { updateOutline } from "../school/outline.js";

const CACHED_ROSTERS = 5000;

function linksOf(draft) {
  if (!draft.touches(ROSTER)) return undefined;
  const { family, members } = draft.data;
  return {
    userIds: members.map((member) => member.userId),
    codes: [family.inviteCode, family.guardianInviteCode],
  };
}

async function followUp(draft) {
  if (draft.touches(["schoolDays"])) updateOutline(draft);
  await writeFollowUpNotices(draft);
}

const rosterOf = ({ rev, data: { family, members } }) => ({ rev, family, members });

const toChange = ({ collection, id, record }) => ({ collection, id, fields: record });

/** The engine's `read` and `write`, with each family's roster. */
export function createFamilies({ store, now, jobs }) {
  const rosters = new LRUCache({ max: CACHED_ROSTERS });
  const listeners = [];

  function onCommit(familyId, draft) {
    if (draft.erased) {
      rosters.delete(familyId);
      return;
    }
    const roster = rosterOf(draft);
    rosters.set(familyId, roster);
    const changes = draft.changedRows.filter((row) => row.collection !== INTERNAL).map(toChange);
    if (changes.length === 0) return;
    for (const listener of listeners) listener(familyId, changes, roster);
  }

  return {
    ...createTransactions({ store, now, jobs, followUp, linksOf, onCommit }),

    /** `{ family, members }` at `rev`: enough to authorise a request without loading the rest. */
    async roster(familyId, rev) {
      let roster = rosters.get(familyId);
      if (roster?.rev !== rev) {
        const rows = await store.readRows(familyId, ROSTER);
        roster = rosterOf(withRows(emptyState(rev), ROSTER, rows));
        rosters.set(familyId, roster);
      }
      return roster;
    },

    /** `listener(familyId, changes, { family, members })` runs after each commit of this process. */
    onWritten: (listener) => listeners.push(listener),
  };
}
