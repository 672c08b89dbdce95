import { koreanDate } from "../time/dates.js";
import { errorText } from "./errorText.js";
import { KINDS, recordSchemas } from "./kinds/index.js";
import { withFields } from "./patches.js";

const SCHOOL_PREFIX = "school:";

/**
 * The collection that each id field points into. An event id may also be `school:<childId>`, a
 * member id may be NONE, and `driversByWeekday` and `mutedAcademyIds` hold several ids.
 */
export const REFERENCES = {
  childId: "children",
  academyId: "academies",
  mutedAcademyIds: "academies",
  eventId: "events",
  otherEventId: "events",
  seriesId: "events",
  forEventId: "events",
  movedFromId: "events",
  makeupOfAbsenceId: "absences",
  memberId: "members",
  driverMemberId: "members",
  driversByWeekday: "members",
};

export const schoolEventId = (childId) => SCHOOL_PREFIX + childId;
/** The child whose school this event id names, or null for any other event. */
export const schoolChildId = (eventId) =>
  eventId.startsWith(SCHOOL_PREFIX) ? eventId.slice(SCHOOL_PREFIX.length) : null;

/** The id that both parents' phones reach for the same record, or null where ids are random. */
export const derivedId = (collection, fields) => KINDS[collection].idOf?.(fields) ?? null;

/** The record `after` an edit made at `atMs`, with the fields that follow from when that was. */
export const stamped = (collection, before, after, atMs) =>
  KINDS[collection].stamp?.(before, after, koreanDate(atMs)) ?? after;

/** `{ ok, fields }` with typed input cleaned and unknown fields dropped, or `{ ok, error }`. */
export function checkInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, fields: result.data };
  const [{ path, message: reason }] = result.error.issues;
  const field = path.join(".");
  const message = `${field || "body"}: ${errorText(reason, "en")}`;
  return { ok: false, error: { code: "invalid", field, reason, message } };
}

export const schemaOf = (collection, record) =>
  KINDS[collection].schemaOf?.(record) ?? recordSchemas[collection];

/** Checks a whole record: merge a patch into the stored one first. */
export const checkRecord = (collection, fields) => checkInput(schemaOf(collection, fields), fields);

export const findRecord = (records, id) => records.find((record) => record.id === id);

/** The family's data as it would be after these changes; untouched lists keep their identity. */
export function applyChanges(data, changes) {
  const next = { ...data };
  for (const { collection, id, fields } of changes) {
    const { deleted, ...content } = fields;
    const records = next[collection] ?? [];
    const others = records.filter((record) => record.id !== id);
    const changed = { ...withFields(findRecord(records, id), content), id };
    next[collection] = deleted ? others : [...others, changed];
  }
  return next;
}

export const isPlusActive = (family, nowMs) =>
  family?.plan === "plus" && Date.parse(family.planExpiresAt) > nowMs;

/** Guardians count only while the plan runs. */
export const activeMembers = (members, plus) =>
  members.filter((member) => !member.deleted && (plus || member.role !== "guardian"));
