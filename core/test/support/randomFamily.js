// Crowded random families over two weeks, so that rules meet each other often.
import fc from "fast-check";
import { datesBetween, toClock } from "../../src/index.js";
import { family, pupil, schoolDay } from "./families.js";

export const DATES = datesBetween("2027-03-01", "2027-03-14");

const LESSON_IDS = ["l0", "l1", "l2", "l3"];
const RIDE_IDS = ["r0", "r1", "r2", "r3", "r4", "r5"];
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const oneOf = (...values) => fc.constantFrom(...values);
const date = oneOf(...DATES);
const childId = oneOf("ann", "ben", "cy");
const driver = oneOf("mom", "mom", "dad", "gran", "removed", "none");
const lessonId = oneOf(...LESSON_IDS, "school:ann");
const eventId = oneOf(...LESSON_IDS, ...RIDE_IDS, "school:ann");
const span = fc
  .tuple(
    oneOf(390, 840, 860, 870, 885, 900, 915, 930, 960, 990, 1260),
    oneOf(1, 10, 20, 30, 45, 90),
  )
  .map(([from, length]) => ({ start: toClock(from), end: toClock(from + length) }));
const when = fc.oneof(
  { weight: 1, arbitrary: fc.record({ date }) },
  {
    weight: 5,
    arbitrary: fc
      .record({
        weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 3 }),
        startsOn: maybe(date),
        endsOn: maybe(date),
      })
      .filter(({ startsOn, endsOn }) => !(startsOn > endsOn)),
  },
);
const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));
const unique = (arbitrary, maxLength, selector) =>
  fc.uniqueArray(arbitrary, { maxLength, selector });

const lessonFields = fc.record({
  childId,
  kind: oneOf("academy", "other"),
  academyId: maybe(oneOf("a0", "a1")),
});
const rideFields = fc.record({
  childId,
  kind: fc.constant("ride"),
  driverMemberId: fc.option(driver),
  driversByWeekday: maybe(fc.record({ 1: maybe(driver), 3: maybe(driver) })),
  travelMinutes: oneOf(0, 5, 20, 60),
  tripId: oneOf(null, null, null, "t0", "t1"),
  forEventId: maybe(lessonId),
  anchor: maybe(oneOf("start", "end")),
  offsetMinutes: oneOf(-30, -10, 0, 5),
});

const series = (id, fields) =>
  fc
    .tuple(
      merged(fields, span, when),
      unique(merged(fields, span, fc.record({ startsOn: date })), 2, (s) => s.startsOn),
    )
    .map(([first, later]) => [
      { ...first, id, title: id },
      ...(first.date ? [] : later).map((segment) => ({
        ...segment,
        id: `${id}@${segment.startsOn}`,
        seriesId: id,
        source: "manual",
        title: id,
        weekdays: first.weekdays,
      })),
    ]);

const onDay = (fields) =>
  unique(
    merged(fc.record({ eventId, date }), ...fields),
    12,
    (record) => record.eventId + record.date,
  ).map((records) =>
    records.map((record) => ({ ...record, id: `${record.eventId}:${record.date}` })),
  );

export const randomFamily = fc
  .record({
    plus: fc.boolean(),
    events: fc
      .tuple(
        ...LESSON_IDS.map((id) => series(id, lessonFields)),
        ...RIDE_IDS.map((id) => series(id, rideFields)),
      )
      .map((lists) => lists.flat()),
    exceptions: onDay([
      maybe(span),
      fc.record({
        cancelled: maybe(fc.boolean()),
        driverMemberId: maybe(driver),
        tripId: maybe(oneOf("t0")),
      }),
    ]),
    absences: onDay([]),
    breaks: fc.array(
      fc.record({
        from: date,
        to: date,
        childId: maybe(childId),
        academyId: maybe(oneOf("a0")),
        eventId: maybe(eventId),
      }),
      { maxLength: 2 },
    ),
    schoolDays: unique(
      fc
        .tuple(date, oneOf(4, 5, 6), oneOf("open", "open", "closed", "unknown"))
        .map(([day, periods, state]) => schoolDay(day, state === "open" ? periods : 0, { state })),
      14,
      (record) => record.date,
    ),
  })
  .map((records) => {
    const { members, children } = family();
    return family({
      ...records,
      members: [...members, { id: "gran", displayName: "Gran", role: "guardian" }],
      children: [pupil(), ...children.slice(1)],
    });
  });
