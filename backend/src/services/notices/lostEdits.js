import {
  isSameDevice,
  isSameValue,
  isWeekdayMap,
  lastWriteOf,
  REFERENCES,
  schoolChildId,
  seriesIdOf,
  weekdayKey,
} from "#core";

const recordOf = (draft, collection, id) => (id ? draft.row(collection, id)?.record : undefined);

/** A segment, a ride or a day's change may have no title but that of what it belongs to. */
function nameOf(draft, record) {
  if (!record) return null;
  const eventId = record.eventId ?? record.seriesId ?? record.forEventId;
  return (
    record.title ??
    record.name ??
    record.displayName ??
    recordOf(draft, "children", eventId && schoolChildId(eventId))?.schoolName ??
    nameOf(
      draft,
      recordOf(draft, "events", eventId) ?? recordOf(draft, "academies", record.academyId),
    )
  );
}

/** The name of each record that the fields point to, by id. */
function namesIn(draft, fields) {
  const entries = Object.entries(fields)
    .filter(([name, value]) => value && name in REFERENCES)
    .flatMap(([name, value]) =>
      (typeof value === "string" ? [value] : Object.values(value)).map((id) => [
        id,
        nameOf(draft, recordOf(draft, REFERENCES[name], id)),
      ]),
    );
  return Object.fromEntries(entries.filter(([, name]) => name));
}

// Fields merge in groups, of which some were never typed or still show.
function worthTelling(fields, record) {
  const entries = Object.entries(fields).filter(([name, value]) =>
    record.deleted
      ? Boolean(value) || (value === false && name !== "deleted")
      : !isSameValue(value, record[name]),
  );
  return entries.length > 0 || record.deleted ? Object.fromEntries(entries) : fields;
}

/** Each weekday of a map is lost on its own. */
function together(earlier = {}, later) {
  const joined = ([name, value]) => [
    name,
    isWeekdayMap(name) && value ? { ...earlier[name], ...value } : value,
  ];
  return { ...earlier, ...Object.fromEntries(Object.entries(later).map(joined)) };
}

// A phone's queue may lose a field with one change and win it back with the next.
function wasWonBack(row, { loser, fields, stranded }) {
  if (stranded) return false;
  const [[name, value] = []] = Object.entries(fields);
  const key = name && isWeekdayMap(name) ? weekdayKey(name, Object.keys(value ?? {})[0]) : name;
  const last = lastWriteOf(row.writes, [key]);
  return !row.record.deleted && Boolean(last) && isSameDevice(last, loser);
}

/** One line for each member and record where an edit of theirs no longer shows. */
export function notifyLostEdits(draft, losses) {
  const notices = new Map();
  for (const loss of losses) {
    const { collection, id, loser, winner, fields, owner } = loss;
    const row = draft.row(collection, id);
    if (!draft.get("members", loser.memberId) || wasWonBack(row, loss)) continue;
    const key = `${loser.memberId}/${collection}/${id}`;
    const other = winner.memberId !== loser.memberId && draft.get("members", winner.memberId);
    const { record } = row;
    const lost = together(notices.get(key)?.params.lost, worthTelling(fields, record));
    notices.set(key, {
      memberId: loser.memberId,
      type: "lostEdit",
      date: record.date ?? (record.seriesId ? record.startsOn : undefined),
      quiet: true,
      params: {
        collection,
        id,
        eventId: collection === "events" ? seriesIdOf(record) : record.eventId,
        name: nameOf(draft, record),
        day: record.eventId && !("date" in lost) ? record.date : undefined,
        by: other ? other.displayName : null,
        deleted: Boolean(record.deleted),
        owner: nameOf(draft, owner),
        lost,
        names: namesIn(draft, lost),
      },
    });
  }
  for (const notice of notices.values()) draft.notify(notice);
}
