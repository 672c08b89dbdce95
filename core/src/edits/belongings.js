// What must change with a class besides the class: its rides, absences, make-ups and moved days.
import { firstClassOf, segmentsOf, standingOn } from "../planner/series.js";
import { changeDay, exceptionOf } from "./dayEdits.js";
import { hasAny, isEmpty, pick, TIME_FIELDS } from "./editValues.js";
import {
  ALWAYS,
  changeSeries,
  isInRange,
  movedFrom,
  patchEvent,
  rideIdsFor,
} from "./seriesEdits.js";
import { releaseClockTimes } from "./timeEdits.js";
import { rideAfterMove } from "./weekdayEdits.js";

const IDENTITY = ["childId", "kind", "title", "memo", "academyId", "location"];
const DAY_ARRANGEMENTS = [
  "start",
  "end",
  "offsetMinutes",
  "driverMemberId",
  "title",
  "memo",
  "mode",
];

/** A ride may hold copies of its class's name and dates. They are let go before they turn stale. */
function withoutCopies(ride, segments, { fields, range }) {
  const [first, last] = [segments[0], segments.at(-1)];
  const values = {};
  if ("title" in fields && !ride.namedAfter) {
    const titles = segments.map(({ title }) => title).sort((a, b) => b.length - a.length);
    values.namedAfter = titles.find((title) => ride.title.includes(title)) ?? null;
  }
  if (fields.childId && range === ALWAYS) values.childId = fields.childId;
  if ("academyId" in fields) values.academyId = null;
  if ("endsOn" in fields && ride.endsOn === last.endsOn) values.endsOn = null;
  if ("date" in fields && (first.date || fields.date)) {
    Object.assign(values, { date: null, weekdays: null, endsOn: null });
  }
  return values;
}

function rideSteps(edit, rideId) {
  const { data, item, range, fields, pairs } = edit;
  const segments = segmentsOf(data, item.eventId);
  const [ride] = segmentsOf(data, rideId);
  const beganWithClass = ride?.id === rideId && ride.startsOn <= firstClassOf(segments[0]);
  const moveAlong = (event, firstDate) =>
    rideAfterMove(event, standingOn(segments, firstDate).weekdays ?? [], fields.weekdays, pairs);
  const cuts = segments.map(({ startsOn }) => startsOn);
  return [
    (now) => changeSeries(now, rideId, ALWAYS, (event) => withoutCopies(event, segments, edit)),
    () =>
      beganWithClass && hasAny(fields, ["startsOn", "date"])
        ? [patchEvent(rideId, { startsOn: null })]
        : [],
    (now) => (fields.weekdays?.length ? changeSeries(now, rideId, range, moveAlong, cuts) : []),
  ];
}

function changeChild({ data, item: { eventId }, range, fields: { childId } }) {
  const isTheirs = (record) => record.eventId === eventId;
  const absences = data.absences.filter((day) => isTheirs(day) && isInRange(range, day.date));
  const makeups = data.events.filter((event) =>
    absences.some(({ id }) => id === event.makeupOfAbsenceId),
  );
  const breaks = data.breaks.filter((pause) => isTheirs(pause) && pause.childId);
  return [
    ...absences.map(({ id }) => ({ collection: "absences", id, fields: { childId } })),
    ...makeups
      .flatMap(({ id }) => [id, ...rideIdsFor(data, id)])
      .map((id) => patchEvent(id, { childId })),
    ...breaks.map(({ id }) => ({ collection: "breaks", id, fields: { childId: null } })),
  ];
}

/** What was arranged for a one-off's day, such as a swapped driver, goes to its new date. */
function carryDay({ data, item, date, fields }, eventIds) {
  return eventIds.flatMap((eventId) => {
    const isEdited = (name) => eventId === item.eventId && name in fields;
    const exception = exceptionOf(data, eventId, date) ?? {};
    const own = pick(
      exception,
      (name) => DAY_ARRANGEMENTS.includes(name) && exception[name] != null && !isEdited(name),
    );
    return isEmpty(own) ? [] : [changeDay(eventId, fields.date, own)];
  });
}

/** Steps for `inTurn`. */
export function belongingSteps(edit) {
  const { data, item, range, fields } = edit;
  const rideIds = rideIdsFor(data, item.eventId);
  const identity = pick(fields, (name) => IDENTITY.includes(name));
  const moved = movedFrom(data, item.eventId).filter((day) => isInRange(range, day.movedFromDate));
  const isInScope = (date) => isInRange(range, date);
  return [
    () => (hasAny(fields, TIME_FIELDS) ? releaseClockTimes(edit, rideIds, isInScope) : []),
    (now) => (fields.date ? carryDay({ ...edit, data: now }, [item.eventId, ...rideIds]) : []),
    () => (fields.childId ? changeChild(edit) : []),
    () => (isEmpty(identity) ? [] : moved.map(({ id }) => patchEvent(id, identity))),
    ...rideIds.flatMap((rideId) => rideSteps(edit, rideId)),
  ];
}
