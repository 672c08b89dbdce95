import AsyncLock from "async-lock";
import { LRUCache } from "lru-cache";
import { valuesOf } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { writeFollowUpNotices } from "../notices/followUp.js";
import { Draft } from "./draft.js";
import { countRows, createState, INTERNAL } from "./state.js";

// Enough for an edit and the pulls that follow it. Families that are kept longer outlive the young
// heap, and then pile up in the old one between collections.
const CACHED_FAMILIES = 16;
const CACHED_ROWS = 40_000;
const CACHED_ROSTERS = 5000;
const ROSTER_COLLECTIONS = ["family", "members"];
// Within a process a family's writes queue up, so only another process can make one stale.
const MAX_ATTEMPTS = 20;
const NEW_HEAD = { rev: 0, wakeAt: Infinity };
// What a job's `nextAt` is given. The timetable is left out, so most edits need not ask the jobs.
const WAKE_COLLECTIONS = [
  ...ROSTER_COLLECTIONS,
  "settings",
  "children",
  "academies",
  "payments",
  "exams",
  "schoolDays",
  "arrivals",
  "notifications",
];
// A job that is still due right after its run is waiting for something, such as the school service.
export const RETRY_WAKE_MS = 5 * 60_000;

const linksOf = ({ family, members }) => ({
  userIds: members.map((member) => member.userId),
  codes: [family.inviteCode, family.guardianInviteCode],
});

const rosterOf = (rev, { family, members }) => ({ rev, family, members });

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

  async function headOf(familyId) {
    const head = await store.readHead(familyId);
    if (!head) throw refusal("noFamily");
    return head;
  }

  async function stateAt(familyId, rev) {
    const cached = states.get(familyId);
    if (cached?.rev === rev) return cached;
    const state = createState(rev, await store.readRows(familyId));
    if (!state.data.family) throw refusal("noFamily");
    states.set(familyId, state);
    return state;
  }

  function nextWake(draft, head, woken) {
    // A write must not put off a wake that is due and not yet served.
    const stands = head.wakeAt <= draft.now || !draft.touches(WAKE_COLLECTIONS);
    if (stands && !woken) return head.wakeAt;
    const data = valuesOf(draft.data, WAKE_COLLECTIONS);
    const times = jobs.map((job) => job.nextAt(data, draft.now) ?? Infinity);
    const retryAt = woken ? draft.now + RETRY_WAKE_MS : draft.now;
    return Math.min(...times.map((time) => (time > draft.now ? time : retryAt)));
  }

  async function commit(familyId, head, draft, woken) {
    if (draft.erased) return store.eraseFamily(familyId, head.rev);
    writeFollowUpNotices(draft);
    return store.commit({
      familyId,
      baseRev: head.rev,
      rev: draft.rev,
      wakeAt: nextWake(draft, head, woken),
      rows: draft.changedRows,
      dropped: draft.dropped,
      receipts: draft.receipts,
      links: draft.touches(ROSTER_COLLECTIONS) ? linksOf(draft.data) : undefined,
    });
  }

  function publish(familyId, draft) {
    if (draft.erased) {
      states.delete(familyId);
      return;
    }
    states.set(familyId, draft.state);
    rosters.set(familyId, rosterOf(draft.rev, draft.data));
    const changes = draft.changedRows.filter((row) => row.collection !== INTERNAL).map(toChange);
    if (changes.length === 0) return;
    for (const listener of listeners) listener(familyId, changes, draft.data);
  }

  async function transact(familyId, edit, { isNew = false, woken = false, receiptIds = [] }) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const head = isNew ? NEW_HEAD : await headOf(familyId);
      const state = isNew ? createState(0, []) : await stateAt(familyId, head.rev);
      const receipts = receiptIds.length > 0 ? await store.findReceipts(familyId, receiptIds) : [];
      const draft = new Draft(state, now());
      const result = edit(draft, receipts);
      if (draft.rev === head.rev && !draft.erased && !woken) return result;

      const outcome = await commit(familyId, head, draft, woken);
      if (outcome === "taken") throw refusal("alreadyInFamily");
      if (outcome === "saved") {
        publish(familyId, draft);
        return result;
      }
    }
    throw refusal("busy");
  }

  const load = async (familyId) => stateAt(familyId, (await headOf(familyId)).rev);

  return {
    /** The whole stored family, tombstones included. */
    load,

    read: async (familyId) => (await load(familyId)).data,

    /** `{ family, members }` at `rev`: enough to authorise a request without loading the rest. */
    async roster(familyId, rev) {
      let roster = rosters.get(familyId);
      if (roster?.rev !== rev) {
        const { data } = createState(rev, await store.readRows(familyId, ROSTER_COLLECTIONS));
        roster = rosterOf(rev, data);
        rosters.set(familyId, roster);
      }
      return roster;
    },

    /**
     * The family's one transaction. `edit(draft, receipts)` is synchronous, and runs again if
     * another process wrote first. Options: `isNew` makes the family, `receiptIds` are looked up
     * for `edit`, and `woken` is the scheduler's run.
     */
    write: (familyId, edit, options = {}) =>
      lock.acquire(familyId, () => transact(familyId, edit, options)),

    /** `listener(familyId, changes, data)` runs after each commit of this process. */
    onWritten: (listener) => listeners.push(listener),
  };
}
