import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createPlanner, findFixes, problemsOn } from "../src/index.js";
import { after, family, lesson, linesOn, pupil, ride, schoolDay } from "./support/families.js";
import { naiveUncovered } from "./support/naiveAdults.js";
import { randomFamilyWithAdults } from "./support/randomAdults.js";
import { DATES } from "./support/randomFamily.js";

const [MONDAY, TUESDAY, NEXT_MONDAY] = ["2027-03-08", "2027-03-09", "2027-03-15"];
let ids = 0;
const newRide = { newId: () => `new${ids++}`, title: "Pickup" };
const fetched = ["ann", "ben"].map((id) => ({ id, needsPickup: true }));

function fixesFor(data) {
  const planner = createPlanner(data);
  return findFixes(data, planner, problemsOn(planner, MONDAY)[0], newRide);
}
const countsAfter = (data, changes) =>
  [MONDAY, TUESDAY, NEXT_MONDAY].map(
    (date) => problemsOn(createPlanner(after(data, changes)), date).length,
  );

test("a ride with nobody is offered to each member for the weekdays that they can", () => {
  const data = family({
    events: [ride("a", "15:00-15:30", { driverMemberId: null, weekdays: [1, 2] })],
    busyTimes: [{ memberId: "dad", weekdays: [2] }],
  });
  const [mom, dad] = fixesFor(data);
  assert.deepEqual([mom.weekdays, dad.weekdays], [[1, 2], [1]]);
  assert.deepEqual(countsAfter(data, mom.day), [0, 1, 1]);
  assert.deepEqual(countsAfter(data, mom.weekly), [0, 0, 0]);
  assert.deepEqual(countsAfter(data, dad.weekly), [0, 1, 0]);
});

test("someone who is away is offered no ride, and their own are not moved for good", () => {
  const busyTimes = [{ memberId: "dad", from: MONDAY, to: "2027-03-31" }];
  const clash = [ride("a", "15:00-15:30"), ride("b", "15:20-15:50", { childId: "ben" })];
  assert.deepEqual(
    fixesFor(family({ events: clash, busyTimes })).map(({ type }) => type),
    ["sharedCar"],
  );
  const events = [ride("a", "15:00-15:30", { driverMemberId: "dad" })];
  const [{ memberId, weekly }] = fixesFor(family({ events, busyTimes }));
  assert.deepEqual([memberId, weekly], ["mom", null]);
});

test("a missing pickup is added, in one car for siblings at the same door", () => {
  const swim = { academyId: "pool", weekdays: [1, 2] };
  const data = family({
    children: fetched,
    events: [
      lesson("a", "15:00-16:00", swim),
      lesson("b", "15:00-16:00", { ...swim, childId: "ben" }),
    ],
    busyTimes: [{ memberId: "dad", start: "16:10", end: "18:00" }],
  });
  const [fix, ...others] = fixesFor(data);
  assert.deepEqual([fix.memberId, fix.childIds, others], ["mom", ["ann", "ben"], []]);
  assert.deepEqual(countsAfter(data, fix.day), [0, 2, 2]);
  assert.deepEqual(countsAfter(data, fix.weekly), [0, 0, 0]);
});

test("after a short school day, the care or the usual pickup starts at once", () => {
  const school = { children: [pupil({ needsPickup: true })], schoolDays: [schoolDay(MONDAY, 4)] };
  const secondLineAfter = (events) => {
    const data = family({ ...school, events });
    return linesOn(
      after(data, fixesFor(data).find(({ type }) => type === "sooner").day),
      MONDAY,
    )[1];
  };
  const care = [lesson("care", "14:30-17:00", { kind: "school" }), ride("home", "17:00-17:20")];
  assert.equal(secondLineAfter(care), "care 12:50-17:00 on");
  assert.equal(secondLineAfter([ride("home", "14:30-14:50")]), "home 12:50-13:10 on");
});

test("by the minute-by-minute version, no offered fix leaves anything newly uncovered", () => {
  const checked = new Set();
  const property = fc.property(randomFamilyWithAdults, (data) => {
    const planner = createPlanner(data);
    const problems = problemsOn(planner, MONDAY).slice(0, 3);
    for (const problem of problems) {
      for (const fix of findFixes(data, planner, problem, newRide)) {
        const fixed = after(data, fix.weekly ?? fix.day);
        assert.ok(!problemsOn(createPlanner(fixed), MONDAY).some(({ key }) => key === problem.key));
        for (const date of DATES) {
          const before = naiveUncovered(data, date);
          for (const line of naiveUncovered(fixed, date)) assert.ok(before.includes(line), line);
        }
        checked.add(problem.type);
      }
    }
  });
  fc.assert(property, { seed: 10, numRuns: 60 });
  for (const type of ["noDriver", "busy", "noPickup", "driver"]) assert.ok(checked.has(type), type);
});
