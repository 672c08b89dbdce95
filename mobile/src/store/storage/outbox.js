const PREFIX = "planner/outbox/1/";

const prefixOf = ({ userId, memberId }) => `${PREFIX}${userId}/${memberId}/`;

/**
 * Keeps each unsent or refused change under a key of its own. A browser tab adds and removes only
 * changes that it knows, so two tabs cannot overwrite each other's.
 */
export function createOutboxStorage(storage) {
  /** Key -> change, for what this tab has read or written. */
  const known = new Map();

  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const keyed = (account, changes) =>
    changes.map((change) => [prefixOf(account) + change.changeId, change]);

  async function remove(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
    for (const key of keys) known.delete(key);
  }

  return {
    /** Changes left by an earlier run or by another tab. Each is handed over once. */
    async takeUnknown(account) {
      const keys = (await keysUnder(prefixOf(account))).filter((key) => !known.has(key));
      if (keys.length === 0) return [];
      const found = (await storage.multiGet(keys))
        .filter(([, value]) => value !== null)
        .map(([key, value]) => [key, JSON.parse(value)]);
      for (const [key, change] of found) known.set(key, change);
      return found.map(([, change]) => change);
    },

    async add(account, changes) {
      const fresh = keyed(account, changes).filter(([key, change]) => known.get(key) !== change);
      if (fresh.length === 0) return;
      // Noted first, so that a write that fails halfway is not taken for another tab's.
      for (const [key] of fresh) known.set(key, null);
      await storage.multiSet(fresh.map(([key, change]) => [key, JSON.stringify(change)]));
      for (const [key, change] of fresh) known.set(key, change);
    },

    keepOnly(account, changes) {
      const kept = new Map(keyed(account, changes));
      return remove([...known.keys()].filter((key) => !kept.has(key)));
    },

    /** Leaves the changes in storage for the next time their member signs in. */
    release: () => known.clear(),

    /** Drops a person's changes, except those of the membership that `account` holds. */
    async dropOtherMemberships(account) {
      const keys = await keysUnder(`${PREFIX}${account.userId}/`);
      await remove(keys.filter((key) => !key.startsWith(prefixOf(account))));
    },
  };
}
