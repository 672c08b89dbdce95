// Ways out of an overlap. Each is tried on the planner before it is offered.
import { createPlanner } from "../planner/planner.js";
import { datesToCheck, tripOf } from "../planner/upcoming.js";
import { activeMembers, applyChanges, findRecord, schoolEventId } from "../records/records.js";
import { toClock, weekdayOf } from "../time/dates.js";
import { changeDay, swapDriver } from "./dayEdits.js";
import { clearDay, editEvent, usualTripIds } from "./eventEdits.js";
import { changeFrom } from "./seriesEdits.js";

// Any earlier, and the child would be left waiting at the door.
const MOST_MINUTES_EARLIER = 30;
// Past this, the clash is not a matter of a slightly wrong bell.
const MOST_MINUTES_OF_BELL_ERROR = 90;

const pairOf = ({ eventIds }) => [...eventIds].sort().join("|");
const clashes = (day, pair) => day.overlaps.some((overlap) => pairOf(overlap) === pair);

/** True when the changes clear the overlap, and no date gets a new or longer one. */
function isSafe({ data, planner, overlap }, changes) {
  const next = applyChanges(data, changes);
  const after = createPlanner({ ...next, plus: planner.plus });
  const [first, second] = overlap.items.map((item) => tripOf(planner.day(overlap.date), item));
  const pairs = first.flatMap((a) =>
    second.map((b) => pairOf({ eventIds: [a.eventId, b.eventId] })),
  );
  if (pairs.some((pair) => clashes(after.day(overlap.date), pair))) return false;

  const wasThere = (date) => (now) =>
    planner
      .day(date)
      .overlaps.some(
        (old) => pairOf(old) === pairOf(now) && old.type === now.type && old.minutes >= now.minutes,
      );
  const onlyThatDay = changes.every(
    ({ collection, fields }) => collection === "exceptions" && fields.date === overlap.date,
  );
  const dates = onlyThatDay ? [overlap.date] : datesToCheck(next, overlap.date);
  return dates.every((date) => after.day(date).overlaps.every(wasThere(date)));
}

/** The weekdays on which this pair clashes again after the overlap's own date. */
function clashingWeekdays({ data, planner, overlap }) {
  const later = datesToCheck(data, overlap.date).slice(1);
  return new Set(
    later.filter((date) => clashes(planner.day(date), pairOf(overlap))).map(weekdayOf),
  );
}

function driverFixes({ data, planner, overlap: { date, items }, repeatsOn }) {
  const weekday = weekdayOf(date);
  const everyWeek = (ride, memberId) => {
    const withDriver = (segment) => ({
      driversByWeekday: { ...segment.driversByWeekday, [weekday]: memberId },
    });
    const usualIds = usualTripIds(data, ride, date);
    const guests = swapDriver(planner, ride, date, memberId).filter(
      ({ fields }) => !usualIds.includes(fields.eventId),
    );
    return [
      ...usualIds.flatMap((id) => [
        ...changeFrom(data, id, date, withDriver),
        ...clearDay(data, id, date, ["driverMemberId"]),
      ]),
      ...guests,
    ];
  };
  const others = activeMembers(data.members, planner.plus).filter(
    ({ id }) => id !== items[0].driverMemberId,
  );
  return others.flatMap(({ id: memberId }) =>
    [...items].reverse().map((item) => ({
      type: "driver",
      item,
      memberId,
      day: swapDriver(planner, item, date, memberId),
      weekly: repeatsOn.has(weekday) && !item.event.date && everyWeek(item, memberId),
    })),
  );
}

