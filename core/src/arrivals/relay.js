// What the backend makes of an arrival that a phone sent: a new record and notice, or nothing new.
// A record's `entries` are the sent arrivals that belong to it, each
// `{ id, academyId, arrivedAt, rideId }`. `rideId` is set when a parent tapped "I've arrived".
import { findRecord } from "../records/records.js";
import { DAY_MS, MINUTE_MS, koreanDate } from "../time/dates.js";
import { buildingOf } from "./fences.js";
import { fencesOverlap, hasPin } from "./geo.js";
import { DUE_WINDOW_MS } from "./handovers.js";
import { confirms, readArrival, SAME_STOP_MS } from "./served.js";

const NEIGHBOURS_MS = 5 * MINUTE_MS;

const msApart = (a, b) => Math.abs(Date.parse(a.arrivedAt) - Date.parse(b.arrivedAt));

const isTap = (stop) => stop.entries.some(({ rideId }) => rideId);

/** How much a record tells: nothing worth a banner, only where, or for whom. */
const weightOf = ({ quiet, eventIds }) => (quiet ? 0 : 1 + Number(eventIds.length > 0));

/** The member's record that holds a sent arrival. */
export const stopHolding = (stops, memberId, entryId) =>
  stops.find((stop) => stop.memberId === memberId && stop.entries.some(({ id }) => id === entryId));

/** What Undo writes. The entries stay, so that one sent again is still known. */
export const UNDONE = { undone: true, quiet: true, eventIds: [], handoverIds: [] };

function isSameStop({ academies }, building, earlier, entry) {
  if (building.includes(earlier.academyId)) return msApart(earlier, entry) < SAME_STOP_MS;
  const pins = [earlier, entry].map(({ academyId }) => findRecord(academies, academyId) ?? {});
  return msApart(earlier, entry) <= NEIGHBOURS_MS && pins.every(hasPin) && fencesOverlap(...pins);
}

function paramsOf(data, member, { academyId, arrivedAt }, served) {
  const nameOf = (id) => findRecord(data.academies, id)?.name;
  const placeOf = (handover) => nameOf(handover.academyId) ?? handover.lesson?.title;
  const [first] = served;
  const place = (first && placeOf(first)) ?? nameOf(academyId);
  return {
    who: member.displayName,
    academy: place ?? null,
    ...(!place && { rideTitle: first.ride.title }),
    arrivedAt,
    rideId: served.find(({ ride }) => ride)?.id ?? null,
    children: served.map((handover) => ({
      name: findRecord(data.children, handover.childId).name,
      academy: placeOf(handover) ?? null,
      time: handover.lesson?.[handover.edge] ?? handover.ride.start,
      ends: handover.edge === "end",
    })),
  };
}

function fieldsOf(member, entry, { served, covered }) {
  const items = served.flatMap(({ ride, lesson }) => [ride, lesson].filter(Boolean));
  return {
    memberId: member.id,
    academyId: (served[0] ?? covered)?.academyId ?? entry.academyId ?? null,
    arrivedAt: entry.arrivedAt,
    date: koreanDate(Date.parse(entry.arrivedAt)),
    eventIds: items.map(({ eventId }) => eventId),
    handoverIds: served.map(({ id }) => id),
    quiet: served.length === 0 && !covered && !entry.rideId,
    entries: [entry],
  };
}

const isNear = (data, building, stop, entry) =>
  stop.entries.some((earlier) => isSameStop(data, building, earlier, entry));

/** The member's earlier record that `repeats` a fence's, or that its record `improves` on. */
function placeFence({ own, nearby, fields, reading: { served, due } }) {
  // A tap can be well ahead of the fence: from the car park, or from the car.
  const isTapForThis = (stop) => isTap(stop) && due.some((handover) => confirms(stop, handover));
  const saysAsMuch = (stop) => weightOf(stop) >= weightOf(fields);
  return {
    repeats: served.length === 0 && (nearby.find(saysAsMuch) ?? own.find(isTapForThis)),
    improves: nearby.find((stop) => !saysAsMuch(stop)),
  };
}

/** The same for a tap, which is told unless the others have just heard of that ride. */
function placeTap({ own, nearby, building, fields, reading: { served, isUntimely } }) {
  const [{ rideId }] = fields.entries;
  const ofRide = own.filter(
    (stop) =>
      stop.date === fields.date && served[0]?.id === rideId && stop.eventIds.includes(rideId),
  );
  const repeats = ofRide.find(
    (stop) => msApart(stop, fields) < SAME_STOP_MS && (isUntimely || confirms(stop, served[0])),
  );
  const waited = own.filter(
    (stop) => building.includes(stop.academyId) && msApart(stop, fields) <= DUE_WINDOW_MS,
  );
  const improves =
    ofRide.find(({ handoverIds }) => handoverIds?.length === 1) ??
    [...nearby, ...waited].find(({ eventIds }) => eventIds.length === 0);
  return { repeats, improves: !isUntimely && improves };
}

function rideOn(planner, rideId, date) {
  const item = planner.item(rideId, date);
  return item?.kind === "ride" ? item : undefined;
}

/**
 * Gives `{ id, fields, notice }`: what to write to which record, and `{ params, quiet }` if the
 * others are to be told. When `id` names an earlier record, that notice replaces its notice.
 * Gives null for an arrival that names neither an academy nor one of that day's rides.
 */
export function planRelay(data, planner, member, entry) {
  const memberId = member.id;
  const stored = stopHolding(data.arrivals, memberId, entry.id);
  if (stored) return { id: stored.id, fields: {}, notice: null };

  const at = Date.parse(entry.arrivedAt);
  const tappedRide = rideOn(planner, entry.rideId, koreanDate(at));
  const academyId = tappedRide?.academyId ?? entry.academyId;
  if (!tappedRide && !academyId) return null;

  const mutedAcademyIds = findRecord(data.settings ?? [], memberId)?.mutedAcademyIds ?? [];
  const building = buildingOf({ academies: data.academies, mutedAcademyIds, now: at }, academyId);
  const academyIds = building.filter((id) => !mutedAcademyIds.includes(id));
  const stops = data.arrivals.filter((stop) => !stop.undone && msApart(stop, entry) < DAY_MS);
  const reading = readArrival({ planner, stops, memberId, academyIds, tappedRide, at });
  const fields = fieldsOf(member, entry, reading);

  const own = stops.filter((stop) => stop.memberId === memberId);
  const nearby = own.filter((stop) => isNear(data, building, stop, entry));
  const place = entry.rideId ? placeTap : placeFence;
  const { repeats, improves } = place({ own, nearby, building, fields, reading });
  const withEntry = (stop) => ({ entries: [...stop.entries, entry] });
  if (repeats) return { id: repeats.id, fields: withEntry(repeats), notice: null };

  const notice = { params: paramsOf(data, member, fields, reading.served), quiet: fields.quiet };
  if (!improves) return { id: entry.id, fields, notice };
  return { id: improves.id, fields: { ...fields, ...withEntry(improves) }, notice };
}
