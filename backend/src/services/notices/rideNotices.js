// Tells members of rides that someone else gave them or took away, and of new times: a
// guardian's on any day, and a parent's today, when they may not look at the clock again.
import { daysBetween, findRecord, koreanDate, weekdayOf } from "#core";
import { breathe } from "../../utils/breathe.js";
import { plannerFrom } from "../school/outline.js";
import { withdrawNotice } from "./inbox.service.js";

// The first that a member has leads their notice.
const CHANGES = ["given", "taken", "moved"];
// Enough to tell whether a notice still holds, and to word it.
const MOST_RIDES = 60;
// Rides that stop sooner than this after today have an end worth naming.
const OPEN_ENDED_DAYS = 28;

const drivenRides = (planner, date) =>
  new Map(
    planner
      .day(date)
      .items.filter((item) => item.driverMemberId && item.status === "on")
      .map((item) => [item.eventId, item]),
  );

/** Each `[change, ride]` between two planners on a date. */
export function rideChangesOn(planners, date) {
  const changes = [];
  const note = (change, { driverMemberId, eventId, childId, tripId, start, title }) =>
    changes.push([
      change,
      { driverMemberId, eventId, childId, car: tripId ?? eventId, start, title },
    ]);
  const [oldRides, newRides] = planners.map((planner) => drivenRides(planner, date));
  for (const [eventId, ride] of newRides) {
    const old = oldRides.get(eventId);
    if (old?.driverMemberId !== ride.driverMemberId) note("given", ride);
    else if (old.start !== ride.start || old.end !== ride.end) note("moved", ride);
  }
  for (const [eventId, ride] of oldRides) {
    if (newRides.get(eventId)?.driverMemberId !== ride.driverMemberId) note("taken", ride);
  }
  return changes;
}

/** Adds those of a date's changes that are worth telling to `found`, by member and change. */
export function noteRideChanges(found, draft, changes, date) {
  for (const [change, ride] of changes) {
    const driver = draft.get("members", ride.driverMemberId);
    const isRoutine =
      change === "moved" && driver?.role === "parent" && date > koreanDate(draft.now);
    if (!driver || isRoutine) continue;
    if (!found.has(driver.id)) found.set(driver.id, { given: [], taken: [], moved: [] });
    found.get(driver.id)[change].push({ date, ...ride });
  }
}

const distinct = (values) => [...new Set(values)];

/** Each car's rides. A weekly car is one, and a few days of one count day by day. */
function carsOf(rides) {
  const byCar = new Map();
  for (const ride of rides) {
    if (!byCar.has(ride.car)) byCar.set(ride.car, []);
    byCar.get(ride.car).push(ride);
  }
  return [...byCar.values()].flatMap((car) => {
    const dates = distinct(car.map(({ date }) => date));
    const isWeekly = dates.length > 7 || distinct(dates.map(weekdayOf)).length < dates.length;
    return isWeekly ? [car] : dates.map((date) => car.filter((ride) => ride.date === date));
  });
}

// The notice names the first car and counts the others.
function paramsOf(draft, ridesByChange) {
  const [change, ...others] = CHANGES.filter((name) => ridesByChange[name].length > 0);
  const rides = ridesByChange[change];
  const [car, ...more] = carsOf(rides);
  const [{ date, start, title }] = car;
  const lastDate = car.at(-1).date;
  const repeats = lastDate !== date;
  const endsSoon = daysBetween(koreanDate(draft.now), lastDate) < OPEN_ENDED_DAYS;
  const childName = (id) =>
    (findRecord(draft.data.children, id) ?? findRecord(draft.before.children, id)).name;
  return {
    change,
    by: draft.author.displayName,
    date,
    repeats,
    weekdays: repeats ? distinct(car.map((ride) => weekdayOf(ride.date))).sort() : undefined,
    until: repeats && endsSoon ? lastDate : undefined,
    start,
    title,
    childNames: distinct(car.map(({ childId }) => childId)).map(childName),
    more: more.length,
    also: Object.fromEntries(others.map((name) => [name, carsOf(ridesByChange[name]).length])),
    touchesToday: Object.values(ridesByChange).some(
      ([first]) => first?.date === koreanDate(draft.now),
    ),
    eventIds: distinct(rides.map(({ eventId }) => eventId)),
    rides: rides.slice(0, MOST_RIDES).map((ride) => [ride.eventId, ride.date]),
  };
}

/** Takes back the unread notices of which no ride still to come is as they say. */
async function withdrawOutdated(draft, memberIds) {
  const today = koreanDate(draft.now);
  await breathe();
  const planner = plannerFrom(draft, today, { keptDays: MOST_RIDES });

  async function anyHolds(rides, memberId, change) {
    for (const [eventId, day] of rides) {
      await breathe();
      const ride = planner.item(eventId, day);
      const drives = ride?.status === "on" && ride.driverMemberId === memberId;
      if (drives === (change !== "taken")) return true;
    }
    return false;
  }

  await draft.load(["notifications"]);
  for (const { id, type, read, memberId, date, params } of draft.data.notifications) {
    if (type !== "ride" || read || !memberIds.includes(memberId)) continue;
    const rides = params.rides ?? params.eventIds.map((eventId) => [eventId, date]);
    const coming = rides.filter(([, day]) => day >= today);
    if (coming.length > 0 && !(await anyHolds(coming, memberId, params.change)))
      withdrawNotice(draft, id);
  }
}

/** One notice for each member in what `noteRideChanges` has found. */
export async function announceRideChanges(draft, found) {
  const { author } = draft;
  // New times leave every notice as true as it was.
  const memberIds = [...found]
    .filter(([, { given, taken }]) => given.length + taken.length > 0)
    .map(([id]) => id)
    .filter((id) => id !== author.id || author.unseenRideIds?.length > 0);
  if (memberIds.length > 0) await withdrawOutdated(draft, memberIds);
  for (const [memberId, ridesByChange] of found) {
    if (memberId === author.id) continue;
    await breathe();
    const params = paramsOf(draft, ridesByChange);
    draft.notify({ memberId, type: "ride", params, date: params.date });
  }
}

const givesRides = ({ type, params }) => type === "ride" && params.change === "given";

/** Others cannot read a member's inbox, so the member's record says which rides are unseen. */
export async function updateUnseenRides(draft) {
  const bearsOnThem = ({ collection, record }) =>
    collection === "notifications" && (record.deleted || givesRides(record));
  if (!draft.changedRows.some(bearsOnThem)) return;
  await draft.load(["notifications"]);
  const { members, notifications } = draft.data;
  const unread = notifications.filter((notice) => !notice.read && givesRides(notice));
  for (const { id } of members) {
    const eventIds = unread.flatMap((notice) =>
      notice.memberId === id ? notice.params.eventIds : [],
    );
    draft.put("members", id, { unseenRideIds: [...new Set(eventIds)].sort() });
  }
}
