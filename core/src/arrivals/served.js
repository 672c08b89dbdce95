// Whose handovers an arrival is about.
import { MINUTE_MS, koreanDate } from "../time/dates.js";
import { gapTo, handoverOf, handoversDue, isDueAt } from "./handovers.js";

/** Signs of one member at one place within this time are one stop. */
export const SAME_STOP_MS = 10 * MINUTE_MS;
const CHANGEOVER_MINUTES = 15;

const arrivedAtOf = ({ arrivedAt }) => Date.parse(arrivedAt);

/** "mine", "theirs", or null where no adult comes to the door: a shuttle, or a walk alone. */
function dutyOf({ ride }, memberId) {
  if (!ride) return "mine";
  if (ride.mode === "shuttle") return null;
  if (!ride.driverMemberId) return ride.mode === "car" ? "mine" : null;
  return ride.driverMemberId === memberId ? "mine" : "theirs";
}

/** Whether an arrival's record stands for a handover. A tap made hours early does not. */
export const confirms = (stop, handover) =>
  (stop.handoverIds ?? stop.eventIds).includes(handover.id) && isDueAt(handover, arrivedAtOf(stop));

/** `{ memberId, at }` if the handover is known to have happened. */
function confirmationOf(handover, stops, memberId) {
  const { doneAt, driverMemberId } = handover.ride ?? {};
  if (doneAt) return { memberId: driverMemberId ?? memberId, at: Date.parse(doneAt) };
  const stop = stops.find((other) => confirms(other, handover));
  return stop && { memberId: stop.memberId, at: arrivedAtOf(stop) };
}

/** The child only changes rooms: one class ends as the next begins, and neither end has a ride. */
const isChangeover = (handover, ofChild) =>
  !handover.ride &&
  ofChild.some(
    (other) =>
      !other.ride &&
      other.lesson !== handover.lesson &&
      other.edge !== handover.edge &&
      Math.abs(other.from - handover.from) <= CHANGEOVER_MINUTES * MINUTE_MS,
  );

/** Of one child's handovers at a place, earliest first, the one that the member has come for. */
function nextOf(ofChild, memberId, at) {
  const lastDone = ofChild.findLastIndex(({ confirmed }) => confirmed);
  const last = ofChild[lastDone]?.confirmed;
  // A short class's pickup is already due during the drop-off.
  if (last?.memberId === memberId && Math.abs(at - last.at) < SAME_STOP_MS) return [];
  const open = ofChild.slice(lastDone + 1).filter(({ duty }) => duty === "mine");
  const atTheDoor = open.filter((handover) => !isChangeover(handover, ofChild));
  const likely = atTheDoor.length > 0 ? atTheDoor : open;
  // With no ride entered, nothing says that the member came for that class and not a nearer one.
  const yields = (one) =>
    !one.ride &&
    likely.some((other) => other.lesson !== one.lesson && gapTo(other, at) < gapTo(one, at));
  return likely.find((handover) => !yields(handover)) ?? [];
}

const placeKeyOf = ({ academyId, lesson, ride }) => academyId ?? (lesson ?? ride).title;

/**
 * What a member's arrival at `academyIds` is about. `served` has at most one handover for each
 * child, a tapped ride's first. `covered` is one that falls to another member, if any is due.
 */
export function readArrival({ planner, stops, memberId, academyIds, tappedRide, at }) {
  const tapped = tappedRide && handoverOf(planner, tappedRide, koreanDate(at));
  if (tapped && !isDueAt(tapped, at)) return { served: [tapped], isUntimely: true };

  const places = tapped ? [...academyIds, placeKeyOf(tapped)] : academyIds;
  const due = handoversDue(planner, at)
    .filter((handover) => places.includes(placeKeyOf(handover)))
    .map((handover) => ({
      ...handover,
      duty: dutyOf(handover, memberId),
      confirmed: confirmationOf(handover, stops, memberId),
    }));
  const ofChild = (id) => due.filter(({ childId }) => childId === id);
  const found = [...new Set(due.map(({ childId }) => childId))]
    .filter((childId) => childId !== tapped?.childId)
    .flatMap((childId) => nextOf(ofChild(childId), memberId, at));
  const covered = due.find(({ duty, confirmed }) =>
    confirmed ? duty && confirmed.memberId !== memberId : duty === "theirs",
  );
  return { served: tapped ? [tapped, ...found] : found, covered, due };
}
