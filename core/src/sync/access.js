// Who may see what. Every route, the sync call and the socket ask here.
import { KINDS } from "../records/kinds/index.js";
import { isPlusActive } from "../records/records.js";

const pick = (record, names) =>
  Object.fromEntries(names.filter((name) => name in record).map((name) => [name, record[name]]));

/** Guardians lose access when the plan ends. */
export const hasAccess = (member, family, nowMs) =>
  member.role === "parent" || isPlusActive(family, nowMs);

/** Whether the member's role opens a collection that the family shares. */
export function canRead(member, collection) {
  const kind = KINDS[collection];
  if (!kind || kind.privateTo) return false;
  return member.role === "parent" || Boolean(kind.guardianFields);
}

export function isVisibleTo(member, collection, record) {
  const privateTo = KINDS[collection]?.privateTo;
  return privateTo ? record[privateTo] === member.id : canRead(member, collection);
}

/** The fields that the member may see of a record that is visible to them. */
export function visibleFields(member, collection, record, plus) {
  const { privateTo, guardianFields, ownFields = [] } = KINDS[collection];
  if (privateTo) return record;
  if (member.role !== "parent") {
    const own = record.memberId === member.id ? ownFields : [];
    return pick(record, ["id", "deleted", ...guardianFields, ...own]);
  }
  if (collection !== "family" || plus) return record;
  const { guardianInviteCode, ...rest } = record;
  return rest;
}
