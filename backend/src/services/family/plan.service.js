import { isPlusActive, LIMITS, planYearEnd } from "#core";
import { actingMember } from "./members.service.js";

export function planOf(family, nowMs) {
  const { plan, planExpiresAt, scansUsed } = family;
  const active = isPlusActive(family, nowMs);
  const scansRemaining = active ? Math.max(0, LIMITS.scansPerYear - scansUsed) : 0;
  return { plan, planExpiresAt, active, scansUsed, scansRemaining };
}

/**
 * Adds a plan year, with its own scans. A buyer who gives the `planExpiresAt` that they saw adds
 * nothing once that has moved: their own lost request, or the other parent, has already bought it.
 */
export function purchasePlan({ families }, familyId, memberId, { planExpiresAt: seen }) {
  return families.write(familyId, (draft) => {
    actingMember(draft, memberId);
    const { family } = draft.data;
    const isBought = seen !== undefined && seen !== family.planExpiresAt;
    if (isBought && isPlusActive(family, draft.now)) return family;
    return draft.put("family", familyId, {
      plan: "plus",
      planExpiresAt: new Date(planYearEnd(family, draft.now)).toISOString(),
      scansUsed: 0,
    });
  });
}
