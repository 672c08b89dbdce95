// Changes to a repeating event over a range of dates, written as the fewest fields that say so.
import { inheriting, recordsOf, segmentsOf, seriesIdOf, standingOn } from "../planner/series.js";
import { byKey, overlaid, withFields } from "../records/patches.js";
import { applyChanges } from "../records/records.js";
import { isSameValue, unitsOf } from "../sync/merge.js";
import { addDays } from "../time/dates.js";
import { putDerived, removeRecord } from "./dayEdits.js";

/** A range is `{ from, to }`, both included; either may be missing. */
export const ALWAYS = {};

export const isInRange = ({ from, to }, date) => !(date < from) && !(to < date);

export const patchEvent = (id, fields) => ({ collection: "events", id, fields });

/** The changes of several steps, each made on the data as the ones before it left it. */
export function inTurn(data, steps) {
  const changes = [];
  for (const step of steps) changes.push(...step(applyChanges(data, changes)));
  return changes;
}

/** The stretches of dates between a series' segments and these further `cuts`. */
function stretchesOf(data, eventId, cuts) {
  const [records, segments] = [recordsOf(data, eventId), segmentsOf(data, eventId)];
  const stored = segments.map((event, index) => ({
    startsOn: event.startsOn ?? "",
    event,
    record: records[index],
  }));
  const splits = (date) =>
    date > stored[0].startsOn &&
    !standingOn(segments, date).date &&
    !stored.some(({ startsOn }) => startsOn === date);
  const added = [...new Set(cuts)]
    .filter(splits)
    .map((startsOn) => ({ startsOn, event: standingOn(segments, startsOn) }));
  return [...stored, ...added].sort((a, b) => a.startsOn.localeCompare(b.startsOn));
}

function fieldsToReach(wanted, shown, keys) {
  const [goal, now] = [byKey(wanted), byKey(shown)];
  const differing = keys.filter((key) => !isSameValue(goal[key], now[key]));
  const sent = unitsOf("events", differing)
    .flat()
    .filter((key) => differing.includes(key) || goal[key] != null);
  return Object.fromEntries(sent.map((key) => [key, goal[key] ?? null]));
}

/**
 * Sets `valuesFor(event, firstDate)` on each stretch of a series within the range, and leaves every
 * other date as it was. `cuts` are dates from which `valuesFor` may answer differently.
 */
export function changeSeries(data, eventId, range, valuesFor, cuts = []) {
  if (segmentsOf(data, eventId).length === 0) return [];
  const edges = [range.from, range.to && addDays(range.to, 1)].filter(Boolean);
  const stretches = stretchesOf(data, eventId, [...edges, ...cuts]);
  const first = stretches.find(({ record }) => record?.id === eventId).record;
  const touched = new Set();
  let previous = first;

  return stretches.flatMap(({ startsOn, event, record }) => {
    const firstDate = event.date ?? startsOn;
    const values = isInRange(range, firstDate) ? valuesFor(event, firstDate) : {};
    for (const key of Object.keys(byKey(values))) touched.add(key);
    const own = record ?? { seriesId: eventId, startsOn };
    const resolve = (held) => (record === first ? held : inheriting(previous, held, first));
    const fields = fieldsToReach(overlaid(event, values), resolve(own), [...touched]);
    previous = resolve(withFields(own, fields));
    if (Object.keys(fields).length === 0) return [];
    return [record ? patchEvent(record.id, fields) : putDerived("events", { ...own, ...fields })];
  });
}

const idsWhere = (data, holds) => [...new Set(data.events.filter(holds).map(seriesIdOf))];

/** Series ids of the rides that belong to a class or to school. */
export const rideIdsFor = (data, eventId) =>
  idsWhere(data, (event) => event.forEventId === eventId && event.id !== eventId);

/** The single classes that were moved out of a series. */
export const movedFrom = (data, eventId) =>
  data.events.filter((event) => event.movedFromId === eventId && !event.seriesId);

/** Deletes a series, its moved classes and the rides of both. */
export function deleteSeries(data, eventId) {
  const classIds = [eventId, ...movedFrom(data, eventId).map(({ id }) => id)];
  return classIds
    .flatMap((id) => [id, ...rideIdsFor(data, id)])
    .flatMap((id) => recordsOf(data, id))
    .map(({ id }) => removeRecord("events", id));
}

/** Gives a series a new last day, or none. Its rides follow, as they have no days without it. */
export function setLastDay(data, eventId, endsOn) {
  const segments = segmentsOf(data, eventId);
  const isOutlived = (event) => Boolean(endsOn) && (event.date ?? event.startsOn) > endsOn;
  if (segments.some((event) => event.id === eventId && isOutlived(event))) {
    return deleteSeries(data, eventId);
  }
  const lastEnd = segments.at(-1)?.endsOn;
  // A segment that stops short of the next one leaves a pause, which stays.
  const pauses = (event) => event.endsOn && event.endsOn !== lastEnd && !(endsOn < event.endsOn);
  return inTurn(data, [
    () => segments.filter(isOutlived).map(({ id }) => removeRecord("events", id)),
    (left) =>
      changeSeries(left, eventId, ALWAYS, (event) =>
        event.date || pauses(event) ? {} : { endsOn },
      ),
    () =>
      movedFrom(data, eventId)
        .filter(isOutlived)
        .flatMap(({ id }) => deleteSeries(data, id)),
  ]);
}

/** Gives a series a new first day. Segments that would begin before it become the first event. */
export function setFirstDay(data, eventId, startsOn, rhythmFrom = null) {
  const passed = segmentsOf(data, eventId).filter(
    (event) => event.id !== eventId && startsOn && event.startsOn <= startsOn,
  );
  const { id, seriesId, deleted, ...standing } = passed.at(-1) ?? {};
  return [
    patchEvent(eventId, { ...standing, startsOn, rhythmFrom }),
    ...passed.map((event) => removeRecord("events", event.id)),
  ];
}

/** Ends a series, so that `date` is the first day without it. */
export function endSeries(data, eventId, date) {
  const hasEnded = segmentsOf(data, eventId).at(-1)?.endsOn < date;
  return hasEnded ? [] : setLastDay(data, eventId, addDays(date, -1));
}
