// One parent may change a day, a weekday or a ride of a class that the other has meanwhile moved or
// ended. Both edits are stored, but the first has no day left to show on.
import { createPlanner } from "../planner/planner.js";
import { resolvedEvents, seriesIdOf } from "../planner/series.js";
import { byKey, heldValues } from "../records/patches.js";
import { addDays, datesBetween, weekdayOf } from "../time/dates.js";
import { isSameValue, lostFields } from "./merge.js";

const WHEN = ["date", "weekdays", "everyWeeks", "rhythmFrom", "startsOn", "endsOn", "movedFromId"];
// A day that is gone needs no cancelling, and the rest only say which record is meant.
const MOOT = [...WHEN, "cancelled", "doneAt", "eventId", "seriesId", "deleted"];
const LONGEST_RHYTHM_DAYS = 28;

function scheduleOf(rows, { children, today, pause }) {
  const events = rows.map(({ record }) => record).filter(({ deleted }) => !deleted);
  const planner = createPlanner({ children, events }, { keptDays: 4 * LONGEST_RHYTHM_DAYS });
  const starts = resolvedEvents(events).map(({ date, startsOn }) => date ?? startsOn ?? today);
  const isHeld = (eventId, date) => {
    const item = planner.item(eventId, date);
    return Boolean(item) && !planner.item(item.forEventId ?? eventId, date).movedTo;
  };

  /** Whether the event is held on the record's date, or on one to which its `key` applies. */
  return async function holds(record, key) {
    if (record.eventId) return isHeld(record.eventId, record.date);
    const weekday = key.split(":")[1];
    const isReplacedBy = (date) =>
      events.some(
        (later) =>
          later.seriesId === seriesIdOf(record) &&
          !(later.startsOn <= record.startsOn) &&
          later.startsOn <= date &&
          key in later &&
          !isSameValue(later[key], byKey(record)[key]),
      );
    const tried = new Set();
    for (const start of new Set([...starts, today])) {
      if (start < record.startsOn) continue;
      for (const date of datesBetween(start, addDays(start, LONGEST_RHYTHM_DAYS - 1))) {
        if (tried.has(date) || (weekday && weekdayOf(date) !== Number(weekday))) continue;
        tried.add(date);
        await pause();
        if (isHeld(seriesIdOf(record), date) && !isReplacedBy(date)) return true;
      }
    }
    return false;
  };
}

/**
 * The losses among the rows of one class: `before` and `after` are those of its series and rides
 * around one member's edits, and `days` its exceptions. `isNew(write)` picks out those edits, and
 * `knows(write)` what their author had seen. `pause` is awaited between steps.
 */
export async function strandedEdits({ children, before, after, days, isNew, knows, today, pause }) {
  const movesDays = ({ keys, before: replaced }, { seriesId, movedFromId }) =>
    (replaced || seriesId || movedFromId) &&
    keys.some((key) => WHEN.includes(key) && !(seriesId && key === "startsOn"));
  const moveAmong = (rows, isOfSide) =>
    rows.flatMap((row) => row.writes.filter((w) => isOfSide(w) && movesDays(w, row.record))).pop();
  const isUnseen = (write) => !knows(write);
  const [myMove, theirMove] = [moveAmong(after, isNew), moveAmong(before, isUnseen)];
  if (!myMove && !theirMove) return [];

  const [held, holds] = [before, after].map((rows) => scheduleOf(rows, { children, today, pause }));
  const losses = [];
  for (const { collection, id, record, writes } of [...after, ...days]) {
    for (const write of record.deleted ? [] : writes) {
      const winner = isNew(write) ? theirMove : isUnseen(write) && myMove;
      if (!winner) continue;
      const lost = {};
      for (const [key, value] of Object.entries(heldValues(record, write.keys))) {
        if (value === null || MOOT.includes(key) || (await holds(record, key))) continue;
        if (isNew(write) || (await held(record, key))) lost[key] = value;
      }
      const fields = lostFields(lost);
      if (Object.keys(fields).length > 0) {
        losses.push({ collection, id, loser: write, winner, fields, stranded: true });
      }
      await pause();
    }
  }
  return losses;
}
