import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createPlanner, findFixes, problemsOn } from "../src/index.js";
import { after, family, lesson, linesOn, pupil, ride, schoolDay } from "./support/families.js";
import { naiveDay } from "./support/naivePlanner.js";
import { DATES, randomFamily } from "./support/randomFamily.js";

const [MONDAY, WEDNESDAY, NEXT_MONDAY] = ["2027-03-08", "2027-03-10", "2027-03-15"];
const first = ride("a", "15:00-15:30");
const second = ride("b", "15:20-15:50", { childId: "ben" });
const dropOff = { ...first, forEventId: "piano", anchor: "start", offsetMinutes: -30 };
const piano = lesson("piano", "15:30-16:30");

function fixesFor(data) {
  const planner = createPlanner(data);
  return findFixes(data, planner, problemsOn(planner, MONDAY)[0]);
}
const fixOf = (data, type) => fixesFor(data).find((fix) => fix.type === type);
const countOn = (data, date) => createPlanner(data).day(date).overlaps.length;

test("another member drives, for the day or for that weekday only", () => {
  const data = family({ events: [first, { ...second, weekdays: [1, 3] }] });
  const { day, weekly, item, memberId } = fixOf(data, "driver");
  assert.deepEqual([item.eventId, memberId], ["b", "dad"]);
  assert.deepEqual(
    [MONDAY, NEXT_MONDAY].map((date) => countOn(after(data, day), date)),
    [0, 1],
  );
  assert.deepEqual(
    ["2027-03-01", MONDAY, NEXT_MONDAY].map((date) => countOn(after(data, weekly), date)),
    [1, 0, 0],
  );
  assert.equal(createPlanner(after(data, weekly)).item("b", WEDNESDAY).driverMemberId, "mom");
});

test("a weekly swap that would clash months later is not offered", () => {
  const trip = ride("c", "15:40-16:00", {
    childId: "cy",
    driverMemberId: "dad",
    weekdays: null,
    date: "2027-08-02",
  });
  const fix = fixOf(family({ events: [first, second, trip] }), "driver");
  assert.ok(fix.day);
  assert.equal(fix.weekly, null);
});

test("a drop-off starts earlier by the fewest minutes, travel included on the plan", () => {
  const events = [piano, dropOff, { ...second, travelMinutes: 15 }];
  assert.equal(fixOf(family({ events }), "earlier").minutes, 10);
  const data = family({ events, plus: true });
  assert.equal(
    linesOn(after(data, fixOf(data, "earlier").weekly), NEXT_MONDAY)[0],
    "a 14:35-15:05 on",
  );
});

test("a pickup is never moved, nor a drop-off into school hours", () => {
  const pickup = { ...first, forEventId: "piano", anchor: "end", offsetMinutes: 0 };
  assert.equal(
    fixOf(family({ events: [lesson("piano", "14:00-15:00"), pickup, second] }), "earlier"),
    undefined,
  );
  const children = [pupil({ dismissalByWeekday: { 1: "15:00" } }), { id: "ben" }];
  for (const schoolDays of [[], [schoolDay(MONDAY, 6)]]) {
    assert.equal(
      fixOf(family({ children, schoolDays, events: [piano, dropOff, second] }), "earlier"),
      undefined,
    );
  }
});

test("one car for both clears the overlap", () => {
  const data = family({ events: [first, second] });
  assert.equal(countOn(after(data, fixOf(data, "sharedCar").weekly), NEXT_MONDAY), 0);
});

test("estimated hours are corrected to the dismissal that lets the pickup fit", () => {
  const pickup = ride("pickup", "14:30-14:45", { forEventId: "school:ann", anchor: "end" });
  const data = family({
    children: [pupil()],
    schoolDays: [schoolDay(MONDAY, 6)],
    events: [pickup, lesson("piano", "14:35-15:30")],
  });
  assert.equal(fixOf(data, "dismissal").end, "14:20");
});

test("by the naive planner, every offered fix clears its overlap and makes no new one", () => {
  let checked = 0;
  const pairs = (data, date) =>
    naiveDay(data, date).overlaps.map(({ eventIds }) => eventIds.sort().join());
  const property = fc.property(randomFamily, (data) => {
    const planner = createPlanner(data);
    const overlap = DATES.flatMap((date) => problemsOn(planner, date)).find(
      ({ type }) => type === "driver" || type === "travel",
    );
    for (const changes of overlap
      ? findFixes(data, planner, overlap).flatMap((fix) => [fix.day, fix.weekly])
      : []) {
      if (!changes) continue;
      const fixed = after(data, changes);
      assert.ok(!pairs(fixed, overlap.date).includes([...overlap.eventIds].sort().join()));
      for (const date of DATES) {
        const before = pairs(data, date);
        assert.deepEqual(
          pairs(fixed, date).filter((pair) => !before.includes(pair)),
          [],
        );
      }
      checked++;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 150 });
  assert.ok(checked > 50, `only ${checked} fixes were offered`);
});
