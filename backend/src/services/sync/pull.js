import { isPlusActive, isVisibleTo, visibleFields } from "#core";
import { hasPassed, newestEra } from "../../engine/lineage.js";
import { isLive } from "../../engine/state.js";
import { refusal } from "../../utils/ApiError.js";

const PAGE_SIZE = 500;

// A cursor is `<epoch>.<member id>.<role>[/<era>].<floor>.<rev>`. The floor is the revision of the
// newest tombstone that the server had forgotten when it gave the cursor out.
const CURSOR = /^([^/]+)(?:\/([\w-]+))?\.(\d{1,15})\.(\d{1,15})$/;

const scopeOf = (store, member) => `${store.epoch}.${member.id}.${member.role}`;

/** `{ floor, rev }`, or null unless the cursor was given to this member in the history of `roster`. */
export function readCursor(store, roster, member, cursor) {
  const [, scope, era, floor, rev] = CURSOR.exec(cursor) ?? [];
  const position = { era, floor: Number(floor), rev: Number(rev) };
  const holds = scope === scopeOf(store, member) && hasPassed(roster.lineage, roster.rev, position);
  return holds ? position : null;
}

/** `{ rows, roster, holds }`: the rows after `position` if that holds, or else from the start. */
async function readPage(context, familyId, rev, position) {
  const { families, store } = context;
  const rows = await store.readRowsAfter(familyId, position?.rev ?? 0, PAGE_SIZE);
  // As new as the rows, so that its floor covers every tombstone that they lack.
  const newest = rows.length < PAGE_SIZE ? rows.at(-1) : await store.readHead(familyId);
  const roster = await families.roster(familyId, Math.max(rev, newest?.rev ?? 0));
  const { floor } = roster;
  const missedDeletions = position && position.rev < floor && position.floor !== floor;
  if (missedDeletions) return readPage(context, familyId, rev, null);
  return { rows, roster, holds: position !== null };
}

/** One page of what changed since the cursor, as far as the member may see it. */
export async function pull(context, { family, rev, member, cursor, position }) {
  const { rows, roster, holds } = await readPage(context, family.id, rev, position);
  // Removed since the request was let in: the rows now hold the new invite codes.
  if (rows.some((row) => row.collection === "members" && row.id === member.id && !isLive(row))) {
    throw refusal("noFamily");
  }

  const more = rows.length === PAGE_SIZE;
  const reached = more ? rows.at(-1).rev : roster.rev;
  const era = newestEra(roster.lineage);
  const plus = isPlusActive(roster.family, context.now());
  return {
    records: rows
      .filter((row) => isVisibleTo(member, row.collection, row.record))
      .map((row) => {
        const { id, ...fields } = visibleFields(member, row.collection, row.record, plus);
        return { collection: row.collection, id: row.id, rev: row.rev, fields };
      }),
    cursor: `${scopeOf(context.store, member)}${era && `/${era}`}.${roster.floor}.${reached}`,
    more,
    reset: Boolean(cursor) && !holds,
  };
}
