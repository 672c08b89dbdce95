import { breathe } from "../utils/breathe.js";

const PAGE_SIZE = 500;
// Sorts after every date, so that a row without a day is read from any day on.
const NO_DAY = "~";
const FAMILY_TABLES = ["records", "receipts", "links"];
const IN_LIST = "IN (SELECT value FROM json_each(?))";
const AT_KEY = "family_id = ? AND collection = ? AND day = ? AND id = ?";

const keyOf = ({ collection, day = NO_DAY, id }) => [collection, day, id];

/** Rows as their columns, which pass between threads far quicker than objects do. */
export const packed = (rows) => rows.map((row) => [...keyOf(row), row.rev, JSON.stringify(row)]);

export function familyMethods({ get, list, run, write }) {
  const revOf = (familyId) => get("SELECT rev FROM families WHERE id = ?", familyId)?.rev ?? 0;
  const holderOf = (kind, key) =>
    get("SELECT family_id FROM links WHERE kind = ? AND key = ?", kind, key)?.family_id ?? null;

  function replaceLinks(familyId, { userIds, codes }) {
    const links = [...userIds.map((id) => ["user", id]), ...codes.map((code) => ["code", code])];
    if (links.some((link) => (holderOf(...link) ?? familyId) !== familyId)) return false;
    run("DELETE FROM links WHERE family_id = ?", familyId);
    for (const link of links) run("INSERT INTO links VALUES (?, ?, ?)", ...link, familyId);
    return true;
  }

  // Most writes leave the times as they were, and need not rewrite their indexes.
  function saveHead(familyId, { rev, wakeAt, size, plannedAt }) {
    const values = [familyId, rev, wakeAt, size, plannedAt];
    const { changes } = run(
      "UPDATE families SET rev = ?2, size = ?4 WHERE id = ?1 AND wake_at = ?3 AND planned_at = ?5",
      ...values,
    );
    if (changes === 0) run("INSERT OR REPLACE INTO families VALUES (?, ?, ?, ?, ?)", ...values);
  }

  function commit({ familyId, baseRev, head, rows, dropped, receipts, links }) {
    if (revOf(familyId) !== baseRev) return "stale";
    if (links && !replaceLinks(familyId, links)) return "taken";
    saveHead(familyId, head);
    for (const row of rows) {
      run(
        `INSERT INTO records VALUES (?, ?, ?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET rev = excluded.rev, body = excluded.body`,
        familyId,
        ...row,
      );
    }
    for (const key of dropped) run(`DELETE FROM records WHERE ${AT_KEY}`, familyId, ...keyOf(key));
    for (const { id, at, result } of receipts) {
      run("INSERT INTO receipts VALUES (?, ?, ?, ?)", familyId, id, at, JSON.stringify(result));
    }
    return "saved";
  }

  const commitPacked = (change) => write(() => commit(change));

  async function* listRows(familyId, collections, fromDay = "", after = [fromDay, ""]) {
    const rows = list(
      `SELECT body AS json FROM records
       WHERE family_id = ? AND collection ${IN_LIST} AND (day, id) > (?, ?)
       ORDER BY collection, day, id LIMIT ${PAGE_SIZE}`,
      familyId,
      JSON.stringify(collections),
      ...after,
    );
    yield rows;
    if (rows.length < PAGE_SIZE) return;
    await breathe();
    const [unfinished, ...last] = keyOf(rows.at(-1));
    const later = collections.filter((name) => name > unfinished);
    yield* listRows(familyId, [unfinished], fromDay, last);
    yield* listRows(familyId, later, fromDay);
  }

  return {
    async readHead(familyId) {
      const row = get("SELECT * FROM families WHERE id = ?", familyId);
      if (!row) return null;
      return { rev: row.rev, wakeAt: row.wake_at, plannedAt: row.planned_at, size: row.size };
    },

    listRows,

    async readRows(familyId, collections, fromDay) {
      const rows = [];
      for await (const page of listRows(familyId, collections, fromDay)) rows.push(...page);
      return rows;
    },

    findRows: async (familyId, keys) =>
      keys.flatMap((key) =>
        list(`SELECT body AS json FROM records WHERE ${AT_KEY}`, familyId, ...keyOf(key)),
      ),

    countRows: async (familyId, collection) =>
      get(
        "SELECT count(*) AS n FROM records WHERE family_id = ? AND collection = ?",
        familyId,
        collection,
      ).n,

    readRowsAfter: async (familyId, rev, limit) =>
      list(
        "SELECT body AS json FROM records WHERE family_id = ? AND rev > ? ORDER BY rev LIMIT ?",
        familyId,
        rev,
        limit,
      ),

    findReceipts: async (familyId, ids) =>
      list(
        `SELECT json_object('id', id, 'result', json(result)) AS json
         FROM receipts WHERE family_id = ? AND id ${IN_LIST}`,
        familyId,
        JSON.stringify(ids),
      ),

    commitPacked,
    commit: (change) => commitPacked({ ...change, rows: packed(change.rows) }),

    eraseFamily: (familyId, baseRev) =>
      write(() => {
        if (revOf(familyId) !== baseRev) return "stale";
        for (const table of FAMILY_TABLES)
          run(`DELETE FROM ${table} WHERE family_id = ?`, familyId);
        run("DELETE FROM families WHERE id = ?", familyId);
        return "saved";
      }),

    findFamilyIdByCode: async (code) => holderOf("code", code),
    findFamilyIdByUser: async (userId) => holderOf("user", userId),

    hasFamilies: async () => Boolean(get("SELECT 1 FROM families LIMIT 1")),

    findDueFamilyIds: async ({ now, plannedAfter, limit }) =>
      list(
        `SELECT json_quote(id) AS json FROM (
           SELECT * FROM (SELECT id FROM families WHERE wake_at <= ?1 ORDER BY wake_at LIMIT ?3)
           UNION ALL SELECT id FROM families INDEXED BY families_by_plan
           WHERE planned_at > ?2 AND wake_at > ?1
         ) LIMIT ?3`,
        now,
        plannedAfter,
        limit,
      ),
  };
}
