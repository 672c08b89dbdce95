import path from "node:path";
import { connect } from "./sqliteConnection.js";

export const DATABASE_FILE = "planner.db";

const FAMILY_TABLES = ["records", "receipts", "links"];
const IN_LIST = "IN (SELECT value FROM json_each(?))";

function familyMethods({ get, list, run, write }) {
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

  function commit({ familyId, baseRev, rev, wakeAt, rows, dropped, receipts, links }) {
    if (revOf(familyId) !== baseRev) return "stale";
    if (links && !replaceLinks(familyId, links)) return "taken";
    run("INSERT OR REPLACE INTO families VALUES (?, ?, ?)", familyId, rev, wakeAt);
    for (const row of rows) {
      run(
        "INSERT INTO records VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET body = excluded.body",
        familyId,
        row.collection,
        row.id,
        JSON.stringify(row),
      );
    }
    for (const { collection, id } of dropped) {
      run(
        "DELETE FROM records WHERE family_id = ? AND collection = ? AND id = ?",
        familyId,
        collection,
        id,
      );
    }
    for (const { id, at, result } of receipts) {
      run("INSERT INTO receipts VALUES (?, ?, ?, ?)", familyId, id, at, JSON.stringify(result));
    }
    return "saved";
  }

  return {
    async readHead(familyId) {
      const row = get("SELECT rev, wake_at FROM families WHERE id = ?", familyId);
      return row ? { rev: row.rev, wakeAt: row.wake_at } : null;
    },

    async readRows(familyId, collections) {
      const all = "SELECT body AS json FROM records WHERE family_id = ?";
      return collections
        ? list(`${all} AND collection ${IN_LIST}`, familyId, JSON.stringify(collections))
        : list(all, familyId);
    },

    readRow: async (familyId, collection, id) =>
      list(
        "SELECT body AS json FROM records WHERE family_id = ? AND collection = ? AND id = ?",
        familyId,
        collection,
        id,
      )[0] ?? null,

    readRowsAfter: async (familyId, rev, limit) =>
      list(
        `SELECT body AS json FROM records WHERE family_id = ? AND body ->> 'rev' > ?
         ORDER BY body ->> 'rev' LIMIT ?`,
        familyId,
        rev,
        limit,
      ).sort((a, b) => a.rev - b.rev),

    findReceipts: async (familyId, ids) =>
      list(
        `SELECT json_object('id', id, 'result', json(result)) AS json
         FROM receipts WHERE family_id = ? AND id ${IN_LIST}`,
        familyId,
        JSON.stringify(ids),
      ),

    commit: (change) => write(() => commit(change)),

    eraseFamily: (familyId, baseRev) =>
      write(() => {
        if (revOf(familyId) !== baseRev) return "stale";
        for (const table of FAMILY_TABLES)
          run(`DELETE FROM ${table} WHERE family_id = ?`, familyId);
        run("DELETE FROM families WHERE id = ?", familyId);
        return "saved";
      }),

    findFamilyIdByCode: async (code) => holderOf("code", code),

    findDueFamilyIds: async (now, limit) =>
      list(
        "SELECT json_quote(id) AS json FROM families WHERE wake_at <= ? ORDER BY wake_at LIMIT ?",
        now,
        limit,
      ),
  };
}

function accountMethods({ get, run, write }) {
  const change = (sql, ...values) => write(() => run(sql, ...values).changes > 0);

  function userWhere(column, value) {
    const row = get(`SELECT * FROM users WHERE ${column} = ?`, value);
    if (!row) return null;
    const { id, email, display_name: displayName, password_hash: passwordHash } = row;
    return { id, email, displayName, passwordHash };
  }

  return {
    createUser: ({ id, email, displayName, passwordHash }) =>
      change(
        "INSERT OR IGNORE INTO users VALUES (?, ?, ?, ?)",
        id,
        email,
        displayName,
        passwordHash,
      ),
    findUser: async (id) => userWhere("id", id),
    findUserByEmail: async (email) => userWhere("email", email),
    setPasswordHash: (id, passwordHash) =>
      change("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, id),
    deleteUser: (id) => change("DELETE FROM users WHERE id = ?", id),

    createSession: ({ id, userId }) => change("INSERT INTO sessions VALUES (?, ?)", id, userId),
    async findSession(id) {
      const row = get(
        `SELECT user_id, family_id, rev FROM sessions
         LEFT JOIN links ON kind = 'user' AND key = user_id
         LEFT JOIN families ON families.id = family_id
         WHERE sessions.id = ?`,
        id,
      );
      return row ? { userId: row.user_id, familyId: row.family_id, rev: row.rev } : null;
    },
    deleteSession: (id) => change("DELETE FROM sessions WHERE id = ?", id),
    deleteSessions: (userId, keptSessionId = "") =>
      change("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userId, keptSessionId),
  };
}

/** The store of ./README.md in one SQLite file, or in memory without a `dataDir`. */
export function openSqliteStore({ dataDir }) {
  const connection = connect(dataDir ? path.join(dataDir, DATABASE_FILE) : ":memory:");
  const { get, run, write } = connection;

  return {
    epoch: get("SELECT value FROM meta WHERE key = 'epoch'").value,
    ...familyMethods(connection),
    ...accountMethods(connection),

    async cacheGet(key) {
      const row = get("SELECT value FROM cache WHERE key = ?", key);
      return row ? JSON.parse(row.value) : null;
    },
    cacheSet: (key, value, expiresAt) =>
      write(() => {
        run("INSERT OR REPLACE INTO cache VALUES (?, ?, ?)", key, expiresAt, JSON.stringify(value));
      }),
    dropExpired: ({ now, receiptsBefore }) =>
      write(() => {
        run("DELETE FROM receipts WHERE at < ?", receiptsBefore);
        run("DELETE FROM cache WHERE expires_at <= ?", now);
      }),

    close: async () => connection.close(),
  };
}
