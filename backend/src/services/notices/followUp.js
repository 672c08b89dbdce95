import { collectionsWhere, PLANNER_COLLECTIONS, seriesIdOf } from "#core";
import { notifyDoneRides } from "../doneRides.js";
import { settleOrphans } from "../sync/orphans.js";
import { notifyLostEdits } from "./lostEdits.js";
import { notifyOverlaps } from "./overlapNotices.js";
import { notifyRideChanges, updateUnseenRides } from "./rideNotices.js";
import { rideScheduleOf } from "./rideSchedule.js";

const FAMILY_WIDE = collectionsWhere(({ plans }) => plans === "family");
const PER_SERIES = collectionsWhere(({ plans }) => plans === "series");

/** A test for the rides that the draft's changes can have moved. */
function affectedBy(draft) {
  if (draft.touches(FAMILY_WIDE)) return () => true;
  const edited = new Set(
    draft.changedRows
      .filter(({ collection }) => PER_SERIES.includes(collection))
      .map(({ record }) => record.eventId ?? seriesIdOf(record)),
  );
  return (ride) => edited.has(seriesIdOf(ride)) || edited.has(ride.forEventId);
}

function writeRideNotices(draft) {
  const isAffected = affectedBy(draft);
  const before = rideScheduleOf(draft.before, draft.now, isAffected);
  const after = rideScheduleOf(draft.data, draft.now, isAffected);
  if (before.data.events.length + after.data.events.length === 0) return;
  if (draft.author) notifyRideChanges(draft, before, after);
  notifyOverlaps(draft, rideScheduleOf(draft.data, draft.now));
}

const mayBeRideNotice = ({ collection, record }) =>
  collection === "notifications" && (record.type === "ride" || record.deleted);

/** Writes the notices that a transaction's changes call for, whoever made them, as part of it. */
export async function writeFollowUpNotices(draft) {
  notifyLostEdits(draft, await settleOrphans(draft));
  if (draft.touches(PLANNER_COLLECTIONS)) writeRideNotices(draft);
  await notifyDoneRides(draft);
  if (!draft.changedRows.some(mayBeRideNotice)) return;
  await draft.load(["notifications"]);
  updateUnseenRides(draft);
}
