import { z } from "zod";
import {
  derivedId,
  FAMILY_COLLECTIONS,
  field,
  LIMITS,
  NONE,
  recordSchemas,
  REFERENCES,
  schoolChildId,
} from "#core";
import { parseInput, refusal } from "../../utils/ApiError.js";

const COLLECTION_LIMITS = { children: "tooManyChildren", academies: "tooManyAcademies" };

// A patch is cleaned field by field: the rules across fields apply to the merged record.
const FIELD_SCHEMAS = new Map(
  Object.entries(recordSchemas).flatMap(([collection, { shape }]) =>
    Object.entries({ ...shape, deleted: field.flag }).map(([name, schema]) => [
      `${collection}.${name}`,
      z.object({ [name]: schema }),
    ]),
  ),
);

/** The known fields, as they are stored. */
export function cleanFields(collection, fields) {
  const cleaned = {};
  for (const [name, value] of Object.entries(fields)) {
    const schema = FIELD_SCHEMAS.get(`${collection}.${name}`);
    if (schema) Object.assign(cleaned, parseInput(schema, { [name]: value }));
  }
  return cleaned;
}

/** The merged record, whole and with its defaults. */
export function checkMerged(collection, id, merged) {
  const record = { ...merged, ...parseInput(recordSchemas[collection], merged), id };
  const derived = derivedId(collection, record);
  const isReserved = collection === "events" && (id.includes("@") || schoolChildId(id) !== null);
  if (derived ? derived !== id : isReserved) throw refusal("wrongId", "id");
  return record;
}

// A deleted record still counts: the other parent may have deleted it a moment ago, or may undo that.
function checkReference(draft, name, id) {
  const collection = REFERENCES[name];
  if (collection === "members" && id === NONE) return;
  const childId = collection === "events" && name !== "seriesId" && schoolChildId(id);
  const target = childId ? draft.row("children", childId) : draft.row(collection, id);
  if (!target) throw refusal("unknownReference", name);
  if (target.record.seriesId) throw refusal("notSeriesId", name);
}

export function checkReferences(draft, fields) {
  for (const [name, value] of Object.entries(fields)) {
    if (!(name in REFERENCES) || value === null) continue;
    const ids = typeof value === "string" ? [value] : Object.values(value);
    for (const id of ids) if (id) checkReference(draft, name, id);
  }
}

export function checkRoomFor(draft, collection) {
  if (collection in COLLECTION_LIMITS && draft.countLive(collection) >= LIMITS[collection]) {
    throw refusal(COLLECTION_LIMITS[collection]);
  }
  // Each record has taken a revision, so a young family need not be loaded and counted.
  if (draft.rev < LIMITS.records) return;
  const total = FAMILY_COLLECTIONS.reduce((sum, name) => sum + draft.countLive(name), 0);
  if (total >= LIMITS.records) throw refusal("tooManyRecords");
}
