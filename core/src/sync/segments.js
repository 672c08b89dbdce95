// Two edits to one series can land in different records, where neither meets the other and the
// later segment hides the earlier one. So the series is merged as a whole, date by date, from three
// versions: the one that the author saw, the author's, and the server's. Whichever side changed a
// field has it; where both did, the later edit does, and the other is a loss.
import { inheriting, resolveSeries, seriesIdOf, standingOn } from "../planner/series.js";
import { recordSchemas } from "../records/kinds/index.js";
import { byKey, keysOf, withFields } from "../records/patches.js";
import { isSameValue, lostFields, unitsOf, valuesOf } from "./merge.js";
import { lastWriteOf, valuesSeen } from "./writes.js";

const OWN_FIELDS = ["seriesId", "startsOn", "source"];
const UNITS = unitsOf(
  "events",
  Object.keys(recordSchemas.events.shape)
    .filter((name) => !OWN_FIELDS.includes(name))
    .flatMap(keysOf),
);

const isLive = (record) => !record.deleted;
const latest = (writes) => writes.reduce((a, b) => (b.at >= a.at ? b : a));

function recordSeen(row, knows) {
  const keys = (row.writes ?? []).flatMap((write) => write.keys.flatMap(keysOf));
  const making = lastWriteOf(row.writes ?? [], ["seriesId"]);
  const { id, seriesId, startsOn } = row.record;
  // Empty, a segment changes nothing, and the author may have made one of their own on that date.
  if (seriesId && making && !making.before && !knows(making)) return { id, seriesId, startsOn };
  const isInId = (key) => seriesId && (key === "seriesId" || key === "startsOn");
  const changeable = keys.filter((key) => !isInId(key));
  return withFields(row.record, valuesSeen(row, changeable, knows));
}

function withChanges(records, changes) {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { id, fields } of changes) byId.set(id, { ...withFields(byId.get(id), fields), id });
  return [...byId.values()];
}

/** One version of the series. `writesTo(id)` gives the writes to a record that set it apart. */
function versionOf(records, writesTo) {
  const segments = resolveSeries(records.filter(isLive));
  const flat = new Map(segments.map((segment) => [segment, byKey(segment)]));
  const writesUpTo = (date, unit) =>
    segments
      .filter(({ startsOn }) => !(startsOn > date))
      .map(({ id }) => writesTo(id).filter(({ keys }) => unit.some((key) => keys.includes(key))));
  return {
    exists: segments.length > 0,
    firstDay: segments.find(({ seriesId }) => !seriesId)?.startsOn,
    valuesOn: (date, unit) => valuesOf(flat.get(standingOn(segments, date)), unit),
    // With no write to the unit, a segment was deleted or brought back.
    writeOn: (date, unit) =>
      latest(
        writesUpTo(date, unit).findLast((writes) => writes.length > 0) ??
          records.flatMap(({ id }) => writesTo(id)),
      ),
  };
}

/** The edit that a unit has on a date and the one that it beat, or null if neither side made one. */
function verdictOn(date, unit, seen, sides) {
  const edits = sides
    .map((side) => ({ side, values: side.valuesOn(date, unit) }))
    .filter(({ values }) => !isSameValue(values, seen.valuesOn(date, unit)))
    .map(({ side, values }) => ({ side, values, write: side.writeOn(date, unit) }))
    .sort((a, b) => b.write.at - a.write.at);
  const [winner, loser] = edits;
  if (!winner) return null;
  return { unit, winner, loser: loser && !isSameValue(loser.values, winner.values) && loser };
}

const lossOf = (id, loser, winner) => ({
  id,
  loser: loser.write,
  winner: winner.write,
  fields: lostFields(loser.values),
});

/** The edit that gave the series its first day, if either side made one. */
function beginningOf(first, seen, sides) {
  const side = sides.find(({ firstDay }) => firstDay === first.startsOn);
  if (!side || side.firstDay === seen.firstDay) return null;
  return { side, startsOn: first.startsOn, write: side.writeOn(first.startsOn, ["startsOn"]) };
}

/** A segment has no place before a first day, or after a last day, that the other side set. */
function outlived(record, verdicts, beginning) {
  const ending = verdicts.find(({ unit }) => unit[0] === "endsOn")?.winner;
  const bound =
    (ending?.values.endsOn < record.startsOn && ending) ||
    (record.startsOn < beginning?.startsOn && beginning);
  if (!bound) return null;
  const edits = verdicts.flatMap(({ winner, loser }) => [winner, loser]);
  const lost = edits.filter((edit) => edit && edit.side !== bound.side);
  return {
    carries: [{ id: record.id, fields: { deleted: true }, write: bound.write }],
    losses: lost.map((edit) => lossOf(record.id, edit, bound)),
  };
}

/**
 * Squares one member's `changes` (`{ id, fields, at, deviceId, memberId }`) to a series with the
 * writes that they did not `know`. `before` and `after` are the series' rows around those changes,
 * deleted ones too. Gives null if there is nothing to square, else the `carries`
 * (`{ id, fields, write }`) that the later segments need, and their `losses`. `pause` is awaited
 * between steps.
 */
export async function mergeSeries({ before, after, changes, knows, pause }) {
  const unseenIn = (row) => (row?.writes ?? []).filter((write) => !knows(write));
  if (!before.some((row) => unseenIn(row).length > 0)) return null;
  const seenRecords = before.map((row) => recordSeen(row, knows));
  await pause();
  const seen = versionOf(seenRecords, () => []);
  const mine = versionOf(withChanges(seenRecords, changes), (id) =>
    changes
      .filter((change) => change.id === id)
      .map(({ fields, at, deviceId, memberId }) => {
        return { at, deviceId, memberId, keys: Object.keys(byKey(fields)) };
      }),
  );
  const theirs = versionOf(
    before.map(({ record }) => record),
    (id) => unseenIn(before.find((row) => row.id === id)),
  );
  const records = after.map(({ record }) => record).filter(isLive);
  const merged = resolveSeries(records);
  if (merged.length === 0 || ![seen, mine, theirs].every(({ exists }) => exists)) return null;

  const first = records.find((record) => seriesIdOf(record) === record.id);
  const beginning = beginningOf(first, seen, [mine, theirs]);
  const result = { carries: [], losses: [] };
  const told = new Set();
  let previous = first;
  for (const { id } of merged) {
    await pause();
    let record = records.find((candidate) => candidate.id === id);
    if (record === first) {
      previous = first;
      continue;
    }
    const verdicts = UNITS.map((unit) => verdictOn(record.startsOn, unit, seen, [mine, theirs]));
    const decided = verdicts.filter(Boolean);
    const ended = outlived(record, decided, beginning);
    if (ended) {
      result.carries.push(...ended.carries);
      result.losses.push(...ended.losses);
      continue;
    }
    const shown = byKey(inheriting(previous, record, first));
    UNITS.forEach((unit, index) => {
      const { winner, loser } = verdicts[index] ?? {};
      const values = winner?.values ?? seen.valuesOn(record.startsOn, unit);
      if (!isSameValue(values, valuesOf(shown, unit))) {
        const write = (winner?.side ?? mine).writeOn(record.startsOn, unit);
        result.carries.push({ id, fields: values, write });
        record = withFields(record, values);
      }
      // A loss that runs through several segments is told at the first.
      const edit = loser && JSON.stringify([loser.write.memberId, loser.values]);
      if (edit && !told.has(edit)) result.losses.push(lossOf(id, loser, winner));
      told.add(edit);
    });
    previous = inheriting(previous, record, first);
  }
  return result;
}
