// A family as stored. A row is `{ collection, id, rev, record, writes?, deletedAt? }`: `record` is
// the flat record, and `writes` is what merging needs. States are shared, so nothing mutates one.
import { KINDS } from "#core";

/** Rows that are the server's own notes about a family. They never reach a phone. */
export const INTERNAL = "internal";

export const ROSTER = ["family", "members"];
export const COLLECTIONS = [...Object.keys(KINDS), INTERNAL];
export const ALWAYS_LOADED = COLLECTIONS.filter((name) => !KINDS[name]?.bulky);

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

/** `{ rev, tables, data }`: the rows by collection and id, and the live records as FamilyData. */
export const emptyState = (rev) => ({ rev, tables: PLACEHOLDERS, data: PLACEHOLDERS });

/** The state with these collections loaded, given all of their rows. */
export function withRows(state, collections, rows) {
  const tables = { ...state.tables };
  for (const collection of collections) tables[collection] = new Map();
  for (const row of rows) tables[row.collection].set(row.id, row);
  return { rev: state.rev, tables, data: refreshData(state.data, tables, collections) };
}

export const countRows = (state) =>
  COLLECTIONS.reduce((sum, name) => sum + (isLoaded(state, name) ? state.tables[name].size : 0), 0);
