// A "from this day" segment is a copy of the series as its author saw it. When the other parent
// edits the series at the same time, the copy would hide that edit from its first day on. These
// rules carry the edit into the copy, wherever the copy's author had left the value alone.
//
// They work on stored rows, `{ id, record, writes }`. `knows(write)` says whether the author of the
// edits in hand had seen a write.
import { bySegmentOrder } from "../planner/series.js";
import { recordSchemas } from "../records/kinds/index.js";
import { isSameValue, lastWriteOf, unitsOf, valuesOf } from "./merge.js";

// A segment's first day is its own, so the fields that say when are carried one by one.
const WHEN = ["date", "weekdays", "startsOn", "endsOn"];
const CARRIED_UNITS = [
  ["weekdays"],
  ["endsOn"],
  ...unitsOf(
    "events",
    Object.keys(recordSchemas.events.shape).filter((name) => ![...WHEN, "seriesId"].includes(name)),
  ),
];

/** The write that made a segment, or brought it back. */
export const makingOf = ({ writes = [] }) => lastWriteOf(writes, ["deleted"]) ?? writes[0];

function standingBefore(rows, segment) {
  const precedes = (a, b) => bySegmentOrder(a.record, b.record) < 0;
  let latest;
  for (const row of rows) {
    if (precedes(row, segment) && (!latest || precedes(latest, row))) latest = row;
  }
  return latest;
}

function asSeen({ record, writes = [] }, knows) {
  return Object.assign({}, record, ...writes.map((write) => (knows(write) ? null : write.before)));
}

function carriesInto(segment, copied, source) {
  const differ = (a, b, unit) => unit.some((name) => !isSameValue(a[name], b[name]));
  return CARRIED_UNITS.filter(
    (unit) => !differ(segment.record, copied, unit) && differ(source.record, copied, unit),
  ).map((unit) => {
    const fields = valuesOf(source.record, unit);
    const isOutlived = fields.endsOn < segment.record.startsOn;
    return {
      id: segment.id,
      fields: isOutlived ? { deleted: true } : fields,
      write: lastWriteOf(source.writes ?? [], unit) ?? makingOf(source),
    };
  });
}

/**
 * What to carry after one member's edits to a series, given its live rows before and after them.
 * Each entry is `{ id, fields, write }`, with the write that the values come from.
 */
export function carriedEdits(before, after, knows) {
  const oldIds = new Set(before.map(({ id }) => id));
  const isKnown = (row) => !row.record.seriesId || !makingOf(row) || knows(makingOf(row));
  const [knownBefore, knownAfter] = [before.filter(isKnown), after.filter(isKnown)];

  return after.flatMap((segment) => {
    const isNew = !oldIds.has(segment.id);
    const mayHideEdits = segment.record.seriesId && (isNew || !isKnown(segment));
    const original = mayHideEdits && standingBefore(knownBefore, segment);
    if (!original) return [];
    if (isNew) {
      return carriesInto(segment, asSeen(original, knows), standingBefore(before, segment));
    }
    const edited = standingBefore(knownAfter, segment);
    return edited ? carriesInto(segment, original.record, edited) : [];
  });
}
