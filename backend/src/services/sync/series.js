import {
  checkRecord,
  isSameDevice,
  koreanDate,
  mergeChange,
  mergeSeries,
  seriesIdOf,
  strandedEdits,
} from "#core";
import { isLive } from "../../engine/state.js";
import { breathe } from "../../utils/breathe.js";

// The edit stays its author's, but their phone has not seen where it was carried.
function carry(draft, { id, fields, write: { at, memberId } }) {
  const row = draft.row("events", id);
  const change = { fields, at, deviceId: null, memberId, baseRev: row.rev, rev: draft.rev + 1 };
  const { record, writes } = mergeChange("events", row, change);
  if (!checkRecord("events", record).ok) return;
  draft.setRow({ ...row, record, writes, deletedAt: record.deleted ? draft.now : undefined });
}

// A tombstone whose content was dropped has no writes.
const withContent = (rows) => [...rows].filter((row) => row?.writes);

const rowsBefore = (draft, rows) =>
  withContent(rows.map(({ id }) => draft.rowBefore("events", id)));

/** Where a series has edits that the author had not seen, its segments' losses are decided anew. */
async function squareSeries(draft, seriesId, changes, losses) {
  const after = withContent(draft.tables.events.values()).filter(
    ({ record }) => seriesIdOf(record) === seriesId,
  );
  const merged = await mergeSeries({
    pause: breathe,
    before: rowsBefore(draft, after),
    after,
    changes,
    knows: draft.knows,
  });
  if (!merged) return losses;
  const segmentIds = after.filter((row) => isLive(row) && row.id !== seriesId).map(({ id }) => id);
  for (const edit of merged.carries) {
    carry(draft, edit);
    await breathe();
  }
  return [
    ...losses.filter(({ collection, id }) => collection !== "events" || !segmentIds.includes(id)),
    ...merged.losses.map((loss) => ({ ...loss, collection: "events" })),
  ];
}

function strandedBy(draft, classId, author) {
  const { children, events, exceptions } = draft.data;
  const belongings = events.filter((event) => (event.forEventId ?? event.movedFromId) === classId);
  const seriesIds = new Set([classId, ...belongings.map(seriesIdOf)]);
  const after = withContent(draft.tables.events.values()).filter(({ record }) =>
    seriesIds.has(seriesIdOf(record)),
  );
  const days = exceptions.filter(({ eventId }) => seriesIds.has(eventId));
  return strandedEdits({
    pause: breathe,
    children,
    before: rowsBefore(draft, after),
    after,
    days: withContent(days.map(({ id }) => draft.row("exceptions", id))),
    isNew: (write) => write.rev > author.rev && isSameDevice(write, author),
    knows: draft.knows,
    today: koreanDate(draft.now),
  });
}

/**
 * Squares the `applied` changes to repeating events with what their `author` had not yet seen, and
 * gives `losses` as they stand afterwards. `author.rev` is the family's revision before them.
 */
export async function reconcileSeries(draft, author, applied, losses) {
  if (author.seenRev >= author.rev) return losses;
  const seriesOf = ({ collection, id }) => {
    const record = draft.row(collection, id)?.record ?? { id };
    return record.eventId ?? seriesIdOf(record);
  };
  const changesTo = (name) => applied.filter(({ collection }) => collection === name);
  let standing = losses;
  for (const seriesId of new Set(changesTo("events").map(seriesOf))) {
    const changes = changesTo("events").filter((change) => seriesOf(change) === seriesId);
    standing = await squareSeries(draft, seriesId, changes, standing);
    await breathe();
  }
  const classIds = [...changesTo("events"), ...changesTo("exceptions")]
    .map(seriesOf)
    .flatMap((id) => {
      const { forEventId, movedFromId } = draft.row("events", id)?.record ?? {};
      return forEventId ?? [id, movedFromId];
    })
    .filter((id) => isLive(draft.row("events", id)));
  for (const id of new Set(classIds)) {
    standing = standing.concat(await strandedBy(draft, id, author));
    await breathe();
  }
  return standing;
}
