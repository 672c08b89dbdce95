// One parent may add to a child, class or academy that the other has deleted. Nothing stays stored
// without its owner, its author is told, and undoing the deletion brings it back.
import {
  heldValues,
  lastWriteOf,
  lostFields,
  mergeChange,
  OWNED_COLLECTIONS,
  ownerOf,
} from "#core";
import { isLive } from "../../engine/state.js";
import { breathe } from "../../utils/breathe.js";

const OWNERS = ["children", "academies", "events", "members"];

const deletionOf = (row) => lastWriteOf(row.writes ?? [], ["deleted"]);

export function setDeleted(draft, row, deleted, { deviceId = null, memberId = null } = {}) {
  const change = { fields: { deleted }, baseRev: row.rev, rev: draft.rev + 1, at: draft.now };
  const merged = mergeChange(row.collection, row, { ...change, deviceId, memberId });
  const writes = merged.writes.map((write) =>
    write.rev === change.rev ? { ...write, withOwner: true } : write,
  );
  draft.setRow({
    ...row,
    record: merged.record,
    writes,
    deletedAt: deleted ? draft.now : undefined,
  });
}

// A record that is made anew under a used id sets other fields too, and starts with nothing.
const isRestored = (draft, row) =>
  isLive(row) && !wasLive(draft, row) && deletionOf(row)?.keys.length === 1;

const wasLive = (draft, { collection, id }) => isLive(draft.rowBefore(collection, id));

const hasComeOrGone = (draft, row) =>
  OWNERS.includes(row.collection) && (isLive(row) ? isRestored(draft, row) : wasLive(draft, row));

/** The edits to an orphan that its owner's deletion did not mean: unseen ones, or later ones. */
function lossesOf(draft, row, owner) {
  const isNews = (write) => write.rev > (draft.rowBefore(row.collection, row.id)?.rev ?? 0);
  const isLost = (write) => (wasLive(draft, owner) ? !draft.knows(write) : isNews(write));
  return (row.writes ?? []).filter(isLost).map((write) => ({
    collection: row.collection,
    id: row.id,
    loser: write,
    winner: deletionOf(owner) ?? {},
    fields: lostFields(heldValues(row.record, write.keys)),
    owner: owner.record,
  }));
}

/** A class that was handed, from some day on, to a child who is gone. Its earlier days stay. */
function lostHandover(draft, row) {
  const child = isLive(row) && row.record.seriesId && draft.row("children", row.record.childId);
  if (!child || isLive(child)) return [];
  return lossesOf(draft, row, child).map((loss) => ({ ...loss, stranded: true }));
}

async function settle(draft, rows) {
  const segments = draft.data.events.filter((event) => event.childId && event.seriesId);
  const losses = [];
  let moved = false;
  for (const row of rows) {
    losses.push(...lostHandover(draft, row));
    if (!isLive(row) && !deletionOf(row)?.withOwner) continue;
    await breathe();
    const link = ownerOf(row.collection, row.record, segments);
    const owner = link && draft.row(link.collection, link.id);
    if (!owner || (isLive(row) ? isLive(owner) : !isRestored(draft, owner))) continue;
    if (isLive(row)) losses.push(...lossesOf(draft, row, owner));
    setDeleted(draft, row, !isLive(owner), deletionOf(owner));
    moved ||= row.collection === "events";
  }
  return { losses, moved };
}

/** Deletes and restores records along with their owners. Returns the edits that this loses. */
export async function settleOrphans(draft) {
  const edited = draft.changedRows.filter((row) => OWNED_COLLECTIONS.includes(row.collection));
  const owners = draft.changedRows.filter((row) => hasComeOrGone(draft, row));
  if (edited.length + owners.length === 0) return [];
  const hasAcademy = owners.some((row) => row.collection === "academies");
  if (hasAcademy) await draft.load(["payments"]);
  const allRows = () =>
    OWNED_COLLECTIONS.filter((name) => hasAcademy || name !== "payments").flatMap((name) => [
      ...draft.tables[name].values(),
    ]);
  let round = await settle(draft, owners.length > 0 ? allRows() : edited);
  const losses = [...round.losses];
  // A class that goes takes its rides, and those their marks.
  while (round.moved) {
    round = await settle(draft, allRows());
    losses.push(...round.losses);
  }
  return losses;
}
