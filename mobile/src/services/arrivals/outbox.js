// An arrival is saved first and sent after, until the server has either taken or refused it.
import { findRecord } from "@family-planner/core";

import { store } from "@/store";
import api, { refusalOf } from "../api";
import { takeTurns } from "../background/turns";
import { newId } from "../edits.service";
import { isReady } from "../wakeup.service";
import { arrivalState } from "./state";

const SEND_MS = 5000;
const FINAL_STATUSES = [400, 409];

const isAwaitingSync = (academyId) => findRecord(store.getState().outbox.pending, academyId);

/** Gives what to note of the arrival, or null if it must be tried again. */
async function deliver(arrival) {
  // The server does not know an academy that was added offline until sync has run.
  const mayBeUnknown = isAwaitingSync(arrival.academyId);
  try {
    const body = { ...arrival, sentAt: new Date(Date.now()).toISOString() };
    await api.post("/arrivals", body, { timeout: SEND_MS });
    return { lastSent: arrival };
  } catch (failure) {
    const error = refusalOf(failure);
    const isFinal = error && FINAL_STATUSES.includes(failure.response.status) && !mayBeUnknown;
    return isFinal ? { refused: { ...arrival, error } } : null;
  }
}

async function sendAll() {
  await arrivalState.load();
  while (isReady() && arrivalState.get().unsent.length > 0) {
    const [arrival] = arrivalState.get().unsent;
    const outcome = await deliver(arrival);
    if (!outcome) return false;
    const [first, ...unsent] = arrivalState.get().unsent;
    // Otherwise the member signed out while it was on its way.
    if (first === arrival) await arrivalState.update({ ...outcome, unsent });
  }
  return true;
}

/** `sendArrivals` never rejects, and resolves to whether all went. */
export const { request: sendArrivals, setActive: retryWithBackoff } = takeTurns(sendAll);

/** The outbox with one more arrival, to be stored by the caller. */
export const withArrival = ({ at, ...place }) => [
  ...arrivalState.get().unsent,
  { id: newId(), ...place, arrivedAt: new Date(at).toISOString() },
];
