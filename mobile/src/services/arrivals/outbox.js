// An arrival is saved first and sent after, until the server has either taken or refused it.
import { findRecord } from "@family-planner/core";

import { store } from "@/store";
import api, { refusalOf } from "../api";
import { within } from "../background/deadline";
import { takeTurns } from "../background/turns";
import { newId } from "../edits.service";
import { syncNow } from "../sync.service";
import { isReady } from "../wakeup.service";
import { arrivalState } from "./state";

const SYNC_MS = 2000;
const SEND_MS = 5000;
const FINAL_STATUSES = [400, 409];

const unsyncedEdits = () => store.getState().outbox.pending;

async function send({ undo, ...arrival }) {
  const options = { timeout: SEND_MS };
  if (undo) {
    await api.delete(`/arrivals/${arrival.id}`, options);
    const { lastSent } = arrivalState.get();
    return { lastUndoneId: arrival.id, lastSent: lastSent?.id === arrival.id ? null : lastSent };
  }
  await api.post("/arrivals", { ...arrival, sentAt: new Date(Date.now()).toISOString() }, options);
  return { lastSent: arrival };
}

/** Gives what to note of the arrival, or null if it must be tried again. */
async function deliver(arrival) {
  // The server reads an arrival by its own schedule, so a ride taken over offline goes first.
  if (unsyncedEdits().length > 0) await within(SYNC_MS, syncNow());
  const mayBeUnknown = [arrival.academyId, arrival.rideId].some((id) =>
    findRecord(unsyncedEdits(), id),
  );
  try {
    return await send(arrival);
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
    // Otherwise it was undone, or the member signed out, while it was on its way.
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

/** Even an unsent arrival is taken back from the server, since only its reply may have been lost. */
export const withUndo = ({ id, academyId, arrivedAt }) => [
  ...arrivalState.get().unsent.filter((other) => other.id !== id),
  { id, academyId, arrivedAt, undo: true },
];
