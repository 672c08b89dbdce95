import { createMemberValue } from "../background/memberValue";

/** One value, so that a crossing and its arrival are stored together or not at all. */
export const arrivalState = createMemberValue("arrivals/state", {
  /** This phone has been watching for this member, if only with no pin to watch yet. */
  watching: false,
  /** The registered places, and which side of each the phone is on. */
  presence: [],
  /** Why this phone cannot watch, as geofence.service names it, or "failed". */
  problem: null,
  /** `{ id, academyId, arrivedAt, rideId }`, oldest first. */
  unsent: [],
  lastSent: null,
  /** The last arrival that the server would not take, with its `error`. */
  refused: null,
});
