const RANDOM_BYTES = 6;

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

/**
 * Ids that sort in the order they were made, also within one millisecond. Lists are sorted by id,
 * so children and academies stand in the same order on every phone. They do not use `randomUUID`,
 * which browsers lack over plain HTTP.
 */
export function createIdMaker({ now, getRandomValues }) {
  let last = 0;
  return function newId() {
    last = Math.max(now(), last + 1);
    const random = toHex(getRandomValues(new Uint8Array(RANDOM_BYTES)));
    return `${last.toString(36).padStart(9, "0")}-${random}`;
  };
}
