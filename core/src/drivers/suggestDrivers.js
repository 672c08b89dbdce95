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

/** The day's car rides that are on, as one list for each car, in order of start. */
export function carsOn(day) {
  const cars = [];
  for (const item of day.items) {
    if (item.mode !== "car" || item.status !== "on") continue;
    const car = item.tripId !== null && cars.find(([first]) => first.tripId === item.tripId);
    if (car) car.push(item);
    else cars.push([item]);
  }
  return cars;
}

/** A test for the rides on `date` that are done, or have begun by `now`. */
export function startedBy(date, now) {
  const minute = now == null ? -1 : (new Date(now) - instantOf(date)) / MINUTE_MS;
  return (ride) => Boolean(ride.doneAt) || ride.startMinute <= minute;
}

function costOfChange(rides, memberId) {
  let kept = 0;
  for (const ride of rides) if (ride.driverMemberId === memberId) kept++;
  if (kept === rides.length) return 0;
  return COSTS.change + (rides.length > 1 && kept === 0 && isMixed(rides) ? COSTS.stranger : 0);
}

const isMixed = (rides) => rides.some((ride) => ride.driverMemberId !== rides[0].driverMemberId);

function describeCar(rides, adults, canTake, plus) {
  const options = [{ adult: NOBODY, cost: COSTS.nobody + costOfChange(rides, null) }];
  adults.forEach(({ id, role }, adult) => {
    if (!rides.every((ride) => canTake(id, ride))) return;
    const cost = costOfChange(rides, id) + (role === "guardian" ? COSTS.guardian : 0);
    options.push({ adult, cost });
  });
  let [from, until] = [Infinity, 0];
  for (const ride of rides) {
    from = Math.min(from, ride.startMinute - (plus ? ride.travelMinutes : 0));
    until = Math.max(until, ride.endMinute);
  }
  return { rides, from, until, options: options.sort((a, b) => a.cost - b.cost) };
}

/** `suggestDrivers` for a planner that is already made. */
export function driversFor(planner, members, date, { now, pinned = [], memberIds } = {}) {
  const { plus } = planner;
  const day = planner.day(date);
  const adults = activeMembers(members, plus).filter(
    ({ id }) => !memberIds || memberIds.includes(id),
  );
  const hasStarted = startedBy(date, now);
  const stays = (ride) => hasStarted(ride) || pinned.includes(ride.eventId);

  const drivers = {};
  const open = [];
  const taken = day.items.filter(
    ({ mode, status, driverMemberId }) => mode !== "car" && status === "on" && driverMemberId,
  );
  for (const rides of carsOn(day)) {
    if (rides.some(stays)) {
      taken.push(...rides);
      for (const ride of rides) drivers[ride.eventId] = ride.driverMemberId;
    } else open.push(rides);
  }

  const spans = planner.busy(date);
  const canTake = (memberId, ride) =>
    !busySpanDuring(spans, memberId, ride) &&
    !taken.some((other) => other.driverMemberId === memberId && ridesClash(other, ride, plus));
  const cars = open
    .map((rides) => describeCar(rides, adults, canTake, plus))
    .sort((a, b) => a.from - b.from);
  cheapestAdults(cars, adults.length).forEach((adult, index) => {
    for (const ride of cars[index].rides) drivers[ride.eventId] = adults[adult]?.id ?? null;
  });
  return drivers;
}

/**
 * `{ drivers: { [eventId]: memberId | null } }` for every car ride that is on: as few cars as can
 * be with nobody, then as few changes, then as few guardians. Rides begun by `now`, done, or among
 * the `pinned` event ids stay, and only `memberIds` are given cars. Throws `TooManyRides`.
 */
export const suggestDrivers = (records, date, options) => ({
  drivers: driversFor(createPlanner(records), records.members ?? [], date, options),
});
