// Pairs grow with the square of the items, so a script that piles up events could stall the server.
// Children's overlaps are counted apart, so that they never crowd out a driver's.
const MOST_OVERLAPS_A_DAY = 1000;

function overlapOf(a, b, plus) {
  const sameDriver = a.driverMemberId !== null && a.driverMemberId === b.driverMemberId;
  const shared = Math.min(a.endMinute, b.endMinute) - b.startMinute;
  const shortBy = plus ? a.endMinute + b.travelMinutes - b.startMinute : 0;
  const clashes = sameDriver ? shared > 0 || shortBy > 0 : shared > 0 && a.childId === b.childId;
  if (!clashes || b.status !== "on") return null;
  if (a.tripId !== null && a.tripId === b.tripId) return null;
  if (a.forEventId === b.eventId || b.forEventId === a.eventId) return null;

  const eventIds = [a.eventId, b.eventId];
  if (sameDriver && shared > 0) return { type: "driver", eventIds, minutes: shared };
  if (sameDriver) return { type: "travel", eventIds, minutes: shortBy };
  const overlap = { type: "child", eventIds, minutes: shared };
  return a.estimated || b.estimated ? { ...overlap, estimated: true } : overlap;
}

/** Every clashing pair among items in order of start. */
export function findOverlaps(items, plus) {
  const overlaps = [];
  const counts = { child: 0, rides: 0 };
  let longestTravel = 0;
  if (plus) for (const item of items) longestTravel = Math.max(longestTravel, item.travelMinutes);

  for (let first = 0; first < items.length && counts.rides < MOST_OVERLAPS_A_DAY; first++) {
    const a = items[first];
    if (a.status !== "on") continue;
    const reach = a.endMinute + (a.driverMemberId === null ? 0 : longestTravel);
    for (let next = first + 1; next < items.length && items[next].startMinute < reach; next++) {
      const overlap = overlapOf(a, items[next], plus);
      if (!overlap) continue;
      if (++counts[overlap.type === "child" ? "child" : "rides"] <= MOST_OVERLAPS_A_DAY)
        overlaps.push(overlap);
    }
  }
  return overlaps;
}

/** Whether one member taking both rides would give a `driver` or `travel` overlap. */
export function ridesClash(a, b, plus) {
  if (a.tripId !== null && a.tripId === b.tripId) return false;
  const [first, second] = a.startMinute <= b.startMinute ? [a, b] : [b, a];
  return first.endMinute + (plus ? second.travelMinutes : 0) > second.startMinute;
}
