// Last write wins, field by field. Beside each record the server keeps its `writes`: for every field
// the write that set it, as `{ rev, at, deviceId, memberId, keys, before? }`. `keys` are the fields
// that the write still holds, and `before` what they were until then.
import { KINDS } from "../records/kinds/index.js";

// Two people who both tap "Mark paid" or "Done" agree, though their clocks do not.
const MARKS = ["paidAt", "doneAt", "deleted"];

export const isSameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

const agree = (name, a, b) => (MARKS.includes(name) ? !a === !b : isSameValue(a, b));

export const valuesOf = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name] ?? null]));

/** The named fields as the lists that win or lose together. */
export function unitsOf(collection, names) {
  const groups = KINDS[collection].groups ?? [];
  const units = names.map((name) => groups.find((group) => group.includes(name)) ?? [name]);
  return [...new Set(units)];
}

export const lastWriteOf = (writes, [name]) => writes.find(({ keys }) => keys.includes(name));

export const isSameDevice = (a, b) => a.deviceId === b.deviceId && a.memberId === b.memberId;

const hasSeen = (change, write) => write.rev <= change.baseRev || isSameDevice(change, write);

/** When an edit was made, on the server's clock. The phone's own may be hours off. */
export const correctedTime = ({ editedAt, sentAt }, nowMs) =>
  Math.min(nowMs, Date.parse(editedAt) + nowMs - Date.parse(sentAt));

function withoutKeys(writes, names) {
  return writes.flatMap(({ before, ...write }) => {
    const keys = write.keys.filter((name) => !names.includes(name));
    if (keys.length === 0) return [];
    return [{ ...write, keys, ...(before && { before: valuesOf(before, keys) }) }];
  });
}

// A deletion also takes away every edit that it had not seen.
const lossesToDeletion = (record, writes, change) =>
  writes
    .filter((write) => write.before && !hasSeen(change, write) && !write.keys.includes("deleted"))
    .map((write) => ({ loser: write, winner: change, fields: valuesOf(record, write.keys) }));

/**
 * Merges `change` (`{ fields, baseRev, rev, at, deviceId, memberId }`) into a stored record, or into
 * nothing for a new one. Returns `{ record, writes, applied, losses }`. `applied` says whether any
 * field won, and each loss, `{ loser, winner, fields }`, is an edit that no longer shows.
 */
export function mergeChange(collection, stored, change) {
  const { record: current = {}, writes = [] } = stored ?? {};
  const record = { ...current };
  const before = {};
  const losses = [];

  for (const unit of unitsOf(collection, Object.keys(change.fields))) {
    const last = lastWriteOf(writes, unit);
    const unseen = last && !hasSeen(change, last);
    // A change that names part of a unit means the rest as its author saw it.
    const seen = (unseen && last.before) || current;
    const intended = { ...seen, ...change.fields };
    const differs = unit.some((name) => !agree(name, intended[name], current[name]));

    if (unseen && change.at < last.at) {
      if (differs) losses.push({ loser: change, winner: last, fields: valuesOf(intended, unit) });
      continue;
    }
    if (unseen && differs) {
      losses.push({ loser: last, winner: change, fields: valuesOf(current, unit) });
    }
    Object.assign(before, valuesOf(current, unit));
    for (const name of unit) if (name in intended) record[name] = intended[name];
  }

  const keys = Object.keys(before);
  const deletion = lastWriteOf(writes, ["deleted"]);
  if (record.deleted && !current.deleted) {
    losses.push(...lossesToDeletion(current, withoutKeys(writes, keys), change));
  } else if (record.deleted && !("deleted" in change.fields) && !isSameDevice(change, deletion)) {
    losses.push({ loser: change, winner: deletion, fields: change.fields });
  }

  const { rev, at, deviceId, memberId } = change;
  const write = { rev, at, deviceId, memberId, keys, ...(stored && { before }) };
  const applied = keys.length > 0;
  return {
    record,
    writes: applied ? [...withoutKeys(writes, keys), write] : writes,
    applied,
    losses,
  };
}
