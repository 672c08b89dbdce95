import { isPlusActive, visibleFields } from "#core";

/** Gives `(collection, record) =>` the flat record of a REST reply, as this member may see it. */
export function presenterFor(member, family, nowMs) {
  const plus = isPlusActive(family, nowMs);
  return (collection, record) => {
    const { deleted, ...fields } = visibleFields(member, collection, record, plus);
    return collection === "family" ? fields : { ...fields, familyId: family.id };
  };
}
