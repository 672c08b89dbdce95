import { carriedEdits, checkRecord, makingOf, mergeChange, seriesIdOf } from "#core";
import { isLive } from "../../engine/state.js";

function rowsBySeries(events, rowOf) {
  const series = new Map();
  for (const event of events) {
    const seriesId = seriesIdOf(event);
    if (!series.has(seriesId)) series.set(seriesId, []);
    series.get(seriesId).push(rowOf(event.id));
  }
  return series;
}

function carry(draft, { id, fields, write }) {
  const row = draft.row("events", id);
  if (!write || !isLive(row)) return [];
  const change = { ...write, fields, baseRev: row.rev, rev: draft.rev + 1 };
  const { record, writes } = mergeChange("events", row, change);
  if (!checkRecord("events", record).ok) return [];
  draft.setRow({ ...row, record, writes, deletedAt: record.deleted ? draft.now : undefined });
  if (!record.deleted) return [];
  return [{ collection: "events", id, loser: makingOf(row), winner: write, fields: {} }];
}

/**
 * Squares the draft's edits to repeating events with what their author had not yet seen. Returns
 * the edits that were lost: segments that begin after a series' new last day.
 */
export function reconcileSeries(draft, knows) {
  if (!draft.touches(["events"])) return [];
  const edited = new Set(
    draft.changedRows
      .filter((row) => row.collection === "events")
      .map((row) => seriesIdOf(row.record)),
  );
  const inEdited = ({ events }) => events.filter((event) => edited.has(seriesIdOf(event)));
  const before = rowsBySeries(inEdited(draft.before), (id) => draft.rowBefore("events", id));
  const after = rowsBySeries(inEdited(draft.data), (id) => draft.row("events", id));

  return [...before]
    .flatMap(([seriesId, rows]) => carriedEdits(rows, after.get(seriesId) ?? [], knows))
    .flatMap((edit) => carry(draft, edit));
}
