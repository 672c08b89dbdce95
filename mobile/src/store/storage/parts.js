// A character is at most 3 bytes of UTF-8, so a part stays far below Android's 2 MB row limit,
// and an edit rewrites little.
const MAX_PART_CHARACTERS = 60_000;
const HASH_BITS = 32;

const measured = new WeakMap();

/** FNV-1a. It names and spreads parts; it guards nothing. */
function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function measure(entry) {
  if (!measured.has(entry)) {
    const json = JSON.stringify(entry);
    measured.set(entry, {
      entry,
      size: json.length,
      path: hashOf(entry.record.id),
      sum: hashOf(json),
    });
  }
  return measured.get(entry);
}

function split(items, depth) {
  const size = items.reduce((total, item) => total + item.size, 0);
  if (size > MAX_PART_CHARACTERS && items.length > 1 && depth < HASH_BITS) {
    const side = (bit) => items.filter((item) => ((item.path >>> depth) & 1) === bit);
    return [...split(side(0), depth + 1), ...split(side(1), depth + 1)];
  }
  if (items.length === 0) return [];
  const sum = items.reduce((total, item) => total + item.sum, 0);
  return [
    { name: `${size.toString(36)}-${sum.toString(36)}`, entries: items.map((item) => item.entry) },
  ];
}

/**
 * Cuts a collection into parts named after their content. A record's id decides its part, so
 * changing one record renames one part and leaves the others as they are stored.
 */
export function partsOf(entriesById) {
  return split(Object.values(entriesById).map(measure), 0);
}
