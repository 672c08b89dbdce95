export function accountMethods({ get, run, write }) {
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
    setDisplayName: (id, displayName) =>
      change("UPDATE users SET display_name = ? WHERE id = ?", displayName, id),
    deleteUser: (id) => change("DELETE FROM users WHERE id = ?", id),

    createSession: ({ id, userId, usedAt }) =>
      change("INSERT INTO sessions VALUES (?, ?, ?)", id, userId, usedAt),
    touchSession: (id, usedAt) =>
      change("UPDATE sessions SET used_at = ? WHERE id = ?", usedAt, id),
    async findSession(id) {
      const row = get(
        `SELECT user_id, used_at, family_id, rev FROM sessions
         LEFT JOIN links ON kind = 'user' AND key = user_id
         LEFT JOIN families ON families.id = family_id
         WHERE sessions.id = ?`,
        id,
      );
      return row
        ? { userId: row.user_id, usedAt: row.used_at, familyId: row.family_id, rev: row.rev }
        : null;
    },
    deleteSession: (id) => change("DELETE FROM sessions WHERE id = ?", id),
    deleteSessions: (userId, keptSessionId = "") =>
      change("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userId, keptSessionId),
  };
}
