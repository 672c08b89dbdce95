// What the transaction engine is told about families: who is in one, and what follows from an edit.
import { LRUCache } from "lru-cache";
import { LINEAGE_ID } from "../../engine/lineage.js";
import { createPastReader } from "../../engine/past.js";
import { emptyState, FLOOR_ID, INTERNAL, ROSTER, withRows } from "../../engine/state.js";
import { createTransactions } from "../../engine/transactions.js";
import { writeFollowUpNotices } from "../notices/followUp.js";
import { queueForNtfy } from "../ntfy/queue.js";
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

async function followUp(draft, config) {
  if (draft.touches(["schoolDays"])) updateOutline(draft);
  await writeFollowUpNotices(draft);
  if (config?.ntfy) queueForNtfy(draft);
}

const CURSOR_NOTES = [LINEAGE_ID, FLOOR_ID].map((id) => ({ collection: INTERNAL, id }));

function rosterOf({ rev, tables, data: { family, members } }) {
  const [lineage, floor] = CURSOR_NOTES.map(({ id }) => tables[INTERNAL].get(id)?.record);
  return { rev, family, members, lineage, floor: floor?.rev ?? 0 };
}

const toChange = ({ collection, id, record }) => ({ collection, id, fields: record });

/** The engine's `read` and `write`, with each family's roster. */
export function createFamilies({ config, store, now, jobs }) {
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

  const transactions = createTransactions({
    store,
    now,
    jobs,
    followUp: (draft) => followUp(draft, config),
    linksOf,
    onCommit,
  });

  return {
    ...transactions,
    ...createPastReader(store, transactions),

    /** Enough of the family at `rev` to authorise a request and to check a cursor. */
    async roster(familyId, rev) {
      let roster = rosters.get(familyId);
      if (roster?.rev !== rev) {
        const rows = await Promise.all([
          store.readRows(familyId, ROSTER),
          store.findRows(familyId, CURSOR_NOTES),
        ]);
        roster = rosterOf(withRows(emptyState(rev), [...ROSTER, INTERNAL], rows.flat()));
        rosters.set(familyId, roster);
      }
      return roster;
    },

    /** `listener(familyId, changes, { family, members })` runs after each commit of this process. */
    onWritten: (listener) => listeners.push(listener),
  };
}
