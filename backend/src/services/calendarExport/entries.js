// Restates the planner's days as calendar entries, so that no scheduling rule is written twice.
// An entry is `{ id, date, item }`, with a `repeat` (see repeats.js) when it is weekly.
import {
  addDays,
  datesBetween,
  DAY_MS,
  holidayName,
  LIMITS,
  PLANNER_COLLECTIONS,
  plannerFor,
  resolvedEvents,
  koreanDate,
  weekdayOf,
} from "#core";
import { refusal } from "../../utils/ApiError.js";
import { breathe } from "../../utils/breathe.js";
import { looksAlike, repeatsOf } from "./repeats.js";

// Cancelled and changed days are listed this far ahead; after that a repeat runs as it usually does.
const DETAILED_DAYS = 2 * 365;
const DAYS_TO_SETTLE = 26 * 7;
const DATE_FIELDS = ["date", "startsOn", "endsOn", "movedFromDate", "from", "to"];

/** From the first weekly event until the last one to begin has shown how it goes on. */
function spanOf(events, today, defaultStart) {
  const starts = events.filter(({ date }) => !date).map(({ startsOn }) => startsOn ?? defaultStart);
  const [from = today, latest = today] = [starts.sort()[0], starts.at(-1)];
  const [, to] = [addDays(today, DETAILED_DAYS), addDays(latest, DAYS_TO_SETTLE)].sort();
  return { from, to };
}

/** A run is the days of one segment; a ride's is also cut where its class's segments are. */
function runFor(runs, event, lesson) {
  const id = lesson?.seriesId ? `${event.id}:${lesson.id}` : event.id;
  if (!runs.has(id)) {
    const [lastDate] = [event.endsOn, lesson?.endsOn].filter(Boolean).sort();
    runs.set(id, { id, lastDate, byWeekday: [[], [], [], [], [], [], []] });
  }
  return runs.get(id);
}

function shapeFor(shapes, item) {
  const known = shapes.find((shape) => looksAlike(shape.item, item));
  if (!known) shapes.push({ item, dates: [] });
  return known ?? shapes.at(-1);
}

const singleEntry = (date, item) => ({ id: `${item.eventId}:${date}`, date, item });

const datesIn = (records) =>
  records.flatMap((record) => DATE_FIELDS.map((name) => record[name]).filter(Boolean));

/**
 * Between two `turns` every week is like the one before, holidays aside, so `read(date)` is asked
 * once for each day of a cycle. Planning years day by day took a fresh process 200 ms.
 */
function oncePerCycle(read, turns, events) {
  const rhythms = new Set(events.map(({ everyWeeks }) => everyWeeks ?? 1));
  const cycleDays = [...rhythms].reduce((days, weeks) => days * weeks, 7);
  let known = [];
  return (date) => {
    if (turns.has(date)) known = [];
    if (turns.has(date) || holidayName(date)) return read(date);
    return (known[(Date.parse(date) / DAY_MS) % cycleDays] ??= read(date));
  };
}

export async function calendarEntries(data, nowMs) {
  const today = koreanDate(nowMs);
  const planner = plannerFor(data, nowMs);
  const events = resolvedEvents(data.events);
  // An event with no first day has always run; the file starts it in January of last year.
  const defaultStart = `${today.slice(0, 4) - 1}-01-01`;
  const { from, to } = spanOf(events, today, defaultStart);
  const named = datesIn(PLANNER_COLLECTIONS.flatMap((name) => data[name] ?? []));
  const entries = [];
  const runs = new Map();

  /** Enters a day's single items, and gives the shapes of its weekly ones. */
  function readDay(date) {
    const items = planner.items(date);
    const eventsById = new Map(items.map(({ eventId, event }) => [eventId, event]));
    const shapes = [];
    for (const item of items.filter(({ status }) => status === "on")) {
      const lesson = eventsById.get(item.forEventId);
      if (!item.event || item.event.date || lesson?.date) entries.push(singleEntry(date, item));
      else if ((item.event.startsOn ?? lesson?.startsOn ?? defaultStart) <= date && date <= to) {
        shapes.push(shapeFor(runFor(runs, item.event, lesson).byWeekday[weekdayOf(date)], item));
      }
    }
    return { shapes, count: items.length };
  }

  const dayOn = oncePerCycle(readDay, new Set([...named, defaultStart]), events);
  let occurrences = 0;
  for (const date of [...new Set([...datesBetween(from, to), ...named])].sort()) {
    const { shapes, count } = dayOn(date);
    occurrences += count;
    if (occurrences > LIMITS.exportedOccurrences) throw refusal("tooMuchToExport");
    for (const { dates } of shapes) dates.push(date);
    await breathe();
  }

  for (const run of runs.values()) {
    const { repeats, changed } = repeatsOf(run, to);
    // A changed day is an entry of its own, since not every calendar imports RECURRENCE-ID.
    for (const { item, dates } of changed)
      for (const date of dates) entries.push(singleEntry(date, item));
    entries.push(...repeats);
    await breathe();
  }
  return entries;
}
