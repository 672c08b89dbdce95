import { notifyOverlaps } from "./overlapNotices.js";
import { notifyRideChanges, updateUnseenRides } from "./rideNotices.js";
import { isSameSchedule, RIDE_COLLECTIONS, rideScheduleOf } from "./rideSchedule.js";

/** Writes the notices that a transaction's changes call for, whoever made them, as part of it. */
export function writeFollowUpNotices(draft) {
  if (draft.touches(RIDE_COLLECTIONS)) {
    const before = rideScheduleOf(draft.before, draft.now);
    const after = rideScheduleOf(draft.data, draft.now);
    if (!isSameSchedule(before, after)) {
      if (draft.author) notifyRideChanges(draft, before, after);
      notifyOverlaps(draft, after);
    }
  }
  if (draft.touches(["notifications"])) updateUnseenRides(draft);
}
