// Compares the rows of a scanned timetable with what the child already has.
import * as z from "zod";
import { takesTime } from "../planner/dayItems.js";
import * as field from "../records/fields.js";
import { recordSchemas } from "../records/kinds/index.js";
import { addDays, datesBetween, weekdayOf } from "../time/dates.js";

const DAYS_COMPARED = 28;

const rangeSchema = z
  .object({
    childId: z.string("noChild"),
    startsOn: field.date,
    endsOn: field.optional(field.date),
  })
  .check(field.rule("endsOn", "endsBeforeStart", (r) => !r.endsOn || r.startsOn <= r.endsOn));

/** Each row is checked as the event that it will become. */
export const scanReviewSchema = z.preprocess(
  ({ events, kind, academyId, ...range }) => ({
    ...range,
    events: events.map((event) => ({
      ...event,
      // The child is asked for once, above the rows.
      childId: range.childId ?? "none",
      kind,
      academyId: kind === "academy" ? academyId : null,
      source: "scan",
    })),
  }),
  rangeSchema.safeExtend({ events: z.array(recordSchemas.events) }),
);

const intersect = (a, b) => a.start < b.end && b.start < a.end;
const plainTitle = ({ title }) => title.replace(/\s/g, "").toLowerCase();
const isSameClass = (a, b) =>
  a.start === b.start && a.end === b.end && plainTitle(a) === plainTitle(b);

const comparedDates = ({ startsOn, endsOn }) =>
  datesBetween(startsOn, addDays(startsOn, DAYS_COMPARED - 1)).filter(
    (date) => !endsOn || date <= endsOn,
  );

function findingsFor(row, others, planner, dates) {
  const itemsOn = (date) =>
    planner.day(date).items.filter(({ childId }) => childId === row.childId);
  const datesOn = (weekdays) => dates.filter((date) => weekdays.includes(weekdayOf(date)));
  // A class that is off for a holiday is still there.
  const hasIt = (date) => itemsOn(date).some((item) => isSameClass(item, row));
  const duplicateDays = row.weekdays.filter(
    (weekday) => datesOn([weekday]).length > 0 && datesOn([weekday]).every(hasIt),
  );
  const newDays = row.weekdays.filter((weekday) => !duplicateDays.includes(weekday));
  const rivals = [
    ...datesOn(newDays).flatMap(itemsOn).filter(takesTime),
    ...others.filter(({ weekdays }) => weekdays.some((weekday) => newDays.includes(weekday))),
  ].filter((rival) => intersect(rival, row));
  const clashes = [...new Map(rivals.map((rival) => [rival.eventId ?? rival, rival])).values()];
  return { duplicateDays, newDays, clashes };
}

/**
 * For each row of the review form, `{ duplicateDays, newDays, clashes }`: the weekdays on which the
 * child has that class already, the rest, and the items and other rows that it would overlap. It is
 * null for a row that cannot be compared yet.
 */
export function compareScan(planner, values) {
  const rows = values.events.map(
    (event) => scanReviewSchema.safeParse({ ...values, events: [event] }).data?.events[0],
  );
  const range = rangeSchema.safeParse(values).data;
  const dates = range && comparedDates(range);
  const othersOf = (row) => rows.filter((other) => other && other !== row);
  return rows.map((row) => (row ? findingsFor(row, othersOf(row), planner, dates) : null));
}

/** The events to add for a checked review, without the weekdays that are there already. */
export function eventsFromScan(planner, review) {
  const { events, startsOn, endsOn } = review;
  const dates = comparedDates(review);
  return events
    .map((row) => ({
      ...row,
      weekdays: findingsFor(row, [], planner, dates).newDays,
      startsOn,
      endsOn,
    }))
    .filter(({ weekdays }) => weekdays.length > 0);
}