function earlierFix({ data, planner, overlap: { date, items, type, minutes }, repeatsOn }) {
  const [ride, next] = items;
  const trip = tripOf(planner.day(date), ride);
  const isDropOff = (item) =>
    item.forEventId && item.startMinute < planner.item(item.forEventId, date).startMinute;
  if (ride.kind !== "ride" || !trip.every(isDropOff)) return [];

  const travel = planner.plus && type !== "child" ? next.travelMinutes : 0;
  const lastEnd = Math.max(...trip.map(({ endMinute }) => endMinute));
  const shift = Math.max(minutes, lastEnd + travel - next.startMinute);
  // A school day that only may be on raises no overlap, but the child cannot leave it early either.
  const stillBusy = (item) =>
    planner
      .day(date)
      .items.some(
        (other) =>
          other.childId === item.childId &&
          other.status === "unknown" &&
          other.eventId !== item.forEventId &&
          other.startMinute < item.startMinute &&
          other.endMinute > item.startMinute - shift,
      );
  if (
    shift > MOST_MINUTES_EARLIER ||
    trip.some((item) => item.startMinute < shift || stillBusy(item))
  )
    return [];

  const move = (scope) =>
    trip.flatMap((item) => {
      const fields = {
        start: toClock(item.startMinute - shift),
        end: toClock(item.endMinute - shift),
      };
      return editEvent(data, planner, { item, date, scope, fields });
    });
  // A series has one time for all its weekdays, so it moves only if all of them need it.
  const always = trip.every(
    ({ event }) => !event.date && event.weekdays.every((day) => repeatsOn.has(day)),
  );
  const start = toClock(ride.startMinute - shift);
  return [
    {
      type: "earlier",
      item: ride,
      minutes: shift,
      start,
      day: move("day"),
      weekly: always && move("from"),
    },
  ];
}

function sharedCarFix({ data, planner, overlap: { date, items }, repeatsOn }) {
  const [first, second] = items;
  if (first.childId === second.childId || first.mode !== second.mode) return [];
  const rides = items.flatMap((item) => tripOf(planner.day(date), item));
  // Named for the date, so that it can never be mistaken for a car shared on other days.
  const tripId = `${first.eventId.slice(0, 100)}:${date}`;
  const weekdays = rides.flatMap(({ event }) => event.weekdays ?? []);
  const sharedDays = weekdays.filter((day, index) => weekdays.indexOf(day) !== index);
  const always =
    rides.every(({ event }) => !event.date) &&
    repeatsOn.size > 0 &&
    sharedDays.every((day) => repeatsOn.has(day));
  const join = ({ eventId }) => [
    ...changeFrom(data, eventId, date, () => ({ tripId })),
    ...clearDay(data, eventId, date, ["tripId"]),
  ];
  return [
    {
      type: "sharedCar",
      item: first,
      day: rides.map(({ eventId }) => changeDay(eventId, date, { tripId })),
      weekly: always && rides.flatMap(join),
    },
  ];
}

function dismissalFix({ data, planner, overlap: { date, items }, repeatsOn }) {
  const [first, second] = items;
  const school = planner.item(schoolEventId(first.childId), date);
  const sooner = first.endMinute - second.startMinute;
  if (!first.estimated || !school || sooner > MOST_MINUTES_OF_BELL_ERROR) return [];
  const end = toClock(school.endMinute - sooner);
  if (!(end > school.start)) return [];
  const child = findRecord(data.children, first.childId);
  const dismissalByWeekday = { ...child.dismissalByWeekday, [weekdayOf(date)]: end };
  return [
    {
      type: "dismissal",
      item: school,
      end,
      day: [changeDay(school.eventId, date, { start: school.start, end })],
      weekly: repeatsOn.has(weekdayOf(date)) && [
        { collection: "children", id: child.id, fields: { dismissalByWeekday } },
      ],
    },
  ];
}

/**
 * Fixes for an entry of `overlapsOn`: `{ type, item, day, weekly, ... }`, where `day` and `weekly`
 * are the changes for this date or for every week, or null where that would not be safe.
 */
export function findFixes(data, planner, overlap) {
  const context = { data, planner, overlap };
  context.repeatsOn = clashingWeekdays(context);
  const finders =
    overlap.type === "child" ? [dismissalFix, earlierFix] : [driverFixes, earlierFix, sharedCarFix];
  const ifSafe = (changes) => (changes && isSafe(context, changes) ? changes : null);
  return finders
    .flatMap((find) => find(context))
    .map((fix) => ({ ...fix, day: ifSafe(fix.day), weekly: ifSafe(fix.weekly) }))
    .filter((fix) => fix.day || fix.weekly);
}

/** Whether the pair clashes again on the same weekday. */
export const overlapRepeats = (data, planner, overlap) =>
  clashingWeekdays({ data, planner, overlap }).has(weekdayOf(overlap.date));
