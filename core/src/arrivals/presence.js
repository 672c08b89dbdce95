// The arrival decision: signals in, arrivals out.
//
// The platforms repeat themselves. Every registration and every process start replays an Enter or
// an Exit for each fence, with no time, position or flag to tell it from a real crossing. So the
// phone remembers which side of each fence it is on, and only outside-to-inside is an arrival.
//
// A presence is a list of places `{ id, lat, lng, academyIds }`, each with:
//   side    "inside", "outside" or "unknown"
//   since   when the last visit ended (outside; null if none did), or the watch began (unknown)
//   seenAt  when the phone was last known to be inside, if ever
//   toldAt  when the last arrival there was, if any
// A fix is `{ lat, lng, accuracy, at }` or null. Times are epoch milliseconds.
import { MINUTE_MS } from "../time/dates.js";
import { FENCE_RADIUS, fencesOverlap, isSamePlace, metresBetween } from "./geo.js";

/** How long after a registration an Enter may still be its replay. */
const REPLAY_MS = 10 * MINUTE_MS;
/** A shorter time outside is jitter at the edge, or a turn around the block. */
const MIN_AWAY_MS = 10 * MINUTE_MS;
/** Jitter is shorter still, so this is enough when another handover has come due meanwhile. */
const MIN_AWAY_FOR_ANOTHER_MS = 3 * MINUTE_MS;
/** With no Enter for this long, the last visit is over whatever became of its Exit. */
const LONGEST_VISIT_MS = 12 * 60 * MINUTE_MS;
const CLEARLY_AWAY_METRES = 300;

/** What a fix must meet to count as evidence. */
export const GOOD_FIX = { maxAge: MINUTE_MS, requiredAccuracy: 100 };

export const isGoodFix = (fix, at) =>
  Number.isFinite(fix?.accuracy) &&
  fix.accuracy <= GOOD_FIX.requiredAccuracy &&
  at - fix.at < GOOD_FIX.maxAge;

const isClearlyAway = (place, fix, at) =>
  isGoodFix(fix, at) && metresBetween(place, fix) > CLEARLY_AWAY_METRES;

/** The side of a fence that a position is on; "unknown" when its error reaches across the edge. */
export function sideOf(place, position) {
  const metres = metresBetween(place, position);
  if (metres <= FENCE_RADIUS) return "inside";
  return metres - position.accuracy > FENCE_RADIUS ? "outside" : "unknown";
}

/** Inside, or so lately out that the Exit may have been jitter, or a replay of one long lost. */
const mayBeVisiting = ({ side, since }, at) =>
  side === "inside" || (side === "outside" && since !== null && at - since < MIN_AWAY_MS);

/** The phone has clearly left, and the visit counts as having ended when it was last seen. */
const lapse = (place) => ({ ...place, side: "outside", since: place.seenAt ?? null });

/** An Exit can be lost, so a good fix outside stands in for one. */
function afterFix(place, { at, fix }) {
  if (!mayBeVisiting(place, at) || !isGoodFix(fix, at) || fix.at < place.seenAt) return place;
  if (isClearlyAway(place, fix, at)) return lapse(place);
  return sideOf(place, fix) === "outside" ? afterExit(place, { at }) : place;
}

/** So does an Enter of a fence too far away to be in both, unless a fix says otherwise. */
function afterEnterOf(entered, place, signal) {
  const { at, fix } = signal;
  if (!mayBeVisiting(place, at)) return place;
  const isStillHere = isGoodFix(fix, at) && sideOf(place, fix) === "inside";
  return fencesOverlap(place, entered) || isStillHere ? afterFix(place, signal) : lapse(place);
}

function standingAtWatch(place, known, { at, fix }) {
  // A fix inside does not override "outside": the Enter for it may be minutes behind.
  if (known && known.side !== "unknown") return afterFix({ ...known, ...place }, { at, fix });
  const side = isGoodFix(fix, at) ? sideOf(place, fix) : "unknown";
  const since = side === "unknown" ? at : null;
  return { ...place, side, since, ...(side === "inside" && { seenAt: at }) };
}

/** The presence for fences that are about to be registered. A nudged pin keeps what was known. */
export function watchPlaces(presence, places, { at, fix }) {
  return places.map(({ id, lat, lng, academyIds }) => {
    const place = { id, lat, lng, academyIds };
    const known =
      presence.find((old) => old.id === id) ?? presence.find((old) => isSamePlace(old, place));
    return standingAtWatch(place, known, { at, fix });
  });
}

function afterExit(place, { at }) {
  if (place.side === "outside") return place;
  return { ...place, side: "outside", since: place.side === "inside" ? at : null };
}

const isNewVisit = (place, at) =>
  place.side === "unknown" ? at - place.since >= REPLAY_MS : !mayBeVisiting(place, at);

/** The last visit may not seem over, but it cannot have been for what is due now. */
function isBackForAnother({ side, since, seenAt, toldAt = seenAt }, at, due) {
  if (at - seenAt >= LONGEST_VISIT_MS) return true;
  const wasAway = side === "outside" && at - since >= MIN_AWAY_FOR_ANOTHER_MS;
  return wasAway && Boolean(toldAt) && due(toldAt).latestId !== due(at).latestId;
}

/**
 * Applies one signal `{ type: "enter" | "exit", placeId, at, fix }`, and gives the next presence
 * and the arrival `{ academyId, at }`, if it was one. `dueAt(academyIds, at)` answers as
 * `nearestDue` does.
 */
export function readSignal(presence, signal, dueAt) {
  const { at, fix } = signal;
  const index = presence.findIndex(({ id }) => id === signal.placeId);
  if (index < 0) return { presence, arrival: null };
  const withPlace = (places, next) => places.map((other, each) => (each === index ? next : other));
  if (signal.type === "exit") {
    return { presence: withPlace(presence, afterExit(presence[index], signal)), arrival: null };
  }

  const known = presence.map((other) => afterEnterOf(presence[index], other, signal));
  const place = known[index];
  const due = (moment) => dueAt(place.academyIds, moment);
  const { academyId, isDue } = due(at);
  // A stray Enter is dropped only on good evidence, and never when someone is expected.
  if (!isDue && isClearlyAway(place, fix, at)) {
    return { presence: presence.map((other) => afterFix(other, signal)), arrival: null };
  }
  const isArrival = isNewVisit(place, at) || (isDue && isBackForAnother(place, at, due));
  const inside = { ...place, side: "inside", since: null, seenAt: at };
  if (!isArrival) return { presence: withPlace(known, inside), arrival: null };
  return { presence: withPlace(known, { ...inside, toldAt: at }), arrival: { academyId, at } };
}
