import { isPlusActive, isVisibleTo, visibleFields } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { INTERNAL, isLive } from "../../engine/state.js";

const PAGE_SIZE = 500;

// A cursor is `<epoch>.<member id>.<role>.<floor>.<rev>`. The floor is the revision of the newest
// tombstone that the server had forgotten when it gave the cursor out.
const CURSOR = /^(.+)\.(\d{1,15})\.(\d{1,15})$/;

/** The family's note of that floor. */
export const FLOOR_ID = "floor";

const scopeOf = (store, member) => `${store.epoch}.${member.id}.${member.role}`;

/** `{ floor, rev }`, or null unless the cursor was given to this member by this database. */
export function readCursor(store, member, cursor) {
  const [, scope, floor, rev] = CURSOR.exec(cursor) ?? [];
  return scope === scopeOf(store, member) ? { floor: Number(floor), rev: Number(rev) } : null;
}

/** `{ rows, floor, holds }`: the rows after `position` if that holds, or else from the start. */
async function readPage(store, familyId, position) {
  const rows = await store.readRowsAfter(familyId, position?.rev ?? 0, PAGE_SIZE);
  // Read second, so that it covers every tombstone that the rows lack.
  const floor = (await store.readRow(familyId, INTERNAL, FLOOR_ID))?.record.rev ?? 0;
  const missedDeletions = position && position.rev < floor && position.floor !== floor;
  if (missedDeletions) return readPage(store, familyId, null);
  return { rows, floor, holds: position !== null };
}

/** One page of what changed since the cursor, as far as the member may see it. */
export async function pull({ now, store }, { family, rev, member, cursor, position }) {
  const start = position?.rev <= rev ? position : null;
  const { rows, floor, holds } = await readPage(store, family.id, start);
  // Removed since the request was let in: the rows now hold the new invite codes.
  if (rows.some((row) => row.collection === "members" && row.id === member.id && !isLive(row))) {
    throw refusal("noFamily");
  }

  const more = rows.length === PAGE_SIZE;
  const lastRev = rows.at(-1)?.rev ?? 0;
  const latest = rows.find((row) => row.collection === "family")?.record ?? family;
  const plus = isPlusActive(latest, now());
  return {
    records: rows
      .filter((row) => isVisibleTo(member, row.collection, row.record))
      .map((row) => {
        const { id, ...fields } = visibleFields(member, row.collection, row.record, plus);
        return { collection: row.collection, id: row.id, rev: row.rev, fields };
      }),
    cursor: `${scopeOf(store, member)}.${floor}.${more ? lastRev : Math.max(lastRev, rev)}`,
    more,
    reset: Boolean(cursor) && !holds,
  };
}
