// A family as stored. A row is `{ collection, id, day?, rev, record, writes?, weight?, deletedAt? }`:
// `record` is the flat record, `writes` is what merging needs, and `weight`, 1 unless given, is what it
// takes of the family's room. States are shared, so nothing mutates one.
import { addDays, collectionsWhere, KINDS, koreanDate } from "#core";

/** Rows that are the server's own notes about a family. They never reach a phone. */
export const INTERNAL = "internal";

/** Its note of the revision of the newest tombstone that has been forgotten. */
export const FLOOR_ID = "floor";

export const ROSTER = ["family", "members"];
export const COLLECTIONS = [...Object.keys(KINDS), INTERNAL];
export const ALWAYS_LOADED = COLLECTIONS.filter((name) => !KINDS[name]?.bulky);

/** Their rows of past days stay in the store, and out of a family's state. */
export const DATED = collectionsWhere((kind) => kind.dated);
// Longer than an arrival or a notice is kept, since those refer to their day's plan.
const RECENT_DAYS = 62;

export const firstDayAt = (nowMs) => addDays(koreanDate(nowMs), -RECENT_DAYS);

/** What the store finds a row by. */
export const keyOf = (collection, id) =>
  DATED.includes(collection) ? { collection, id, day: id.slice(-10) } : { collection, id };

// Any use of a collection that is not loaded throws, so that none passes for empty.
function placeholderFor(collection) {
  const refuse = () => {
    throw new Error(`The family's ${collection} are not loaded. Name them in "reads".`);
  };
  return new Proxy([], { get: refuse, has: refuse, ownKeys: refuse });
}

const PLACEHOLDERS = Object.fromEntries(COLLECTIONS.map((name) => [name, placeholderFor(name)]));

export const isLoaded = ({ tables }, collection) => tables[collection] !== PLACEHOLDERS[collection];

export const isLive = (row) => row !== undefined && row.deletedAt === undefined;

function liveRecords(table) {
  const records = [];
  for (const row of table.values()) if (isLive(row)) records.push(row.record);
  return records;
}

/** `data` with the named collections read again from `tables`. */
export function refreshData(data, tables, collections) {
  const next = { ...data };
  for (const collection of collections) {
    const records = liveRecords(tables[collection]);
    next[collection] = collection === "family" ? records[0] : records;
  }
  return next;
}

/** `tables` are the rows from `firstDay` on, by collection and id, and `data` their live records. */
export const emptyState = (rev, firstDay) => ({
  rev,
  firstDay,
  tables: PLACEHOLDERS,
  data: PLACEHOLDERS,
});

/** The state with these collections loaded, given all of their rows. */
export function withRows(state, collections, rows) {
  const tables = { ...state.tables };
  for (const collection of collections) tables[collection] = new Map();
  for (const row of rows) tables[row.collection].set(row.id, row);
  return { ...state, tables, data: refreshData(state.data, tables, collections) };
}

/** Roughly the memory that these collections take, if they are loaded, in ordinary rows. */
export function sizeOf(state, collections) {
  let size = 0;
  for (const name of collections.filter((collection) => isLoaded(state, collection))) {
    for (const { weight } of state.tables[name].values()) size += weight || 1;
  }
  return size;
}
