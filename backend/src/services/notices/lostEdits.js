import { isSameDevice, lastWriteOf, schoolChildId } from "#core";

function nameOf(draft, record) {
  const named = (collection, id) => (id ? draft.row(collection, id)?.record : undefined);
  const child = record.eventId && named("children", schoolChildId(record.eventId));
  return (
    record.title ??
    record.name ??
    record.displayName ??
    named("events", record.eventId)?.title ??
    child?.schoolName ??
    named("academies", record.academyId)?.name ??
    null
  );
}

// A phone's queue may lose a field with one change and win it back with the next.
function wasWonBack(row, { loser, fields }) {
  const last = lastWriteOf(row.writes, Object.keys(fields));
  return !row.record.deleted && Boolean(last) && isSameDevice(last, loser);
}

/** One line for each member and record where an edit of theirs no longer shows. */
export function notifyLostEdits(draft, losses) {
  const notices = new Map();
  for (const loss of losses) {
    const { collection, id, loser, winner, fields } = loss;
    const row = draft.row(collection, id);
    if (!draft.get("members", loser.memberId) || wasWonBack(row, loss)) continue;
    const key = `${loser.memberId}/${collection}/${id}`;
    const other = winner.memberId !== loser.memberId && draft.get("members", winner.memberId);
    notices.set(key, {
      memberId: loser.memberId,
      type: "lostEdit",
      date: row.record.date,
      quiet: true,
      params: {
        collection,
        id,
        name: nameOf(draft, row.record),
        by: other ? other.displayName : null,
        deleted: Boolean(row.record.deleted),
        lost: { ...notices.get(key)?.params.lost, ...fields },
      },
    });
  }
  for (const notice of notices.values()) draft.notify(notice);
}
