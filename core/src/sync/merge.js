// Last write wins, field by field, and in a per-weekday map weekday by weekday.
import { KINDS } from "../records/kinds/index.js";
import {
  byKey,
  heldValues,
  isInherit,
  isSparse,
  isWeekdayMap,
  nested,
  startsAfresh,
  withFields,
} from "../records/patches.js";
import { historyOf, isSameDevice, lastWriteOf, valuesSeen, withoutKeys } from "./writes.js";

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

/** When an edit was made, on the server's clock. The phone's own may be hours off. */
export const correctedTime = ({ editedAt, sentAt }, nowMs) =>
  Math.min(nowMs, Date.parse(editedAt) + nowMs - Date.parse(sentAt));

/** Values by key as a loss names them: whole fields, and a map with only the weekdays lost. */
export const lostFields = (values) =>
  nested(Object.fromEntries(Object.entries(values).filter(([, value]) => !isInherit(value))));

// A deletion also takes away every edit that it had not seen. Only under a derived id can that be
// the making of the record.
const lossesToDeletion = (collection, record, writes, change, hasSeen) =>
  writes
    .filter((write) => !hasSeen(write) && (write.before || KINDS[collection].idOf?.(record)))
    .map((write) => ({
      loser: write,
      winner: change,
      fields: lostFields(heldValues(record, write.keys)),
    }));

function rowToMergeInto(stored, fields) {
  if (!stored) return { record: {}, writes: [] };
  const { record, writes = [] } = stored;
  if (!startsAfresh(record, fields)) return { record, writes };
  const others = Object.keys(byKey(record)).filter((key) => key !== "deleted");
  const { seriesId, startsOn } = record;
  return { record: { seriesId, startsOn, deleted: true }, writes: withoutKeys(writes, others) };
}

// Of a whole map, only the weekdays that differ from what its author saw are an edit.
function editedKeys(row, fields, hasSeen) {
  const given = byKey(fields);
  const seen = valuesSeen(row, Object.keys(given), hasSeen);
  const setsAll = isSparse({ ...row.record, ...fields });
  return Object.keys(given).filter(
    (key) => key in fields || setsAll || !isSameValue(given[key], seen[key]),
  );
}

// What a phone had seen decides which weekdays it changed, and how a series' segments merge.
function olderWrites(collection, { record, writes }, keys) {
  const kept = keys.filter((key) => collection === "events" || key.includes(":"));
  // Until a segment was made, its dates inherited the value.
  const replacedValue = (old) => "was" in old || isSparse(record);
  const entries = kept.map((key) => [key, historyOf(writes, key).filter(replacedValue)]);
  const older = Object.fromEntries(entries.filter(([, history]) => history.length > 0));
  return Object.keys(older).length > 0 ? { older } : {};
}

/**
 * Merges `change` (`{ fields, baseRev, rev, at, deviceId, memberId }`) into a stored record, or into
 * nothing for a new one. Returns `{ record, writes, applied, losses }`. `applied` says whether any
 * field won, and each loss, `{ loser, winner, fields }`, is an edit that no longer shows.
 */
export function mergeChange(collection, stored, change) {
  const row = rowToMergeInto(stored, change.fields);
  const { record: current, writes } = row;
  const hasSeen = (write) => write.rev <= change.baseRev || isSameDevice(change, write);
  const given = byKey(change.fields);
  const won = {};
  const before = {};
  const losses = [];

  for (const unit of unitsOf(collection, editedKeys(row, change.fields, hasSeen))) {
    const last = lastWriteOf(writes, unit);
    const unseen = last && !hasSeen(last);
    const held = heldValues(current, unit);
    // A change that names part of a unit means the rest as its author saw it.
    const intended = valuesSeen(row, unit, hasSeen);
    for (const key of unit) if (key in given) intended[key] = given[key];
    const differs = unit.some((key) => !agree(key, intended[key], held[key]));

    if (unseen && change.at < last.at) {
      if (differs) losses.push({ loser: change, winner: last, fields: lostFields(intended) });
      continue;
    }
    if (unseen && differs) losses.push({ loser: last, winner: change, fields: lostFields(held) });
    Object.assign(before, held);
    for (const key of unit) {
      if (key in given || !isSameValue(intended[key], held[key])) won[key] = intended[key];
    }
  }

  const record = withFields(current, won);
  if (!isSparse(record)) {
    for (const name of Object.keys(change.fields).filter(isWeekdayMap)) record[name] ??= null;
  }
  const keys = Object.keys(before);
  const others = withoutKeys(writes, keys);
  const deletion = lastWriteOf(writes, ["deleted"]);
  if (record.deleted && !current.deleted) {
    losses.push(...lossesToDeletion(collection, current, others, change, hasSeen));
  } else if (record.deleted) {
    const { deleted, ...content } = change.fields;
    if (!deleted) losses.push({ loser: change, winner: deletion, fields: lostFields(content) });
  }

  const { rev, at, deviceId, memberId } = change;
  const history = stored && { before, ...olderWrites(collection, row, keys) };
  const write = { rev, at, deviceId, memberId, keys, ...history };
  const applied = keys.length > 0;
  return { record, writes: applied ? [...others, write] : writes, applied, losses };
}
