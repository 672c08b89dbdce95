import {
  FIELD_TEXTS,
  isSameDevice,
  isSameValue,
  isWeekdayMap,
  lastWriteOf,
  LIMITS,
  REFERENCES,
  schoolChildId,
  seriesIdOf,
  weekdayKey,
} from "#core";
import { breathe } from "../../utils/breathe.js";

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

// A segment or a day's change is only where an edit is kept. These say which, not what was typed.
const placingFieldsOf = ({ collection, record }) =>
  (record.seriesId && ["seriesId", "startsOn", "deleted"]) ||
  (collection === "exceptions" && ["eventId", "date", "deleted"]);

function noticeOf(draft, { row: { collection, id, record }, loser, winner, owner }, lost) {
  const other = winner.memberId !== loser.memberId && draft.get("members", winner.memberId);
  const date = record.date ?? (record.seriesId ? record.startsOn : undefined);
  return {
    memberId: loser.memberId,
    type: "lostEdit",
    date,
    quiet: true,
    params: {
      collection,
      id,
      eventId: collection === "events" ? seriesIdOf(record) : record.eventId,
      name: nameOf(draft, record),
      day: (record.eventId || record.seriesId) && !lost.date ? date : undefined,
      by: other ? other.displayName : null,
      deleted: Boolean(record.deleted || owner),
      owner: nameOf(draft, owner),
      lost,
      names: namesIn(draft, lost),
    },
  };
}

/** One loss for each phone and record, a series' first event before its segments. */
async function gathered(draft, losses) {
  const byRecord = new Map();
  for (const loss of losses) {
    await breathe();
    const { collection, id, loser, fields } = loss;
    const row = draft.row(collection, id);
    if (!draft.get("members", loser.memberId) || loser.withOwner || wasWonBack(row, loss)) continue;
    const key = `${loser.memberId}/${collection}/${id}/${loser.deviceId}`;
    const lost = together(byRecord.get(key)?.lost, worthTelling(fields, row.record));
    byRecord.set(key, { ...loss, row, lost });
  }
  return [...byRecord.keys()].sort().map((key) => byRecord.get(key));
}

/** One line for each member and record where an edit of theirs no longer shows, up to an inboxful. */
export async function notifyLostEdits(draft, losses) {
  // One edit is written to several segments of a series, and is told once.
  const told = new Set();
  const lines = new Map();
  for (const loss of await gathered(draft, losses)) {
    const written = lines.get(loss.loser.memberId) ?? 0;
    if (written === LIMITS.notices) continue;
    await breathe();
    const placing = placingFieldsOf(loss.row);
    const keyOf = (entry) =>
      JSON.stringify([loss.loser.memberId, seriesIdOf(loss.row.record), entry]);
    const news = Object.entries(loss.lost).filter(
      (entry) => !placing || !(placing.includes(entry[0]) || told.has(keyOf(entry))),
    );
    if (placing && !news.some(([name]) => name in FIELD_TEXTS)) continue;
    for (const entry of news) told.add(keyOf(entry));
    lines.set(loss.loser.memberId, written + 1);
    draft.notify(noticeOf(draft, loss, Object.fromEntries(news)));
  }
}
