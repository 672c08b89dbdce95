import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  createPlanner,
  instantOf,
  needsSortingOut,
  problemsOn,
  SEARCH_LIMITS,
  sortOutDay,
  suggestDrivers,
  toClock,
  TooManyRides,
} from "../src/index.js";
import { after, exception, family, ride } from "./support/families.js";
import { exhaustiveSearch } from "./support/naiveAdults.js";
import { randomBusyTimes } from "./support/randomAdults.js";

const MONDAY = "2027-03-08";
const members = [...family().members, { id: "gran", displayName: "Gran", role: "guardian" }];
const RIDE_IDS = ["r0", "r1", "r2", "r3", "r4", "r5"];
const dadAway = { memberId: "dad", from: MONDAY, to: MONDAY };

const randomRide = (id) =>
  fc
    .record({
      from: fc.constantFrom(850, 870, 880, 890, 900, 905, 920, 940, 960),
      length: fc.constantFrom(10, 20, 30, 60),
      childId: fc.constantFrom("ann", "ben", "cy"),
      driverMemberId: fc.constantFrom("mom", "mom", "dad", "gran", "removed", null),
      travelMinutes: fc.constantFrom(0, 0, 10, 45),
      way: fc.constantFrom(
        {},
        {},
        {},
        { tripId: "t0" },
        { tripId: "t1", from: 920 },
        { mode: "walk" },
      ),
    })
    .map(({ way, ...fields }) => ({ ...fields, ...way }))
    .map(({ from, length, ...fields }) =>
      ride(id, `${toClock(from)}-${toClock(from + length)}`, fields),
    );
const randomDay = fc
  .record({
    plus: fc.boolean(),
    events: fc.tuple(...RIDE_IDS.map(randomRide)),
    busyTimes: randomBusyTimes,
    exceptions: fc
      .subarray(RIDE_IDS, { maxLength: 1 })
      .map((ids) => ids.map((id) => exception(id, MONDAY, { doneAt: "2027-03-08T05:00:00Z" }))),
  })
  .map((records) => family({ ...records, members }));

const dayOf = (events, records) => family({ plus: true, members, events, ...records });
const sortOut = (data, options) => sortOutDay(data, createPlanner(data), MONDAY, options);
const driversOf = ({ lines }) => lines.map(({ memberId }) => memberId);
const changesOf = ({ lines }) => lines.flatMap(({ changes }) => changes);

test("suggestDrivers costs the same as an exhaustive search", () => {
  const randomOptions = fc.record({
    minute: fc.constantFrom(0, 0, 0, 870),
    pinned: fc.subarray(RIDE_IDS, { maxLength: 1 }),
    memberIds: fc.option(fc.subarray(["mom", "dad", "gran"]), { freq: 2, nil: undefined }),
  });
  const seen = { shared: 0, nobody: 0, guardian: 0 };
  const property = fc.property(randomDay, randomOptions, (data, { minute, ...options }) => {
    const now = instantOf(MONDAY, toClock(minute));
    const { drivers } = suggestDrivers(data, MONDAY, { now, ...options });
    const { cars, costOf, best } = exhaustiveSearch(data, MONDAY, { minute, ...options });
    const ids = cars.flat().map(({ eventId }) => eventId);
    assert.deepEqual(Object.keys(drivers).sort(), ids.sort());
    assert.deepEqual(costOf(drivers), best);
    seen.shared += cars.some((car) => car.length > 1);
    seen.nobody += best[0] > 0;
    seen.guardian += best[2] > 0;
  });
  fc.assert(property, { seed: 10, numRuns: 400 });
  for (const [name, count] of Object.entries(seen)) assert.ok(count > 20, `${count} ${name}`);
});

test("a working ride changes hands when that covers another", () => {
  const data = dayOf(
    [
      ride("early", "15:00-15:30"),
      ride("late", "15:20-15:50", { childId: "ben", driverMemberId: null }),
    ],
    { busyTimes: [{ memberId: "dad", start: "15:30", end: "18:00" }] },
  );
  const { drivers } = suggestDrivers(data, MONDAY, { memberIds: ["mom", "dad"] });
  assert.deepEqual(drivers, { early: "dad", late: "mom" });
  assert.deepEqual(suggestDrivers(data, MONDAY).drivers, { early: "mom", late: "gran" });
});

