import { LIMITS } from "#core";

const entriesIn = (value) => (Array.isArray(value) ? value : Object.keys(value)).length;
const isList = (value) => typeof value === "object" && value !== null;

/**
 * The name of a field, or of a field's field, that holds more entries than any list may. A schema
 * would first check each of them, and note a fault for each.
 */
export function overLongField(input, depth = 2) {
  if (!isList(input) || depth === 0) return undefined;
  for (const [name, value] of Object.entries(input)) {
    if (isList(value) && entriesIn(value) > LIMITS.listEntries) return name;
    const inner = overLongField(value, depth - 1);
    if (inner) return inner;
  }
  return undefined;
}
