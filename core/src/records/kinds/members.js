import * as z from "zod";
import * as field from "../fields.js";

const NAMES_KEPT = 20;

// Notices name a member as they were called then, and are erased by those names when they leave.
function keepFormerNames(before, after) {
  if (!before || before.displayName === after.displayName) return after;
  const names = new Set([before.displayName, ...(before.formerNames ?? [])]);
  return { ...after, formerNames: [...names].slice(0, NAMES_KEPT) };
}

export default {
  schema: z.object({ displayName: field.text }),
  stamp: keepFormerNames,
  serverMade: true,
  guardianFields: field.names(`displayName role joinedAt unseenRideIds`),
  plans: "family",
};
