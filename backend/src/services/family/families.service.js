import AsyncLock from "async-lock";
import { LRUCache } from "lru-cache";
import { refusal } from "../../utils/ApiError.js";
import { writeFollowUpNotices } from "../notices/followUp.js";
import { updateOutline } from "../school/outline.js";
import { Draft } from "./draft.js";
import {
  ALWAYS_LOADED,
  COLLECTIONS,
  countRows,
  emptyState,
  INTERNAL,
  isLoaded,
  NotLoaded,
  ROSTER,
  withRows,
} from "./state.js";
import { planWakes } from "./wakes.js";

// Enough for a burst of edits. Families that are kept longer outlive the young heap, and then pile
// up in the old one between collections.
const CACHED_FAMILIES = 16;
const CACHED_ROWS = 40_000;
const CACHED_ROSTERS = 5000;
// Within a process a family's writes queue up, so only another process can make one stale.
const MAX_ATTEMPTS = 20;

const linksOf = ({ family, members }) => ({
  userIds: members.map((member) => member.userId),
  codes: [family.inviteCode, family.guardianInviteCode],
});

const rosterOf = ({ rev, data: { family, members } }) => ({ rev, family, members });

const toChange = ({ collection, id, record }) => ({ collection, id, fields: record });

/** Reads and writes families. Cached copies are used only at the revision that the store reports. */
export function createFamilies({ store, now, jobs }) {
  const states = new LRUCache({
    max: CACHED_FAMILIES,
    maxSize: CACHED_ROWS,
    sizeCalculation: countRows,
  });
  const rosters = new LRUCache({ max: CACHED_ROSTERS });
  const lock = new AsyncLock({ maxPending: Infinity });
  const listeners = [];

  async function extend(familyId, state, collections) {
    const missing = collections.filter((name) => !isLoaded(state, name));
    if (missing.length === 0) return state;
    return withRows(state, missing, await store.readRows(familyId, missing));
  }

  async function load(familyId, collections) {
    const head = await store.readHead(familyId);
    if (!head) throw refusal("noFamily");
    const cached = states.get(familyId);
    const known = cached?.rev === head.rev ? cached : emptyState(head.rev);
    const state = await extend(familyId, known, collections);
    if (!state.data.family) throw refusal("noFamily");
    states.set(familyId, state);
    return state;
  }

  /** Runs the edit and what follows from it, again for each collection that it turns out to need. */
  async function prepare(familyId, state, edit, woken) {
    try {
      const draft = new Draft(state, now());
      const result = edit(draft);
      if (draft.erased) return { draft, result };
      if (draft.rev === state.rev && !woken) return { result };
      if (draft.touches(["schoolDays"])) updateOutline(draft);
      writeFollowUpNotices(draft);
      return { draft, result, wakeAt: planWakes(draft, jobs, woken) };
    } catch (error) {
      if (!(error instanceof NotLoaded)) throw error;
      return prepare(familyId, await extend(familyId, state, [error.collection]), edit, woken);
    }
  }

  function commit(familyId, baseRev, draft, wakeAt) {
    if (draft.erased) return store.eraseFamily(familyId, baseRev);
    return store.commit({
      familyId,
      baseRev,
      rev: draft.rev,
      wakeAt,
      rows: draft.changedRows,
      dropped: draft.dropped,
      receipts: draft.receipts,
      links: draft.touches(ROSTER) ? linksOf(draft.data) : undefined,
    });
  }

  function publish(familyId, draft) {
    if (draft.erased) {
      states.delete(familyId);
      return;
    }
    states.set(familyId, draft.state);
    rosters.set(familyId, rosterOf(draft));
    const changes = draft.changedRows.filter((row) => row.collection !== INTERNAL).map(toChange);
    if (changes.length === 0) return;
    for (const listener of listeners) listener(familyId, changes, rosterOf(draft));
  }

  async function transact(familyId, edit, { isNew = false, woken = false, receiptIds = [] }) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const state = isNew
        ? withRows(emptyState(0), COLLECTIONS, [])
        : await load(familyId, ALWAYS_LOADED);
      const receipts = receiptIds.length > 0 ? await store.findReceipts(familyId, receiptIds) : [];
      const run = (draft) => edit(draft, receipts);
      const { draft, result, wakeAt } = await prepare(familyId, state, run, woken);
      if (!draft) return result;

      const outcome = await commit(familyId, state.rev, draft, wakeAt);
      if (outcome === "taken") throw refusal("alreadyInFamily");
      if (outcome === "saved") {
        publish(familyId, draft);
        return result;
      }
    }
    throw refusal("busy");
  }

  return {
    /** The live records: all of them, or those of the usual collections and of `extra`. */
    read: async (familyId, extra = COLLECTIONS) =>
      (await load(familyId, [...new Set([...ALWAYS_LOADED, ...extra])])).data,

    /** `{ family, members }` at `rev`: enough to authorise a request without loading the rest. */
    async roster(familyId, rev) {
      let roster = rosters.get(familyId);
      if (roster?.rev !== rev) {
        roster = rosterOf(await extend(familyId, emptyState(rev), ROSTER));
        rosters.set(familyId, roster);
      }
      return roster;
    },

    /**
     * The family's one transaction. `edit(draft, receipts)` is synchronous and only writes to the
     * draft: it runs again if it reads a collection that is not loaded yet, or if another process
     * wrote first. Options: `isNew` makes the family, `receiptIds` are looked up for `edit`, and
     * `woken` is the scheduler's run.
     */
    write: (familyId, edit, options = {}) =>
      lock.acquire(familyId, () => transact(familyId, edit, options)),

    /** `listener(familyId, changes, { family, members })` runs after each commit of this process. */
    onWritten: (listener) => listeners.push(listener),
  };
}
