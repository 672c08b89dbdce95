// The moments at which a child changes hands: each ride, and each end of a class that has none.
//
// A handover is `{ id, childId, academyId, ride, lesson, edge, from, to }`. `edge` is the end of
// the class that it serves, "start" or "end". It is due from `from` to `to`, which are one instant
// unless a ride has no class to say whether it goes there or comes back.
import { MINUTE_MS, instantOf, koreanDate } from "../time/dates.js";

/** Someone is expected from this long before a handover to this long after. */
export const DUE_WINDOW_MS = 30 * MINUTE_MS;

const EDGES = ["start", "end"];

const minutesToStart = (ride, lesson) => Math.abs(ride.endMinute - lesson.startMinute);
const minutesToEnd = (ride, lesson) => Math.abs(ride.startMinute - lesson.endMinute);

/** The class that the ride names, or else the child's nearest at the academy that it names. */
function lessonOf(items, ride) {
  if (ride.forEventId) return items.find(({ eventId }) => eventId === ride.forEventId);
  const minutesTo = (lesson) => Math.min(minutesToStart(ride, lesson), minutesToEnd(ride, lesson));
  return items
    .filter((item) => isAcademyClass(item) && item.academyId === ride.academyId)
    .filter(({ childId }) => childId === ride.childId)
    .sort((a, b) => minutesTo(a) - minutesTo(b))[0];
}

const isAcademyClass = (item) => item.kind !== "ride" && item.status === "on" && item.academyId;

const edgeOf = (ride, lesson) =>
  ride.event.anchor ??
  (minutesToEnd(ride, lesson) < minutesToStart(ride, lesson) ? "end" : "start");

/** A drop-off is due at its end, and a pickup at its start. */
export function handoverOf(planner, ride, date) {
  const lesson = lessonOf(planner.day(date).items, ride);
  const edge = lesson && edgeOf(ride, lesson);
  const { eventId: id, childId, academyId } = ride;
  const from = instantOf(date, edge === "start" ? ride.end : ride.start);
  const to = instantOf(date, edge === "end" ? ride.start : ride.end);
  return { id, childId, academyId, ride, lesson, edge, from, to };
}

function handoverOfClass(lesson, edge, date) {
  const { eventId, childId, academyId } = lesson;
  const at = instantOf(date, lesson[edge]);
  return { id: `${eventId}/${edge}`, childId, academyId, lesson, edge, from: at, to: at };
}

function handoversOn(planner, date) {
  const { items } = planner.day(date);
  const rides = items
    .filter(({ kind, status }) => kind === "ride" && status === "on")
    .map((ride) => handoverOf(planner, ride, date));
  const endsWithNoRide = (lesson) =>
    EDGES.filter((edge) => !rides.some((ride) => ride.lesson === lesson && ride.edge === edge)).map(
      (edge) => handoverOfClass(lesson, edge, date),
    );
  return [...rides, ...items.filter(isAcademyClass).flatMap(endsWithNoRide)];
}

export const gapTo = ({ from, to }, at) => Math.max(from - at, at - to, 0);

export const isDueAt = (handover, at) => gapTo(handover, at) <= DUE_WINDOW_MS;

/** Every handover that is due around `at`, earliest first. */
export function handoversDue(planner, at) {
  const dates = new Set([koreanDate(at - DUE_WINDOW_MS), koreanDate(at + DUE_WINDOW_MS)]);
  return [...dates]
    .flatMap((date) => handoversOn(planner, date))
    .filter((handover) => isDueAt(handover, at))
    .sort((a, b) => a.from - b.from);
}

/** Whether an arrival at `at` is near enough to a ride to be its handover. */
export const isRideDue = (planner, ride, at) =>
  isDueAt(handoverOf(planner, ride, koreanDate(at)), at);

/** Which academy of one building is due nearest to `at`, whether any is, and the last one due. */
export function nearestDue(planner, academyIds, at) {
  const due = handoversDue(planner, at).filter(({ academyId }) => academyIds.includes(academyId));
  const [nearest] = [...due].sort((a, b) => gapTo(a, at) - gapTo(b, at));
  const academyId = nearest?.academyId ?? academyIds[0];
  return { academyId, isDue: Boolean(nearest), latestId: due.at(-1)?.id };
}
