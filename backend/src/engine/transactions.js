import AsyncLock from "async-lock";
import { LRUCache } from "lru-cache";
import { refusal } from "../utils/ApiError.js";
import { Draft } from "./draft.js";
import { ALWAYS_LOADED, COLLECTIONS, countRows, emptyState, isLoaded, withRows } from "./state.js";
import { planWakes } from "./wakes.js";

// Enough for a burst of edits. Families that are kept longer outlive the young heap, and then pile
// up in the old one between collections.
const CACHED_FAMILIES = 16;
const CACHED_ROWS = 40_000;
// Within a process a family's writes queue up, so only another process can make one stale.
const MAX_ATTEMPTS = 20;

/**
 * Loads and writes families. A cached copy is used only at the revision that the store reports.
 * `followUp(draft)` adds what follows from an edit, `linksOf(draft)` gives the store's links if they
 * changed, and `onCommit(familyId, draft)` hears of each commit of this process.
 */
export function createTransactions({ store, now, jobs, followUp, linksOf, onCommit }) {
  const states = new LRUCache({
    max: CACHED_FAMILIES,
    maxSize: CACHED_ROWS,
    sizeCalculation: countRows,
  });
  const lock = new AsyncLock({ maxPending: Infinity });

  async function extend(familyId, state, collections) {
    const missing = [...new Set(collections)].filter((name) => !isLoaded(state, name));
    if (missing.length === 0) return state;
    return withRows(state, missing, await store.readRows(familyId, missing));
  }

  async function load(familyId, reads) {
    const head = await store.readHead(familyId);
    if (!head) throw refusal("noFamily");
    const cached = states.get(familyId);
    const known = cached?.rev === head.rev ? cached : emptyState(head.rev);
    const state = await extend(familyId, known, [...ALWAYS_LOADED, ...reads]);
    if (!state.data.family) throw refusal("noFamily");
    states.set(familyId, state);
    return state;
  }

  async function commit(familyId, baseRev, draft, woken) {
    if (draft.erased) return store.eraseFamily(familyId, baseRev);
    await followUp(draft);
    const wakeAt = await planWakes(draft, jobs, woken);
    return store.commit({
      familyId,
      baseRev,
      rev: draft.rev,
      wakeAt,
      rows: draft.changedRows,
      dropped: draft.dropped,
      receipts: draft.receipts,
      links: linksOf(draft),
    });
  }

  async function transact(familyId, edit, options) {
    const { reads = COLLECTIONS, isNew = false, woken = false, receiptIds = [] } = options;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const state = isNew ? withRows(emptyState(0), COLLECTIONS, []) : await load(familyId, reads);
      const receipts = receiptIds.length > 0 ? await store.findReceipts(familyId, receiptIds) : [];
      const draft = new Draft(state, now(), (base, more) => extend(familyId, base, more));
      const result = await edit(draft, receipts);
      if (draft.rev === state.rev && !draft.erased && !woken) return result;

      const outcome = await commit(familyId, state.rev, draft, woken);
      if (outcome === "taken") throw refusal("alreadyInFamily");
      if (outcome === "saved") {
        if (draft.erased) states.delete(familyId);
        else states.set(familyId, draft.state);
        onCommit(familyId, draft);
        return result;
      }
    }
    throw refusal("busy");
  }

  return {
    /** The live records: all of them, or those of the usual collections and of `reads`. */
    read: async (familyId, reads = COLLECTIONS) => (await load(familyId, reads)).data,

    /**
     * The family's one transaction. `edit(draft, receipts)` only writes to the draft, since it runs
     * again if another process wrote first. Options: `reads` names the bulky collections to load
     * (all, without it), `isNew` makes the family, `receiptIds` are looked up for `edit`, and
     * `woken` is the scheduler's run.
     */
    write: (familyId, edit, options = {}) =>
      lock.acquire(familyId, () => transact(familyId, edit, options)),
  };
}
