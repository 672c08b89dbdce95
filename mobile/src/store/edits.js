import { checkRecord, isSameValue, unitsOf, valuesOf } from "@family-planner/core";

import { replay } from "./selectors.js";

const EXCEPTION_KEY_FIELDS = ["eventId", "date", "deleted"];

/**
 * Only what differs is sent, so that saving a form does not overwrite the other parent's edit to
 * another field. Fields that make sense only together travel together.
 */
function changedNames(collection, before, after, given) {
  const changed = given.filter((name) => !isSameValue(before[name], after[name]));
  return unitsOf(collection, changed).flat();
}

function undoOfCreation(collection, fields) {
  if (collection !== "exceptions") return { deleted: true };
  // The other parent may have written to the same exception, so it is emptied and not deleted.
  const names = Object.keys(fields).filter((name) => !EXCEPTION_KEY_FIELDS.includes(name));
  return valuesOf({}, names);
}

/** `{ fields, undo }` for one change, `{ fields, error }` if it is invalid, or null if it is idle. */
function resolve(collection, before, input) {
  const wasLive = Boolean(before) && !before.deleted;
  if (input.deleted)
    return wasLive ? { fields: { deleted: true }, undo: { deleted: false } } : null;

  const checked = checkRecord(collection, { ...before, ...input });
  if (!checked.ok) return { fields: input, error: checked.error };
  const after = checked.fields;
  const given = Object.keys(input).filter((name) => name in after);

  if (wasLive) {
    const names = changedNames(collection, before, after, given);
    return names.length > 0
      ? { fields: valuesOf(after, names), undo: valuesOf(before, names) }
      : null;
  }
  const content = before ? valuesOf(after, given) : after;
  const fields = input.deleted === false ? { ...content, deleted: false } : content;
  return { fields, undo: undoOfCreation(collection, fields) };
}

/** Turns `{ collection, id, fields }` edits into outbox entries and the edits that undo them. */
export function prepareChanges({ copy, outbox }, edits, { newId, now }) {
  const changes = [];
  const undo = [];
  const views = {};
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
    const change = { changeId: newId(), collection, id, baseRev, editedAt, fields };
    changes.push(error ? { ...change, error } : change);
    if (error) continue;
    views[collection].set(id, { ...before, ...fields, id });
    undo.unshift({ collection, id, fields: resolved.undo });
  }
  return { changes, undo };
}
