// The adults' rules in their plainest form, to check the planner and the search against.
import { createPlanner, holidayName, toMinutes, weekdayOf } from "../../src/index.js";

const minutesFrom = (from, until) => Array.from({ length: until - from }, (_, n) => from + n);
const minutesOf = (item) => minutesFrom(item.startMinute, item.endMinute);

function isBusyAt(data, memberId, date, minute) {
  return data.busyTimes.some(
    (busy) =>
      busy.memberId === memberId &&
      (!busy.weekdays || busy.weekdays.includes(weekdayOf(date))) &&
      (!busy.weekdays || busy.onHolidays || !holidayName(date)) &&
      (!busy.from || busy.from <= date) &&
      (!busy.to || date <= busy.to) &&
      !busy.freeDates?.includes(date) &&
      (!busy.start || (toMinutes(busy.start) <= minute && minute < toMinutes(busy.end))),
  );
}

const isBusyDuring = (data, memberId, date, ride) =>
  minutesOf(ride).some((minute) => isBusyAt(data, memberId, date, minute));

/** Test academies name their `building`, and their pins agree with it. */
const placeOf = (data, item) =>
  item.kind === "school"
    ? "school"
    : (data.academies.find(({ id }) => id === item.academyId)?.building ?? item.eventId);

export function naiveUncovered(data, date) {
  const { items } = createPlanner(data).day(date);
  const isFetched = (item) =>
    minutesFrom(item.endMinute, item.endMinute + 16).some((minute) =>
      items.some(
        (other) =>
          other.childId === item.childId &&
          ["on", "unknown"].includes(other.status) &&
          (other.kind === "ride" || placeOf(data, other) === placeOf(data, item)) &&
          minutesOf(other).includes(minute),
      ),
    );
  const typeOf = (item) => {
    if (item.status !== "on") return null;
    if (item.kind !== "ride") {
      const { needsPickup } = data.children.find(({ id }) => id === item.childId);
      return needsPickup && !isFetched(item) ? "noPickup" : null;
    }
    if (!item.driverMemberId) return item.mode === "car" ? "noDriver" : null;
    return isBusyDuring(data, item.driverMemberId, date, item) ? "busy" : null;
  };
  return items.filter(typeOf).map((item) => `${typeOf(item)} ${item.eventId}`);
}

const cheaper = (a, b) => (a[0] - b[0] || a[1] - b[1] || a[2] - b[2]) < 0;

/** `{ cars, costOf(drivers), best }`. A cost is `[nobody, changes, guardians]`, null if not allowed. */
export function exhaustiveSearch(data, date, { minute, pinned, memberIds }) {
  const rides = createPlanner(data)
    .day(date)
    .items.filter(({ kind, status }) => kind === "ride" && status === "on");
  const carOf = (ride) => ride.tripId ?? ride.eventId;
  const carRides = rides.filter(({ mode }) => mode === "car");
  const cars = [...new Set(carRides.map(carOf))].map((id) =>
    carRides.filter((ride) => carOf(ride) === id),
  );
  const stays = (ride) =>
    ride.startMinute <= minute || ride.doneAt || pinned.includes(ride.eventId);
  const open = cars.filter((car) => !car.some(stays));
  const adults = data.members.filter(
    ({ id, role }) => (data.plus || role === "parent") && (memberIds?.includes(id) ?? true),
  );
  const lateFor = (a, b) =>
    a.startMinute <= b.startMinute &&
    a.endMinute + (data.plus ? b.travelMinutes : 0) > b.startMinute;

  function costOf(drivers) {
    const driverOf = (ride) =>
      ride.eventId in drivers ? drivers[ride.eventId] : ride.driverMemberId;
    const isKept = (ride) => driverOf(ride) === ride.driverMemberId;
    const clash = (a, b) =>
      carOf(a) !== carOf(b) && driverOf(a) === driverOf(b) && (lateFor(a, b) || lateFor(b, a));
    const isAllowed = (ride) =>
      driverOf(ride) === null ||
      (adults.some(({ id }) => id === driverOf(ride)) &&
        !isBusyDuring(data, driverOf(ride), date, ride) &&
        !rides.some((other) => clash(ride, other)));
    const isOneCar = (car) => car.every((ride) => driverOf(ride) === driverOf(car[0]));
    const isSound = (car) =>
      open.includes(car) ? isOneCar(car) && car.every(isAllowed) : car.every(isKept);
    if (!cars.every(isSound)) return null;
    const roleOf = ([ride]) => adults.find(({ id }) => id === driverOf(ride))?.role;
    return [
      open.filter((car) => !roleOf(car)).length,
      open.filter((car) => !car.every(isKept)).length,
      open.filter((car) => roleOf(car) === "guardian").length,
    ];
  }

  let best = [Infinity];
  (function tryAll([car, ...rest], drivers) {
    if (!car) {
      const cost = costOf(drivers);
      if (cost && cheaper(cost, best)) best = cost;
      return;
    }
    for (const id of [null, ...adults.map((adult) => adult.id)]) {
      tryAll(rest, { ...drivers, ...Object.fromEntries(car.map(({ eventId }) => [eventId, id])) });
    }
  })(open, {});
  return { cars, costOf, best };
}
