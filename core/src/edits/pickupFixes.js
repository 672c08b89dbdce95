// Ways to fetch a child whom nobody fetches. problemFixes.js checks each before it is offered.
import { takesTime } from "../planner/dayItems.js";
import { problemsOn } from "../planner/problems.js";
import { activeMembers } from "../records/records.js";
import { LAST_MINUTE, toClock } from "../time/dates.js";
import { addClass, RIDE_MINUTES } from "./addClass.js";
import { editEvent } from "./eventEdits.js";

const nextAfter = (day, { childId, endMinute }) =>
  day.items.find(
    (other) => other.childId === childId && other.endMinute > endMinute && takesTime(other),
  );

/** After a short school day: the usual pickup, or the care at school, begins at once. */
export function soonerFix({ data, planner, problem: { date, items } }) {
  const [lesson] = items;
  const item = nextAfter(planner.day(date), lesson);
  if (!item?.event) return [];
  const isPickup = item.kind === "ride" && (item.forEventId ?? lesson.eventId) === lesson.eventId;
  if (!isPickup && !(item.kind === "school" && lesson.kind === "school")) return [];
  const end = isPickup ? toClock(lesson.endMinute + item.endMinute - item.startMinute) : item.end;
  const fields = { start: lesson.end, end };
  const day = editEvent(data, planner, { item, date, scope: "day", fields });
  return [{ type: "sooner", item, start: lesson.end, day, weeklies: [] }];
}

const endTogether = (a, b) =>
  a.endMinute === b.endMinute &&
  (a.event ? a.academyId !== null && a.academyId === b.academyId : !b.event && a.title === b.title);

/** A new car ride for each member. Siblings who wait at the same door share it. */
export function pickupFixes({ data, planner, problem, newRide, weekdayChoices }) {
  const { date } = problem;
  const [lesson] = problem.items;
  const siblings = problemsOn(planner, date)
    .filter(({ type }) => type === "noPickup")
    .map(({ items }) => items[0])
    .filter((other) => other.childId !== lesson.childId && endTogether(lesson, other));
  const waiting = [lesson, ...siblings];
  const endMinute = Math.min(
    lesson.endMinute + RIDE_MINUTES,
    ...waiting.map((item) => nextAfter(planner.day(date), item)?.startMinute ?? LAST_MINUTE),
  );
  if (endMinute <= lesson.endMinute) return [];

  const childIds = [...new Set(waiting.map(({ childId }) => childId))];
  const ride = { kind: "ride", title: newRide.title, start: lesson.end, end: toClock(endMinute) };
  const link = { lesson, anchor: "end", date };
  return activeMembers(data.members, planner.plus).map(({ id: memberId }) => {
    const add = (when) => {
      const fields = { ...ride, ...when, driverMemberId: memberId };
      return addClass(data, planner, { childIds, fields, link }, newRide.newId);
    };
    return {
      type: "pickup",
      item: lesson,
      memberId,
      childIds,
      start: lesson.end,
      day: add({ date }),
      weeklies: weekdayChoices.map((weekdays) => ({
        weekdays,
        changes: add({ weekdays, startsOn: date }),
      })),
    };
  });
}
