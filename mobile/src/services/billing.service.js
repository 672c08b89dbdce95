import { LIMITS } from "@family-planner/core";
import { lruMemoize } from "@reduxjs/toolkit";

import { selectMe, store } from "@/store";
import api from "./api";
import { syncNow } from "./sync.service";

const planOf = lruMemoize((active, expiresAt, scansUsed) => ({
  active,
  expiresAt,
  scansLeft: Math.max(0, LIMITS.scansPerYear - scansUsed),
}));

/** `{ active, expiresAt, scansLeft }`, as the server last told this phone. */
function getPlan() {
  const { family, plus } = selectMe(store.getState());
  return planOf(plus, family?.planExpiresAt ?? null, family?.scansUsed ?? 0);
}

/** The local billing service: it takes no payment. A refusal leaves the plan as it was. */
export const BillingService = {
  getPlan,

  /** Adds a year to the plan that ends at `expiresAt`, so that a repeat of it adds no second one. */
  async purchase({ expiresAt } = getPlan()) {
    await api.post("/plan/purchase", { planExpiresAt: expiresAt });
    await syncNow();
    return getPlan();
  },

  /** The plan belongs to the family on the server, so restoring is fetching it again. */
  async restore() {
    if (!(await syncNow())) throw new Error("The server could not be reached.");
    return getPlan();
  },

  /** Calls `listener` with the plan whenever it changes. Returns how to stop. */
  onChange(listener) {
    let known = getPlan();
    return store.subscribe(() => {
      if (getPlan() === known) return;
      known = getPlan();
      listener(known);
    });
  },
};
