import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  acceptProblem,
  availability,
  checkRecord,
  createPlanner,
  problemHeadline,
  problemParams,
  problemsOn,
  splitOvernight,
  takeBackAccepted,
  upcomingProblems,
  usuallyNeedsPickup,
} from "../src/index.js";
import { after, exception, family, lesson, pupil, ride, schoolDay } from "./support/families.js";
import { naiveUncovered } from "./support/naiveAdults.js";
import { randomFamilyWithAdults } from "./support/randomAdults.js";
import { DATES } from "./support/randomFamily.js";

const [HOLIDAY, MONDAY, TUESDAY, NEXT_MONDAY] = ["01", "08", "09", "15"].map((n) => `2027-03-${n}`);
const work = { id: "work", memberId: "mom", weekdays: [1], start: "09:00", end: "15:00" };
const fetched = [{ id: "ann", name: "Ann", needsPickup: true }];

const uncoveredOn = (data, date = MONDAY) =>
  createPlanner(data)
    .day(date)
    .uncovered.map(({ type, eventIds }) => `${type} ${eventIds}`);
const keysOn = (data, date = MONDAY, minute = 0) =>
  problemsOn(createPlanner(data), date, minute).map(({ key }) => key);
let ids = 0;
const accept = (data) => {
  const planner = createPlanner(data);
  return acceptProblem(data, planner, problemsOn(planner, MONDAY)[0], () => `fine${ids++}`);
};

test("uncovered equals the minute-by-minute version", () => {
  const seen = { noDriver: 0, busy: 0, noPickup: 0 };
  const property = fc.property(randomFamilyWithAdults, (data) => {
    for (const date of DATES) {
      const found = uncoveredOn(data, date);
      assert.deepEqual(found, naiveUncovered(data, date), date);
      for (const line of found) seen[line.split(" ")[0]]++;
    }
  });
  fc.assert(property, { seed: 10, numRuns: 150 });
  for (const [type, count] of Object.entries(seen)) assert.ok(count > 100, `${count} ${type}`);
});

test("weekly hours end on the minute, skip a holiday unless marked, and can be freed", () => {
  const events = [ride("in", "14:59-15:20"), ride("out", "15:00-15:20", { childId: "ben" })];
  const busyOn = (date, fields) =>
    uncoveredOn(family({ events, busyTimes: [{ ...work, ...fields }] }), date);
  assert.deepEqual(busyOn(MONDAY), ["busy in"]);
  assert.deepEqual(busyOn(HOLIDAY), []);
  assert.deepEqual(busyOn(HOLIDAY, { onHolidays: true }), ["busy in"]);
  assert.deepEqual(busyOn(HOLIDAY, { weekdays: null, to: HOLIDAY }), ["busy in"]);
  assert.deepEqual(busyOn(MONDAY, { freeDates: [MONDAY] }), []);
});

test("a child may wait 15 minutes for a ride of any mode, and not 16", () => {
  const withShuttle = (span) =>
    family({
      children: fetched,
      events: [
        lesson("piano", "15:00-16:00"),
        ride("bus", span, { mode: "shuttle", driverMemberId: null }),
      ],
    });
  assert.deepEqual(uncoveredOn(withShuttle("16:15-16:30")), []);
  assert.deepEqual(uncoveredOn(withShuttle("16:16-16:30")), ["noPickup piano"]);
});

test("a short school day leaves a gap before care, in amber while the bell is a guess", () => {
  const data = family({
    children: [pupil({ needsPickup: true })],
    schoolDays: [schoolDay(MONDAY, 4), schoolDay(NEXT_MONDAY, 6)],
    events: [lesson("care", "14:40-17:00", { kind: "school" }), ride("home", "17:00-17:20")],
  });
  assert.deepEqual(createPlanner(data).day(MONDAY).uncovered, [
    { type: "noPickup", eventIds: ["school:ann"], estimated: true },
  ]);
  assert.deepEqual(uncoveredOn(data, NEXT_MONDAY), []);
});

test("problems count a car once, put the uncovered first, and drop what is over or done", () => {
  const car = { driverMemberId: null, tripId: "car" };
  const data = family({
    events: [
      lesson("art", "13:00-14:00"),
      lesson("chess", "13:30-14:30"),
      ride("a", "16:00-16:20", car),
      ride("b", "16:00-16:20", { ...car, childId: "ben" }),
    ],
  });
  assert.deepEqual(keysOn(data), ["noDriver:car", "child:art|chess"]);
  assert.deepEqual(keysOn(data, MONDAY, 14 * 60), ["noDriver:car"]);
  const exceptions = ["a", "b"].map((id) => exception(id, MONDAY, { doneAt: "2027-03-08T07:00Z" }));
  assert.deepEqual(keysOn({ ...data, exceptions }), ["child:art|chess"]);

  const upcoming = upcomingProblems(data, createPlanner(data), MONDAY, 14 * 60);
  assert.deepEqual(
    upcoming.map(({ date }) => date),
    [MONDAY, NEXT_MONDAY],
  );
  const params = problemParams(data, upcoming[0]);
  assert.equal(problemHeadline(params, "en"), "Nobody is driving Ann, Ben at 16:00");
});

