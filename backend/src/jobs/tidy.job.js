// Forgets what is too old to keep: each night, and sooner in a family that writes very much.
import { DAY_MS, KINDS, LIMITS, schoolChildId } from "#core";
import { COLLECTIONS, DATED, FLOOR_ID, INTERNAL, isLive } from "../engine/state.js";
import { ARRIVAL_LIFE_MS } from "../services/arrivals.service.js";
import { inboxOf } from "../services/notices/inbox.service.js";
import { breathe } from "../utils/breathe.js";
import { nextNightFor } from "./night.js";

const TIDIED_ID = "tidied";
const REVISIONS_BETWEEN = 4000;
const DELETED_CONTENT_MS = 30 * DAY_MS;
const NOTICE_MS = 60 * DAY_MS;
const MOST_ARRIVALS = 2000;
const MOST_SHORT_LIVED_TOMBSTONES = 3000;

const roundOf = (draft) => Math.floor(draft.rev / REVISIONS_BETWEEN);

async function pruneNotices(draft) {
  const { data } = draft;
  for (const member of data.members) {
    inboxOf(data, member.id).forEach((notice, place) => {
      const isOld = Date.parse(notice.createdAt) < draft.now - NOTICE_MS;
      if (isOld || place >= LIMITS.notices) draft.remove("notifications", notice.id);
    });
    await breathe();
  }
}

// A family's comings and goings are nothing to keep.
function pruneArrivals(draft) {
  const newestFirst = draft.data.arrivals.toSorted((a, b) => (a.arrivedAt < b.arrivedAt ? 1 : -1));
  newestFirst.forEach(({ id, arrivedAt }, place) => {
    const isOld = Date.parse(arrivedAt) < draft.now - ARRIVAL_LIFE_MS;
    if (isOld || place >= MOST_ARRIVALS) draft.remove("arrivals", id);
  });
}

/** Newest first. */
const tombstonesOf = (draft, shortLived) =>
  Object.keys(KINDS)
    .filter((name) => Boolean(KINDS[name].shortLived) === shortLived)
    .flatMap((name) => [...draft.tables[name].values()].filter((row) => !isLive(row)))
    .sort((a, b) => b.deletedAt - a.deletedAt || b.rev - a.rev);

/** A phone that had not yet heard of these deletions reloads. */
function forget(draft, tombstones) {
  let floor = draft.get(INTERNAL, FLOOR_ID)?.rev ?? 0;
  for (const { collection, id, rev } of tombstones) {
    draft.drop(collection, id);
    floor = Math.max(floor, rev);
  }
  if (floor > 0) draft.put(INTERNAL, FLOOR_ID, { rev: floor });
}

/** Past days are not loaded when their class is deleted, so they go once it cannot come back. */
async function dropPastOf(draft, gone) {
  const owners = gone.filter(({ collection }) => ["events", "children"].includes(collection));
  const ids = new Set(owners.map(({ id }) => id));
  if (ids.size === 0) return;
  for (const collection of DATED) {
    for await (const rows of draft.listStored(collection)) {
      for (const row of rows.filter((candidate) => draft.isPast(candidate))) {
        const eventId = row.id.slice(0, -`:${row.day}`.length);
        if (ids.has(schoolChildId(eventId) ?? eventId)) draft.drop(collection, row.id);
      }
    }
  }
}

async function purgeDeleted(draft) {
  const isExpired = (row) => row.deletedAt <= draft.now - DELETED_CONTENT_MS;
  const isSpent = (row, place) => isExpired(row) || place >= MOST_SHORT_LIVED_TOMBSTONES;
  forget(draft, tombstonesOf(draft, true).filter(isSpent));
  await breathe();

  let weight = 0;
  const tombstones = tombstonesOf(draft, false);
  const surplus = new Set(tombstones.filter((row) => (weight += row.weight || 1) > LIMITS.records));
  const emptied = tombstones.filter((row) => row.writes && isExpired(row) && !surplus.has(row));
  forget(draft, surplus);
  await breathe();
  for (const { collection, id } of emptied) {
    draft.remove(collection, id);
    await breathe();
  }
  await dropPastOf(draft, [...surplus, ...emptied]);
}

export default {
  name: "tidy",
  watches: COLLECTIONS,

  nextAt: (draft) =>
    roundOf(draft) > (draft.get(INTERNAL, TIDIED_ID)?.round ?? 0) ? draft.now : nextNightFor(draft),

  async run(draft) {
    await draft.load(COLLECTIONS);
    await pruneNotices(draft);
    pruneArrivals(draft);
    await breathe();
    await purgeDeleted(draft);
    // The rest of this transaction takes revisions too, which must not call for another run.
    const round = Math.round(draft.rev / REVISIONS_BETWEEN);
    if (round > 0) draft.put(INTERNAL, TIDIED_ID, { round });
  },
};
