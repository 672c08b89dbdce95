// The arrival decision: signals in, arrivals out.
//
// The platforms repeat themselves. Every registration and every process start replays an Enter or
// an Exit for each fence, with no time, position or flag to tell it from a real crossing. So the
// phone remembers which side of each fence it is on, and only outside-to-inside is an arrival.
//
// A presence is a list of places `{ id, lat, lng, academyIds }`, each with:
//   side    "inside", "outside" or "unknown"
//   since   when the last visit ended (outside; null if none did), or the watch began (unknown)
// A fix is `{ lat, lng, accuracy, at }` or null. Times are epoch milliseconds.
import { MINUTE_MS } from "../time/dates.js";
import { FENCE_RADIUS, isSamePlace, metresBetween } from "./geo.js";

/** How long after a registration an Enter may still be its replay. */
const REPLAY_MS = 10 * MINUTE_MS;
/** A shorter time outside is jitter at the edge, or a turn around the block. */
const MIN_AWAY_MS = 10 * MINUTE_MS;
const CLEARLY_AWAY_METRES = 300;

/** What a fix must meet to count as evidence. */
export const GOOD_FIX = { maxAge: MINUTE_MS, requiredAccuracy: 100 };

const isGood = (fix, at) =>
  Number.isFinite(fix?.accuracy) &&
  fix.accuracy <= GOOD_FIX.requiredAccuracy &&
  at - fix.at < GOOD_FIX.maxAge;

const isClearlyAway = (place, fix, at) =>
  isGood(fix, at) && metresBetween(place, fix) > CLEARLY_AWAY_METRES;

/** The side of a fence that a position is on; "unknown" when its error reaches across the edge. */
export function sideOf(place, position) {
  const metres = metresBetween(place, position);
  if (metres <= FENCE_RADIUS) return "inside";
  return metres - position.accuracy > FENCE_RADIUS ? "outside" : "unknown";
}

function standingAtWatch(place, known, { at, fix }) {
  // An Exit can be lost, and the place would then never announce again.
  if (known?.side === "inside" && isClearlyAway(place, fix, at)) {
    return { side: "outside", since: null };
  }
  // A fix inside does not override "outside": the Enter for it may be minutes behind.
  if (known && known.side !== "unknown") return { side: known.side, since: known.since };
  const side = isGood(fix, at) ? sideOf(place, fix) : "unknown";
  return { side, since: side === "unknown" ? at : null };
}

/** The presence for fences that are about to be registered. A nudged pin keeps what was known. */
export function watchPlaces(presence, places, { at, fix }) {
  return places.map((place) => {
    const known =
      presence.find(({ id }) => id === place.id) ?? presence.find((old) => isSamePlace(old, place));
    return { ...place, ...standingAtWatch(place, known, { at, fix }) };
  });
}

function afterExit(place, { at }) {
  if (place.side === "outside") return place;
  return { ...place, side: "outside", since: place.side === "inside" ? at : null };
}

function isNewVisit({ side, since }, at) {
  if (side === "inside") return false;
  if (side === "unknown") return at - since >= REPLAY_MS;
  return since === null || at - since >= MIN_AWAY_MS;
}

/**
 * Applies one signal `{ type: "enter" | "exit", placeId, at, fix }`, and gives the next presence
 * and the arrival `{ academyId, at }`, if it was one. `dueAt(academyIds, at)` says which academy
 * of a place is meant and whether anything is on there: `{ academyId, isDue }`.
 */
export function readSignal(presence, signal, dueAt) {
  const place = presence.find(({ id }) => id === signal.placeId);
  const unchanged = { presence, arrival: null };
  if (!place) return unchanged;
  const withPlace = (next) => presence.map((other) => (other === place ? next : other));
  if (signal.type === "exit")
    return { presence: withPlace(afterExit(place, signal)), arrival: null };

  const inside = withPlace({ ...place, side: "inside", since: null });
  if (!isNewVisit(place, signal.at)) return { presence: inside, arrival: null };

  const { academyId, isDue } = dueAt(place.academyIds, signal.at);
  // A stray Enter is dropped only on good evidence, and never when someone is expected.
  if (!isDue && isClearlyAway(place, signal.fix, signal.at)) return unchanged;
  return { presence: inside, arrival: { academyId, at: signal.at } };
}
