// What the backend makes of an arrival that a phone sent: one record and one notice for each stop.
// A record's `entries` are the sent arrivals that belong to its stop, each
// `{ id, academyId, arrivedAt, rideId }`. `rideId` is set when a parent tapped "I've arrived".
import { findRecord } from "../records/records.js";
import { MINUTE_MS, koreanDate } from "../time/dates.js";
import { DUE_WINDOW_MS, dueAround, momentOf } from "./due.js";
import { fencesOverlap, hasPin, isSamePlace } from "./geo.js";

const NEIGHBOURS_MS = 5 * MINUTE_MS;
const SAME_PLACE_MS = 10 * MINUTE_MS;

const isRide = ({ item }) => item.kind === "ride";

const areNear = (isNear, a, b) =>
  Boolean(a && b) && (a.id === b.id || (hasPin(a) && hasPin(b) && isNear(a, b)));

/** The tapped ride with its class, which count however early or late the parent is. */
function tappedMoments(planner, { rideId, academyId }, at) {
  const date = koreanDate(at);
  const ride = planner.item(rideId, date);
  if (ride?.academyId !== academyId) return [];
  const lesson = planner.item(ride.forEventId, date);
  return [ride, lesson].filter(Boolean).map((item) => momentOf(item, date, at));
}

/** For each child, the nearest class and the nearest ride: a drop-off is not also the pickup. */
function momentsOf(data, planner, entry, academy) {
  const at = Date.parse(entry.arrivedAt);
  const building = data.academies.filter((other) => areNear(isSamePlace, academy, other));
  const buildingIds = building.map(({ id }) => id);
  const all = [...tappedMoments(planner, entry, at), ...dueAround(planner, buildingIds, at)];
  const slotOf = (moment) => `${moment.item.childId} ${moment.item.academyId} ${isRide(moment)}`;
  return all.filter((moment) => moment === all.find((other) => slotOf(other) === slotOf(moment)));
}

function childrenMet(data, moments, academy) {
  const here = moments.filter(({ item }) => item.academyId === academy.id);
  const hasClass = (childId) =>
    here.some((other) => !isRide(other) && other.item.childId === childId);
  return here
    .filter((moment) => !isRide(moment) || !hasClass(moment.item.childId))
    .map((moment) => {
      const ends = !isRide(moment) && moment.edge === "end";
      const { childId, start, end } = moment.item;
      return { name: findRecord(data.children, childId).name, time: ends ? end : start, ends };
    });
}

function isSameStop(data, stop, next) {
  const [entry] = next.entries;
  const academy = findRecord(data.academies, entry.academyId);
  return stop.entries.some((earlier) => {
    const there = findRecord(data.academies, earlier.academyId);
    const apart = Math.abs(Date.parse(entry.arrivedAt) - Date.parse(earlier.arrivedAt));
    if (!areNear(isSamePlace, academy, there)) {
      return apart <= NEIGHBOURS_MS && areNear(fencesOverlap, academy, there);
    }
    if (apart < SAME_PLACE_MS) return true;
    // A tap and the fence can be further apart: the parent parked, waited, and then thought of it.
    if (!entry.rideId && !earlier.rideId) return false;
    if (stop.quiet || next.quiet) return apart <= DUE_WINDOW_MS;
    const sameRide = stop.eventIds.includes(entry.rideId) || next.eventIds.includes(earlier.rideId);
    return sameRide && stop.date === next.date;
  });
}

/**
 * Gives `{ id, fields, notice }`: what to write to which record, and `{ params, quiet }` if the
 * others are to be told. When `id` names an earlier record, that notice replaces its quiet one.
 */
export function planRelay(data, planner, member, entry) {
  const stops = data.arrivals.filter(({ memberId }) => memberId === member.id);
  const stored = stops.find((stop) => stop.entries.some(({ id }) => id === entry.id));
  if (stored) return { id: stored.id, fields: {}, notice: null };

  const academy = findRecord(data.academies, entry.academyId);
  const moments = momentsOf(data, planner, entry, academy);
  const fields = {
    memberId: member.id,
    academyId: academy.id,
    arrivedAt: entry.arrivedAt,
    date: koreanDate(Date.parse(entry.arrivedAt)),
    eventIds: moments.map(({ item }) => item.eventId),
    quiet: moments.length === 0 && !entry.rideId,
    entries: [entry],
  };
  const params = {
    who: member.displayName,
    academy: academy.name,
    arrivedAt: entry.arrivedAt,
    children: childrenMet(data, moments, academy),
  };
  const notice = { params, quiet: fields.quiet };

  const stop = stops.find((earlier) => isSameStop(data, earlier, fields));
  if (!stop) return { id: entry.id, fields, notice };

  const joined = {
    entries: [...stop.entries, entry],
    eventIds: [...new Set([...stop.eventIds, ...fields.eventIds])],
  };
  // The way to the academy that was meant led through its neighbour's fence.
  if (stop.quiet && !fields.quiet) return { id: stop.id, fields: { ...fields, ...joined }, notice };
  return { id: stop.id, fields: joined, notice: null };
}
