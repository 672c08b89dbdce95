// Beside each record the server keeps its `writes`: for every field the write that set it, as
// `{ rev, at, deviceId, memberId, keys, before?, older? }`. `keys` are the fields that the write
// still holds, and `before` what they were until then; the write that made the record has none.
// `older` lists, by key and newest first, the writes that it replaced.
import { byKey, combined, heldValues, INHERIT, isSparse, keysOf } from "../records/patches.js";

// A phone that has missed more writes to one field is taken to have seen the oldest that is kept.
const MOST_OLDER_WRITES = 8;

export const lastWriteOf = (writes, [key]) =>
  writes.find(({ keys }) => keys.includes(key) || keys.includes(key?.split(":")[0]));

export const isSameDevice = (a, b) => a.deviceId === b.deviceId && a.memberId === b.memberId;

const only = (values, keys) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));

export function withoutKeys(writes, names) {
  return writes.flatMap((write) => {
    const held = write.keys.flatMap(keysOf);
    const keys = held.filter((key) => !names.includes(key));
    if (keys.length === 0) return [];
    if (keys.length === held.length && held.length === write.keys.length) return write;
    const { before, older } = write;
    const rest = combined(write, { keys }, before && { before: only(byKey(before), keys) });
    return older ? combined(rest, { older: only(older, keys) }) : rest;
  });
}

/** The writes to one key, newest first, each with the value that it replaced if there was one. */
export function historyOf(writes, key) {
  const last = lastWriteOf(writes, [key]);
  if (!last) return [];
  const { rev, deviceId, memberId, before, older } = last;
  const newest = { rev, deviceId, memberId, ...(before && { was: byKey(before)[key] ?? null }) };
  return [newest, ...(older?.[key] ?? [])].slice(0, MOST_OLDER_WRITES);
}

/** These keys of a stored row as they were to someone who had seen only the writes that they `know`. */
export function valuesSeen({ record, writes = [] }, keys, knows) {
  const values = heldValues(record, keys);
  for (const key of keys) {
    for (const write of historyOf(writes, key)) {
      if (knows(write)) break;
      if ("was" in write) values[key] = write.was;
      else if (isSparse(record)) values[key] = INHERIT;
    }
  }
  return values;
}
