import { isPlusActive, LIMITS } from "#core";
import { actingMember } from "./members.service.js";

export function planOf(family, nowMs) {
  const { plan, planExpiresAt, scansUsed } = family;
  const active = isPlusActive(family, nowMs);
  const scansRemaining = active ? Math.max(0, LIMITS.scansPerYear - scansUsed) : 0;
  return { plan, planExpiresAt, active, scansUsed, scansRemaining };
}

/** Adds a plan year, with its own scans. Renewing early loses none of the time that was left. */
export function purchasePlan({ families }, familyId, memberId) {
  return families.write(familyId, (draft) => {
    actingMember(draft, memberId);
    const { family } = draft.data;
    const expiry = new Date(isPlusActive(family, draft.now) ? family.planExpiresAt : draft.now);
    expiry.setUTCFullYear(expiry.getUTCFullYear() + 1);
    return draft.put("family", familyId, {
      plan: "plus",
      planExpiresAt: expiry.toISOString(),
      scansUsed: 0,
    });
  });
}
