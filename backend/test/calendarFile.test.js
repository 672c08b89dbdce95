import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import ICAL from "ical.js";
import { addDays, instantOf, plannerFor, toClock } from "#core";
import { calendarFile } from "../src/services/calendarExport/calendarFile.js";
import { exportCalendar } from "../src/services/calendarExport/export.service.js";
import { occurrencesIn, plannedOccurrences } from "./support/calendarOccurrences.js";

// The file must not depend on the server's zone, least of all one with daylight saving.
process.env.TZ = "America/Los_Angeles";

const TODAY = "2027-03-10";
const textOf = (...given) => calendarFile(...given).then(String);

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

async function assertMatchesPlanner(data, from = "2027-02-01", to = "2028-03-10") {
  assert.deepEqual(
    occurrencesIn(await textOf(data, NOW, "ko"), from, to),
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

const anyPattern = {
  weekdays: anyWeekdays,
  startsOn: maybe(anyDate),
  endsOn: maybe(anyDate),
  everyWeeks: maybe(fc.integer({ min: 1, max: 4 })),
  timesByWeekday: maybe(fc.record({ 3: anyTimes })),
};

function anyEvent(id, fields, pattern = anyPattern) {
  const when = fc.oneof({ arbitrary: fc.record(pattern), weight: 5 }, fc.record({ date: anyDate }));
  const base = { ...LESSON, title: id, ...fields };
  // A segment is whole, or holds only some fields and inherits the rest.
  const segment = fc.tuple(
    fc.constantFrom(base, {}),
    fc.record(
      { ...pattern, title: fc.constant(`${id}2`), startsOn: anyDate },
      { requiredKeys: ["startsOn"] },
    ),
    maybe(anyTimes),
  );
  const asSegment = ([whole, days, hours]) => ({
    ...{ ...whole, ...days, ...hours },
    ...{ id: `${id}@${days.startsOn}`, seriesId: id },
  });
  return fc
    .tuple(when, anyTimes, fc.array(segment, { maxLength: 2 }))
    .map(([first, times, later]) => [{ ...base, id, ...first, ...times }, ...later.map(asSegment)]);
}

const anyRide = (id, forEventId) =>
  anyEvent(
    id,
    { kind: "ride", forEventId, anchor: "end", offsetMinutes: 5, driversByWeekday: { 1: "mom" } },
    { weekdays: maybe(anyWeekdays), startsOn: maybe(anyDate), endsOn: maybe(anyDate) },
  );
const anyFamily = fc
  .record({
    events: fc
      .tuple(
        anyEvent("a", { academyId: "closes" }),
        anyEvent("b", { kind: "school", startsAtDismissal: true }),
        anyRide("ride-a", "a"),
        anyRide("ride-school", "school:kid"),
      )
      .map((series) => unique(series.flat())),
    academies: fc.constant([{ id: "closes", name: "Keys", closedOnHolidays: true }]),
    exceptions: few(
      {
        eventId: anySeries,
        date: anyDate,
        cancelled: maybe(fc.boolean()),
        title: fc.constantFrom(null, null, "특강"),
        times: maybe(anyTimes),
      },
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

test("for any family, the file expands to the planner's items that are on, for a year", async () => {
  await fc.assert(
    fc.asyncProperty(anyFamily, async (data) => {
      await assertMatchesPlanner(data);
      // Past the days that are listed one by one, the rules alone must be right.
      await assertMatchesPlanner(data, "2029-02-15", "2029-05-01");
      const uids = eventsIn(await textOf(data, NOW, "ko")).map(({ uid }) => uid);
      assert.equal(new Set(uids).size, uids.length);
    }),
    { seed: 2027, numRuns: 40 },
  );
});

test("a weekly class is one repeating entry, with its cancelled day left out", async () => {
  const exceptions = [{ eventId: "piano", date: "2027-03-15", cancelled: true }];
  const file = await textOf(familyWith({ events: [PIANO], exceptions }), NOW, "ko");
  assert.equal(eventsIn(file).length, 1);
  assert.match(file, /DTSTART;TZID=Asia\/Seoul:20270303T160000\r\n/);
  assert.match(
    file,
    /RRULE:FREQ=WEEKLY;BYDAY=MO,WE\r\nEXDATE;TZID=Asia\/Seoul:20270315T160000\r\n/,
  );
});

test("repeats and one-off events far ahead keep their ranges", async () => {
  const events = [
    { ...PIANO, endsOn: "2031-06-30" },
    { ...PIANO, id: "later", title: "수영", startsOn: "2030-01-01" },
    { ...LESSON, id: "once", title: "발표회", date: "2031-02-03" },
  ];
  await assertMatchesPlanner(familyWith({ events }), "2029-01-01", "2032-01-01");
});

test("titles and places survive commas, semicolons, line breaks, emoji and long Hangul", async () => {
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
  await assertMatchesPlanner(data);
  const file = await textOf(data, NOW, "ko");
  assert.equal(eventsIn(file)[0].location, "한빛; 학원\n대치동 1, 2층");
  assert.ok(
    file.split("\r\n").every((line) => Buffer.byteLength(line) <= 75 && line.isWellFormed()),
  );
});

test("UIDs stay the same after an edit and in a later export", async () => {
  const uidsOf = async (event, now) =>
    eventsIn(await textOf(familyWith({ events: [event] }), now, "en")).map(({ uid }) => uid);
  const edited = { ...PIANO, title: "Piano", start: "16:30", weekdays: [2, 4] };
  assert.deepEqual(await uidsOf(edited, instantOf("2027-09-01")), await uidsOf(PIANO, NOW));
});

test("a fortnightly class is one rule, and a holiday is left out where the academy closes", async () => {
  const events = [
    { ...PIANO, weekdays: [0, 3], everyWeeks: 2, academyId: "a", startsOn: "2027-04-19" },
  ];
  const academies = [{ id: "a", name: "Keys", closedOnHolidays: true }];
  const file = await textOf(familyWith({ events, academies }), NOW, "ko");
  assert.equal(eventsIn(file).length, 1);
  assert.match(
    file,
    /FREQ=WEEKLY;INTERVAL=2;WKST=MO;BYDAY=SU,WE\r\nEXDATE;TZID=Asia\/Seoul:20270505/,
  );
});

test("a make-up is labelled as one", async () => {
  const events = [{ ...LESSON, id: "m", kind: "makeup", title: "피아노", date: TODAY }];
  const [{ summary }] = eventsIn(await textOf(familyWith({ events }), NOW, "ko"));
  assert.equal(summary, "서연 · 피아노 (보강)");
});

test("a file with no events still has a component, as RFC 5545 requires", async () => {
  const calendar = new ICAL.Component(ICAL.parse(await textOf(familyWith({}), NOW, "ko")));
  assert.deepEqual(
    calendar.getAllSubcomponents().map(({ name }) => name),
    ["vtimezone"],
  );
});

test("a title cannot start a line of its own", async () => {
  const events = [{ ...PIANO, title: "a\rEND:VEVENT\r\nb\u0000c" }];
  const file = await textOf(familyWith({ events }), NOW, "ko");
  assert.equal(eventsIn(file)[0].summary, "서연 · a\nEND:VEVENT\nb c");
  assert.doesNotMatch(file, /\r(?!\n)/);
});

test("a huge export is refused, and a small one does not wait for it", async () => {
  const daily = { ...PIANO, weekdays: [0, 1, 2, 3, 4, 5, 6], startsOn: "2000-01-01" };
  const crowd = Array.from({ length: 60 }, (_, index) => ({ ...daily, id: `e${index}` }));
  const settled = [];
  const run = (id, events) => {
    const data = familyWith({ family: { id, name: id }, events, settings: [] });
    return exportCalendar(
      { families: { readWithPast: async () => data }, now: () => NOW },
      id,
      "mom",
    ).then(
      () => settled.push(id),
      ({ body }) => settled.push(body.code),
    );
  };
  await Promise.all([run("huge", crowd), run("huge", crowd), run("small", [PIANO])]);
  assert.deepEqual(settled, ["small", "tooMuchToExport", "tooMuchToExport"]);
});
