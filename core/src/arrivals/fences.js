import { findRecord } from "../records/records.js";
import { addDays, datesBetween, instantOf, koreanDate } from "../time/dates.js";
import { DUE_WINDOW_MS } from "./handovers.js";
import { hasPin, isSamePlace } from "./geo.js";

const LOOK_AHEAD_DAYS = 28;

/**
 * Each place is centred on one pin and takes the pins within 50 m of it. Joining pin to pin
 * instead would chain a whole street of academies into one fence that covers none of its ends.
 */
function groupIntoPlaces(academies) {
  const centres = academies
    .map((academy) => ({ academy, near: academies.filter((other) => isSamePlace(academy, other)) }))
    .sort((a, b) => b.near.length - a.near.length || (a.academy.id < b.academy.id ? -1 : 1));
  const placed = new Set();
  const places = [];
  for (const { academy, near } of centres) {
    if (placed.has(academy.id)) continue;
    const ids = near.map(({ id }) => id).filter((id) => !placed.has(id));
    for (const id of ids) placed.add(id);
    const { lat, lng } = academy;
    places.push({ id: `${lat},${lng}`, lat, lng, academyIds: ids.sort() });
  }
  return places;
}

function dueSoonest(places, limit, planner, now) {
  if (places.length <= limit) return places;
  const placeOf = new Map(places.flatMap((place) => place.academyIds.map((id) => [id, place])));
  const today = koreanDate(now);
  const inOrderDue = datesBetween(today, addDays(today, LOOK_AHEAD_DAYS)).flatMap((date) =>
    planner
      .day(date)
      .items.filter((item) => item.status === "on" && placeOf.has(item.academyId))
      .filter((item) => instantOf(date, item.end) + DUE_WINDOW_MS >= now)
      .map((item) => placeOf.get(item.academyId)),
  );
  const chosen = new Set([...new Set([...inOrderDue, ...places])].slice(0, limit));
  return places.filter((place) => chosen.has(place));
}

function stateOfAcademy(academy, { mutedAcademyIds, now }) {
  if (academy.leftOn && academy.leftOn <= koreanDate(now)) return "left";
  if (!hasPin(academy)) return "noPin";
  return mutedAcademyIds.includes(academy.id) ? "muted" : "overLimit";
}

const placesWanted = (options) =>
  groupIntoPlaces(options.academies.filter((one) => stateOfAcademy(one, options) === "overLimit"));

/**
 * The places that a phone should watch, at most `limit`, and each academy's state in `stateOf`:
 * "watched", "overLimit", "muted", "noPin" or "left".
 */
export function planFences({ planner, limit, ...options }) {
  const stateOf = Object.fromEntries(
    options.academies.map((academy) => [academy.id, stateOfAcademy(academy, options)]),
  );
  const places = dueSoonest(placesWanted(options), limit, planner, options.now);
  for (const id of places.flatMap((place) => place.academyIds)) stateOf[id] = "watched";
  return { places, stateOf };
}

/** The ids of an academy and of those that share its fence or are pinned within 50 m of it. */
export function buildingOf(options, academyId) {
  const academy = findRecord(options.academies, academyId);
  if (!academy) return [];
  if (!hasPin(academy)) return [academyId];
  const fence = placesWanted(options).find(({ academyIds }) => academyIds.includes(academyId));
  const near = options.academies.filter((other) => hasPin(other) && isSamePlace(academy, other));
  return [...new Set([...near.map(({ id }) => id), ...(fence?.academyIds ?? [])])];
}
