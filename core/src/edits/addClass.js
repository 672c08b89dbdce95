// New events: a class with its academy and rides, or a ride for a class that is there already.
import { breakCovers } from "../planner/item.js";
import { anchorMinuteOf } from "../planner/rides.js";
import { firstClassOf, segmentsOf } from "../planner/series.js";
import { nextColor } from "../records/colors.js";
import { toMinutes } from "../time/dates.js";
import { classWeekdays } from "./editValues.js";
import { patchEvent } from "./seriesEdits.js";
import { clockSpan } from "./timeEdits.js";

export const RIDE_MINUTES = 20;

const comparable = (name) => name.normalize("NFKC").replace(/\s/g, "").toLowerCase();

/** `{ id, changes }` for the academy of that name, which is made if the family has none. */
export function academyNamed(data, name, newId) {
  const academies = data.academies ?? [];
  const known = academies.find((academy) => comparable(academy.name) === comparable(name));
  if (known) return { id: known.id, changes: [] };
  const id = newId();
  const fields = { name: name.trim(), color: nextColor(academies) };
  return { id, changes: [{ collection: "academies", id, fields }] };
}

/** A course that begins inside a break is what the family does during it. */
function outsideBreaks(data, event) {
  if (event.date || !event.startsOn) return {};
  const beginsIn = ({ from, to }) =>
    event.startsOn <= to &&
    (from <= event.startsOn || (from <= firstClassOf(event) && event.endsOn <= to));
  const breaks = data.breaks.filter((pause) => beginsIn(pause) && breakCovers(pause, event));
  return breaks.length > 0 ? { outsideBreakIds: breaks.map(({ id }) => id) } : {};
}

const standalone = (data, event) => ({ ...event, ...outsideBreaks(data, event) });

const namedAfter = (title, lesson) => (title.includes(lesson.title) ? lesson.title : null);

function rideFor(lesson, lessonId, { minutes = RIDE_MINUTES, weekdays, ...ride }) {
  const offsetMinutes = ride.anchor === "start" ? -minutes : 0;
  const isPartial = weekdays && lesson.weekdays?.some((day) => !weekdays.includes(day));
  return {
    ...ride,
    ...clockSpan(toMinutes(lesson[ride.anchor]) + offsetMinutes, minutes),
    kind: "ride",
    childId: lesson.childId,
    namedAfter: namedAfter(ride.title, lesson),
    weekdays: isPartial ? weekdays : null,
    forEventId: lessonId,
    offsetMinutes,
  };
}

/** The child's own class at the same place as `lesson`, for a sibling who joins the ride. */
function lessonOf(planner, { lesson, date }, childId) {
  if (childId === lesson.childId) return lesson;
  const samePlace = (item) =>
    lesson.event ? lesson.academyId && item.academyId === lesson.academyId : !item.event;
  return planner
    .day(date)
    .items.find((item) => item.childId === childId && item.kind !== "ride" && samePlace(item));
}

/** Of a ride's dates, only what differs from its class's. */
function ownDates(data, fields, lesson, date) {
  const none = { date: null, weekdays: null, everyWeeks: null, startsOn: null, endsOn: null };
  if (lesson.event?.date) return none;
  if (fields.date) return {};
  const segments = segmentsOf(data, lesson.eventId);
  const held = classWeekdays(data, lesson.eventId, date);
  const unless = (isCopy, value) => (isCopy ? null : (value ?? null));
  return {
    weekdays: unless(
      held.every((day) => fields.weekdays?.includes(day)),
      fields.weekdays,
    ),
    everyWeeks: unless(fields.everyWeeks === lesson.event?.everyWeeks, fields.everyWeeks),
    startsOn: unless(lesson.event && fields.startsOn <= segments[0].startsOn, fields.startsOn),
    endsOn: unless(fields.endsOn === segments.at(-1)?.endsOn, fields.endsOn),
  };
}

function linkedRides(data, planner, { childIds, fields, link }) {
  const lessons = childIds.map((childId) => lessonOf(planner, link, childId));
  // Siblings may finish apart on the day that it is entered. The time was meant for the nearest.
  const [offsetMinutes] = lessons
    .filter(Boolean)
    .map((lesson) => toMinutes(fields.start) - anchorMinuteOf(lesson, link.anchor))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  return lessons.map((lesson, index) => {
    const ride = { ...fields, childId: childIds[index] };
    if (!lesson) return standalone(data, ride);
    return {
      ...ride,
      ...ownDates(data, fields, lesson, link.date),
      academyId: null,
      namedAfter: namedAfter(fields.title, lesson),
      forEventId: lesson.eventId,
      anchor: link.anchor,
      offsetMinutes,
    };
  });
}

/**
 * One event of `fields` for each child, at the academy called `academyName` if one is given. Each
 * of `rides` (`{ anchor, title, mode, minutes, ... }`) is added to every child's class, in one car.
 * With `link` (`{ lesson, anchor, date }`), the event is itself a ride for that class.
 */
export function addClass(data, planner, request, newId) {
  const { childIds, academyName, rides = [], link } = request;
  const academy = academyName?.trim() ? academyNamed(data, academyName, newId) : null;
  const fields = academy ? { ...request.fields, academyId: academy.id } : request.fields;
  const newTripId = () => (childIds.length > 1 ? newId() : null);
  const tripId = fields.kind === "ride" ? newTripId() : null;
  const events = link
    ? linkedRides(data, planner, { childIds, fields, link })
    : childIds.map((childId) => standalone(data, { ...fields, childId }));
  const added = events.map((event) => patchEvent(newId(), { ...event, tripId }));
  const theirRides = rides.flatMap((ride) => {
    const car = { ...ride, tripId: newTripId() };
    return added.map((lesson) => patchEvent(newId(), rideFor(lesson.fields, lesson.id, car)));
  });
  return [...(academy?.changes ?? []), ...added, ...theirRides];
}
