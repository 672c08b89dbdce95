// What a family may keep. Its state must fit in memory, while its past days only take disk.
import { crowdingOf, FAMILY_COLLECTIONS, isSameValue, KINDS, koreanDate, LIMITS } from "#core";
import { isLive, keyOf } from "../../engine/state.js";
import { refusal } from "../../utils/ApiError.js";

const COUNTED = { children: "tooManyChildren", academies: "tooManyAcademies" };
const CROWDS = [
  ["weekly", LIMITS.weeklyEvents, "tooManyWeeklyEvents"],
  ["onDate", LIMITS.eventsOnDate, "tooManyEventsOnDate"],
];
const PLACING_FIELDS = ["kind", "date", "weekdays", "startsOn", "endsOn", "forEventId"];
const SHARING_ROOM = FAMILY_COLLECTIONS.filter((name) => !KINDS[name].bulky);
// With its edit history, in characters. A larger record counts as several.
const ORDINARY_ROW = 2000;

const weightOf = (row) => (isLive(row) ? (row.weight ?? 1) : 0);

// What each draft has used of each kind of room: counted once, and then kept up.
const tallies = new WeakMap();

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

// Overlaps grow with the square of a day's events. A family already past a limit can still edit.
function checkCrowding(draft, { record }, old) {
  if (draft.tables.events.size < LIMITS.eventsOnDate) return;
  const stays = (name) => isSameValue(record[name], old.record[name]);
  if (isLive(old) && PLACING_FIELDS.every(stays)) return;
  const { events } = draft.data;
  const today = koreanDate(draft.now);
  const after = crowdingOf([...events.filter(({ id }) => id !== record.id), record], today);
  for (const [name, most, reason] of CROWDS) {
    if (after[name] > most && after[name] > crowdingOf(events, today)[name]) throw refusal(reason);
  }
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
  const weighed = weight === 1 ? row : { ...row, weight };
  const isAdded = isLive(row) && !isLive(old);
  if (isAdded && collection in COUNTED && draft.data[collection].length >= LIMITS[collection]) {
    throw refusal(COUNTED[collection]);
  }
  if (collection === "events" && isLive(row)) checkCrowding(draft, row, old);
  take(draft, parentsRoom(collection), weightOf(weighed) - weightOf(old));
  return weighed;
}
