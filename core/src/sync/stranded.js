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

function scheduleOf(children, rows, today) {
  const events = rows.map(({ record }) => record).filter(({ deleted }) => !deleted);
  const planner = createPlanner({ children, events });
  const starts = resolvedEvents(events).map(({ date, startsOn }) => date ?? startsOn ?? today);
  const isHeld = (eventId, date) => {
    const item = planner.item(eventId, date);
    return Boolean(item) && !planner.item(item.forEventId ?? eventId, date).movedTo;
  };

  /** Whether the event is held on the record's date, or on one to which its `key` applies. */
  return function holds(record, key) {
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
    return [...starts, today]
      .filter((start) => !(start < record.startsOn))
      .flatMap((start) => datesBetween(start, addDays(start, LONGEST_RHYTHM_DAYS - 1)))
      .filter((date) => !weekday || weekdayOf(date) === Number(weekday))
      .some((date) => isHeld(seriesIdOf(record), date) && !isReplacedBy(date));
  };
}

/**
 * The losses among the rows of one class: `before` and `after` are those of its series and rides
 * around one member's edits, and `days` its exceptions. `isNew(write)` picks out those edits, and
 * `knows(write)` what their author had seen.
 */
export function strandedEdits({ children, before, after, days, isNew, knows, today }) {
  const movesDays = ({ keys, before: replaced }, { seriesId, movedFromId }) =>
    (replaced || seriesId || movedFromId) &&
    keys.some((key) => WHEN.includes(key) && !(seriesId && key === "startsOn"));
  const moveAmong = (rows, isOfSide) =>
    rows.flatMap((row) => row.writes.filter((w) => isOfSide(w) && movesDays(w, row.record))).pop();
  const isUnseen = (write) => !knows(write);
  const [myMove, theirMove] = [moveAmong(after, isNew), moveAmong(before, isUnseen)];
  if (!myMove && !theirMove) return [];

  const [held, holds] = [before, after].map((rows) => scheduleOf(children, rows, today));
  return [...after, ...days]
    .filter(({ record }) => !record.deleted)
    .flatMap(({ collection, id, record, writes }) =>
      writes.flatMap((write) => {
        const winner = isNew(write) ? theirMove : isUnseen(write) && myMove;
        if (!winner) return [];
        const values = heldValues(record, write.keys);
        const lost = Object.entries(values).filter(([key, value]) => {
          if (value === null || MOOT.includes(key) || holds(record, key)) return false;
          return isNew(write) || held(record, key);
        });
        const fields = lostFields(Object.fromEntries(lost));
        const isLoss = Object.keys(fields).length > 0;
        return isLoss ? [{ collection, id, loser: write, winner, fields, stranded: true }] : [];
      }),
    );
}
