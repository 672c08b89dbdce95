// Changes to a repeating event: from a date on, or all of it.
import { segmentOn, segmentsOf, seriesIdOf } from "../planner/series.js";
import { recordSchemas } from "../records/kinds/index.js";
import { addDays } from "../time/dates.js";
import { putDerived, removeRecord } from "./dayEdits.js";

const EVENT_FIELDS = Object.keys(recordSchemas.events.shape);

const patch = (event, fields) => ({ collection: "events", id: event.id, fields });

// Every field is sent, null or not: the id may be that of a segment that was once deleted.
function newSegment(segment, startsOn, fields) {
  const copy = Object.fromEntries(EVENT_FIELDS.map((name) => [name, segment[name] ?? null]));
  return putDerived("events", { ...copy, ...fields, seriesId: seriesIdOf(segment), startsOn });
}

function changeStanding(segment, date, fields) {
  const hasPast = !segment.date && !(segment.startsOn >= date);
  return hasPast ? newSegment(segment, date, fields) : patch(segment, fields);
}

// A segment that begins after a new last day has no days left.
function patchOrDrop(segment, fields) {
  const outlived = segment.seriesId && fields.endsOn && fields.endsOn < segment.startsOn;
  return outlived ? removeRecord("events", segment.id) : patch(segment, fields);
}

/** `fieldsFor(segment)` gives the fields to set on each segment from `date` on. */
export function changeFrom(data, eventId, date, fieldsFor) {
  const segments = segmentsOf(data, eventId);
  const standing = segmentOn(data, eventId, date);
  const later = segments.slice(segments.findIndex(({ id }) => id === standing.id) + 1);
  const fields = fieldsFor(standing);
  const endsSooner = (fields.endsOn ?? standing.endsOn ?? date) < date;
  return [
    endsSooner ? patchOrDrop(standing, fields) : changeStanding(standing, date, fields),
    ...later.map((segment) => patchOrDrop(segment, fieldsFor(segment))),
  ];
}

export const changeAll = (data, eventId, fields) =>
  segmentsOf(data, eventId).map((segment) => patchOrDrop(segment, fields));

/** For fields that an exception cannot hold: a one-day segment, then one that resumes the usual. */
export function changeOnly(data, eventId, date, fields) {
  const standing = segmentOn(data, eventId, date);
  const nextDay = addDays(date, 1);
  const resumes =
    segmentOn(data, eventId, nextDay).id === standing.id && !(standing.endsOn < nextDay);
  const change = changeStanding(standing, date, fields);
  return resumes ? [change, newSegment(standing, nextDay, {})] : [change];
}

/** Series ids of the rides that belong to a class or to school. */
export const rideIdsFor = (data, eventId) => [
  ...new Set(data.events.filter((event) => event.forEventId === eventId).map(seriesIdOf)),
];

const withRides = (data, eventId) =>
  [eventId, ...rideIdsFor(data, eventId)].flatMap((id) => segmentsOf(data, id));

/** Deletes a series and the rides that belong to it. */
export const deleteSeries = (data, eventId) =>
  withRides(data, eventId).map(({ id }) => removeRecord("events", id));

/** Ends a series and its rides, so that `date` is the first day without them. */
export function endSeries(data, eventId, date) {
  const lastDay = addDays(date, -1);
  return withRides(data, eventId).flatMap((segment) => {
    if ((segment.date ?? segment.startsOn) >= date) return [removeRecord("events", segment.id)];
    if (segment.date || segment.endsOn <= lastDay) return [];
    return [patch(segment, { endsOn: lastDay })];
  });
}
