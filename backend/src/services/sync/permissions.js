// What a member may write.
import { FAMILY_COLLECTIONS, isVisibleTo, recordSchemas } from "#core";
import { refusal } from "../../utils/ApiError.js";

// `eventId`, `date` and `deleted: false` only say which exception is meant.
const DONE_MARK_FIELDS = ["doneAt", "eventId", "date", "deleted"];

function isDoneMark(draft, { collection, fields }) {
  return (
    collection === "exceptions" &&
    "doneAt" in fields &&
    !fields.deleted &&
    Object.keys(fields).every((name) => DONE_MARK_FIELDS.includes(name)) &&
    draft.row("events", fields.eventId)?.record.kind === "ride"
  );
}

// The family, members, settings and notices are made and ended by the server alone.
function checkServerMade(draft, member, { collection, id, fields }) {
  const record = draft.row(collection, id)?.record;
  if (!record || !isVisibleTo(member, collection, record)) throw refusal("notFound");
  if (collection === "family" && member.role !== "parent") throw refusal("parentsOnly");
  if (collection === "members" && id !== member.id) throw refusal("readOnly");
  const { shape } = recordSchemas[collection];
  for (const [name, value] of Object.entries(fields)) {
    const isHarmless = name === "deleted" && value === false && !record.deleted;
    if (!Object.hasOwn(shape, name) && !isHarmless) throw refusal("readOnly", name);
  }
}

export function checkPermission(draft, member, change) {
  if (!FAMILY_COLLECTIONS.includes(change.collection)) checkServerMade(draft, member, change);
  else if (member.role !== "parent" && !isDoneMark(draft, change)) throw refusal("parentsOnly");
}
