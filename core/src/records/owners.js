// What belongs to what: a ride to its class, a class to its child, a payment to its academy.
import { collectionsWhere, KINDS } from "./kinds/index.js";
import { REFERENCES, schoolChildId } from "./records.js";

export const OWNED_COLLECTIONS = collectionsWhere((kind) => kind.owners);

/**
 * The `{ collection, id }` that a record is deleted with, or null. A class that passed to a sibling
 * from some day on is stored under its first child, but has no one owner.
 */
export function ownerOf(collection, record, events) {
  const name = KINDS[collection].owners?.find((candidate) => record[candidate]);
  if (!name) return null;
  const id = record[name];
  const isHandedOn = (event) => event.seriesId === record.id && (event.childId ?? id) !== id;
  if (collection === "events" && name === "childId" && events.some(isHandedOn)) return null;
  const childId = schoolChildId(id);
  return childId ? { collection: "children", id: childId } : { collection: REFERENCES[name], id };
}
