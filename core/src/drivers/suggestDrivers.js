import { busySpanDuring } from "../planner/busy.js";
import { ridesClash } from "../planner/overlaps.js";
import { createPlanner } from "../planner/planner.js";
import { activeMembers } from "../records/records.js";
import { instantOf, MINUTE_MS } from "../time/dates.js";
import { cheapestAdults, NOBODY, SEARCH_LIMITS } from "./search.js";

// One of each outweighs a whole day of the next. `stranger` settles a car whose rides name
// different drivers in favour of one of them.
const STEP = SEARCH_LIMITS.cars + 1;
const COSTS = { nobody: STEP ** 3, change: STEP ** 2, guardian: STEP, stranger: 1 };

/** The day's rides that are on and need an adult, as one list for each car or escorted trip. */
export function tripsOn(day) {
  const trips = [];
  for (const item of day.items) {
    if (item.status !== "on" || (item.mode !== "car" && item.driverMemberId === null)) continue;
    const isSame = ([first]) => first.tripId === item.tripId && first.mode === item.mode;
    const trip = item.tripId !== null && trips.find(isSame);
    if (trip) trip.push(item);
    else trips.push([item]);
  }
  return trips;
}

/** The minute of `date` that `now` is, which is below 0 before that day. */
export const minuteOn = (date, now) =>
  now == null ? -1 : (new Date(now) - instantOf(date)) / MINUTE_MS;

export const hasStarted = (ride, minute) => Boolean(ride.doneAt) || ride.startMinute <= minute;

/** Gives `(memberId, rides) =>` whether they are free for them, beside the `fixed` rides' adults. */
export function freeBeside(planner, date, fixed) {
  const spans = planner.busy(date);
  const taken = [...fixed];
  const isFree = (memberId, ride) =>
    !busySpanDuring(spans, memberId, ride) &&
    !taken.some(([other, id]) => id === memberId && ridesClash(other, ride, planner.plus));
  return (memberId, rides) => rides.every((ride) => isFree(memberId, ride));
}

function costOfChange(rides, memberId) {
  const kept = rides.filter((ride) => ride.driverMemberId === memberId).length;
  if (kept === rides.length) return 0;
  const isMixed = rides.some((ride) => ride.driverMemberId !== rides[0].driverMemberId);
  return COSTS.change + (isMixed && kept === 0 ? COSTS.stranger : 0);
}

function describeCar(rides, { adults, isFree, plus, urgent }) {
  const leaving = urgent?.includes(rides[0]) ? 2 * COSTS.change : costOfChange(rides, null);
  const options = [{ adult: NOBODY, cost: COSTS.nobody + leaving }];
  adults.forEach(({ id, role }, adult) => {
    if (!isFree(id, rides)) return;
    const cost = costOfChange(rides, id) + (role === "guardian" ? COSTS.guardian : 0);
    let place = options.length;
    for (; place > 0 && options[place - 1].cost > cost; place--)
      options[place] = options[place - 1];
    options[place] = { adult, cost };
  });
  let [from, until] = [Infinity, 0];
  for (const ride of rides) {
    from = Math.min(from, ride.startMinute - (plus ? ride.travelMinutes : 0));
    until = Math.max(until, ride.endMinute);
  }
  return { rides, from, until, options };
}

/**
 * Shares the trips that are not in `fixed` among `adults`, and between equals leaves out none of
 * the `urgent` rides. `fixed` and the result map each ride to a member's id.
 */
export function shareOut(planner, date, { trips, fixed, adults, urgent }) {
  const isFree = freeBeside(planner, date, fixed);
  const cars = trips
    .filter(([first]) => !fixed.has(first))
    .map((rides) => describeCar(rides, { adults, isFree, plus: planner.plus, urgent }))
    .sort((a, b) => a.from - b.from);
  const drivers = new Map(fixed);
  cheapestAdults(cars, adults.length).forEach((adult, index) => {
    for (const ride of cars[index].rides) drivers.set(ride, adults[adult]?.id ?? null);
  });
  return drivers;
}

/**
 * `{ drivers: { [eventId]: memberId | null } }` for every car ride that is on: as few cars as can
 * be with nobody, then as few changes, then as few guardians. Rides begun by `now`, done, or among
 * the `pinned` event ids stay, and only `memberIds` are given cars. Throws `TooManyRides`.
 */
export function suggestDrivers(records, date, { now, pinned = [], memberIds } = {}) {
  const planner = createPlanner(records);
  const [minute, pinnedIds] = [minuteOn(date, now), new Set(pinned)];
  const stays = (ride) =>
    ride.mode !== "car" || hasStarted(ride, minute) || pinnedIds.has(ride.eventId);
  const trips = tripsOn(planner.day(date));
  const fixed = new Map();
  for (const rides of trips) {
    if (rides.some(stays)) for (const ride of rides) fixed.set(ride, ride.driverMemberId);
  }
  const adults = activeMembers(records.members ?? [], planner.plus).filter(
    ({ id }) => !memberIds || memberIds.includes(id),
  );
  const drivers = {};
  shareOut(planner, date, { trips, fixed, adults }).forEach((memberId, ride) => {
    if (ride.mode === "car") drivers[ride.eventId] = memberId;
  });
  return { drivers };
}
