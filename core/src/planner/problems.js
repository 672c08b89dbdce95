// Overlaps and uncovered items as people count them: each once, however many weeks or siblings it
// involves. Every warning in the app and on the server comes from this list.
import { LAST_MINUTE, weekdayOf } from "../time/dates.js";
import { busySpanDuring, isWeeklyBusyTime } from "./busy.js";
import { PICKUP_WAIT_MINUTES } from "./uncovered.js";
import { datesToCheck, tripOf } from "./upcoming.js";

const UNCOVERED_TYPES = ["noDriver", "busy", "noPickup"];
const RANKS = { noDriver: 0, busy: 0, noPickup: 0, driver: 1, travel: 1, child: 2 };
const AMBER_RANK = 3;

export const isUncovered = ({ type }) => UNCOVERED_TYPES.includes(type);

const carOf = (ride) => ride.tripId ?? ride.eventId;

function describeOverlap(type, items) {
  const [first, second] = items;
  const isChild = type === "child";
  return {
    key: isChild
      ? `child:${[first.eventId, second.eventId].sort().join("|")}`
      : items.map(carOf).sort().join("|"),
    items,
    startMinute: second.startMinute,
    endMinute: type === "travel" ? second.endMinute : Math.min(first.endMinute, second.endMinute),
    memberId: isChild ? null : first.driverMemberId,
  };
}

function describeUncovered(type, [item], day) {
  if (type === "noPickup") {
    return {
      key: `noPickup:${item.eventId}`,
      items: [item],
      startMinute: item.endMinute,
      endMinute: Math.min(item.endMinute + PICKUP_WAIT_MINUTES, LAST_MINUTE),
      memberId: null,
    };
  }
  const memberId = item.driverMemberId;
  const items = tripOf(day, item).filter((ride) => ride.driverMemberId === memberId);
  return {
    key: type === "busy" ? `busy:${carOf(item)}:${memberId}` : `noDriver:${carOf(item)}`,
    items,
    startMinute: items[0].startMinute,
    endMinute: Math.max(...items.map(({ endMinute }) => endMinute)),
    memberId,
  };
}

const rankOf = ({ type, estimated }) => (estimated ? AMBER_RANK : RANKS[type]);

function listProblems(day, date) {
  const itemById = new Map(day.items.map((item) => [item.eventId, item]));
  const byKey = new Map();
  for (const found of [...day.uncovered, ...day.overlaps]) {
    const { type, minutes = 0, estimated = false } = found;
    const items = found.eventIds.map((id) => itemById.get(id));
    if (items.some(({ doneAt }) => doneAt)) continue;
    const described = (isUncovered(found) ? describeUncovered : describeOverlap)(type, items, day);
    const known = byKey.get(described.key);
    if (known && !(known.type === "travel" && type === "driver")) continue;
    const eventIds = described.items.map(({ eventId }) => eventId);
    byKey.set(described.key, { date, type, eventIds, minutes, estimated, ...described });
  }
  return [...byKey.values()].sort((a, b) => rankOf(a) - rankOf(b) || a.startMinute - b.startMinute);
}

const problemsByDay = new WeakMap();

/**
 * A day's problems that are not over by `minute`, worst first: `{ key, date, type, eventIds, items,
 * startMinute, endMinute, memberId, minutes, estimated }`. `key` is the same on every date, and an
 * `estimated` one rests on estimated school hours.
 */
export function problemsOn(planner, date, minute = 0) {
  const day = planner.day(date);
  if (day.uncovered.length === 0 && day.overlaps.length === 0) return [];
  if (!problemsByDay.has(day)) problemsByDay.set(day, listProblems(day, date));
  return problemsByDay.get(day).filter(({ endMinute }) => minute < endMinute);
}

/** Each problem once, on its next date, from `minute` on the date `from`. Soonest first. */
export function upcomingProblems(data, planner, from, minute = 0) {
  const next = new Map();
  for (const date of datesToCheck(data, from)) {
    for (const problem of problemsOn(planner, date, date === from ? minute : 0)) {
      if (!next.has(problem.key)) next.set(problem.key, problem);
    }
  }
  return [...next.values()];
}

/** The busy times that a `busy` problem runs into, and none for any other. */
export const busySpansOf = (planner, { type, date, memberId, items }) =>
  planner
    .busy(date)
    .filter(
      (span) => type === "busy" && items.some((ride) => busySpanDuring([span], memberId, ride)),
    );

/** The same problem on each later date. Being away for a while is not a weekly matter. */
export function recurrencesOf(data, planner, { date, key }) {
  const isWeekly = (later) =>
    later.type !== "busy" ||
    busySpansOf(planner, later).some(({ busyTime }) => isWeeklyBusyTime(busyTime));
  return datesToCheck(data, date)
    .slice(1)
    .flatMap((later) => problemsOn(planner, later).filter((other) => other.key === key))
    .filter(isWeekly);
}

/** The weekdays on which these recur: that of `date` if any does, others if more than one does. */
export function usualWeekdays(recurrences, date) {
  const weekdays = [date, ...recurrences.map((later) => later.date)].map(weekdayOf);
  return [...new Set(weekdays.filter((day, index) => weekdays.indexOf(day) < index))].sort();
}
