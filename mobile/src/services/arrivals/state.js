import { createMemberValue } from "../background/memberValue";

/** One value, so that a crossing and its arrival are stored together or not at all. */
export const arrivalState = createMemberValue("arrivals/state", {
  /** This phone has been watching for this member, if only with no pin to watch yet. */
  watching: false,
  /** The registered places, and which side of each the phone is on. */
  presence: [],
  /** Why this phone cannot watch, as geofence.service names it, or "failed". */
  problem: null,
  /** Alerts were on until a `problem` turned them off, and the parent has not yet answered that. */
  interrupted: false,
  /** `{ id, academyId, arrivedAt, rideId }`, oldest first. With `undo`, one to be taken back. */
  unsent: [],
  lastSent: null,
  /** The arrival last taken back, whose record this phone may not have pulled again yet. */
  lastUndoneId: null,
  /** The last arrival that the server would not take, with its `error`. */
  refused: null,
});
