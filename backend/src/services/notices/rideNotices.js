import { datesToCheck, findRecord, koreanDate } from "#core";

const drivenRides = ({ planner }, date) =>
  new Map(
    planner
      .day(date)
      .items.filter((item) => item.driverMemberId && item.status === "on")
      .map((item) => [item.eventId, item]),
  );

// Six weeks, and the later dates that the edited records name or used to name.
function datesAffected(draft) {
  const versionsOf = (collection) =>
    draft.changedRows
      .filter((row) => row.collection === collection)
      .flatMap((row) => [row.record, draft.rowBefore(collection, row.id)?.record ?? row.record]);
  const edited = {
    events: versionsOf("events"),
    exceptions: [...versionsOf("exceptions"), ...versionsOf("absences")],
    breaks: versionsOf("breaks"),
  };
  return datesToCheck(edited, koreanDate(draft.now));
}

/** Each `{ change, ride, data }` by which a date's rides differ, for the ride's driver. */
function* differencesOn(date, before, after) {
  const [oldRides, newRides] = [drivenRides(before, date), drivenRides(after, date)];
  for (const [eventId, ride] of newRides) {
    const old = oldRides.get(eventId);
    if (old?.driverMemberId !== ride.driverMemberId) {
      yield { change: "given", ride, data: after.data };
    } else if (old.start !== ride.start || old.end !== ride.end) {
      yield { change: "moved", ride, data: after.data };
    }
  }
  for (const [eventId, ride] of oldRides) {
    if (newRides.get(eventId)?.driverMemberId !== ride.driverMemberId) {
      yield { change: "taken", ride, data: before.data };
    }
  }
}

// The notice names the first ride and counts the others. Siblings in one car count once.
function paramsOf(entries, author) {
  const tripKey = ({ ride }) => ride.tripId ?? ride.eventId;
  const [{ change, date, ride, data }] = entries;
  const firstTrip = entries.filter((entry) => tripKey(entry) === tripKey(entries[0]));
  const childIds = new Set(firstTrip.map((entry) => entry.ride.childId));
  return {
    change,
    by: author.displayName,
    date,
    repeats: firstTrip.some((entry) => entry.date !== date),
    start: ride.start,
    title: ride.title,
    childNames: [...childIds].flatMap((id) => findRecord(data.children, id)?.name ?? []),
    more: new Set(entries.map(tripKey)).size - 1,
    eventIds: [...new Set(entries.map((entry) => entry.ride.eventId))],
  };
}

/** Tells members of rides that the author gave them or took away, and guardians of new times. */
export function notifyRideChanges(draft, before, after) {
  const groups = new Map();
  for (const date of datesAffected(draft)) {
    for (const difference of differencesOn(date, before, after)) {
      const driver = draft.get("members", difference.ride.driverMemberId);
      if (driver.id === draft.author.id) continue;
      if (difference.change === "moved" && driver.role === "parent") continue;
      const key = `${driver.id}/${difference.change}`;
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push({ ...difference, date });
    }
  }
  for (const entries of groups.values()) {
    const params = paramsOf(entries, draft.author);
    const memberId = entries[0].ride.driverMemberId;
    draft.notify({ memberId, type: "ride", params, date: params.date });
  }
}

/** Others cannot read a member's inbox, so the member's record says which rides are unseen. */
export function updateUnseenRides(draft) {
  const { members, notifications } = draft.data;
  const unread = notifications.filter(
    ({ type, read, params }) => type === "ride" && !read && params.change === "given",
  );
  for (const { id } of members) {
    const eventIds = unread.flatMap((notice) =>
      notice.memberId === id ? notice.params.eventIds : [],
    );
    draft.put("members", id, { unseenRideIds: [...new Set(eventIds)].sort() });
  }
}
