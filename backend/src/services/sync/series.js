import { checkRecord, isSameDevice, mergeChange, mergeSeries, seriesIdOf } from "#core";
import { isLive } from "../../engine/state.js";

function carry(draft, { id, fields, write: { at, deviceId, memberId } }) {
  const row = draft.row("events", id);
  const change = { fields, at, deviceId, memberId, baseRev: row.rev, rev: draft.rev + 1 };
  const { record, writes } = mergeChange("events", row, change);
  if (!checkRecord("events", record).ok) return;
  draft.setRow({ ...row, record, writes, deletedAt: record.deleted ? draft.now : undefined });
}

/**
 * Squares the `applied` changes to repeating events with what their author had not yet seen.
 * Returns `losses` with those of each such series' segments replaced by what the whole series lost.
 */
export function reconcileSeries(draft, applied, losses) {
  const changes = applied.filter(({ collection }) => collection === "events");
  if (changes.length === 0) return losses;
  const seriesOf = ({ id }) => seriesIdOf(draft.row("events", id)?.record ?? { id });
  // A tombstone whose content was dropped has no writes.
  const rows = [...draft.tables.events.values()].filter((row) => row.writes || isLive(row));
  let standing = losses;

  for (const seriesId of new Set(changes.map(seriesOf))) {
    const own = changes.filter((change) => seriesOf(change) === seriesId);
    const after = rows.filter((row) => seriesIdOf(row.record) === seriesId);
    const seenRev = Math.min(...own.map((change) => change.seenRev ?? Infinity));
    const merged = mergeSeries({
      before: after.map(({ id }) => draft.rowBefore("events", id)).filter((row) => row?.writes),
      after,
      changes: own,
      knows: (write) => isSameDevice(write, own[0]) || (draft.knows(write) && write.rev <= seenRev),
    });
    if (!merged) continue;
    const segmentIds = after
      .filter((row) => isLive(row) && row.id !== seriesId)
      .map(({ id }) => id);
    for (const edit of merged.carries) carry(draft, edit);
    standing = [
      ...standing.filter(
        ({ collection, id }) => collection !== "events" || !segmentIds.includes(id),
      ),
      ...merged.losses.map((loss) => ({ ...loss, collection: "events" })),
    ];
  }
  return standing;
}
