import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createPlanner, problemsOn, periodTimes, upcomingProblems } from "../src/index.js";
import { exception, family, lesson, linesOn, pupil, ride, schoolDay } from "./support/families.js";
import { naiveDay } from "./support/naivePlanner.js";
import { DATES, randomFamily } from "./support/randomFamily.js";

const MONDAY = "2027-03-08";
const overlaps = (records, date = MONDAY) => createPlanner(family(records)).day(date).overlaps;

test("the planner equals a naive minute-by-minute version", () => {
  const typesSeen = new Set();
  const property = fc.property(randomFamily, (data) => {
    const planner = createPlanner(data);
    for (const date of DATES) {
      const day = planner.day(date);
      const planned = {
        items: day.items.map((item) => [
          item.eventId,
          item.start,
          item.end,
          item.status,
          item.driverMemberId,
        ]),
        gaps: day.gaps,
        overlaps: day.overlaps.map(({ type, eventIds, minutes }) => ({ type, eventIds, minutes })),
      };
      assert.deepEqual(planned, naiveDay(data, date));
      day.overlaps.forEach(({ type }) => typesSeen.add(type));
    }
  });
  fc.assert(property, { seed: 20270310, numRuns: 300 });
  assert.deepEqual([...typesSeen].sort(), ["child", "driver", "travel"]);
});

test("Mondays until 03-29 include it", () => {
  const data = family({ events: [lesson("piano", "16:00-17:00", { endsOn: "2027-03-29" })] });
  assert.equal(linesOn(data, "2027-03-29").length, 1);
  assert.equal(linesOn(data, "2027-04-05").length, 0);
});

test("Mon/Wed from Tuesday 03-02 begin on 03-03", () => {
  const data = family({
    events: [lesson("piano", "16:00-17:00", { weekdays: [1, 3], startsOn: "2027-03-02" })],
  });
  assert.equal(
    DATES.find((date) => linesOn(data, date).length),
    "2027-03-03",
  );
});

test("one long ride clashes with each of two short ones inside it", () => {
  const events = [
    ride("long", "15:00-17:00"),
    ride("a", "15:10-15:20", { childId: "ben" }),
    ride("b", "16:00-16:30", { childId: "cy" }),
  ];
  assert.deepEqual(overlaps({ events }), [
    { type: "driver", eventIds: ["long", "a"], minutes: 10 },
    { type: "driver", eventIds: ["long", "b"], minutes: 30 },
  ]);
});

test("travel time counts only on the plan, and touching rides do not overlap", () => {
  const events = [
    ride("a", "15:00-15:30"),
    ride("b", "15:30-16:00", { childId: "ben", travelMinutes: 20 }),
  ];
  assert.deepEqual(overlaps({ events }), []);
  assert.deepEqual(overlaps({ events, plus: true }), [
    { type: "travel", eventIds: ["a", "b"], minutes: 20 },
  ]);
});

test("a pickup follows an early dismissal, and a four-period day includes lunch", () => {
  const data = family({
    children: [pupil()],
    schoolDays: [schoolDay(MONDAY, 4), schoolDay("2027-03-15", 6)],
    events: [
      ride("pickup", "14:30-14:50", { forEventId: "school:ann", anchor: "end", offsetMinutes: 0 }),
    ],
  });
  assert.deepEqual(linesOn(data, MONDAY), ["school:ann 09:00-12:50 on", "pickup 12:50-13:10 on"]);
  assert.deepEqual(linesOn(data, "2027-03-15"), [
    "school:ann 09:00-14:30 on",
    "pickup 14:30-14:50 on",
  ]);
});

test("bell presets give each kind of school its usual times", () => {
  const seventh = (schoolKind) => periodTimes({ schoolKind }, [{ period: 7 }])[0];
  assert.deepEqual(seventh("중학교"), { period: 7, start: "15:10", end: "15:55" });
  assert.deepEqual(seventh("고등학교"), { period: 7, start: "15:30", end: "16:20" });
});

test("an overlap with estimated hours is marked until a parent gives the dismissal", () => {
  const records = { schoolDays: [schoolDay(MONDAY, 6)], events: [lesson("piano", "14:00-15:00")] };
  const confirmed = pupil({ dismissalByWeekday: { 1: "14:10" } });
  assert.equal(overlaps({ ...records, children: [pupil()] })[0].estimated, true);
  assert.deepEqual(overlaps({ ...records, children: [confirmed] }), [
    { type: "child", eventIds: ["school:ann", "piano"], minutes: 10 },
  ]);
});

test("a day with no timetable is not free, keeps its rides and raises no overlap", () => {
  const events = [
    lesson("piano", "14:00-15:00"),
    ride("drop", "08:30-08:50", { forEventId: "school:ann" }),
  ];
  const day = createPlanner(family({ children: [pupil()], events })).day(MONDAY);
  assert.deepEqual(
    day.items.map(({ status }) => status),
    ["on", "unknown", "on"],
  );
  assert.deepEqual(day.gaps.ann, [
    { start: "07:00", end: "08:30" },
    { start: "15:00", end: "22:00" },
  ]);
  assert.deepEqual(day.overlaps, []);
});

test("siblings in one car count once against a third ride", () => {
  const events = [
    ride("a", "15:00-15:30", { tripId: "car" }),
    ride("b", "15:00-15:30", { tripId: "car", childId: "ben" }),
    ride("c", "15:20-15:50", { childId: "cy" }),
  ];
  const planner = createPlanner(family({ events }));
  assert.equal(planner.day(MONDAY).overlaps.length, 2);
  assert.equal(problemsOn(planner, MONDAY).length, 1);
});

test("upcoming overlaps name each pair's next date, however far off", () => {
  const data = family({
    events: [
      ride("a", "15:00-15:30"),
      ride("b", "15:20-15:50", { childId: "ben" }),
      ride("autumn", "14:50-15:10", { childId: "cy", startsOn: "2027-09-01" }),
    ],
    exceptions: [exception("b", MONDAY, { driverMemberId: "dad" })],
  });
  const found = upcomingProblems(data, createPlanner(data), MONDAY).map(({ key, date }) => [
    key,
    date,
  ]);
  assert.deepEqual(found, [
    ["a|b", "2027-03-15"],
    ["a|autumn", "2027-09-06"],
  ]);
});
