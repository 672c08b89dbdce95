import { randomBytes } from "node:crypto";
import AsyncLock from "async-lock";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { refusal } from "../utils/ApiError.js";
import { breathe } from "../utils/breathe.js";
import { Draft } from "./draft.js";
import { noteEra } from "./lineage.js";
import {
  ALWAYS_LOADED,
  COLLECTIONS,
  emptyState,
  firstDayAt,
  isLoaded,
  sizeOf,
  withRows,
} from "./state.js";
import { planWakes } from "./wakes.js";

// In ordinary rows: some hundreds of ordinary families, or one or two of the largest.
const CACHED_SIZE = 30_000;
// Families larger than this take turns, so that memory holds one of them at work.
const LARGE_SIZE = 6000;
// Within a process a family's writes queue up, so only another process can make one stale.
const MAX_ATTEMPTS = 20;

/**
 * Loads and writes families. A cached copy is used only at the revision that the store reports.
 * `followUp(draft)` adds what follows from an edit, `linksOf(draft)` gives the store's links if they
 * changed, and `onCommit(familyId, draft)` hears of each commit of this process.
 */
export function createTransactions({ store, now, jobs, followUp, linksOf, onCommit }) {
  const states = new LRUCache({
    maxSize: CACHED_SIZE,
    sizeCalculation: (state) => sizeOf(state, COLLECTIONS),
  });
  const lock = new AsyncLock({ maxPending: Infinity });
  const largeLane = pLimit(1);
  const thisStart = { era: randomBytes(6).toString("base64url"), start: store.start };

  async function headOf(familyId) {
    const head = await store.readHead(familyId);
    if (!head) throw refusal("noFamily");
    return head;
  }

  const inTurn = (familyId, work) =>
    lock.acquire(familyId, async () => {
      const head = await headOf(familyId);
      return head.size > LARGE_SIZE ? largeLane(work, head) : work(head);
    });

  async function extend(familyId, state, collections) {
    const missing = [...new Set(collections)].filter((name) => !isLoaded(state, name));
    if (missing.length === 0) return state;
    return withRows(state, missing, await store.readRows(familyId, missing, state.firstDay));
  }

  async function load(familyId, { rev }, reads, keep = true) {
    const firstDay = firstDayAt(now());
    const cached = states.get(familyId);
    const isFresh = cached?.rev === rev && cached.firstDay === firstDay;
    if (!isFresh) states.delete(familyId);
    const known = isFresh ? cached : emptyState(rev, firstDay);
    const state = await extend(familyId, known, [...ALWAYS_LOADED, ...reads]);
    if (!state.data.family) throw refusal("noFamily");
    if (keep && state !== cached) states.set(familyId, state);
    return state;
  }

  async function commit(familyId, draft, woken) {
    const { baseRev } = draft;
    if (draft.erased) return store.eraseFamily(familyId, baseRev);
    await followUp(draft);
    await breathe();
    noteEra(draft, thisStart);
    const wakes = await planWakes(draft, jobs, woken);
    return store.commit({
      familyId,
      baseRev,
      head: { rev: draft.rev, size: sizeOf(draft, ALWAYS_LOADED), ...wakes },
      rows: draft.changedRows,
      dropped: draft.dropped,
      receipts: draft.receipts,
      links: linksOf(draft),
    });
  }

  /** `{ result }`, or null if another process wrote first. */
  async function attempt(familyId, state, edit, { woken = false, receiptIds = [] }) {
    const receipts = receiptIds.length > 0 ? await store.findReceipts(familyId, receiptIds) : [];
    const draft = new Draft(state, now(), {
      extend: (base, collections) => extend(familyId, base, collections),
      findRows: (keys) => store.findRows(familyId, keys),
      listRows: (collection) => store.listRows(familyId, [collection]),
      countRows: (collection) => store.countRows(familyId, collection),
    });
    const result = await edit(draft, receipts);
    if (draft.rev === state.rev && !draft.erased && !woken) return { result };

    const outcome = await commit(familyId, draft, woken);
    if (outcome === "taken") throw refusal("alreadyInFamily");
    if (outcome === "stale") return null;
    if (draft.erased || draft.holdsPast || woken) states.delete(familyId);
    else states.set(familyId, draft.state);
    onCommit(familyId, draft);
    return { result };
  }

  async function transact(familyId, firstHead, edit, { reads = COLLECTIONS, ...options }) {
    for (let count = 0; count < MAX_ATTEMPTS; count += 1) {
      const head = count === 0 ? firstHead : await headOf(familyId);
      // The scheduler passes through every family, which would push out those that are in use.
      const state = await load(familyId, head, reads, !options.woken);
      const done = await attempt(familyId, state, edit, options);
      if (done) return done.result;
    }
    throw refusal("busy");
  }

  return {
    /** The live records but past days': all of them, or the usual collections' and those of `reads`. */
    read: (familyId, reads = COLLECTIONS) =>
      inTurn(familyId, async (head) => (await load(familyId, head, reads)).data),

    /**
     * The family's one transaction. `edit(draft, receipts)` only writes to the draft, since it runs
     * again if another process wrote first. Options: `reads` names the bulky collections to load
     * (all, without it), `isNew` makes the family, `receiptIds` are looked up for `edit`, and
     * `woken` is the scheduler's run.
     */
    async write(familyId, edit, { isNew = false, ...options } = {}) {
      if (!isNew) return inTurn(familyId, (head) => transact(familyId, head, edit, options));
      const nothing = withRows(emptyState(0, firstDayAt(now())), COLLECTIONS, []);
      return (await attempt(familyId, nothing, edit, options)).result;
    },
  };
}
