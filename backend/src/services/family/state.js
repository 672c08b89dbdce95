// A family as stored. A row is `{ collection, id, rev, record, writes?, deletedAt? }`: `record` is
// the flat record, and `writes` is what merging needs. States are shared, so nothing mutates one.

/** Rows that are the server's own notes about a family. They never reach a phone. */
export const INTERNAL = "internal";

const LISTS = [
  "members",
  "settings",
  "children",
  "academies",
  "events",
  "exceptions",
  "breaks",
  "absences",
  "payments",
  "exams",
  "schoolDays",
  "arrivals",
  "notifications",
];
const COLLECTIONS = ["family", ...LISTS, INTERNAL];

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
    if (collection === INTERNAL) continue;
    const records = liveRecords(tables[collection]);
    next[collection] = collection === "family" ? records[0] : records;
  }
  return next;
}

/** `{ rev, tables, data }`: the rows by collection and id, and the live records as FamilyData. */
export function createState(rev, rows) {
  const tables = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()]));
  for (const row of rows) tables[row.collection].set(row.id, row);
  return { rev, tables, data: refreshData({}, tables, COLLECTIONS) };
}

export const countRows = ({ tables }) =>
  Object.values(tables).reduce((sum, table) => sum + table.size, 0);
