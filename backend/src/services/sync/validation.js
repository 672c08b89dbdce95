import { z } from "zod";
import {
  combined,
  derivedId,
  field,
  INHERIT,
  isInherit,
  isSparse,
  resolveSeries,
  schemaOf,
  seriesIdOf,
  NONE,
  recordSchemas,
  REFERENCES,
  schoolChildId,
} from "#core";
import { parseInput, refusal } from "../../utils/ApiError.js";

// A patch is cleaned field by field: the rules across fields apply to the merged record.
const FIELD_SCHEMAS = new Map(
  Object.entries(recordSchemas).flatMap(([collection, { shape }]) =>
    Object.entries({ ...shape, ...field.weekdayShape(shape), deleted: field.flag }).map(
      ([name, schema]) => [`${collection}.${name}`, z.object({ [name]: schema })],
    ),
  ),
);

const OWN_FIELDS = ["seriesId", "startsOn", "source", "deleted"];

/** The known fields, as they are stored. */
export function cleanFields(collection, fields) {
  const cleaned = {};
  for (const [name, value] of Object.entries(fields)) {
    const schema = FIELD_SCHEMAS.get(`${collection}.${name}`);
    if (!schema) continue;
    const inherits = collection === "events" && isInherit(value) && !OWN_FIELDS.includes(name);
    Object.assign(cleaned, inherits ? { [name]: INHERIT } : parseInput(schema, { [name]: value }));
  }
  return cleaned;
}

/** The merged record, whole and with its defaults. */
export function checkMerged(collection, id, merged) {
  const record = combined(merged, parseInput(schemaOf(collection, merged), merged), { id });
  const derived = derivedId(collection, record);
  const isReserved = collection === "events" && (id.includes("@") || schoolChildId(id) !== null);
  if (derived ? derived !== id : isReserved) throw refusal("wrongId", "id");
  return record;
}

/** A segment must make a valid event together with what it inherits. */
export function checkInherited(draft, record) {
  if (!isSparse(record) || record.deleted) return;
  const others = draft.data.events.filter(
    (event) => seriesIdOf(event) === record.seriesId && event.id !== record.id,
  );
  const whole = resolveSeries([...others, record]).find(({ id }) => id === record.id);
  // It may begin after the series' last day, as when the usual times return.
  if (whole) parseInput(recordSchemas.events, { ...whole, endsOn: null });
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
  for (const [key, value] of Object.entries(fields)) {
    const [name] = key.split(":");
    if (!(name in REFERENCES) || value === null || isInherit(value)) continue;
    const ids = typeof value === "string" ? [value] : Object.values(value);
    for (const id of ids) if (id) checkReference(draft, name, id);
  }
}
