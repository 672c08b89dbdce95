// What a family may keep. Its state must fit in memory, while its past days only take disk.
import {
  combined,
  crowdingAddedBy,
  crowdingOf,
  FAMILY_COLLECTIONS,
  isSameValue,
  KINDS,
  koreanDate,
  lastWriteOf,
  LIMITS,
} from "#core";
import { isLive, keyOf } from "../../engine/state.js";
import { refusal } from "../../utils/ApiError.js";

const COUNTED = { children: "tooManyChildren", academies: "tooManyAcademies" };
const OWNERS = ["children", "events"];
const CROWDS = {
  weekly: [LIMITS.weeklyEvents, "tooManyWeeklyEvents"],
  year: [LIMITS.weeklyEventsInYear, "tooManyEventsInYear"],
  date: [LIMITS.eventsOnDate, "tooManyEventsOnDate"],
};
const PLACING_FIELDS = ["kind", "date", "weekdays", "startsOn", "endsOn", "forEventId", "deleted"];
const SHARING_ROOM = FAMILY_COLLECTIONS.filter((name) => !KINDS[name].bulky);
// With its edit history, in characters. A larger record counts as several.
const ORDINARY_ROW = 2000;

const weightOf = (row) => (isLive(row) ? (row.weight ?? 1) : 0);

// What each draft has used of each kind of room: counted once, and then kept up.
const tallies = new WeakMap();
const crowdings = new WeakMap();
const undoneDeletions = new WeakMap();

function take(draft, { collections, valueOf, most, reason }, growth) {
  if (!tallies.has(draft)) tallies.set(draft, new Map());
  const tally = tallies.get(draft);
  const key = `${reason} ${collections}`;
  if (growth <= 0 && !tally.has(key)) return;
  const used = (tally.get(key) ?? sumOver(draft, collections, valueOf)) + growth;
  if (growth > 0 && used > most) throw refusal(reason);
  tally.set(key, used);
}

function sumOver(draft, collections, valueOf) {
  let sum = 0;
  for (const name of collections) {
    for (const row of draft.tables[name].values()) if (!draft.isPast(row)) sum += valueOf(row);
  }
  return sum;
}

const guardiansRoom = (collection) => ({
  collections: [collection],
  valueOf: (row) => isLive(row) && row.weight === 0,
  most: LIMITS.guardianMarks,
  reason: "tooManyMarks",
});

const parentsRoom = (collection) => ({
  collections: KINDS[collection].bulky ? [collection] : SHARING_ROOM,
  valueOf: weightOf,
  most: KINDS[collection].bulky ? LIMITS.records / 2 : LIMITS.records,
  reason: "tooManyRecords",
});

// A guardian gets half, so that the parents always have room left.
function checkPast(draft, member) {
  const most = member.role === "parent" ? LIMITS.pastDays : LIMITS.pastDays / 2;
  if (draft.datedRows >= most) throw refusal("tooManyMarks");
}

function checkCrowd(key, count) {
  const [most, reason] = CROWDS[key.split(" ")[0]];
  if (count > most) throw refusal(reason);
}

/**
 * Overlaps grow with the square of a day's events. A family already past a limit can still edit.
 * Gives the counts that saving the record changes.
 */
function checkCrowding(draft, record, old) {
  if (draft.tables.events.size < LIMITS.eventsOnDate) return [];
  if (old && PLACING_FIELDS.every((name) => isSameValue(record[name], old.record[name]))) return [];
  const { events } = draft.data;
  const today = koreanDate(draft.now);
  if (!crowdings.has(draft)) crowdings.set(draft, crowdingOf(events, today));
  return [...crowdingAddedBy(record, events, today)].map(([key, added]) => {
    const count = (crowdings.get(draft).get(key) ?? 0) + added;
    if (added > 0 && !record.deleted) checkCrowd(key, count);
    return [key, count];
  });
}

function checkCount({ data }, { collection, record: { seriesId } }) {
  if (collection in COUNTED && data[collection].length >= LIMITS[collection]) {
    throw refusal(COUNTED[collection]);
  }
  const segments = seriesId ? data.events.filter((event) => event.seriesId === seriesId) : [];
  if (segments.length >= LIMITS.segments) throw refusal("tooManySegments");
}

/** Undoing a deletion brings back what went with it, whose room may have been taken since. */
function checkReturning(draft, { deletedAt }) {
  const undone = new Set(undoneDeletions.get(draft));
  if (undone.has(deletedAt)) return;
  undone.add(deletedAt);
  const gone = SHARING_ROOM.flatMap((name) =>
    [...draft.tables[name].values()].filter((row) => undone.has(row.deletedAt) && row.writes),
  );
  if (gone.some((row) => lastWriteOf(row.writes, ["deleted"])?.withOwner)) {
    const used = sumOver(draft, SHARING_ROOM, weightOf);
    const needed = gone.reduce((sum, row) => sum + (row.weight ?? 1), 0);
    if (used + needed > LIMITS.records) throw refusal("tooManyRecords");
    const events = gone
      .filter(({ collection }) => collection === "events")
      .map(({ record }) => ({ ...record, deleted: false }));
    const counts = crowdingOf([...draft.data.events, ...events], koreanDate(draft.now));
    for (const [key, count] of counts) checkCrowd(key, count);
  }
  undoneDeletions.set(draft, undone);
}

/** The row with its `weight`, if there is room for it. A guardian's marks have room of their own. */
export function fitted(draft, member, row) {
  const { collection, id } = row;
  const old = draft.row(collection, id);
  if (!FAMILY_COLLECTIONS.includes(collection)) return row;
  if (draft.isPast(keyOf(collection, id))) {
    if (!old) checkPast(draft, member);
    return row;
  }
  if (member.role !== "parent") {
    if (!isLive(old)) take(draft, guardiansRoom(collection), 1);
    return { ...row, weight: isLive(old) ? old.weight : 0 };
  }

  const weight = Math.ceil(JSON.stringify(row).length / ORDINARY_ROW);
  const weighed = weight === 1 ? row : combined(row, { weight });
  if (isLive(row) && !isLive(old) && (collection in COUNTED || row.record.seriesId)) {
    checkCount(draft, row);
  }
  if (isLive(row) && old?.writes && !isLive(old) && OWNERS.includes(collection))
    checkReturning(draft, old);
  const counts = collection === "events" ? checkCrowding(draft, row.record, old) : [];
  take(draft, parentsRoom(collection), weightOf(weighed) - weightOf(old));
  for (const [key, count] of counts) crowdings.get(draft).set(key, count);
  return weighed;
}
