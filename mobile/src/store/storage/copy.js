import { partsOf } from "./parts.js";

const VERSION = 1;
const PREFIX = "planner/copy/";
const HEAD_KEY = `${PREFIX}head`;

/**
 * Keeps the server's copy as parts, and a head that lists them and holds the cursor. The head is
 * written last and old parts are removed after it, so a crash leaves the old copy or the new one.
 */
export function createCopyStorage(storage) {
  const keysOfCollection = new WeakMap();

  async function load(memberId) {
    const head = JSON.parse(await storage.getItem(HEAD_KEY));
    if (head?.version !== VERSION || head.memberId !== memberId) return null;

    const values = new Map(await storage.multiGet(Object.values(head.parts).flat()));
    // Another browser tab may have replaced a part. The server has it all, so start again.
    if ([...values.values()].includes(null)) return null;

    const collections = {};
    for (const [collection, keys] of Object.entries(head.parts)) {
      const entries = keys.flatMap((key) => JSON.parse(values.get(key)));
      collections[collection] = Object.fromEntries(
        entries.map((entry) => [entry.record.id, entry]),
      );
      keysOfCollection.set(collections[collection], keys);
    }
    return { cursor: head.cursor, syncedAt: head.syncedAt, collections };
  }

  async function storedKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  }

  async function remove(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function save(memberId, { cursor, syncedAt, collections }) {
    const stored = new Set(await storedKeys());
    const parts = {};
    const writes = [];
    for (const [collection, entriesById] of Object.entries(collections)) {
      if (!keysOfCollection.get(entriesById)?.every((key) => stored.has(key))) {
        const keys = partsOf(entriesById).map(({ name, entries }) => {
          const key = `${PREFIX}${collection}/${name}`;
          if (!stored.has(key)) writes.push([key, JSON.stringify(entries)]);
          return key;
        });
        keysOfCollection.set(entriesById, keys);
      }
      parts[collection] = keysOfCollection.get(entriesById);
    }

    if (writes.length > 0) await storage.multiSet(writes);
    await storage.setItem(
      HEAD_KEY,
      JSON.stringify({ version: VERSION, memberId, cursor, syncedAt, parts }),
    );
    const listed = new Set([HEAD_KEY, ...Object.values(parts).flat()]);
    await remove([...stored].filter((key) => !listed.has(key)));
  }

  return { load, save, clear: async () => remove(await storedKeys()) };
}
