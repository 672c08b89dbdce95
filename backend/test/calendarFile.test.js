import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import ICAL from "ical.js";
import { addDays, instantOf, plannerFor, toClock } from "#core";
import { calendarFile } from "../src/services/calendarExport/calendarFile.js";
import { occurrencesIn, plannedOccurrences } from "./support/calendarOccurrences.js";

// The file must not depend on the server's zone, least of all one with daylight saving.
process.env.TZ = "America/Los_Angeles";

const TODAY = "2027-03-10";
const NOW = instantOf(TODAY, "14:00");
const CHILD = { id: "kid", name: "서연", grade: 2, schoolCode: "1", schoolName: "무지개초" };
const LESSON = { childId: "kid", kind: "academy", start: "16:00", end: "17:00" };
const PIANO = { ...LESSON, id: "piano", title: "피아노", weekdays: [1, 3], startsOn: "2027-03-02" };

const familyWith = (records) => ({
  family: { id: "family", name: "김가네" },
  members: [{ id: "mom", role: "parent", displayName: "엄마" }],
  children: [CHILD],
  ...{ academies: [], events: [], exceptions: [], breaks: [], absences: [], schoolDays: [] },
  ...records,
});

const eventsIn = (file) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents("vevent")
    .map((one) => new ICAL.Event(one));

function assertMatchesPlanner(data, from = "2027-02-01", to = "2028-03-10") {
  assert.deepEqual(
    occurrencesIn(calendarFile(data, NOW, "ko"), from, to),
    plannedOccurrences(data, plannerFor(data, NOW), from, to),
  );
}

const anyDate = fc.integer({ min: -30, max: 150 }).map((days) => addDays(TODAY, days));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const few = (fields, maxLength) => fc.array(fc.record(fields), { maxLength });
const anyWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const anySeries = fc.constantFrom("a", "b", "ride-a", "ride-school", "school:kid");
const anyTimes = fc
  .tuple(fc.integer({ min: 0, max: 44 }), fc.integer({ min: 1, max: 3 }))
  .map(([slot, length]) => ({ start: toClock(slot * 30), end: toClock((slot + length) * 30) }));
const unique = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

function anyEvent(id, fields) {
  const pattern = { weekdays: anyWeekdays, startsOn: maybe(anyDate), endsOn: maybe(anyDate) };
  const segment = fc.tuple(fc.record({ ...pattern, startsOn: anyDate }), anyTimes);
  const when = fc.oneof({ arbitrary: fc.record(pattern), weight: 5 }, fc.record({ date: anyDate }));
  const base = { ...LESSON, title: id, ...fields };
  return fc
    .tuple(when, anyTimes, fc.array(segment, { maxLength: 2 }))
    .map(([first, times, later]) => [
      { ...base, id, ...first, ...times },
      ...later.map(([days, hours]) => ({
        ...base,
        ...days,
        ...hours,
        id: `${id}@${days.startsOn}`,
        seriesId: id,
      })),
    ]);
}

const ride = (forEventId) => ({ kind: "ride", forEventId, anchor: "end", offsetMinutes: 5 });
const anyFamily = fc
  .record({
    events: fc
      .tuple(
        anyEvent("a"),
        anyEvent("b"),
        anyEvent("ride-a", { ...ride("a"), driversByWeekday: { 1: "mom" } }),
        anyEvent("ride-school", ride("school:kid")),
      )
      .map((series) => unique(series.flat())),
    exceptions: few(
      { eventId: anySeries, date: anyDate, cancelled: maybe(fc.boolean()), times: maybe(anyTimes) },
      40,
    ).map((list) => list.map(({ times, ...rest }) => ({ ...rest, ...times }))),
    breaks: few({ from: anyDate, to: anyDate, eventId: maybe(anySeries) }, 2),
    absences: few({ eventId: anySeries, date: anyDate }, 10),
    schoolDays: few({ date: anyDate, state: fc.constantFrom("open", "closed", "unknown") }, 40).map(
      (days) =>
        days.map((day) => ({ ...day, childId: "kid", periods: [{ period: 3, subject: "국어" }] })),
    ),
  })
  .map(familyWith);

test("for any family, the file expands to the planner's items that are on, for a year", () => {
  fc.assert(
    fc.property(anyFamily, (data) => {
      assertMatchesPlanner(data);
      const uids = eventsIn(calendarFile(data, NOW, "ko")).map(({ uid }) => uid);
      assert.equal(new Set(uids).size, uids.length);
    }),
    { seed: 2027, numRuns: 60 },
  );
});

test("a weekly class is one repeating entry, with its cancelled day left out", () => {
  const exceptions = [{ eventId: "piano", date: "2027-03-15", cancelled: true }];
  const file = calendarFile(familyWith({ events: [PIANO], exceptions }), NOW, "ko");
  assert.equal(eventsIn(file).length, 1);
  assert.match(file, /DTSTART;TZID=Asia\/Seoul:20270303T160000\r\n/);
  assert.match(
    file,
    /RRULE:FREQ=WEEKLY;BYDAY=MO,WE\r\nEXDATE;TZID=Asia\/Seoul:20270315T160000\r\n/,
  );
});

test("repeats and one-off events far ahead keep their ranges", () => {
  const events = [
    { ...PIANO, endsOn: "2031-06-30" },
    { ...PIANO, id: "later", title: "수영", startsOn: "2030-01-01" },
    { ...LESSON, id: "once", title: "발표회", date: "2031-02-03" },
  ];
  assertMatchesPlanner(familyWith({ events }), "2029-01-01", "2032-01-01");
});

test("titles and places survive commas, semicolons, line breaks, emoji and long Hangul", () => {
  const titles = [
    "수학, 영어; 국어\\사회",
    "첫 줄\n둘째 줄",
    "🎹👨‍👩‍👧".repeat(12),
    "가나다라마바사아자차".repeat(4),
  ];
  const events = titles.map((title, index) => ({
    ...PIANO,
    id: `e${index}`,
    title,
    academyId: "a",
  }));
  const academies = [
    { id: "a", name: "한빛; 학원", address: "대치동 1, 2층", lat: 37.5, lng: 127 },
  ];
  const data = familyWith({ events, academies });
  assertMatchesPlanner(data);
  const file = calendarFile(data, NOW, "ko");
  assert.equal(eventsIn(file)[0].location, "한빛; 학원\n대치동 1, 2층");
  assert.ok(
    file.split("\r\n").every((line) => Buffer.byteLength(line) <= 75 && line.isWellFormed()),
  );
});

test("UIDs stay the same after an edit and in a later export", () => {
  const uidsOf = (event, now) =>
    eventsIn(calendarFile(familyWith({ events: [event] }), now, "en")).map(({ uid }) => uid);
  const edited = { ...PIANO, title: "Piano", start: "16:30", weekdays: [2, 4] };
  assert.deepEqual(uidsOf(edited, instantOf("2027-09-01")), uidsOf(PIANO, NOW));
});
