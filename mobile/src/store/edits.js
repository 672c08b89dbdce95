import {
  byKey,
  checkRecord,
  heldValues,
  isSameValue,
  isSparse,
  recordSchemas,
  startsAfresh,
  unitsOf,
  withFields,
} from "@family-planner/core";

import { replay } from "./selectors.js";

const KEY_FIELDS = {
  exceptions: ["eventId", "date", "deleted"],
  events: ["seriesId", "startsOn", "deleted"],
};

/**
 * Only what differs is sent, so that saving a form does not overwrite the other parent's edit to
 * another field. Fields that make sense only together travel together.
 */
function changedKeys(collection, before, after, given) {
  const [was, is] = [heldValues(before, given), heldValues(after, given)];
  const changed = given.filter((key) => !isSameValue(was[key], is[key]));
  return unitsOf(collection, changed).flat();
}

function undoOfCreation(collection, fields) {
  if (collection !== "exceptions" && !isSparse(fields)) return { deleted: true };
  // The other parent may have written to the same day or segment, so it is emptied and not deleted.
  const keys = Object.keys(fields).filter((key) => !KEY_FIELDS[collection].includes(key));
  return heldValues({ seriesId: fields.seriesId }, keys);
}

/** `{ fields, undo }` for one change, `{ fields, error }` if it is invalid, or null if it is idle. */
function resolve(collection, before, input) {
  const wasLive = Boolean(before) && !before.deleted;
  if (input.deleted)
    return wasLive ? { fields: { deleted: true }, undo: { deleted: false } } : null;

  const checked = checkRecord(collection, withFields(before, input));
  if (!checked.ok) return { fields: input, error: checked.error };
  const after = checked.fields;
  const { shape } = recordSchemas[collection];
  const given = Object.keys(byKey(input)).filter((key) => key.split(":")[0] in shape);

  if (wasLive) {
    const keys = changedKeys(collection, before, after, given);
    return keys.length > 0
      ? { fields: heldValues(after, keys), undo: heldValues(before, keys) }
      : null;
  }
  const content = before && !startsAfresh(before, input) ? heldValues(after, given) : after;
  const fields = input.deleted === false ? { ...content, deleted: false } : content;
  return { fields, undo: undoOfCreation(collection, fields) };
}

/** What the edit was made on. The cursor would not say, as it may move before the edit is sent. */
const newestRev = (collections) =>
  Object.values(collections)
    .flatMap(Object.values)
    .reduce((newest, { rev }) => Math.max(newest, rev), 0);

/** Turns `{ collection, id, fields }` edits into outbox entries and the edits that undo them. */
export function prepareChanges({ copy, outbox }, edits, { newId, now }) {
  const changes = [];
  const undo = [];
  const views = {};
  const seenRev = newestRev(copy.collections);
  for (const { collection, id, fields: input } of edits) {
    const stored = copy.collections[collection];
    views[collection] ??= replay(
      collection,
      stored,
      outbox.pending.filter((change) => change.collection === collection),
    );
    const before = views[collection].get(id);
    // As on the wire: a field that is undefined is not part of the change.
    const resolved = resolve(collection, before, JSON.parse(JSON.stringify(input)));
    if (!resolved) continue;

    const { fields, error } = resolved;
    const baseRev = stored?.[id]?.rev ?? 0;
    const editedAt = new Date(now()).toISOString();
    const change = { changeId: newId(), collection, id, baseRev, seenRev, editedAt, fields };
    changes.push(error ? { ...change, error } : change);
    if (error) continue;
    views[collection].set(id, { ...withFields(before, fields), id });
    undo.unshift({ collection, id, fields: resolved.undo });
  }
  return { changes, undo };
}