test("a day past the stated size is refused, and a day without rides is empty", () => {
  const events = Array.from({ length: SEARCH_LIMITS.cars + 1 }, (_, index) =>
    ride(`r${index}`, `${toClock(index * 10)}-${toClock(index * 10 + 5)}`),
  );
  assert.throws(() => suggestDrivers(dayOf(events), MONDAY), TooManyRides);
  assert.equal(sortOut(dayOf(events)).tooLarge, true);
  assert.equal(sortOut(dayOf(events.slice(1))).lines.length, SEARCH_LIMITS.cars);
  assert.deepEqual(suggestDrivers(dayOf([]), MONDAY), { drivers: {} });
});

test("the largest family that can join is sorted out", () => {
  const many = Array.from({ length: 12 }, (_, index) => ({ id: `m${index}`, role: "guardian" }));
  const events = many.map(({ id }, index) => ride(id, `15:${10 + index}-16:00`));
  const { drivers } = suggestDrivers(dayOf(events, { members: many }), MONDAY);
  assert.deepEqual(Object.values(drivers).sort(), many.map(({ id }) => id).sort());
});

test("after sorting out, the only driver warnings left are the lines with nobody", () => {
  const property = fc.property(randomDay, fc.constantFrom(undefined, "dad"), (random, takerId) => {
    const events = random.events.filter(({ mode }) => mode !== "walk");
    const data = { ...random, events, exceptions: [] };
    const day = sortOut(data, { helperIds: ["gran"], takerId });
    const left = problemsOn(createPlanner(after(data, changesOf(day))), MONDAY);
    assert.deepEqual(
      left.filter(needsSortingOut).map(({ type, eventIds }) => `${type} ${eventIds}`),
      day.lines
        .filter(({ memberId }) => !memberId)
        .map(({ rides }) => `noDriver ${rides.map(({ eventId }) => eventId)}`),
    );
  });
  fc.assert(property, { seed: 10, numRuns: 200 });
});

const afternoon = [
  ride("a", "15:00-15:30"),
  ride("b", "15:20-15:50", { childId: "ben", driverMemberId: "dad" }),
  ride("c", "17:00-17:30", { childId: "cy", driverMemberId: "gran" }),
];

test("a guardian who is not asked keeps their own rides and gets no more", () => {
  const data = dayOf(afternoon, { busyTimes: [dadAway] });
  assert.deepEqual(driversOf(sortOut(data)), ["mom", null, "gran"]);
  assert.deepEqual(driversOf(sortOut(data, { helperIds: ["gran"] })), ["mom", "gran", "gran"]);
});

test("other rides move around a pin, which lapses when its member is busy", () => {
  const pins = { a: "dad" };
  const day = sortOut(dayOf(afternoon), { pins });
  assert.deepEqual(driversOf(day), ["dad", "mom", "gran"]);
  assert.deepEqual(
    day.lines[1].freeMembers.map(({ id }) => id),
    ["mom", "gran"],
  );
  const [line] = sortOut(dayOf(afternoon, { busyTimes: [dadAway] }), { pins }).lines;
  assert.deepEqual([line.memberId, line.pinned], ["mom", false]);
});

test("a day handed to one member gives them all that they can take", () => {
  assert.deepEqual(driversOf(sortOut(dayOf(afternoon), { takerId: "mom" })), ["mom", "dad", "mom"]);
});

test("a ride under way stays, and one that is over is not listed", () => {
  const data = dayOf(afternoon, { busyTimes: [dadAway] });
  const day = sortOut(data, { now: instantOf(MONDAY, "15:40") });
  assert.deepEqual(driversOf(day), ["dad", "gran"]);
  assert.deepEqual(changesOf(day), []);
});

test("a busy member's walk goes to another, and is never left to the child alone", () => {
  const walk = ride("walk", "08:20-08:40", { mode: "walk", driverMemberId: "dad" });
  assert.deepEqual(driversOf(sortOut(dayOf([walk], { busyTimes: [dadAway] }))), ["mom"]);
  const day = sortOut(dayOf([walk], { busyTimes: [dadAway, { memberId: "mom" }] }));
  assert.deepEqual([driversOf(day), changesOf(day)], [[null], []]);
});
