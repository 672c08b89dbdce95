// "Sort it out": one day's proposed drivers, around what the parent has pinned or chosen.
import { changeDay } from "../edits/dayEdits.js";
import { busySpanDuring } from "../planner/busy.js";
import { problemsOn } from "../planner/problems.js";
import { NONE } from "../records/kinds/index.js";
import { activeMembers } from "../records/records.js";
import { TooManyRides } from "./search.js";
import { freeBeside, hasStarted, minuteOn, shareOut, tripsOn } from "./suggestDrivers.js";

/** The most days that are sorted out at once. */
export const SORT_OUT_DAYS = 31;

/** Whether other drivers could be the answer to this problem. */
export const needsSortingOut = ({ type }) => type !== "child" && type !== "noPickup";

const troubledRides = (planner, date) =>
  problemsOn(planner, date)
    .filter(needsSortingOut)
    .flatMap(({ items }) => items);

/** Ride → member for what the search may not move. */
function fixedRides(planner, date, { trips, minute, adults, pins }) {
  const troubled = troubledRides(planner, date);
  const isBusy = (ride) => busySpanDuring(planner.busy(date), ride.driverMemberId, ride);
  const isAsked = ({ driverMemberId: id }) => !id || adults.some((adult) => adult.id === id);
  // A walk moves only when its adult is busy. A guardian who was not asked keeps what works.
  const isOpen = (ride) =>
    ride.mode === "car" ? isAsked(ride) || troubled.includes(ride) : isBusy(ride);

  const fixed = new Map();
  const fix = (rides, id) => rides.forEach((ride) => fixed.set(ride, id ?? ride.driverMemberId));
  const waiting = trips.filter((rides) => !rides.some((ride) => hasStarted(ride, minute)));
  const pinOf = ([first]) => pins[first.eventId];
  for (const rides of trips) {
    if (!waiting.includes(rides) || !(pinOf(rides) || rides.some(isOpen))) fix(rides);
  }
  // A pin lapses when its member has since become busy.
  const pinned = [];
  for (const rides of waiting.filter(pinOf)) {
    if (!freeBeside(planner, date, fixed)(pinOf(rides), rides)) continue;
    fix(rides, pinOf(rides));
    pinned.push(rides);
  }
  const movable = waiting.filter((rides) => !pinned.includes(rides)).flat();
  return { fixed, pinned, movable };
}

/** `fixed`, with every ride that the taker can take made theirs. */
function handOver(planner, date, { trips, fixed, movable, taker }) {
  const firm = new Map(
    [...fixed].filter(([ride, id]) => id === taker.id || !movable.includes(ride)),
  );
  const urgent = troubledRides(planner, date).filter((ride) => ride.driverMemberId !== taker.id);
  const offered = shareOut(planner, date, { trips, fixed: firm, adults: [taker], urgent });
  return new Map([...fixed, ...[...offered].filter(([, id]) => id === taker.id)]);
}

// A walk with nobody is a child who walks alone, so it keeps its adult and its warning.
const changesFor = (rides, memberId, date) =>
  rides
    .filter((ride) => ride.driverMemberId !== memberId && (memberId || ride.mode === "car"))
    .map(({ eventId }) => changeDay(eventId, date, { driverMemberId: memberId ?? NONE }));

/**
 * `{ date, lines, tooLarge }`, with a line for each trip that is not over: `{ rides, memberId,
 * changes, started, pinned, freeMembers }`, where `memberId` is null if nobody can take it. Parents
 * and the guardians in `helperIds` are asked. `pins` maps a line's first event id to a member, and
 * `takerId` is given every ride that they can take.
 */
export function sortOutDay(data, planner, date, { now, helperIds = [], pins = {}, takerId } = {}) {
  const members = activeMembers(data.members, planner.plus);
  const adults = members.filter(({ id, role }) => role === "parent" || helperIds.includes(id));
  const taker = members.find(({ id }) => id === takerId);
  const minute = minuteOn(date, now);
  const trips = tripsOn(planner.day(date));
  const { fixed, pinned, movable } = fixedRides(planner, date, { trips, minute, adults, pins });
  let drivers;
  try {
    const settled = taker ? handOver(planner, date, { trips, fixed, movable, taker }) : fixed;
    drivers = shareOut(planner, date, { trips, fixed: settled, adults });
  } catch (error) {
    if (error instanceof TooManyRides) return { date, lines: [], tooLarge: true };
    throw error;
  }

  const lineOf = (rides) => {
    const memberId = drivers.get(rides[0]);
    const started = rides.some((ride) => hasStarted(ride, minute));
    const isFree = freeBeside(
      planner,
      date,
      [...fixed].filter(([ride]) => !rides.includes(ride)),
    );
    return {
      rides,
      memberId,
      changes: started ? [] : changesFor(rides, memberId, date),
      started,
      pinned: pinned.includes(rides),
      freeMembers: members.filter(({ id }) => isFree(id, rides)),
    };
  };
  const isAhead = (ride) => !ride.doneAt && minute < ride.endMinute;
  return { date, lines: trips.filter((rides) => rides.some(isAhead)).map(lineOf), tooLarge: false };
}
