// New times for an event. A start or end that the person left alone stays each date's own, and a
// ride's times are kept relative to its class.
import { retimed } from "../planner/item.js";
import { anchorMinuteOf } from "../planner/rides.js";
import { timesOn } from "../planner/series.js";
import { weekdayKey, WEEKDAYS } from "../records/patches.js";
import { isSameValue } from "../sync/merge.js";
import { LAST_MINUTE, toClock, toMinutes, weekdayOf } from "../time/dates.js";
import { changeDay, exceptionOf } from "./dayEdits.js";
import {
  allAgree,
  changedFields,
  isEmpty,
  pick,
  rideWeekdays,
  spanOf,
  usualTimes,
} from "./editValues.js";

/** Clock times of that length, beginning as near to `from` as the day allows. */
export function clockSpan(from, length) {
  const start = Math.min(Math.max(from, 0), LAST_MINUTE - length);
  return { start: toClock(start), end: toClock(start + length) };
}

/** The minute that a ride's offset counts from on a date, or null if it follows nothing. */
function anchorOn(planner, item, date) {
  const lesson = item.event?.anchor && planner.item(item.forEventId, date);
  return lesson ? anchorMinuteOf(lesson, item.event.anchor) : null;
}

/** `times` after the change. With an `anchor` minute, both are taken as relative to it. */
function changed(times, { start, end }, anchor = null) {
  const length = toMinutes(times.end) - toMinutes(times.start);
  const follows = anchor !== null && times.offsetMinutes != null;
  const was = follows ? anchor + times.offsetMinutes : toMinutes(times.start);
  const [from, to] = retimed([was, was + length], toMinutes(start), toMinutes(end));
  const span = clockSpan(from, to - from);
  return anchor === null ? span : { ...span, offsetMinutes: from - anchor };
}

/** The item's times on a date, in the form that keeps a ride with its class. */
export const ownTimes = (planner, item, date, change = {}) =>
  changed(spanOf(item), change, anchorOn(planner, item, date));

// A form may send both times when one of them was changed.
function changedPart(shown, given) {
  const differing = changedFields(shown, given);
  return isEmpty(differing) ? given : differing;
}

/** What changes for all weekdays alike, and `byWeekday` for single ones; null there is the usual. */
function timeChanges({ data, item, date, scope, fields }) {
  const { event } = item;
  const weekday = weekdayOf(date);
  const given = pick(fields, (name) => name === "start" || name === "end");
  const days = rideWeekdays(data, event, date);
  if ("timesByWeekday" in fields) {
    const entries = WEEKDAYS.flatMap((day) => {
      const times = fields.timesByWeekday?.[day];
      if (!times) return event.timesByWeekday?.[day] || !fields.timesByWeekday ? [[day, null]] : [];
      const shown = day === weekday ? item : timesOn(event, day);
      const change = days.includes(day) ? changedFields(shown, spanOf(times)) : spanOf(times);
      return isEmpty(change) ? [] : [[day, change]];
    });
    return { usual: given, byWeekday: Object.fromEntries(entries) };
  }
  if (isEmpty(given)) return { usual: {}, byWeekday: {} };
  const change = changedPart(item, given);
  const agree = allAgree(event, days, usualTimes);
  // The other weekdays' classes are at other hours, which were not on show.
  const showedOwnTimes = !agree && !event.anchor && event.timesByWeekday?.[weekday];
  if (scope === "weekday" || showedOwnTimes) return { usual: {}, byWeekday: { [weekday]: change } };
  // A weekday's own times would hide the change where the form showed it.
  const shownDays = agree ? days : [weekday];
  return { usual: change, byWeekday: {}, shownDays };
}

/** Gives `(event) =>` the values that the edit sets on one stretch of the series. */
export function timeValues(edit) {
  const { usual, byWeekday, shownDays = [] } = timeChanges(edit);
  const anchorMinute = anchorOn(edit.planner, edit.item, edit.date);
  return (event) => {
    const anchor = event.anchor ? anchorMinute : null;
    const base = { ...spanOf(event), offsetMinutes: event.offsetMinutes ?? 0 };
    const values = isEmpty(usual) ? {} : changed(base, usual, anchor);
    const newUsual = changed(base, usual, anchor);
    const ownDays = shownDays.filter((day) => event.timesByWeekday?.[day]);
    const changes = [...Object.entries(byWeekday), ...ownDays.map((day) => [day, usual])];
    for (const [day, change] of changes) {
      const times = change && changed(event.timesByWeekday?.[day] ?? base, change, anchor);
      values[weekdayKey("timesByWeekday", day)] = isSameValue(times, newUsual) ? null : times;
    }
    const stopsWaiting = usual.start && event.startsAtDismissal && !edit.fields.startsAtDismissal;
    return stopsWaiting ? { ...values, startsAtDismissal: false } : values;
  };
}

function changeOnOpenedDay(edit) {
  const { usual, byWeekday } = timeChanges(edit);
  return byWeekday[weekdayOf(edit.date)] ?? usual;
}

/** The exception fields that give the opened day its new times. */
export function dayTimes(edit) {
  const { planner, item, date } = edit;
  const change = changeOnOpenedDay(edit);
  if (isEmpty(change)) return {};
  const times = ownTimes(planner, item, date, change);
  return "offsetMinutes" in times ? times : { ...changedFields(item, times), ...change };
}

/** The exception fields that keep the opened day's own times from hiding a change to the series. */
export function clearedTimes(edit) {
  const { data, item, date, fields } = edit;
  const own = exceptionOf(data, item.eventId, date);
  const change = changeOnOpenedDay(edit);
  const names = [...Object.keys(change), ...(fields.startsAtDismissal ? ["start"] : [])];
  if (!names.some((name) => own?.[name])) return {};
  // A ride's own times are an offset and a length, so one of them cannot go alone.
  if (own.offsetMinutes != null && names.length === 1) return dayTimes(edit);
  return Object.fromEntries(names.map((name) => [name, null]));
}

/** Makes relative the days of these rides that still hold clock times, before their class moves. */
export function releaseClockTimes({ data, planner }, rideIds, isInScope) {
  return data.exceptions
    .filter(({ eventId, date }) => rideIds.includes(eventId) && isInScope(date))
    .filter(({ start, end, offsetMinutes }) => (start || end) && offsetMinutes == null)
    .flatMap(({ eventId, date }) => {
      const ride = planner.item(eventId, date);
      return ride?.event.anchor ? [changeDay(eventId, date, ownTimes(planner, ride, date))] : [];
    });
}
