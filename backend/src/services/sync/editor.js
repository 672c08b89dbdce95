// The one path for members' edits, from the sync call and the REST routes alike: authorise,
// validate, merge, store.
import {
  COLLECTIONS,
  combined,
  DAY_MS,
  field,
  isSameDevice,
  mergeChange,
  recordSchemas,
  stamped,
  valuesOf,
  withDayOffset,
} from "#core";
import { refusal } from "../../utils/ApiError.js";
import { actingMember } from "../family/members.service.js";
import { DATED, isLive } from "../../engine/state.js";
import { notifyLostEdits } from "../notices/lostEdits.js";
import { checkMakeupDate } from "./makeups.js";
import { checkPermission } from "./permissions.js";
import { fitted } from "./room.js";
import { reconcileSeries } from "./series.js";
import { checkInherited, checkMerged, checkReferences, cleanFields } from "./validation.js";

const LONGEST_BACKDATING_MS = 30 * DAY_MS;
const EXCEPTION_ID = /^(.+):(\d{4}-\d\d-\d\d)$/;
const OVERRIDES = Object.keys(recordSchemas.exceptions.shape).filter(
  (name) => name !== "eventId" && name !== "date",
);

// A client may send back the whole record that it was given.
function withoutEcho(draft, { id, fields }) {
  const ownId = draft.before.family.id;
  const { id: givenId = id, familyId = ownId, ...rest } = fields;
  if (givenId !== id) throw refusal("readOnly", "id");
  if (familyId !== ownId) throw refusal("readOnly", "familyId");
  return rest;
}

// Any day of any event has an exception to write to. Deleting one only returns the day to the
// usual, so a later edit to that day still shows.
function asExceptionFields(id, fields) {
  if (fields.deleted === true) return { ...valuesOf({}, OVERRIDES), deleted: true };
  const [, eventId, date] = EXCEPTION_ID.exec(id) ?? [];
  return { eventId, date, deleted: false, ...withDayOffset(fields) };
}

/** Loads what these changes, not yet checked, can read. */
async function loadFor(draft, changes) {
  const changesTo = (name) => changes.filter(({ collection }) => collection === name);
  await draft.load(COLLECTIONS.filter((name) => changesTo(name).length > 0));
  for (const name of DATED) {
    const ids = changesTo(name).map(({ id }) => id);
    await draft.loadPast(
      name,
      ids.filter((id) => field.recordId.safeParse(id).success),
    );
  }
}

function applyChange(draft, member, change, applied) {
  const { collection, id } = change;
  if (!Object.hasOwn(recordSchemas, collection)) throw refusal("unknownCollection", "collection");
  let given = withoutEcho(draft, change);
  if (collection === "exceptions") given = asExceptionFields(id, given);
  checkPermission(draft, member, { collection, id, fields: given });
  const fields = cleanFields(collection, given);

  const row = draft.row(collection, id);
  // A tombstone whose content was dropped has nothing left to edit, but can be made anew.
  const isBare = row && !isLive(row) && !row.writes;
  if (isBare && fields.deleted !== false) {
    if (fields.deleted || collection === "notifications") return [];
    throw refusal("notFound");
  }
  const stored = isBare ? undefined : row;
  if (!stored && fields.deleted) return [];

  const merged = mergeChange(collection, stored, { rev: draft.rev + 1, ...change, fields });
  const editedAt = Math.max(change.at, draft.now - LONGEST_BACKDATING_MS);
  const checked = checkMerged(collection, id, merged.record);
  const record = stamped(collection, stored?.record, checked, editedAt);
  checkInherited(draft, record);
  checkReferences(draft, fields);
  checkMakeupDate(draft, record, stored?.record, editedAt);
  if (merged.applied) {
    const deletedAt = record.deleted ? (row.deletedAt ?? draft.now) : undefined;
    draft.setRow(
      fitted(draft, member, { collection, id, record, writes: merged.writes, deletedAt }),
    );
  }
  applied.push({ ...change, fields });
  return merged.losses.map((loss) => ({ ...loss, collection, id }));
}

/**
 * Runs `work(apply)` as one member's edits to the draft. `apply` takes
 * `{ collection, id, fields, baseRev, at }`, and if it refuses, it has written nothing. `seenRev` is
 * the family's revision as the device last pulled it; without it, the member has seen everything.
 */
export async function editAs(
  draft,
  { memberId, deviceId = null, seenRev = Infinity },
  changes,
  work,
) {
  const member = actingMember(draft, memberId);
  await loadFor(draft, changes);
  const losses = [];
  const applied = [];
  const author = { memberId, deviceId, rev: draft.rev };
  draft.author = member;
  const apply = (change) => {
    losses.push(...applyChange(draft, member, combined(change, { memberId, deviceId }), applied));
  };
  const result = await work(apply);
  author.seenRev = Math.min(seenRev, ...applied.map((change) => change.seenRev ?? Infinity));
  draft.knows = (write) => write.rev <= author.seenRev || isSameDevice(write, author);
  await notifyLostEdits(draft, await reconcileSeries(draft, author, applied, losses));
  return result;
}
