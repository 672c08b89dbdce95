// Once a day: overlaps that have come within six weeks, and what is too old to keep.
import { crc32 } from "node:zlib";
import { addDays, DAY_MS, instantOf, KINDS, koreanDate, MINUTE_MS } from "#core";
import { ARRIVAL_LIFE_MS } from "../services/arrivals.service.js";
import { COLLECTIONS, INTERNAL } from "../engine/state.js";
import { inboxOf } from "../services/notices/inbox.service.js";
import { checkProblems } from "../services/notices/problemNotices.js";
import { FLOOR_ID } from "../services/sync/pull.js";

// Families are spread over the two hours after this, so they do not all wake at once.
const FIRST_RUN = "03:00";
const SPREAD_MINUTES = 120;
const DELETED_CONTENT_MS = 30 * DAY_MS;
const NOTICE_MS = 60 * DAY_MS;
const NOTICES_PER_MEMBER = 100;

function pruneNotices(draft, nowMs) {
  const { data } = draft;
  for (const member of data.members) {
    inboxOf(data, member.id).forEach((notice, place) => {
      const isOld = Date.parse(notice.createdAt) < nowMs - NOTICE_MS;
      if (isOld || place >= NOTICES_PER_MEMBER) draft.remove("notifications", notice.id);
    });
  }
}

// A family's comings and goings are nothing to keep.
function pruneArrivals(draft, nowMs) {
  for (const { id, arrivedAt } of draft.data.arrivals) {
    if (Date.parse(arrivedAt) < nowMs - ARRIVAL_LIFE_MS) draft.remove("arrivals", id);
  }
}

function purgeDeleted(draft, nowMs) {
  const expired = Object.values(draft.tables)
    .flatMap((table) => [...table.values()])
    .filter((row) => row.deletedAt <= nowMs - DELETED_CONTENT_MS);
  let floor = draft.get(INTERNAL, FLOOR_ID)?.rev ?? 0;
  for (const { collection, id, rev, writes } of expired) {
    if (KINDS[collection].shortLived) {
      draft.drop(collection, id);
      floor = Math.max(floor, rev);
    } else if (writes) {
      draft.remove(collection, id);
    }
  }
  if (floor > 0) draft.put(INTERNAL, FLOOR_ID, { rev: floor });
}

export default {
  name: "upkeep",
  watches: [],
  reads: COLLECTIONS,

  nextAt({ data, now: nowMs }) {
    const delay = (crc32(data.family.id) % SPREAD_MINUTES) * MINUTE_MS;
    const runOn = (date) => instantOf(date, FIRST_RUN) + delay;
    const today = koreanDate(nowMs);
    return runOn(today) > nowMs ? runOn(today) : runOn(addDays(today, 1));
  },

  async run(draft) {
    const nowMs = draft.now;
    purgeDeleted(draft, nowMs);
    pruneNotices(draft, nowMs);
    pruneArrivals(draft, nowMs);
    // It is night, and these are weeks away.
    await checkProblems(draft, { quiet: true });
  },
};