test("a trip that is months away is found", () => {
  const trip = { memberId: "mom", from: "2027-09-01", to: "2027-09-07" };
  const data = family({ events: [ride("a", "16:00-16:20")], busyTimes: [trip] });
  const [{ type, date }] = upcomingProblems(data, createPlanner(data), MONDAY);
  assert.deepEqual([type, date], ["busy", "2027-09-06"]);
});

test("That's fine holds for the day or every week, until the times change or it is taken back", () => {
  const club = lesson("club", "14:00-14:50", { weekdays: [1, 2] });
  const data = family({ events: [lesson("care", "13:00-17:00", { weekdays: [1, 2] }), club] });
  const { day, weekly, weekdays } = accept(data);
  const warned = (records) => [MONDAY, TUESDAY, NEXT_MONDAY].map((d) => keysOn(records, d).length);
  assert.deepEqual(weekdays, [1, 2]);
  assert.deepEqual(warned(after(data, day)), [0, 1, 1]);

  const fine = after(data, weekly);
  assert.deepEqual(warned(fine), [0, 0, 0]);
  const exceptions = [exception("club", NEXT_MONDAY, { start: "15:00", end: "15:50" })];
  assert.deepEqual(warned({ ...fine, exceptions }), [0, 0, 1]);

  const twice = after(fine, accept(data).day);
  const [accepted] = createPlanner(twice).day(MONDAY).accepted;
  assert.deepEqual(warned(after(twice, takeBackAccepted(accepted))), [1, 1, 1]);
});

test("walking home alone every week is accepted at each weekday's own time", () => {
  const days = [MONDAY, TUESDAY, NEXT_MONDAY, "2027-03-16", "2027-03-22", "2027-03-23"];
  const data = family({
    children: [pupil({ needsPickup: true, dismissalByWeekday: { 1: "13:40", 2: "12:50" } })],
    schoolDays: days.map((date) => schoolDay(date, 5)),
  });
  const fine = after(data, accept(data).weekly);
  assert.deepEqual(
    days.flatMap((date) => keysOn(fine, date)),
    [],
  );
  const exceptions = [exception("school:ann", NEXT_MONDAY, { start: "09:00", end: "12:50" })];
  assert.deepEqual(keysOn({ ...fine, exceptions }, NEXT_MONDAY), ["noPickup:school:ann"]);
});

test("availability names who is busy and who cannot get there in time", () => {
  const data = family({
    plus: true,
    members: [...family().members, { id: "gran", role: "guardian" }],
    busyTimes: [work],
    events: [
      ride("a", "14:40-15:00", { driverMemberId: null, travelMinutes: 15 }),
      ride("b", "14:00-14:30", { driverMemberId: "dad", childId: "ben" }),
    ],
  });
  const planner = createPlanner(data);
  assert.deepEqual(
    availability(data, planner, planner.item("a", MONDAY), MONDAY).map(({ reason }) => reason),
    ["busy", "driving", null],
  );
});

test("a busy time's faults are named at their field", () => {
  const faultOf = (fields) => {
    const { field, reason } = checkRecord("busyTimes", { ...work, ...fields }).error;
    return `${field} ${reason}`;
  };
  assert.equal(faultOf({ end: "08:00" }), "end endNotAfterStart");
  assert.equal(faultOf({ end: null }), "end required");
  assert.equal(faultOf({ from: TUESDAY, to: MONDAY }), "to endsBeforeStart");
  assert.equal(faultOf({ weekdays: [] }), "weekdays noWeekday");
  assert.equal(faultOf({ memberId: "none" }), "memberId badId");
});

test("a night shift becomes the evening and the next morning", () => {
  const shift = { weekdays: [5, 6], from: MONDAY, to: null, start: "22:00", end: "06:00" };
  assert.deepEqual(splitOvernight(shift), [
    { ...shift, end: "23:59" },
    { ...shift, start: "00:00", weekdays: [6, 0], from: TUESDAY },
  ]);
  assert.equal(splitOvernight({ ...shift, end: "00:00" }).length, 1);
});

test("a pickup is preselected up to the second grade, and without a school", () => {
  const children = [{}, pupil({ grade: 2 }), pupil(), pupil({ grade: 1, schoolKind: "중학교" })];
  assert.deepEqual(children.map(usuallyNeedsPickup), [true, true, false, false]);
});
