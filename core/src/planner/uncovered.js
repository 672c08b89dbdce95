// Where a child would be left without an adult.
import { hasPin, isSamePlace } from "../arrivals/geo.js";
import { busySpanDuring } from "./busy.js";
import { takesTime } from "./dayItems.js";
import { schoolLevel } from "./schoolHours.js";

/** How long a child who must be fetched may wait. */
export const PICKUP_WAIT_MINUTES = 15;

/** What `needsPickup` starts at for a new child. */
export const usuallyNeedsPickup = (child) =>
  !child.schoolCode || (schoolLevel(child) === "elementary" && child.grade <= 2);

function pinOf(item, academies) {
  const academy = academies.get(item.academyId);
  return academy && hasPin(academy) ? academy : item.event?.location;
}

function sharePlace(a, b, academies) {
  if (a.kind === "school" && b.kind === "school") return true;
  if (a.academyId !== null && a.academyId === b.academyId) return true;
  const [here, there] = [pinOf(a, academies), pinOf(b, academies)];
  return Boolean(here && there) && isSamePlace(here, there);
}

function isLookedAfter(item, items, academies) {
  for (const other of items) {
    if (other.startMinute > item.endMinute + PICKUP_WAIT_MINUTES) break;
    if (other.endMinute <= item.endMinute || other.childId !== item.childId) continue;
    if (takesTime(other) && (other.kind === "ride" || sharePlace(item, other, academies))) {
      return true;
    }
  }
  return false;
}

/** Gives `(items, busySpans) =>` a day's `[{ type, eventIds }]`, from items in order of start. */
export function uncoveredFinder(children, academies) {
  const fetchedIds = new Set(children.filter((child) => child.needsPickup).map(({ id }) => id));
  const places = new Map(academies.map((academy) => [academy.id, academy]));

  function typeOf(item, items, spans) {
    if (item.needsDriver) return "noDriver";
    if (item.kind === "ride") return busySpanDuring(spans, item.driverMemberId, item) && "busy";
    return fetchedIds.has(item.childId) && !isLookedAfter(item, items, places) && "noPickup";
  }

  return (items, spans) => {
    const uncovered = [];
    for (const item of items) {
      const type = item.status === "on" && typeOf(item, items, spans);
      if (!type) continue;
      const entry = { type, eventIds: [item.eventId] };
      uncovered.push(type === "noPickup" && item.estimated ? { ...entry, estimated: true } : entry);
    }
    return uncovered;
  };
}
