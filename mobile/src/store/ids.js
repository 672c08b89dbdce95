/**
 * Ids that sort in the order they were made, also within one millisecond. Lists are sorted by id,
 * so children and academies stand in the same order on every phone.
 */
export function createIdMaker({ now, randomUUID }) {
  let last = 0;
  return function newId() {
    last = Math.max(now(), last + 1);
    return `${last.toString(36).padStart(9, "0")}-${randomUUID().slice(-12)}`;
  };
}
