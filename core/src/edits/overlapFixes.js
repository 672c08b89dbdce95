// Ways to change the rides and times of a problem. problemFixes.js checks each before it is offered.
import { isUncovered } from "../planner/problems.js";
import { tripOf } from "../planner/upcoming.js";
import { activeMembers, findRecord, schoolEventId } from "../records/records.js";
import { toClock, weekdayOf } from "../time/dates.js";
import { changeDay, swapDriver } from "./dayEdits.js";
import { rideWeekdays } from "./editValues.js";
import { editEvent } from "./eventEdits.js";

// Any earlier, and the child would be left waiting at the door.
const MOST_MINUTES_EARLIER = 30;
// Past this, the clash is not a matter of a slightly wrong bell.
const MOST_MINUTES_OF_BELL_ERROR = 90;

function driverFromNowOn({ data, planner, problem: { date } }, item, memberId, weekdays) {
  const chosen = Object.fromEntries(weekdays.map((weekday) => [weekday, memberId]));
  const fields = { driversByWeekday: { ...item.event.driversByWeekday, ...chosen } };
  return editEvent(data, planner, { item, date, scope: "from", fields });
}

export function driverFixes(context) {
  const { data, planner, problem, weekdayChoices } = context;
  const rides = isUncovered(problem) ? [problem.items[0]] : [...problem.items].reverse();
  const others = activeMembers(data.members, planner.plus).filter(
    ({ id }) => id !== problem.memberId,
  );
  return others.flatMap(({ id: memberId }) =>
    rides.map((item) => ({
      type: "driver",
      item,
      memberId,
      day: swapDriver(planner, item, problem.date, memberId),
      weeklies: (item.event.date ? [] : weekdayChoices).map((weekdays) => ({
        weekdays,
        changes: driverFromNowOn(context, item, memberId, weekdays),
      })),
    })),
  );
}

export function earlierFix({ data, planner, problem: { date, items, type, minutes }, repeatsOn }) {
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
    ({ event }) =>
      !event.date && rideWeekdays(data, event, date).every((day) => repeatsOn.has(day)),
  );
  const start = toClock(ride.startMinute - shift);
  return [
    {
      type: "earlier",
      item: ride,
      minutes: shift,
      start,
      day: move("day"),
      weeklies: always ? [{ changes: move("from") }] : [],
    },
  ];
}

export function sharedCarFix({ data, planner, problem: { date, items }, repeatsOn }) {
  const [first, second] = items;
  if (first.childId === second.childId || first.mode !== second.mode) return [];
  const rides = items.flatMap((item) => tripOf(planner.day(date), item));
  // Named for the date, so that it can never be mistaken for a car shared on other days.
  const tripId = `${first.eventId.slice(0, 100)}:${date}`;
  const weekdays = rides.flatMap(({ event }) => rideWeekdays(data, event, date));
  const sharedDays = weekdays.filter((day, index) => weekdays.indexOf(day) !== index);
  const always =
    rides.every(({ event }) => !event.date) &&
    repeatsOn.size > 0 &&
    sharedDays.every((day) => repeatsOn.has(day));
  const join = (item) =>
    editEvent(data, planner, { item, date, scope: "from", fields: { tripId } });
  return [
    {
      type: "sharedCar",
      item: first,
      day: rides.map(({ eventId }) => changeDay(eventId, date, { tripId })),
      weeklies: always ? [{ changes: rides.flatMap(join) }] : [],
    },
  ];
}

export function dismissalFix({ data, planner, problem: { date, items }, repeatsOn }) {
  const [first, second] = items;
  const school = planner.item(schoolEventId(first.childId), date);
  const sooner = first.endMinute - second.startMinute;
  if (!first.estimated || !school || sooner > MOST_MINUTES_OF_BELL_ERROR) return [];
  const end = toClock(school.endMinute - sooner);
  if (!(end > school.start)) return [];
  const child = findRecord(data.children, first.childId);
  const weekday = weekdayOf(date);
  const dismissalByWeekday = { ...child.dismissalByWeekday, [weekday]: end };
  const changes = [{ collection: "children", id: child.id, fields: { dismissalByWeekday } }];
  return [
    {
      type: "dismissal",
      item: school,
      end,
      day: [changeDay(school.eventId, date, { start: school.start, end })],
      weeklies: repeatsOn.has(weekday) ? [{ weekdays: [weekday], changes }] : [],
    },
  ];
}
