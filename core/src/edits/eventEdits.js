// What saving the event form changes.
import { firstClassOf, segmentsOf } from "../planner/series.js";
import { NONE } from "../records/kinds/index.js";
import { overlaid } from "../records/patches.js";
import { addDays, mondayOf, weekdayOf } from "../time/dates.js";
import { belongingSteps } from "./belongings.js";
import { changeDay, clearDay, swapDriver } from "./dayEdits.js";
import { changeCompanions, driverValues, newDriver } from "./driverEdits.js";
import {
  classWeekdays,
  DRIVER_FIELDS,
  isEmpty,
  pick,
  rideWeekdays,
  TIME_FIELDS,
} from "./editValues.js";
import { movedCopy } from "./movedClass.js";
import {
  ALWAYS,
  changeSeries,
  inTurn,
  isInRange,
  patchEvent,
  setFirstDay,
  setLastDay,
} from "./seriesEdits.js";
import { clearedTimes, dayTimes, timeValues } from "./timeEdits.js";
import { movedByWeekday } from "./weekdayEdits.js";

// Besides times and drivers, what a single day can hold, and how it says "none".
const DAY_FIELDS = { title: null, memo: NONE, mode: "car", travelMinutes: 0, tripId: NONE };
const BY_WEEKDAY_FIELDS = [...TIME_FIELDS, ...DRIVER_FIELDS];
const fitsDay = (name) => name in DAY_FIELDS || BY_WEEKDAY_FIELDS.includes(name);

export function rangeOf({ item, date, scope, from = date, to }) {
  if (scope === "all" || item.event?.date) return ALWAYS;
  if (scope === "day") return { from: date, to: date };
  return scope === "between" ? { from, to } : { from: date };
}

function weekdayValues({ data, fields: { weekdays }, pairs }, event, firstDate) {
  const before = rideWeekdays(data, event, firstDate);
  const held = event.forEventId ? classWeekdays(data, event.forEventId, firstDate) : [];
  const goesAlways = held.length > 0 && held.every((day) => weekdays.includes(day));
  return {
    ...movedByWeekday(event, before, weekdays, pairs),
    date: null,
    weekdays: goesAlways ? null : weekdays,
  };
}

function nameValues({ planner, item, date, fields: { title } }) {
  const lesson = title && item.forEventId && planner.item(item.forEventId, date);
  return lesson ? { namedAfter: title.includes(lesson.title) ? lesson.title : null } : {};
}

function changeOwnSeries(edit) {
  const { data, item, range, fields } = edit;
  const plain = pick(
    fields,
    (name) => ![...BY_WEEKDAY_FIELDS, "startsOn", "endsOn"].includes(name),
  );
  const timesFor = timeValues(edit);
  const drivers = driverValues(edit);
  return changeSeries(data, item.eventId, range, (event, firstDate) => {
    // A ride's weekdays were chosen among its class's as the form showed them.
    const moved = fields.weekdays?.length
      ? weekdayValues(edit, event, event.forEventId ? edit.date : firstDate)
      : {};
    const times = timesFor(overlaid(event, moved));
    return { ...plain, ...nameValues(edit), ...moved, ...times, ...drivers };
  });
}

/** New weekdays can put the first class in another week, from which a fortnight would be counted. */
function keepRhythm({ data, item: { eventId } }, now) {
  const firstOf = (records) => segmentsOf(records, eventId).find(({ id }) => id === eventId);
  const [was, is] = [firstOf(data), firstOf(now)];
  const skipsWeeks = segmentsOf(now, eventId).some(({ everyWeeks }) => everyWeeks > 1);
  const shifts = mondayOf(firstClassOf(was)) !== mondayOf(firstClassOf(is));
  return skipsWeeks && shifts && !is.rhythmFrom
    ? [patchEvent(eventId, { rhythmFrom: firstClassOf(was) })]
    : [];
}

function lastDayOf({ range: { from }, fields: { endsOn } }) {
  // The days before the scope keep their classes.
  return endsOn && endsOn < from ? addDays(from, -1) : endsOn;
}

/** Drops the opened day's own values, which would hide the change where it was made. */
function clearOpenedDay(edit) {
  const { data, item, date, range, fields } = edit;
  if (!isInRange(range, date)) return [];
  const names = Object.keys(fields).filter((name) => name in DAY_FIELDS);
  if (newDriver(edit, driverValues(edit), weekdayOf(date))) names.push("driverMemberId");
  const times = clearedTimes(edit);
  return [
    ...clearDay(data, item.eventId, date, names),
    ...(isEmpty(times) ? [] : [changeDay(item.eventId, date, times)]),
  ];
}

function editSeries(edit) {
  const { data, item, fields } = edit;
  const { eventId } = item;
  const movesFirstDay = "startsOn" in fields;
  return inTurn(data, [
    () => changeOwnSeries(edit),
    (now) => (movesFirstDay ? [] : keepRhythm(edit, now)),
    () => clearOpenedDay(edit),
    () => changeCompanions(edit, driverValues(edit)),
    ...belongingSteps(edit),
    // A record is checked after each change, and may never end before it starts.
    (now) => (movesFirstDay && "endsOn" in fields ? setLastDay(now, eventId, null) : []),
    (now) => (movesFirstDay ? setFirstDay(now, eventId, fields.startsOn, fields.rhythmFrom) : []),
    (now) => ("endsOn" in fields ? setLastDay(now, eventId, lastDayOf(edit)) : []),
  ]);
}

function editDay(edit) {
  const { data, planner, item, date, fields } = edit;
  const own = { ...dayTimes(edit) };
  for (const [name, none] of Object.entries(DAY_FIELDS)) {
    if (name in fields) own[name] = fields[name] ?? none;
  }
  const driverId = newDriver(edit, driverValues(edit), weekdayOf(date));
  const ride = "tripId" in fields ? { ...item, tripId: null } : item;
  // The rest takes a segment of one day.
  const others = { ...edit, fields: pick(fields, (name) => !fitsDay(name)) };
  return inTurn(data, [
    () => (isEmpty(own) ? [] : [changeDay(item.eventId, date, own)]),
    () => (driverId ? swapDriver(planner, ride, date, driverId) : []),
    () => (isEmpty(others.fields) ? [] : changeOwnSeries(others)),
    ...belongingSteps(edit),
  ]);
}

/**
 * The changes for editing a planner `item` of `date`. `fields` are those that differ from
 * `editValues`, and `scope` is one of `editScopes`; "between" runs `from` one date `to` another.
 * `pairs` answers `weekdayQuestion`.
 */
export function editEvent(data, planner, request) {
  const { item, date, scope, fields } = request;
  if (isEmpty(fields)) return [];
  // The ride of a class that is held once has no other days to spare.
  const isOnce = Boolean(item.event?.date || planner.item(item.forEventId, date)?.event?.date);
  const edit = { ...request, data, planner, range: isOnce ? ALWAYS : rangeOf(request) };
  if (isOnce || scope !== "day") return editSeries(edit);
  const { date: newDate = date, ...others } = fields;
  if (newDate !== date) return movedCopy(edit);
  return editDay({ ...edit, fields: others });
}

/** Moves one day's class to `target.date`, and perhaps to new times, with its rides and drivers. */
export const moveClass = (data, planner, item, date, target) =>
  editEvent(data, planner, { item, date, scope: "day", fields: target });
