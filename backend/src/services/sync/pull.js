import { isPlusActive, isVisibleTo, visibleFields } from "#core";
import { INTERNAL } from "../family/state.js";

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

function rowsBetween(state, member, afterRev) {
  const rows = [];
  for (const table of Object.values(state.tables)) {
    for (const row of table.values()) {
      const isNew = afterRev < row.rev && row.rev <= state.rev;
      if (isNew && isVisibleTo(member, row.collection, row.record)) rows.push(row);
    }
  }
  return rows.sort((a, b) => a.rev - b.rev);
}

/** One page of what changed since the cursor, as far as the member may see it. */
export function pull({ now, store }, { state, member, cursor, position }) {
  const floor = state.tables[INTERNAL].get(FLOOR_ID)?.record.rev ?? 0;
  const missedDeletions = position && position.rev < floor && position.floor !== floor;
  const holds = position && position.rev <= state.rev && !missedDeletions;

  const rows = rowsBetween(state, member, holds ? position.rev : 0);
  const page = rows.slice(0, PAGE_SIZE);
  const more = rows.length > page.length;
  const plus = isPlusActive(state.data.family, now());
  return {
    records: page.map(({ collection, id, rev, record }) => {
      const { id: sameId, ...fields } = visibleFields(member, collection, record, plus);
      return { collection, id, rev, fields };
    }),
    cursor: `${scopeOf(store, member)}.${floor}.${more ? page.at(-1).rev : state.rev}`,
    more,
    reset: Boolean(cursor) && !holds,
  };
}
