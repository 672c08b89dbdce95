// Restates the planner's days as calendar entries, so that no scheduling rule is written twice.
// An entry is `{ id, date, item }`, with a `repeat` (see repeats.js) when it is weekly.
import {
  addDays,
  datesBetween,
  LIMITS,
  plannerFor,
  resolvedEvents,
  koreanDate,
  weekdayOf,
} from "#core";
import { refusal } from "../../utils/ApiError.js";
import { looksAlike, repeatsOf } from "./repeats.js";

// Cancelled and changed days are listed this far ahead; after that a repeat runs as it usually does.
const DETAILED_DAYS = 2 * 365;
const DAYS_TO_SETTLE = 26 * 7;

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

function addTo(shapes, date, item) {
  const shape = shapes.find((known) => looksAlike(known.item, item));
  if (shape) shape.dates.push(date);
  else shapes.push({ item, dates: [date] });
}

const singleEntry = (date, item) => ({ id: `${item.eventId}:${date}`, date, item });

/** `pause` is awaited between steps. */
export async function calendarEntries(data, nowMs, pause) {
  const today = koreanDate(nowMs);
  const planner = plannerFor(data, nowMs);
  const events = resolvedEvents(data.events);
  // An event with no first day has always run; the file starts it in January of last year.
  const defaultStart = `${today.slice(0, 4) - 1}-01-01`;
  const { from, to } = spanOf(events, today, defaultStart);
  const named = [...events, ...data.schoolDays, ...data.exceptions].flatMap(
    ({ date }) => date ?? [],
  );
  const entries = [];
  const runs = new Map();
  let occurrences = 0;

  for (const date of [...new Set([...datesBetween(from, to), ...named])].sort()) {
    const items = planner.items(date);
    occurrences += items.length;
    if (occurrences > LIMITS.exportedOccurrences) throw refusal("tooMuchToExport");
    const weekday = weekdayOf(date);
    const eventsById = new Map(items.map(({ eventId, event }) => [eventId, event]));
    for (const item of items.filter(({ status }) => status === "on")) {
      const lesson = eventsById.get(item.forEventId);
      if (!item.event || item.event.date || lesson?.date) entries.push(singleEntry(date, item));
      else if ((item.event.startsOn ?? lesson?.startsOn ?? defaultStart) <= date && date <= to) {
        addTo(runFor(runs, item.event, lesson).byWeekday[weekday], date, item);
      }
    }
    await pause();
  }

  for (const run of runs.values()) {
    const { repeats, changed } = repeatsOf(run, to);
    // A changed day is an entry of its own, since not every calendar imports RECURRENCE-ID.
    for (const { item, dates } of changed)
      for (const date of dates) entries.push(singleEntry(date, item));
    entries.push(...repeats);
    await pause();
  }
  return entries;
}
